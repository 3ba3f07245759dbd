import type { Device, DeviceUpdate } from '@family-safety/contract/devices';
import { AppError } from '../../app-error';
import {
  requireDevicePermission,
  requireFamilyPermission,
  type DeviceRequest,
} from '../../authorization/require-permission';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents, publishFamilyEvent } from '../../realtime/events';
import { deleteJobsReferencing } from '../../scheduler/job-queue';
import type { FindAddress } from '../addresses/address';
import { rescheduleDeadlines } from '../arrivals/reschedule-deadlines';
import { deleteOpenCall } from '../calls/calls.queries';
import { scheduleErasure } from '../watch-settings/pending-erasures';
import { hasSettingsChange } from '../watch-settings/settings-document';
import { incrementSettingsVersion } from '../watch-settings/settings-sync.service';
import { listReplacementRequests } from './binding.queries';
import { requirePastBirthDate } from './birth-date';
import { listDeviceDetailsByIds, listFamilyDeviceDetails } from './device-details.queries';
import { publishBindCancellation, publishDeviceChanges } from './device-events';
import { deleteDeviceRow, lockDeviceRow, updateDeviceRow } from './devices.queries';
import type { DeviceRow } from './devices.tables';
import { serializeDevice } from './serialize-device';

export interface DeviceReadDependencies {
  database: Database;
  findAddress: FindAddress;
}

/** Has no permission check: the caller sends each device only to its own family. */
export async function loadDevices(
  { database, findAddress }: DeviceReadDependencies,
  deviceIds: string[],
  now: Date,
): Promise<Device[]> {
  const detailsList = await listDeviceDetailsByIds(database, deviceIds);
  return Promise.all(detailsList.map((details) => serializeDevice(details, findAddress, now)));
}

export async function listDevices(
  { database, findAddress }: DeviceReadDependencies,
  userId: string,
  now: Date,
): Promise<Device[]> {
  const { familyId } = await requireFamilyPermission(database, userId, 'view');
  const detailsList = await listFamilyDeviceDetails(database, familyId);
  return Promise.all(detailsList.map((details) => serializeDevice(details, findAddress, now)));
}

export async function getDevice(
  dependencies: DeviceReadDependencies,
  request: DeviceRequest,
  now: Date,
): Promise<Device> {
  await requireDevicePermission(dependencies.database, request, 'view');
  const [device] = await loadDevices(dependencies, [request.deviceId], now);
  if (!device) throw new AppError('not_found', `Device not found: deviceId=${request.deviceId}`);
  return device;
}

export function updateDevice(
  database: Database,
  request: DeviceRequest,
  update: DeviceUpdate,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await requireDevicePermission(transaction, request, 'manage_devices');
    const device = await lockDeviceRow(transaction, request.deviceId);
    if (update.birthDate) requirePastBirthDate(update.birthDate, update.timeZone ?? device.timeZone, now);
    await updateDeviceRow(transaction, device.id, update);
    if (update.timeZone && update.timeZone !== device.timeZone) await rescheduleDeadlines(transaction, device.id, now);
    if (hasSettingsChange(device, update)) await incrementSettingsVersion(transaction, device);
    publishDeviceChanges(transaction, [device]);
  });
}

/** Deletes the device, and tells its family and its watch. Retention deletes its history. */
export async function eraseDevice(
  transaction: Transaction,
  { id, familyId, imei, protocol, bindState }: DeviceRow,
  now: Date,
): Promise<void> {
  for (const request of await listReplacementRequests(transaction, id)) await eraseDevice(transaction, request, now);
  await deleteOpenCall(transaction, id);
  await deleteDeviceRow(transaction, id);
  deleteJobsReferencing(transaction, id);
  publishFamilyEvent(transaction, familyId, { type: 'device_removed', deviceId: id });
  // A failed request sends nothing to the watch, which may have been bound to another family since.
  if (bindState === 'bound') {
    await scheduleErasure(transaction, { imei, protocol }, now);
    publishEvents(transaction, [{ type: 'binding_changed', imei }]);
  }
  if (bindState === 'pending') publishBindCancellation(transaction, imei);
}

/** Unbinds a bound watch, cancels a pending request, or dismisses a failed one. */
export function deleteDevice(database: Database, request: DeviceRequest, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await requireDevicePermission(transaction, request, 'manage_devices');
    await eraseDevice(transaction, await lockDeviceRow(transaction, request.deviceId), now);
  });
}
