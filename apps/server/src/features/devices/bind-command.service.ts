import type { UplinkOfType, WatchCommand } from '@family-safety/contract/watch-protocol';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { completeBindRequest, failBindRequest, lockBindRequest } from './bind-outcome';
import { findOpenBindRequest, hasConflictingClaim, lockPendingRequest } from './binding.queries';
import { publishDeviceChanges } from './device-events';
import { updateDeviceRow } from './devices.queries';
import { deleteClaims } from './presence.queries';
import { setWatchOnline } from './presence.service';
import type { BoundWatch, WatchIdentity } from './watch-identity';

async function markBindCodeSent(transaction: Transaction, requestId: string): Promise<void> {
  const request = await lockPendingRequest(transaction, requestId);
  if (!request || request.isBindCodeSent) return;
  await updateDeviceRow(transaction, requestId, { isBindCodeSent: true });
  publishDeviceChanges(transaction, [request]);
}

/** Returns the `bind` command of the open request for the IMEI and protocol of `identity`, if there is one. */
export async function takeBindCommands(
  database: Database,
  identity: WatchIdentity,
  now: Date,
): Promise<WatchCommand[]> {
  const openRequest = await findOpenBindRequest(database, identity, now);
  if (!openRequest) return [];
  const { request, familyName } = openRequest;
  if (request.bindCode === null) return [{ cmd: 'bind', id: request.bindRequestId, familyName }];
  await runTransaction(database, (transaction) => markBindCodeSent(transaction, request.id));
  return [{ cmd: 'bind', id: request.bindRequestId, familyName, code: request.bindCode }];
}

interface BindAnswer {
  identity: WatchIdentity;
  answer: UplinkOfType<'ack'>;
  now: Date;
}

/** Applies an unbound watch's answer to its `bind` command. Returns null if the watch stays unbound. */
export async function answerBindRequest(
  database: Database,
  { identity, answer, now }: BindAnswer,
): Promise<BoundWatch | null> {
  const { imei, secretHash, connectionId } = identity;
  // Anyone can open a connection without a secret, so only `submitBindCode` binds one.
  if (secretHash === null) return null;
  const openRequest = await findOpenBindRequest(database, identity, now);
  if (openRequest?.request.bindRequestId !== answer.ack) return null;

  return runTransaction(database, async (transaction) => {
    const request = await lockBindRequest(transaction, openRequest.request);
    if (!request) return null;
    const hasConflict = await hasConflictingClaim(transaction, { imei, secretHash }, now);
    if (hasConflict || !answer.ok) {
      await failBindRequest(transaction, request, hasConflict ? 'conflict' : 'declined');
      return null;
    }
    await deleteClaims(transaction, [connectionId]);
    publishEvents(transaction, [{ type: 'binding_changed', imei, exceptConnectionId: connectionId }]);
    const boundDevice = await completeBindRequest(transaction, request, secretHash, now);
    return setWatchOnline(transaction, boundDevice, connectionId, now);
  });
}
