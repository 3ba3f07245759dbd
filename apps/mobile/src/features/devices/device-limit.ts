import { MAX_DEVICES_PER_FAMILY } from '@family-safety/contract/devices';
import type { DeviceSummary } from './device-summary';

/** Failed requests and replacements add no watch to the family. */
export function isDeviceLimitReached(devices: DeviceSummary[]): boolean {
  const countedDevices = devices.filter((device) => device.bindState !== 'failed' && device.replacesDeviceId === null);
  return countedDevices.length >= MAX_DEVICES_PER_FAMILY;
}
