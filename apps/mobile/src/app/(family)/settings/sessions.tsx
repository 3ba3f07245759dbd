export { SessionsScreen as default } from '../../../features/auth/sessions-screen';
