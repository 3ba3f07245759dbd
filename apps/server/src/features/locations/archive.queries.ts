import { MAX_POINTS_PER_HOUR } from '@family-safety/contract/locations';
import type { Database } from '../../database/database';
import {
  IS_SAMPLE_COLUMN,
  mapPointColumns,
  POINT_COLUMNS_SQL,
  POINTS_JSON_AGGREGATE,
  SAMPLES_JSON_AGGREGATE,
} from './point-sql';

/** A smaller hour is sampled quickly enough on request, and its `samples_json` would repeat nearly every point. */
export const MIN_POINTS_FOR_STORED_SAMPLES = 120;

const HOUR_START_SQL = "date_bin('1 hour', recorded_at, 'epoch')";

/**
 * Moves the hours before that of the device's newest report to `location_archives`. They are complete, because a watch
 * uploads its oldest points first. An hour with more than `MAX_POINTS_PER_HOUR` stays, which bounds the size of a row.
 */
export async function archiveDevicePoints(database: Database, deviceId: string): Promise<void> {
  await database.$client.query({
    name: 'archive_device_points',
    text: `
      WITH complete_hours AS (
        SELECT ${HOUR_START_SQL} AS hour_start FROM location_points
        WHERE device_id = $1
          AND recorded_at < (SELECT date_bin('1 hour', last_recorded_at, 'epoch') FROM devices WHERE id = $1)
        GROUP BY hour_start HAVING count(*) <= ${MAX_POINTS_PER_HOUR}
      ), new_hours AS (
        SELECT hour_start FROM complete_hours
        WHERE NOT EXISTS (SELECT FROM location_archives WHERE device_id = $1 AND hour_start = complete_hours.hour_start)
      ), moved_points AS (
        DELETE FROM location_points WHERE device_id = $1 AND ${HOUR_START_SQL} = ANY(ARRAY(TABLE new_hours))
        RETURNING *, ${HOUR_START_SQL} AS hour_start
      )
      INSERT INTO location_archives (device_id, hour_start, ${POINT_COLUMNS_SQL}, points_json, samples_json)
      SELECT $1, hour_start, ${mapPointColumns('array_agg')}, ${POINTS_JSON_AGGREGATE},
             CASE WHEN count(*) >= ${MIN_POINTS_FOR_STORED_SAMPLES} THEN ${SAMPLES_JSON_AGGREGATE} END
      FROM (SELECT *, ${IS_SAMPLE_COLUMN} FROM moved_points) AS points
      GROUP BY hour_start`,
    values: [deviceId],
  });
}
