import type { Device } from '@family-safety/contract/devices';

/** A device without the fields that a location report changes, so that a report does not render its consumers. */
export type DeviceSummary = Omit<Device, 'lastLocation' | 'currentZone' | 'lastSeenAt' | 'batteryPct' | 'isCharging'>;

export interface DeviceSummaryProps {
  device: DeviceSummary;
}

export function summarizeDevice(device: Device): DeviceSummary {
  const { lastLocation, currentZone, lastSeenAt, batteryPct, isCharging, ...summary } = device;
  return summary;
}
