import type { UplinkOfType } from '@family-safety/contract/watch-protocol';
import type { Transaction } from '../../database/database';
import { queueCommand } from '../commands/command-lifecycle.service';
import { publishDeviceChanges } from '../devices/device-events';
import type { BoundWatch, WatchBinding } from '../devices/watch-identity';
import { insertPoints } from '../locations/location-batch.queries';
import { parseLocationReport } from '../locations/parse-location-report';
import { parseSosPress } from './parse-sos-press';
import { findUplinkReceiptTime } from './sos.queries';

/**
 * Adds the position to the history, and thereby moves the marker. It bypasses the location pipeline: an SOS overtakes
 * the watch's backlog, whose points would be late and raise no zone alert if it advanced `lastRecordedAt`.
 */
function storePosition(
  transaction: Transaction,
  { deviceId, familyId }: WatchBinding,
  uplink: UplinkOfType<'sos'>,
  receivedAt: Date,
): void {
  const { position, isAccuracyAssumed } = parseSosPress(uplink, receivedAt);
  if (!position) return;
  const point = parseLocationReport(deviceId, { type: 'location', ...position, isAccuracyAssumed }, receivedAt);
  insertPoints(transaction, [point]);
  publishDeviceChanges(transaction, [{ id: deviceId, familyId }]);
}

/** Stores the position of a committed SOS, and requests a fresh location. */
export async function followUpNewPress(
  transaction: Transaction,
  watch: BoundWatch,
  uplink: UplinkOfType<'sos'>,
  now: Date,
): Promise<void> {
  const { deviceId, familyId, imei } = watch;
  storePosition(transaction, watch, uplink, now);
  await queueCommand(transaction, { id: deviceId, familyId, imei }, { type: 'locate', requestedBy: null, now });
}

/**
 * Stores the position, which is missing if a process ended after committing the SOS. The time of the first receipt
 * gives the point the same key as then, also if the uplink has no valid `t`.
 */
export async function followUpResentPress(
  transaction: Transaction,
  watch: BoundWatch,
  uplink: UplinkOfType<'sos'>,
): Promise<void> {
  const receivedAt = uplink.id && (await findUplinkReceiptTime(transaction, watch.deviceId, uplink.id));
  if (receivedAt) storePosition(transaction, watch, uplink, receivedAt);
}
