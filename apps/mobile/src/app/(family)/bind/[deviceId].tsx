export { BindStatusScreen as default } from '../../../features/binding/bind-status-screen';
