import { randomInt } from 'node:crypto';
import { BIND_CODE_LENGTH, MAX_BIND_CODE_ATTEMPTS } from '@family-safety/contract/devices';
import { AppError } from '../../app-error';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { insertBindCodeFailure, requireBindAttemptsLeft } from './bind-code-failures';
import { completeBindRequest, failBindRequest, isBindRequestOverdue, lockBindRequest } from './bind-outcome';
import { publishBindCancellation, publishDeviceChanges } from './device-events';
import { updateDeviceRow } from './devices.queries';
import type { DeviceRow } from './devices.tables';

export function generateBindCode(): string {
  return String(randomInt(10 ** BIND_CODE_LENGTH)).padStart(BIND_CODE_LENGTH, '0');
}

async function lockCodeRequest(transaction: Transaction, deviceRequest: DeviceRequest, now: Date): Promise<DeviceRow> {
  const device = await requireDevicePermission(transaction, deviceRequest, 'manage_devices');
  const request = await lockBindRequest(transaction, device);
  if (!request?.bindCode || isBindRequestOverdue(request, now))
    throw new AppError('bind_request_closed', `No open bind request with a code: deviceId=${device.id}`);
  if (!request.isBindCodeSent)
    throw new AppError('bind_code_not_sent', `Watch has not connected to receive its code: deviceId=${device.id}`);
  await requireBindAttemptsLeft(transaction, request.imei, now);
  return request;
}

async function recordFailedAttempt(transaction: Transaction, request: DeviceRow, now: Date): Promise<void> {
  await insertBindCodeFailure(transaction, request.imei, now);
  const bindAttemptCount = request.bindAttemptCount + 1;
  await updateDeviceRow(transaction, request.id, { bindAttemptCount });
  if (bindAttemptCount < MAX_BIND_CODE_ATTEMPTS) return;
  await failBindRequest(transaction, request, 'attempts_exhausted');
  publishBindCancellation(transaction, request.imei);
}

/** Completes a bind request with the code that its watch shows. Returns the id of the bound device. */
export async function submitBindCode(
  database: Database,
  deviceRequest: DeviceRequest,
  code: string,
  now: Date,
): Promise<string> {
  const boundDevice = await runTransaction(database, async (transaction) => {
    const request = await lockCodeRequest(transaction, deviceRequest, now);
    if (request.bindCode !== code) {
      await recordFailedAttempt(transaction, request, now);
      return null;
    }
    publishEvents(transaction, [{ type: 'bind_code_accepted', imei: request.imei, protocol: request.protocol }]);
    const device = await completeBindRequest(transaction, request, null, now);
    publishDeviceChanges(transaction, [device]);
    return device;
  });
  // Thrown after the commit, because a rollback would also undo the increment of `bindAttemptCount`.
  if (!boundDevice) throw new AppError('bind_code_incorrect', `Incorrect code: deviceId=${deviceRequest.deviceId}`);
  return boundDevice.id;
}
