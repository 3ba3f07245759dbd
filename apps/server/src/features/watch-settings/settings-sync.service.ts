import { randomUUID } from 'node:crypto';
import { IdSchema } from '@family-safety/contract/primitives';
import type { UplinkOfType, WatchCommand } from '@family-safety/contract/watch-protocol';
import * as v from 'valibot';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents, publishFamilyEvent } from '../../realtime/events';
import type { DeviceRow } from '../devices/devices.tables';
import type { BoundWatch } from '../devices/watch-identity';
import { buildSettingsDocument } from './settings-document';
import { getSettingsRow, lockConnectedDevice, saveSettingsRow, updateSyncState } from './watch-settings.queries';
import type { WatchSettingsRow } from './watch-settings.tables';

/** Stores `row` as the next version, and tells the family and the watch. The caller holds the row lock of `device`. */
export async function saveNextVersion(
  transaction: Transaction,
  device: DeviceRow,
  row: WatchSettingsRow,
): Promise<void> {
  await saveSettingsRow(transaction, {
    ...row,
    version: row.version + 1,
    syncState: 'pending',
    commandId: null,
    sentConnectionId: null,
  });
  publishEvents(transaction, [
    { type: 'family_event', familyId: device.familyId, event: { type: 'settings_updated', deviceId: device.id } },
    { type: 'downlink_pending', imei: device.imei, sourceName: 'watch-settings' },
  ]);
}

/** Makes the watch receive the document again, with unchanged lists. The caller holds the row lock of `device`. */
export async function incrementSettingsVersion(transaction: Transaction, device: DeviceRow): Promise<void> {
  await saveNextVersion(transaction, device, await getSettingsRow(transaction, device.id));
}

function isDeliveryDue({ syncState, sentConnectionId }: WatchSettingsRow, watch: BoundWatch): boolean {
  return syncState !== 'synced' && sentConnectionId !== watch.connectionId;
}

/** Returns an unacknowledged or refused version once per connection. Unlike other commands, it never expires. */
export async function takePendingSettings(database: Database, watch: BoundWatch): Promise<WatchCommand[]> {
  // Every downlink of any feature calls this function, so the usual case takes no lock.
  if (!isDeliveryDue(await getSettingsRow(database, watch.deviceId), watch)) return [];

  return runTransaction(database, async (transaction) => {
    const device = await lockConnectedDevice(transaction, watch);
    if (!device) return [];
    const row = await getSettingsRow(transaction, device.id);
    // A watch executes each command id once, so each delivery has its own.
    const commandId = randomUUID();
    await saveSettingsRow(transaction, { ...row, commandId, sentConnectionId: watch.connectionId });
    return [{ cmd: 'sync_settings', id: commandId, settings: buildSettingsDocument(device, row) }];
  });
}

/** Ignores the answer to any other command, including a `sync_settings` of an older version. */
export async function recordSyncAnswer(
  database: Database,
  { deviceId, familyId }: BoundWatch,
  { ack, ok }: UplinkOfType<'ack'>,
): Promise<void> {
  if (!v.is(IdSchema, ack)) return;
  await runTransaction(database, async (transaction) => {
    const isUpdated = await updateSyncState(transaction, { deviceId, commandId: ack }, ok ? 'synced' : 'refused');
    if (isUpdated) publishFamilyEvent(transaction, familyId, { type: 'settings_updated', deviceId });
  });
}
