import type { DeviceUpdate } from '@family-safety/contract/devices';
import type { SettingsDocument } from '@family-safety/contract/watch-settings';
import type { DeviceRow } from '../devices/devices.tables';
import type { WatchSettingsRow } from './watch-settings.tables';

const DEVICE_SETTING_NAMES = ['stepGoal', 'timeZone', 'reportIntervalMin'] as const;

export function buildSettingsDocument(
  { stepGoal, timeZone, reportIntervalMin }: DeviceRow,
  { version, contacts, alarms, quietBlocks }: WatchSettingsRow,
): SettingsDocument {
  return { version, contacts, alarms, quietBlocks, stepGoal, timeZone, reportIntervalMin };
}

/** Whether `update` changes a column of `device` that is part of the settings document. */
export function hasSettingsChange(device: DeviceRow, update: DeviceUpdate): boolean {
  return DEVICE_SETTING_NAMES.some((name) => update[name] !== undefined && update[name] !== device[name]);
}
