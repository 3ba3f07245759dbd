import type { PushNotifications } from '../platform/push-notifications';

export const pushNotifications: PushNotifications = {};
