export { ConfirmServerScreen as default } from '../../features/auth/confirm-server-screen';
