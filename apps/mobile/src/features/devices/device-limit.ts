import { MAX_DEVICES_PER_FAMILY, type Device } from '@family-safety/contract/devices';

/** Failed requests and replacements add no watch to the family. */
export function isDeviceLimitReached(devices: Device[]): boolean {
  const countedDevices = devices.filter((device) => device.bindState !== 'failed' && device.replacesDeviceId === null);
  return countedDevices.length >= MAX_DEVICES_PER_FAMILY;
}
