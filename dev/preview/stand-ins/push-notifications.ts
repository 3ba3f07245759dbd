import type { PushNotifications } from '@family-safety/mobile/src/platform/push-notifications';

export const pushNotifications: PushNotifications = {};
