import type { CallSignalFrame } from '@family-safety/contract/calls';
import type { UplinkOfType } from '@family-safety/contract/watch-protocol';
import { AppError } from '../../app-error';
import { runTransaction } from '../../database/database';
import { lockDeviceRow } from '../devices/devices.queries';
import type { BoundWatch } from '../devices/watch-identity';
import { lockCall, lockWatchCall } from './call-access';
import { activateCall, finishCall, startCall, type CallDependencies } from './call-lifecycle.service';
import { enqueueCallPush, publishCallToWatch, publishCallUpdate } from './call-notices';
import { markPhoneSignalsSent } from './call-signals.queries';
import { findCall, findOpenCall, updateCallRow } from './calls.queries';
import { classifyLeave } from './end-reason';
import { createIceServers } from './ice-servers';

export function placeWatchCall(
  { database, jobs }: CallDependencies,
  watch: BoundWatch,
  { callId, kind }: UplinkOfType<'call_start'>,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const device = await lockDeviceRow(transaction, watch.deviceId);
    const existingCall = await findCall(transaction, callId);
    if (existingCall?.deviceId === device.id) return;
    if (existingCall) throw new AppError('id_conflict', `Id already in use: callId=${callId}`);

    const call = await startCall(transaction, device, { id: callId, direction: 'from_watch', kind }, now);
    await publishCallUpdate(transaction, { device, call });
    await enqueueCallPush(transaction, jobs, { device, call }, 'call');
  });
}

export function answerWatchCall(
  { database, config }: CallDependencies,
  watch: BoundWatch,
  { callId }: UplinkOfType<'call_answer'>,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { device, call } = await lockWatchCall(transaction, watch, callId);
    const isResent = call.direction === 'to_watch' && call.state === 'active';
    if (isResent) return;
    const activeCall = await activateCall(transaction, call, null, now);
    await publishCallUpdate(transaction, { device, call: activeCall }, createIceServers(config, callId, now));
  });
}

export function leaveWatchCall(
  { database, jobs }: CallDependencies,
  watch: BoundWatch,
  { callId, reason }: UplinkOfType<'call_end'>,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const lockedCall = await lockWatchCall(transaction, watch, callId);
    const endReason = classifyLeave(lockedCall.call, 'watch', reason);
    await finishCall(transaction, jobs, lockedCall, { endReason, now });
  });
}

/** Returns the phone's unsent signals. A new connection also receives the state of its open call. */
export async function takeCallDownlinks(
  { database, config }: CallDependencies,
  { deviceId, connectionId }: BoundWatch,
  now: Date,
): Promise<CallSignalFrame[]> {
  const openCall = await findOpenCall(database, deviceId);
  if (!openCall) return [];
  if (openCall.watchConnectionId !== connectionId) {
    // The state is published under the lock, not returned, so that it cannot arrive after a newer state.
    await runTransaction(database, async (transaction) => {
      const { device, call } = await lockCall(transaction, openCall);
      await updateCallRow(transaction, call.id, { watchConnectionId: connectionId });
      const iceServers = call.state === 'active' ? createIceServers(config, call.id, now) : [];
      await publishCallToWatch(transaction, { device, call }, iceServers);
    });
  }
  return markPhoneSignalsSent(database, openCall.id);
}
