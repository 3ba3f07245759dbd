import type { Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import type { DeviceRow } from './devices.tables';

/** Sends the current state of each device to the apps of its family, once `transaction` commits. */
export function publishDeviceChanges(
  transaction: Transaction,
  changedDevices: Pick<DeviceRow, 'id' | 'familyId'>[],
): Promise<void> {
  return publishEvents(
    transaction,
    changedDevices.map(({ id, familyId }) => ({ type: 'device_changed', familyId, deviceId: id })),
  );
}

/** Tells the unbound watch with `imei` to remove its confirmation prompt. */
export function publishBindCancellation(transaction: Transaction, imei: string): Promise<void> {
  return publishEvents(transaction, [
    { type: 'watch_event', imei, deviceId: null, event: { type: 'bind_result', isBound: false } },
  ]);
}
