export function registerNotifications(): void {
  return;
}
