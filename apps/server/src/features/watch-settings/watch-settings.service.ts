import type { WatchSettings } from '@family-safety/contract/watch-settings';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { lockDeviceRow } from '../devices/devices.queries';
import type { DeviceRow } from '../devices/devices.tables';
import { buildSettingsDocument } from './settings-document';
import { saveNextVersion } from './settings-sync.service';
import { getSettingsRow } from './watch-settings.queries';
import type { WatchSettingsRow } from './watch-settings.tables';

export interface LockedSettings {
  device: DeviceRow;
  row: WatchSettingsRow;
}

/** Authorizes an edit, and returns the settings, which no other transaction can edit until `transaction` ends. */
export async function lockSettingsForEdit(transaction: Transaction, request: DeviceRequest): Promise<LockedSettings> {
  await requireDevicePermission(transaction, request, 'manage_watch_settings');
  // Without the row lock, two requests could read the same version, and the second would overwrite the first's edit.
  const device = await lockDeviceRow(transaction, request.deviceId);
  return { device, row: await getSettingsRow(transaction, device.id) };
}

export async function getWatchSettings(database: Database, request: DeviceRequest): Promise<WatchSettings> {
  const device = await requireDevicePermission(database, request, 'view');
  const row = await getSettingsRow(database, device.id);
  return { ...buildSettingsDocument(device, row), syncState: row.syncState };
}

export function resendSettings(database: Database, request: DeviceRequest): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { device, row } = await lockSettingsForEdit(transaction, request);
    await saveNextVersion(transaction, device, row);
  });
}
