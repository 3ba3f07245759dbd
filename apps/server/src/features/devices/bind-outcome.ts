import type { BindFailureReason } from '@family-safety/contract/devices';
import type { Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { scheduleErasure } from '../watch-settings/pending-erasures';
import { incrementSettingsVersion } from '../watch-settings/settings-sync.service';
import { lockImei, lockPendingRequest } from './binding.queries';
import { publishDeviceChanges } from './device-events';
import { deleteDeviceRow, lockDeviceRow, updateDeviceRow } from './devices.queries';
import type { DeviceRow } from './devices.tables';

const CLOSED_REQUEST = { bindExpiresAt: null, bindCode: null, isBindCodeSent: false } satisfies Partial<DeviceRow>;

/** The columns that describe the hardware and not the child. */
const INITIAL_WATCH_STATE = {
  connectionId: null,
  onlineUntil: null,
  poweredOffAt: null,
  poweredOffBy: null,
  batteryPct: null,
  batteryRecordedAt: null,
  isBatteryLow: false,
  isCharging: false,
  chargingRecordedAt: null,
  removedAt: null,
  wornRecordedAt: null,
} satisfies Partial<DeviceRow>;

export function isBindRequestOverdue({ bindExpiresAt }: DeviceRow, now: Date): boolean {
  return bindExpiresAt !== null && bindExpiresAt <= now;
}

/** Takes every lock that `completeBindRequest` needs. Returns the current row, or undefined if it is not pending. */
export async function lockBindRequest(transaction: Transaction, request: DeviceRow): Promise<DeviceRow | undefined> {
  lockImei(transaction, request.imei);
  // `eraseDevice` also locks a device before its replacement request, so the two cannot deadlock.
  if (request.replacesDeviceId) await lockDeviceRow(transaction, request.replacesDeviceId);
  return lockPendingRequest(transaction, request.id);
}

export async function failBindRequest(
  transaction: Transaction,
  request: DeviceRow,
  bindFailureReason: BindFailureReason,
): Promise<void> {
  await updateDeviceRow(transaction, request.id, { ...CLOSED_REQUEST, bindState: 'failed', bindFailureReason });
  publishDeviceChanges(transaction, [request]);
}

async function replaceWatch(
  transaction: Transaction,
  deviceId: string,
  { id: replacementRequestId, imei, protocol, simNumber, secretHash }: DeviceRow,
  now: Date,
): Promise<DeviceRow> {
  const previousDevice = await lockDeviceRow(transaction, deviceId);
  const update = {
    ...INITIAL_WATCH_STATE,
    imei,
    protocol,
    secretHash,
    replacementRequestId,
    simNumber: simNumber ?? previousDevice.simNumber,
  };
  await deleteDeviceRow(transaction, replacementRequestId);
  await updateDeviceRow(transaction, deviceId, update);
  if (previousDevice.imei !== imei) {
    await scheduleErasure(transaction, previousDevice, now);
    publishEvents(transaction, [{ type: 'binding_changed', imei: previousDevice.imei }]);
  }
  const device = { ...previousDevice, ...update };
  await incrementSettingsVersion(transaction, device);
  return device;
}

/** Binds the watch of `request`. Returns the bound device, which for a replacement is the child's existing one. */
export async function completeBindRequest(
  transaction: Transaction,
  request: DeviceRow,
  secretHash: string | null,
  now: Date,
): Promise<DeviceRow> {
  if (request.replacesDeviceId) {
    return replaceWatch(transaction, request.replacesDeviceId, { ...request, secretHash }, now);
  }
  const update = { ...CLOSED_REQUEST, bindState: 'bound', secretHash } satisfies Partial<DeviceRow>;
  await updateDeviceRow(transaction, request.id, update);
  return { ...request, ...update };
}
