import { randomUUID } from 'node:crypto';
import type { LocationPoint } from '@family-safety/contract/locations';
import { SOS_REPEAT_INTERVAL_MS, type SosAlert } from '@family-safety/contract/sos';
import { addMilliseconds } from '@family-safety/contract/time';
import type { Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { publishFamilyEvent } from '../../realtime/events';
import type { JobQueue } from '../../scheduler/job-queue';
import { raiseAlerts, type NewAlert } from '../alerts/raise-alerts';
import type { WatchBinding } from '../devices/watch-identity';
import { findNewestPoint } from '../locations/locations.queries';
import { serializeLocationPoint } from '../locations/serialize-location-point';
import { enqueuePush } from '../notifications/enqueue-push';
import { mergePress } from './merge-press';
import type { SosPress } from './parse-sos-press';
import { buildPressPush } from './sos-pushes';
import { findUnresolvedSos, insertPress, serializeSosAlert, updateSosAlert } from './sos.queries';

export interface ReceivedPress extends SosPress {
  watch: WatchBinding;
  receivedAt: Date;
}

async function findPressLocation(
  transaction: Transaction,
  { watch: { deviceId }, position }: ReceivedPress,
): Promise<LocationPoint | null> {
  if (position) {
    const { t, lat, lng, acc, src } = position;
    return { deviceId, lat, lng, accuracyM: acc, source: src, recordedAt: t };
  }
  const newestPoint = await findNewestPoint(transaction, deviceId);
  return newestPoint ? serializeLocationPoint(newestPoint) : null;
}

async function raiseSos(
  transaction: Transaction,
  jobs: JobQueue,
  { watch: { familyId, deviceId }, pressedAt, receivedAt }: ReceivedPress,
  payload: SosAlert['payload'],
): Promise<SosAlert> {
  const newAlert: NewAlert = { type: 'sos', familyId, deviceId, occurredAt: pressedAt, payload };
  return serializeSosAlert(getSingleRow(await raiseAlerts(transaction, jobs, [newAlert], receivedAt)));
}

/** Makes `unresolvedAlert` unread and unopened for every member. Those who said "I'm on it" stay listed. */
async function renewSos(
  transaction: Transaction,
  familyId: string,
  unresolvedAlert: SosAlert,
  pressPayload: SosAlert['payload'],
): Promise<SosAlert> {
  const payload = mergePress(unresolvedAlert.payload, pressPayload);
  const alert = await updateSosAlert(transaction, unresolvedAlert.id, {
    payload,
    occurredAt: new Date(payload.pressedAt),
    readBy: [],
  });
  publishFamilyEvent(transaction, familyId, { type: 'alert_updated', alert });
  return alert;
}

/**
 * Creates the device's SOS or renews its unresolved one, and pushes it. Returns false for a resent uplink.
 * It never waits for a location batch: the foreign keys take `FOR KEY SHARE` on the device row, which does not
 * conflict with the batch's `FOR NO KEY UPDATE`.
 */
export async function storePress(transaction: Transaction, jobs: JobQueue, press: ReceivedPress): Promise<boolean> {
  const { watch, uplinkId = randomUUID(), receivedAt } = press;
  const firstRepeatAt = addMilliseconds(receivedAt, SOS_REPEAT_INTERVAL_MS);
  const escalation = await insertPress(transaction, { deviceId: watch.deviceId, uplinkId, receivedAt }, firstRepeatAt);
  if (!escalation) return false;

  const payload = {
    pressedAt: press.pressedAt.toISOString(),
    pressCount: 1,
    location: await findPressLocation(transaction, press),
    isAccuracyAssumed: press.isAccuracyAssumed,
    openedBy: [],
    respondedBy: [],
    resolution: null,
  };
  const unresolvedAlert = escalation.pressCount > 1 ? await findUnresolvedSos(transaction, watch.deviceId) : undefined;
  const alert = unresolvedAlert
    ? await renewSos(transaction, watch.familyId, unresolvedAlert, payload)
    : await raiseSos(transaction, jobs, press, payload);
  await enqueuePush(transaction, jobs, {
    ...buildPressPush(alert, escalation, receivedAt),
    sequence: escalation.pushSequence,
  });
  return true;
}
