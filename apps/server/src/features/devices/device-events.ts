import type { Transaction } from '../../database/database';
import { publishEvents, type ServerEvent } from '../../realtime/events';
import type { DeviceRow } from './devices.tables';

/** Each takes 80 of an event's 7,999 bytes. */
const MAX_DEVICES_PER_EVENT = 96;

/** Sends the current state of each device to the apps of its family, once `transaction` commits. */
export function publishDeviceChanges(
  transaction: Transaction,
  changedDevices: Pick<DeviceRow, 'id' | 'familyId'>[],
): void {
  const remainingDevices = changedDevices.map(({ id, familyId }): [string, string] => [familyId, id]);
  const events: ServerEvent[] = [];
  while (remainingDevices.length > 0) {
    events.push({ type: 'devices_changed', devices: remainingDevices.splice(0, MAX_DEVICES_PER_EVENT) });
  }
  publishEvents(transaction, events);
}

/** Tells the unbound watch with `imei` to remove its confirmation prompt. */
export function publishBindCancellation(transaction: Transaction, imei: string): void {
  publishEvents(transaction, [
    { type: 'watch_event', imei, deviceId: null, event: { type: 'bind_result', isBound: false } },
  ]);
}
