import type { SyncState } from '@family-safety/contract/watch-settings';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/database';
import { devices, type DeviceRow } from '../devices/devices.tables';
import { watchSettings, type WatchSettingsRow } from './watch-settings.tables';

const INITIAL_SETTINGS: Omit<WatchSettingsRow, 'deviceId'> = {
  version: 1,
  contacts: [],
  alarms: [],
  quietBlocks: [],
  syncState: 'pending',
  commandId: null,
  sentConnectionId: null,
};

/** Returns the initial settings for a device that has no row yet. */
export async function getSettingsRow(database: Queryable, deviceId: string): Promise<WatchSettingsRow> {
  const [row] = await database.select().from(watchSettings).where(eq(watchSettings.deviceId, deviceId));
  return row ?? { ...INITIAL_SETTINGS, deviceId };
}

export async function saveSettingsRow(transaction: Transaction, row: WatchSettingsRow): Promise<void> {
  await transaction.insert(watchSettings).values(row).onConflictDoUpdate({ target: watchSettings.deviceId, set: row });
}

/** Returns undefined if the device has been deleted or `connectionId` is no longer its connection. */
export async function lockConnectedDevice(
  transaction: Transaction,
  { deviceId, connectionId }: { deviceId: string; connectionId: string },
): Promise<DeviceRow | undefined> {
  const [device] = await transaction
    .select()
    .from(devices)
    .where(and(eq(devices.id, deviceId), eq(devices.connectionId, connectionId)))
    .for('no key update');
  return device;
}

/** Returns false, and changes nothing, unless `commandId` is the newest command of the current version. */
export async function updateSyncState(
  transaction: Transaction,
  { deviceId, commandId }: { deviceId: string; commandId: string },
  syncState: SyncState,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(watchSettings)
    .set({ syncState })
    .where(and(eq(watchSettings.deviceId, deviceId), eq(watchSettings.commandId, commandId)));
  return rowCount === 1;
}

export function listDevicesWithUnsyncedSettings(
  database: Queryable,
  deviceIds: string[],
): Promise<{ deviceId: string }[]> {
  return database
    .select({ deviceId: devices.id })
    .from(devices)
    .leftJoin(watchSettings, eq(watchSettings.deviceId, devices.id))
    .where(and(inArray(devices.id, deviceIds), sql`${watchSettings.syncState} IS DISTINCT FROM 'synced'`));
}
