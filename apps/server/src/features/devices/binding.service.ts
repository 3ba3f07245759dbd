import {
  DEFAULT_WATCH_PROTOCOL,
  MAX_DEVICES_PER_FAMILY,
  type DeviceInput,
  type ReplacementInput,
} from '@family-safety/contract/devices';
import { addMilliseconds, DAY_MS } from '@family-safety/contract/time';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { AppError } from '../../app-error';
import {
  requireDevicePermission,
  requireFamilyPermission,
  type DeviceRequest,
} from '../../authorization/require-permission';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { lockFamilyRow } from '../family/family.queries';
import { requireBindAttemptsLeft } from './bind-code-failures';
import { generateBindCode } from './bind-code.service';
import { failBindRequest, isBindRequestOverdue } from './bind-outcome';
import {
  deleteFailedDevicesBefore,
  listActiveDevicesByWireId,
  listReplacementRequests,
  lockImei,
  lockOverdueBindRequests,
} from './binding.queries';
import { requirePastBirthDate } from './birth-date';
import { publishBindCancellation, publishDeviceChanges } from './device-events';
import { insertDevice, listFamilyDeviceRows, lockDeviceRow } from './devices.queries';
import { eraseDevice } from './devices.service';
import type { DeviceRow } from './devices.tables';
import { requireBoundDevice } from './require-bound-device';
import { deriveShortId } from './watch-identity';

const FAILED_REQUEST_RETENTION_MS = DAY_MS;

type NewBindRequest = DeviceInput & Pick<DeviceRow, 'familyId' | 'colorIndex' | 'replacesDeviceId'>;

function findUnusedColorIndex(familyDevices: DeviceRow[]): number {
  const usedIndexes = new Set(familyDevices.map((device) => device.colorIndex));
  let colorIndex = 0;
  while (usedIndexes.has(colorIndex)) colorIndex += 1;
  return colorIndex;
}

async function requireAvailableImei(
  transaction: Transaction,
  { imei, protocol, replacesDeviceId }: Pick<DeviceRow, 'imei' | 'protocol' | 'replacesDeviceId'>,
  now: Date,
): Promise<void> {
  const { hasShortId } = getCapabilities({ protocol });
  for (const device of await listActiveDevicesByWireId(transaction, deriveShortId(imei))) {
    const isSameWatch = device.imei === imei || (hasShortId && device.protocol === protocol);
    const isFactoryReset = device.id === replacesDeviceId && device.imei === imei;
    if (!isSameWatch || isFactoryReset) continue;
    if (device.bindState === 'bound') throw new AppError('imei_already_bound', `Watch already bound: imei=${imei}`);
    if (!isBindRequestOverdue(device, now))
      throw new AppError('bind_in_progress', `Bind request already pending: imei=${imei}`);
    await failBindRequest(transaction, device, 'timeout');
  }
}

/** The caller holds the locks of the family and of the IMEI. */
async function createBindRequest(transaction: Transaction, input: NewBindRequest, now: Date): Promise<string> {
  const newRequest = { ...input, protocol: input.protocol ?? DEFAULT_WATCH_PROTOCOL };
  await requireAvailableImei(transaction, newRequest, now);
  // The new request replaces the family's failed ones, which would otherwise accumulate on Home.
  for (const device of await listFamilyDeviceRows(transaction, input.familyId)) {
    if (device.bindState === 'failed') await eraseDevice(transaction, device, now);
  }

  const { bindMethod, bindTimeoutMs } = getCapabilities(newRequest);
  if (bindMethod === 'code') await requireBindAttemptsLeft(transaction, input.imei, now);
  const request = await insertDevice(transaction, {
    ...newRequest,
    bindState: 'pending',
    bindCode: bindMethod === 'code' ? generateBindCode() : null,
    bindExpiresAt: addMilliseconds(now, bindTimeoutMs),
    createdAt: now,
  });
  publishDeviceChanges(transaction, [request]);
  publishEvents(transaction, [{ type: 'bind_requested', imei: request.imei }]);
  return request.id;
}

/** Creates a pending device and asks the watch to confirm. Returns the device's id. */
export function requestBinding(database: Database, userId: string, input: DeviceInput, now: Date): Promise<string> {
  return runTransaction(database, async (transaction) => {
    const { familyId } = await requireFamilyPermission(transaction, userId, 'manage_devices');
    requirePastBirthDate(input.birthDate, input.timeZone, now);
    await lockFamilyRow(transaction, familyId);
    lockImei(transaction, input.imei);

    const activeDevices = (await listFamilyDeviceRows(transaction, familyId)).filter(
      (device) => device.bindState !== 'failed' && !device.replacesDeviceId && !isBindRequestOverdue(device, now),
    );
    if (activeDevices.length >= MAX_DEVICES_PER_FAMILY) {
      throw new AppError('device_limit_reached', `Device limit reached: deviceCount=${activeDevices.length}`);
    }
    const colorIndex = findUnusedColorIndex(activeDevices);
    return createBindRequest(transaction, { ...input, familyId, colorIndex, replacesDeviceId: null }, now);
  });
}

/** Creates a pending device whose watch, once confirmed, replaces that of `request.deviceId`. Returns its id. */
export function requestReplacement(
  database: Database,
  request: DeviceRequest,
  input: ReplacementInput,
  now: Date,
): Promise<string> {
  return runTransaction(database, async (transaction) => {
    const { familyId } = await requireDevicePermission(transaction, request, 'manage_devices');
    await lockFamilyRow(transaction, familyId);
    lockImei(transaction, input.imei);
    const { id, bindState, childName, birthDate, timeZone, colorIndex } = await lockDeviceRow(
      transaction,
      request.deviceId,
    );
    requireBoundDevice({ id, bindState });
    const earlierRequests = await listReplacementRequests(transaction, id);
    if (earlierRequests.some((earlierRequest) => earlierRequest.bindState === 'pending'))
      throw new AppError('replacement_in_progress', `Replacement already pending: deviceId=${id}`);

    const child = { familyId, childName, birthDate, timeZone, colorIndex };
    return createBindRequest(transaction, { ...input, ...child, replacesDeviceId: id }, now);
  });
}

export function expireBindRequests(database: Database, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    for (const device of await lockOverdueBindRequests(transaction, now)) {
      await failBindRequest(transaction, device, 'timeout');
      publishBindCancellation(transaction, device.imei);
    }
  });
}

export function deleteFailedBindRequests(database: Database, now: Date): Promise<void> {
  return deleteFailedDevicesBefore(database, addMilliseconds(now, -FAILED_REQUEST_RETENTION_MS));
}
