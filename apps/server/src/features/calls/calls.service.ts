import type { Call, CallKind, JoinedCall, LeaveReason } from '@family-safety/contract/calls';
import { AppError } from '../../app-error';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import { runTransaction, type Database } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import type { SessionClaims } from '../auth/session-token';
import { lockDeviceRow } from '../devices/devices.queries';
import { listMembers } from '../family/family.queries';
import { lockFamilyCall, lockSessionCall, requireFamilyCall, type CallRequest } from './call-access';
import { activateCall, finishCall, startCall, type CallDependencies } from './call-lifecycle.service';
import { publishCallUpdate } from './call-notices';
import { listCallsRingingUser, listNewestCalls, updateCallRow } from './calls.queries';
import { classifyLeave } from './end-reason';
import { createIceServers } from './ice-servers';
import { serializeCall } from './serialize-call';

const MAX_LISTED_CALLS = 50;

export function placeCall(
  { database, config }: CallDependencies,
  { userId, sessionId, deviceId }: DeviceRequest & SessionClaims,
  kind: CallKind,
  now: Date,
): Promise<JoinedCall> {
  return runTransaction(database, async (transaction) => {
    await requireDevicePermission(transaction, { userId, deviceId }, 'call');
    const device = await lockDeviceRow(transaction, deviceId);
    if (device.poweredOffAt) throw new AppError('watch_powered_off', `Watch is powered off: deviceId=${deviceId}`);
    const call = await startCall(transaction, device, { direction: 'to_watch', kind, userId, sessionId }, now);
    await publishCallUpdate(transaction, { device, call });
    return { ...serializeCall(call), iceServers: createIceServers(config, call.id, now) };
  });
}

/** The first answer takes the call. Every later one fails with `call_not_ringing`. */
export function answerCall(
  { database, config }: CallDependencies,
  request: CallRequest,
  now: Date,
): Promise<JoinedCall> {
  const { userId, sessionId } = request;
  return runTransaction(database, async (transaction) => {
    const { device, call: ringingCall } = await lockFamilyCall(transaction, request);
    const call = await activateCall(transaction, ringingCall, { userId, sessionId }, now);
    const iceServers = createIceServers(config, call.id, now);
    await publishCallUpdate(transaction, { device, call }, iceServers);
    return { ...serializeCall(call), iceServers };
  });
}

/** Stops the ringing of one member's phones. The call ends once every member has declined. */
export function declineCall({ database, jobs }: CallDependencies, request: CallRequest, now: Date): Promise<void> {
  const { userId, callId } = request;
  return runTransaction(database, async (transaction) => {
    const { device, call } = await lockFamilyCall(transaction, request);
    if (call.direction !== 'from_watch' || call.state !== 'ringing' || call.declinedUserIds.includes(userId)) return;

    const declinedUserIds = [...call.declinedUserIds, userId];
    await updateCallRow(transaction, callId, { declinedUserIds });
    publishEvents(transaction, [{ type: 'user_event', userId, event: { type: 'call_declined', callId } }]);
    const members = await listMembers(transaction, device.familyId);
    if (members.every((member) => declinedUserIds.includes(member.userId)))
      await finishCall(transaction, jobs, { device, call }, { endReason: 'declined', now });
  });
}

export function leaveCall(
  { database, jobs }: CallDependencies,
  request: CallRequest,
  reason: LeaveReason,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const lockedCall = await lockSessionCall(transaction, request);
    const endReason = classifyLeave(lockedCall.call, 'phone', reason);
    await finishCall(transaction, jobs, lockedCall, { endReason, now });
  });
}

export async function listCalls(database: Database, request: DeviceRequest): Promise<Call[]> {
  await requireDevicePermission(database, request, 'view');
  return (await listNewestCalls(database, request.deviceId, MAX_LISTED_CALLS)).map(serializeCall);
}

export async function listIncomingCalls(database: Database, userId: string): Promise<Call[]> {
  return (await listCallsRingingUser(database, userId)).map(serializeCall);
}

export async function getCall(database: Database, request: CallRequest): Promise<Call> {
  return serializeCall(await requireFamilyCall(database, request));
}
