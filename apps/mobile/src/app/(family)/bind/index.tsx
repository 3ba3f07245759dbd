export { BindStartScreen as default } from '../../../features/binding/bind-start-screen';
