import { CALL_TIMEOUT_MS, type CallEndReason } from '@family-safety/contract/calls';
import { addMilliseconds } from '@family-safety/contract/time';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { AppError } from '../../app-error';
import { runTransaction, type Transaction } from '../../database/database';
import type { JobQueue } from '../../scheduler/job-queue';
import type { ServerContext } from '../../server-context';
import type { SessionClaims } from '../auth/session-token';
import type { DeviceRow } from '../devices/devices.tables';
import { requireBoundDevice } from '../devices/require-bound-device';
import { lockCall, type LockedCall } from './call-access';
import { publishCallUpdate, recordFinishedCall } from './call-notices';
import { deleteSignals } from './call-signals.queries';
import { findOpenCall, insertCall, listOpenCallsOfUser, lockExpiredCalls, updateCallRow } from './calls.queries';
import type { CallRow } from './calls.tables';
import { classifyExpiry } from './end-reason';

export type CallDependencies = Pick<ServerContext, 'database' | 'jobs' | 'config'>;

type NewCall = Pick<CallRow, 'direction' | 'kind'> & Partial<Pick<CallRow, 'id' | 'userId' | 'sessionId'>>;

/** Inserts a ringing call. The caller holds the lock of `device`, and publishes the update. */
export async function startCall(
  transaction: Transaction,
  device: DeviceRow,
  newCall: NewCall,
  now: Date,
): Promise<CallRow> {
  requireBoundDevice(device);
  if (!getCapabilities(device).hasInAppCalls)
    throw new AppError('unsupported_by_watch', `Watch has no in-app calls; dial its simNumber: deviceId=${device.id}`);
  if (await findOpenCall(transaction, device.id))
    throw new AppError('call_busy', `Device already has an open call: deviceId=${device.id}`);
  const expiresAt = addMilliseconds(now, CALL_TIMEOUT_MS);
  return insertCall(transaction, { ...newCall, deviceId: device.id, startedAt: now, expiresAt });
}

/** `session` is the answering member's, or null if the watch answers. The caller publishes the update. */
export function activateCall(
  transaction: Transaction,
  call: CallRow,
  session: SessionClaims | null,
  now: Date,
): Promise<CallRow> {
  const expectedDirection = session ? 'from_watch' : 'to_watch';
  if (call.state !== 'ringing' || call.direction !== expectedDirection) {
    throw new AppError(
      'call_not_ringing',
      `Call is not ringing for this peer: callId=${call.id}, state=${call.state}, direction=${call.direction}`,
    );
  }
  const expiresAt = addMilliseconds(now, CALL_TIMEOUT_MS);
  const deadlines = { expiresAt, phoneExpiresAt: expiresAt, watchExpiresAt: expiresAt };
  return updateCallRow(transaction, call.id, { state: 'active', ...session, ...deadlines });
}

/** Does nothing if the call has already finished. */
export async function finishCall(
  transaction: Transaction,
  jobs: JobQueue,
  { device, call }: LockedCall,
  { endReason, now }: { endReason: CallEndReason; now: Date },
): Promise<void> {
  if (call.endedAt) return;
  const state = call.connectedAt ? 'ended' : 'missed';
  const finishedCall = await updateCallRow(transaction, call.id, { state, endReason, endedAt: now });
  await deleteSignals(transaction, call.id);
  await publishCallUpdate(transaction, { device, call: finishedCall });
  await recordFinishedCall(transaction, jobs, { device, call: finishedCall }, now);
}

export function expireCalls({ database, jobs }: CallDependencies, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    for (const expiredCall of await lockExpiredCalls(transaction, now)) {
      const lockedCall = await lockCall(transaction, expiredCall);
      await finishCall(transaction, jobs, lockedCall, { endReason: classifyExpiry(lockedCall.call, now), now });
    }
  });
}

/** Ends the calls that `userId` has placed or answered, as part of removing that member. */
export async function endUserCalls(transaction: Transaction, jobs: JobQueue, userId: string, now: Date): Promise<void> {
  for (const call of await listOpenCallsOfUser(transaction, userId)) {
    await finishCall(transaction, jobs, await lockCall(transaction, call), { endReason: 'connection_lost', now });
  }
}
