import { AppError } from '../../app-error';
import { findDeviceAccess } from '../../authorization/authorization.queries';
import type { Queryable, Transaction } from '../../database/database';
import type { SessionClaims } from '../auth/session-token';
import { lockDeviceRow } from '../devices/devices.queries';
import type { DeviceRow } from '../devices/devices.tables';
import type { WatchBinding } from '../devices/watch-identity';
import { findCall } from './calls.queries';
import type { CallRow } from './calls.tables';

export interface CallRequest extends SessionClaims {
  callId: string;
}

/** A call as read under the lock of its device row, which serializes every change to that device's calls. */
export interface LockedCall {
  device: DeviceRow;
  call: CallRow;
}

function createNotFoundError(callId: string): AppError {
  return new AppError('not_found', `Call not found: callId=${callId}`);
}

async function lockCallOfDevice(transaction: Transaction, deviceId: string, callId: string): Promise<LockedCall> {
  const device = await lockDeviceRow(transaction, deviceId);
  const call = await findCall(transaction, callId);
  if (call?.deviceId !== deviceId) throw createNotFoundError(callId);
  return { device, call };
}

export function lockCall(transaction: Transaction, call: Pick<CallRow, 'id' | 'deviceId'>): Promise<LockedCall> {
  return lockCallOfDevice(transaction, call.deviceId, call.id);
}

/** Another family's call gets the same `not_found` error as an unknown `callId`. */
export async function requireFamilyCall(database: Queryable, { userId, callId }: CallRequest): Promise<CallRow> {
  const call = await findCall(database, callId);
  if (!call || !(await findDeviceAccess(database, userId, call.deviceId))) throw createNotFoundError(callId);
  return call;
}

export async function lockFamilyCall(transaction: Transaction, request: CallRequest): Promise<LockedCall> {
  return lockCall(transaction, await requireFamilyCall(transaction, request));
}

/** Admits only the session that has placed or answered the call. */
export async function lockSessionCall(transaction: Transaction, request: CallRequest): Promise<LockedCall> {
  const lockedCall = await lockFamilyCall(transaction, request);
  if (lockedCall.call.sessionId !== request.sessionId)
    throw new AppError('forbidden', `Session has neither placed nor answered the call: callId=${request.callId}`);
  return lockedCall;
}

export async function lockWatchCall(
  transaction: Transaction,
  watch: WatchBinding,
  callId: string,
): Promise<LockedCall> {
  const lockedCall = await lockCallOfDevice(transaction, watch.deviceId, callId);
  if (lockedCall.device.bindState !== 'bound') throw createNotFoundError(callId);
  return lockedCall;
}
