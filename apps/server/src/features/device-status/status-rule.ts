import type { UplinkOfType } from '@family-safety/contract/watch-protocol';
import type { DeviceRow } from '../devices/devices.tables';
import { isBatteryLowAfter } from './battery-rule';

export type StatusReport = Pick<UplinkOfType<'status'>, 'bat' | 'charging' | 'worn'> & { recordedAt: Date };

function isNewer(recordedAt: Date, storedAt: Date | null): boolean {
  return storedAt === null || recordedAt > storedAt;
}

function calculateBatteryUpdate(device: DeviceRow, { bat, recordedAt }: StatusReport): Partial<DeviceRow> {
  if (typeof bat !== 'number' || !isNewer(recordedAt, device.batteryRecordedAt)) return {};
  return { batteryPct: bat, batteryRecordedAt: recordedAt, isBatteryLow: isBatteryLowAfter(device, bat) };
}

function calculateChargingUpdate(device: DeviceRow, { charging, recordedAt }: StatusReport): Partial<DeviceRow> {
  if (typeof charging !== 'boolean' || !isNewer(recordedAt, device.chargingRecordedAt)) return {};
  return { isCharging: charging, chargingRecordedAt: recordedAt };
}

function calculateWornUpdate(device: DeviceRow, { worn, recordedAt }: StatusReport): Partial<DeviceRow> {
  if (typeof worn !== 'boolean' || !isNewer(recordedAt, device.wornRecordedAt)) return {};
  return { removedAt: worn ? null : (device.removedAt ?? recordedAt), wornRecordedAt: recordedAt };
}

/** Takes each field of `report` that is newer than its stored value, so a repeated or late report changes nothing. */
export function calculateStatusUpdate(device: DeviceRow, report: StatusReport): Partial<DeviceRow> {
  return {
    ...calculateBatteryUpdate(device, report),
    ...calculateChargingUpdate(device, report),
    ...calculateWornUpdate(device, report),
  };
}
