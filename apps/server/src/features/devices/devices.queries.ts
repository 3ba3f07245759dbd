import { randomUUID } from 'node:crypto';
import { eq, isNull, sql } from 'drizzle-orm';
import { AppError } from '../../app-error';
import { cachePreparedQuery } from '../../database/cache-prepared-query';
import type { Queryable, Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { deviceHistories, devices, type DeviceRow } from './devices.tables';

export async function insertDevice(
  transaction: Transaction,
  device: Omit<typeof devices.$inferInsert, 'id'>,
): Promise<DeviceRow> {
  const row = { ...device, id: randomUUID() };
  await transaction.insert(deviceHistories).values({ id: row.id });
  return getSingleRow(await transaction.insert(devices).values(row).returning());
}

const getLockQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(devices)
    .where(eq(devices.id, sql.placeholder('deviceId')))
    .for('no key update')
    .prepare('lock_device'),
);

/** Serializes the caller with the location writers and with other requests for the device, and returns its row. */
export async function lockDeviceRow(transaction: Transaction, deviceId: string): Promise<DeviceRow> {
  const [device] = await getLockQuery(transaction).execute({ deviceId });
  if (!device) throw new AppError('not_found', `Device not found: deviceId=${deviceId}`);
  return device;
}

export async function listDeviceIds(database: Queryable): Promise<string[]> {
  const rows = await database.select({ id: devices.id }).from(devices).orderBy(devices.id);
  return rows.map(({ id }) => id);
}

const getFamilyDevicesQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(devices)
    .where(eq(devices.familyId, sql.placeholder('familyId')))
    .orderBy(devices.createdAt, devices.colorIndex, devices.id)
    .prepare('list_family_devices'),
);

/** Oldest device first. */
export function listFamilyDeviceRows(database: Queryable, familyId: string): Promise<DeviceRow[]> {
  return getFamilyDevicesQuery(database).execute({ familyId });
}

export async function updateDeviceRow(
  database: Queryable,
  deviceId: string,
  update: Partial<DeviceRow>,
): Promise<void> {
  if (Object.keys(update).length > 0) await database.update(devices).set(update).where(eq(devices.id, deviceId));
}

export async function deleteDeviceRow(database: Queryable, deviceId: string): Promise<void> {
  await database.delete(devices).where(eq(devices.id, deviceId));
}

export function listOrphanedHistories(database: Queryable): Promise<{ id: string }[]> {
  return database
    .select({ id: deviceHistories.id })
    .from(deviceHistories)
    .leftJoin(devices, eq(devices.id, deviceHistories.id))
    .where(isNull(devices.id));
}

export async function deleteHistoryRow(database: Queryable, deviceId: string): Promise<void> {
  await database.delete(deviceHistories).where(eq(deviceHistories.id, deviceId));
}
