export { AllowNotificationsScreen as default } from '../../features/notifications/allow-notifications-screen';
