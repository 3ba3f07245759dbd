import { MAX_POINTS_PER_HOUR } from '@family-safety/contract/locations';
import { sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { devices } from '../devices/devices.tables';
import { mapPointColumns, POINT_COLUMNS_SQL, POINTS_JSON_AGGREGATE } from './point-sql';

/**
 * Moves the hours before that of the device's newest point to `location_archives`. They are complete, because a watch
 * uploads its oldest points first. An hour with more than `MAX_POINTS_PER_HOUR` stays, which bounds the size of a row.
 */
export async function archiveDevicePoints(database: Database, deviceId: string): Promise<void> {
  await database.$client.query({
    name: 'archive_device_points',
    text: `
      WITH complete_hours AS (
        SELECT date_bin('1 hour', recorded_at, 'epoch') AS hour_start FROM location_points
        WHERE device_id = $1
          AND recorded_at < (SELECT date_bin('1 hour', last_recorded_at, 'epoch') FROM devices WHERE id = $1)
        GROUP BY hour_start HAVING count(*) <= ${MAX_POINTS_PER_HOUR}
      ), moved_points AS (
        DELETE FROM location_points USING complete_hours
        WHERE device_id = $1 AND recorded_at >= hour_start AND recorded_at < hour_start + interval '1 hour'
          AND NOT EXISTS (SELECT FROM location_archives WHERE device_id = $1 AND hour_start = complete_hours.hour_start)
        RETURNING *
      )
      INSERT INTO location_archives (device_id, hour_start, ${POINT_COLUMNS_SQL}, points_json)
      SELECT $1, hour_start, ${mapPointColumns('array_agg')}, ${POINTS_JSON_AGGREGATE}
      FROM moved_points GROUP BY hour_start`,
    values: [deviceId],
  });
}

/** The order is random, so that a device whose statement always fails does not always precede the same others. */
export async function archivePoints(database: Database): Promise<void> {
  const deviceRows = await database
    .select({ id: devices.id })
    .from(devices)
    .orderBy(sql`random()`);
  for (const { id } of deviceRows) await archiveDevicePoints(database, id);
}
