import { addMilliseconds, HOUR_MS } from '@family-safety/contract/time';
import { and, desc, eq, inArray, lt, lte } from 'drizzle-orm';
import type { Database, Queryable } from '../../database/database';
import { listDeviceIds } from '../devices/devices.queries';
import { locationArchives, locationPoints, type LocationPointRow } from './locations.tables';

const DEVICES_PER_DELETE = 100;

export async function findNewestPoint(database: Queryable, deviceId: string): Promise<LocationPointRow | undefined> {
  const [point] = await database
    .select()
    .from(locationPoints)
    .where(eq(locationPoints.deviceId, deviceId))
    .orderBy(desc(locationPoints.recordedAt))
    .limit(1);
  return point;
}

/** Deletes in chunks of devices: each statement is a short transaction that uses the primary key. */
export async function deletePointsBefore(database: Database, cutoff: Date): Promise<void> {
  const hourCutoff = addMilliseconds(cutoff, -HOUR_MS);
  const remainingDeviceIds = await listDeviceIds(database);
  while (remainingDeviceIds.length > 0) {
    const deviceIds = remainingDeviceIds.splice(-DEVICES_PER_DELETE);
    await database
      .delete(locationPoints)
      .where(and(inArray(locationPoints.deviceId, deviceIds), lt(locationPoints.recordedAt, cutoff)));
    await database
      .delete(locationArchives)
      .where(and(inArray(locationArchives.deviceId, deviceIds), lte(locationArchives.hourStart, hourCutoff)));
  }
}

export async function deleteDevicePoints(database: Queryable, deviceId: string): Promise<void> {
  await database.delete(locationPoints).where(eq(locationPoints.deviceId, deviceId));
}
