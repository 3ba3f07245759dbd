import type { DeviceSummary } from './device-summary';

/** Returns "Your child" while `devices` has not loaded, and if it has no `deviceId`. */
export function findChildName(devices: DeviceSummary[] | undefined, deviceId: string): string {
  return devices?.find(({ id }) => id === deviceId)?.childName ?? 'Your child';
}
