export function registerDeviceStatus(): void {
  return;
}
