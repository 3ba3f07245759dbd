import { and, desc, eq, inArray, lt, lte } from 'drizzle-orm';
import type { Database, Queryable } from '../../database/database';
import { devices } from '../devices/devices.tables';
import { locationPoints, type LocationPointRow } from './locations.tables';

const DEVICES_PER_DELETE = 100;

/** With `until`, only the points recorded up to that time count. */
export async function findNewestPoint(
  database: Queryable,
  deviceId: string,
  until?: Date,
): Promise<LocationPointRow | undefined> {
  const [point] = await database
    .select()
    .from(locationPoints)
    .where(and(eq(locationPoints.deviceId, deviceId), until && lte(locationPoints.recordedAt, until)))
    .orderBy(desc(locationPoints.recordedAt))
    .limit(1);
  return point;
}

/** Deletes in chunks of devices: each statement is a short transaction that uses the primary key. */
export async function deletePointsBefore(database: Database, cutoff: Date): Promise<void> {
  const remainingDevices = await database.select({ id: devices.id }).from(devices);
  while (remainingDevices.length > 0) {
    const deviceIds = remainingDevices.splice(-DEVICES_PER_DELETE).map((device) => device.id);
    await database
      .delete(locationPoints)
      .where(and(inArray(locationPoints.deviceId, deviceIds), lt(locationPoints.recordedAt, cutoff)));
  }
}

export async function deleteDevicePoints(database: Queryable, deviceId: string): Promise<void> {
  await database.delete(locationPoints).where(eq(locationPoints.deviceId, deviceId));
}
