import {
  BIND_TIMEOUT_MS,
  MAX_DEVICES_PER_FAMILY,
  type BindFailureReason,
  type DeviceInput,
} from '@family-safety/contract/devices';
import { addMilliseconds, DAY_MS } from '@family-safety/contract/time';
import type { UplinkOfType, WatchCommand } from '@family-safety/contract/watch-protocol';
import { AppError } from '../../app-error';
import { requireFamilyPermission } from '../../authorization/require-permission';
import { lockKey, runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { lockFamilyRow } from '../family/family.queries';
import {
  deleteFailedDevicesBefore,
  hasConflictingClaim,
  listOpenBindRequests,
  lockActiveDevice,
  lockOverdueBindRequests,
} from './binding.queries';
import { requirePastBirthDate } from './birth-date';
import { publishBindCancellation, publishDeviceChanges } from './device-events';
import { insertDevice, listFamilyDeviceRows, updateDeviceRow } from './devices.queries';
import { eraseDevice } from './devices.service';
import type { DeviceRow } from './devices.tables';
import { deleteClaims } from './presence.queries';
import { setWatchOnline } from './presence.service';
import type { BoundWatch, WatchIdentity } from './watch-identity';

const FAILED_REQUEST_RETENTION_MS = DAY_MS;

function isBindRequestOverdue({ bindExpiresAt }: DeviceRow, now: Date): boolean {
  return bindExpiresAt !== null && bindExpiresAt <= now;
}

function findUnusedColorIndex(familyDevices: DeviceRow[]): number {
  const usedIndexes = new Set(familyDevices.map((device) => device.colorIndex));
  let colorIndex = 0;
  while (usedIndexes.has(colorIndex)) colorIndex += 1;
  return colorIndex;
}

async function failBindRequest(
  transaction: Transaction,
  device: DeviceRow,
  bindFailureReason: BindFailureReason,
): Promise<void> {
  await updateDeviceRow(transaction, device.id, { bindState: 'failed', bindExpiresAt: null, bindFailureReason });
  await publishDeviceChanges(transaction, [device]);
}

async function requireAvailableImei(transaction: Transaction, imei: string, now: Date): Promise<void> {
  await lockKey(transaction, `imei:${imei}`);
  const device = await lockActiveDevice(transaction, imei);
  if (!device) return;
  if (device.bindState === 'bound') throw new AppError('imei_already_bound', `Watch already bound: imei=${imei}`);
  if (!isBindRequestOverdue(device, now))
    throw new AppError('bind_in_progress', `Bind request already pending: imei=${imei}`);
  await failBindRequest(transaction, device, 'timeout');
}

/** Creates a pending device and asks the watch to confirm. Returns the device's id. */
export function requestBinding(database: Database, userId: string, input: DeviceInput, now: Date): Promise<string> {
  return runTransaction(database, async (transaction) => {
    const { familyId } = await requireFamilyPermission(transaction, userId, 'manage_devices');
    requirePastBirthDate(input.birthDate, input.timeZone, now);
    await lockFamilyRow(transaction, familyId);
    await requireAvailableImei(transaction, input.imei, now);

    const familyDevices = await listFamilyDeviceRows(transaction, familyId);
    const activeDevices = familyDevices.filter((device) => device.bindState !== 'failed');
    if (activeDevices.length >= MAX_DEVICES_PER_FAMILY) {
      throw new AppError('device_limit_reached', `Device limit reached: deviceCount=${activeDevices.length}`);
    }
    // The new request replaces the family's failed ones, which would otherwise accumulate on Home.
    const failedDevices = familyDevices.filter((device) => device.bindState === 'failed');
    for (const failedDevice of failedDevices) await eraseDevice(transaction, failedDevice);

    const device = await insertDevice(transaction, {
      ...input,
      familyId,
      colorIndex: findUnusedColorIndex(activeDevices),
      bindState: 'pending',
      bindExpiresAt: addMilliseconds(now, BIND_TIMEOUT_MS),
      createdAt: now,
    });
    await publishDeviceChanges(transaction, [device]);
    await publishEvents(transaction, [{ type: 'downlink_pending', imei: device.imei }]);
    return device.id;
  });
}

export async function listBindCommands(database: Database, imei: string, now: Date): Promise<WatchCommand[]> {
  const bindRequests = await listOpenBindRequests(database, imei, now);
  return bindRequests.map((bindRequest) => ({ cmd: 'bind', ...bindRequest }));
}

interface BindAnswer {
  identity: WatchIdentity;
  answer: UplinkOfType<'ack'>;
  now: Date;
}

async function findFailureReason(
  transaction: Transaction,
  device: DeviceRow,
  { identity, answer, now }: BindAnswer,
): Promise<BindFailureReason | null> {
  if (isBindRequestOverdue(device, now)) return 'timeout';
  if (await hasConflictingClaim(transaction, identity, now)) return 'conflict';
  return answer.ok ? null : 'declined';
}

/** Applies an unbound watch's answer to its `bind` command. Returns null if the watch stays unbound. */
export function answerBindRequest(database: Database, bindAnswer: BindAnswer): Promise<BoundWatch | null> {
  const { identity, answer, now } = bindAnswer;
  return runTransaction(database, async (transaction) => {
    const device = await lockActiveDevice(transaction, identity.imei);
    if (device?.bindState !== 'pending' || device.bindRequestId !== answer.ack) return null;

    const failureReason = await findFailureReason(transaction, device, bindAnswer);
    if (failureReason) {
      await failBindRequest(transaction, device, failureReason);
      return null;
    }
    await updateDeviceRow(transaction, device.id, {
      bindState: 'bound',
      bindExpiresAt: null,
      secretHash: identity.secretHash,
    });
    await deleteClaims(transaction, [identity.connectionId]);
    await publishEvents(transaction, [
      { type: 'binding_changed', imei: device.imei, exceptConnectionId: identity.connectionId },
    ]);
    return setWatchOnline(transaction, device, identity.connectionId, now);
  });
}

export function expireBindRequests(database: Database, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    for (const device of await lockOverdueBindRequests(transaction, now)) {
      await failBindRequest(transaction, device, 'timeout');
      await publishBindCancellation(transaction, device.imei);
    }
  });
}

export function deleteFailedBindRequests(database: Database, now: Date): Promise<void> {
  return deleteFailedDevicesBefore(database, addMilliseconds(now, -FAILED_REQUEST_RETENTION_MS));
}
