import type { LocationSource } from '@family-safety/contract/locations';
import { and, desc, eq, inArray, lt, lte } from 'drizzle-orm';
import type { Database, Queryable } from '../../database/database';
import type { TimeRange } from '../../local-time';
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

/** Oldest point first. A day has over a thousand rows, for which Drizzle's row mapping would double the time. */
export async function listPoints(
  database: Queryable,
  deviceId: string,
  { start, end }: TimeRange,
): Promise<LocationPointRow[]> {
  const { rows } = await database.$client.query<
    [number, number, number, number, number | null, LocationSource, boolean]
  >({
    name: 'list_points',
    text: `
      SELECT round(date_part('epoch', recorded_at) * 1000), lat, lng, accuracy_m, battery_pct, source,
             is_accuracy_assumed
      FROM location_points
      WHERE device_id = $1 AND recorded_at >= $2 AND recorded_at < $3
      ORDER BY recorded_at`,
    values: [deviceId, start, end],
    rowMode: 'array',
  });
  return rows.map(([recordedAtMs, lat, lng, accuracyM, batteryPct, source, isAccuracyAssumed]) => ({
    deviceId,
    recordedAt: new Date(recordedAtMs),
    lat,
    lng,
    accuracyM,
    batteryPct,
    source,
    isAccuracyAssumed,
  }));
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
