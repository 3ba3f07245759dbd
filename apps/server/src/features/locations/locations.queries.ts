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

/** Deletes the points whose device no longer exists. No request can read them, because no device id is reused. */
export async function deleteOrphanedPoints(database: Database): Promise<void> {
  const { rows: deletedDevices } = await database.$client.query<{ id: string }>(`
    -- Reads one index entry per device, where SELECT DISTINCT would read every point.
    WITH RECURSIVE point_devices(id) AS (
      (SELECT device_id FROM location_points ORDER BY device_id LIMIT 1)
      UNION ALL
      SELECT (SELECT device_id FROM location_points WHERE device_id > previous.id ORDER BY device_id LIMIT 1)
      FROM point_devices AS previous
      WHERE previous.id IS NOT NULL
    )
    SELECT id FROM point_devices WHERE id IS NOT NULL
    EXCEPT SELECT id FROM devices`);
  for (const { id } of deletedDevices) await database.delete(locationPoints).where(eq(locationPoints.deviceId, id));
}
