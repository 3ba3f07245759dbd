export function createFakePushNotifications() {
  return {};
}
