export { BindLayout as default } from '../../../features/binding/bind-layout';
