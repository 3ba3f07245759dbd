export { AlertsScreen as default } from '../../../features/alerts/alerts-screen';
