export { AlertScreen as default } from '../../../features/alerts/alert-screen';
