import type { BatteryState } from '../device-status/battery-rule';
import type { DeviceRow } from '../devices/devices.tables';
import type { LocationPointRow } from './locations.tables';

/** The columns of a device row that a location batch reads under its lock. */
export interface BatchDevice
  extends Pick<DeviceRow, 'id' | 'familyId' | 'imei' | 'timeZone' | 'zoneVersion'>, BatteryState {
  /** `lastRecordedAt` in Unix milliseconds. */
  lastRecordedAtMs: number | null;
}

export interface DeviceMovement {
  device: BatchDevice;
  /** The points that were each the device's newest on arrival, oldest first. Late and repeated points are absent. */
  newPoints: LocationPointRow[];
}

/** Groups `points`, which are in order of arrival, by device. Devices without a new point are omitted. */
export function collectMovements(devices: BatchDevice[], points: LocationPointRow[]): DeviceMovement[] {
  const movements = new Map<string, DeviceMovement>(devices.map((device) => [device.id, { device, newPoints: [] }]));
  for (const point of points) {
    const movement = movements.get(point.deviceId);
    if (!movement) continue;
    const newestTimeMs = movement.newPoints.at(-1)?.recordedAt.getTime() ?? movement.device.lastRecordedAtMs;
    if (newestTimeMs === null || point.recordedAt.getTime() > newestTimeMs) movement.newPoints.push(point);
  }
  return [...movements.values()].filter(({ newPoints }) => newPoints.length > 0);
}
