import { MAX_POINTS_PER_DAY, type LocationSource } from '@family-safety/contract/locations';
import type { Queryable } from '../../database/database';
import { getSingleRow } from '../../database/results';
import type { TimeRange } from '../../local-time';
import { listHourStarts } from './split-range';
import type { LocationPointRow } from './locations.tables';

// PostgreSQL returns the points as JSON, because parsing and mapping thousands of rows would block the event loop.

/** A third of the shortest report interval, so that no scheduled report replaces another. */
const SAMPLE_INTERVAL = '20 seconds';

/** The most accurate point of each `SAMPLE_INTERVAL`, oldest first. A faster report rate adds no work for the caller. */
export async function listSampledPoints(
  database: Queryable,
  deviceId: string,
  { start, end }: TimeRange,
): Promise<LocationPointRow[]> {
  type Row = [number, number, number, number, number | null, LocationSource, boolean];
  const { rows } = await database.$client.query<{ samples: Row[] }>({
    text: `
      SELECT coalesce(json_agg(json_build_array(
               (date_part('epoch', recorded_at) * 1000)::bigint, lat, lng, accuracy_m, battery_pct, source,
               is_accuracy_assumed
             ) ORDER BY interval_start), '[]') AS samples
      FROM (
        SELECT DISTINCT ON (interval_start) date_bin($4, recorded_at, 'epoch') AS interval_start, *
        FROM location_points
        WHERE device_id = $1 AND recorded_at >= $2 AND recorded_at < $3
        ORDER BY interval_start, accuracy_m, recorded_at
      ) AS sampled_points`,
    values: [deviceId, start, end, SAMPLE_INTERVAL],
  });
  return getSingleRow(rows).samples.map(
    ([recordedAtMs, lat, lng, accuracyM, batteryPct, source, isAccuracyAssumed]) => ({
      deviceId,
      recordedAt: new Date(recordedAtMs),
      lat,
      lng,
      accuracyM,
      batteryPct,
      source,
      isAccuracyAssumed,
    }),
  );
}

/** Shortens `range` so that it has at most `MAX_POINTS_PER_DAY` points. */
export async function limitPointRange(
  database: Queryable,
  deviceId: string,
  { start, end }: TimeRange,
): Promise<TimeRange> {
  const { rows } = await database.$client.query<{ recordedAt: Date }>({
    name: 'find_first_excess_point',
    text: `
      SELECT recorded_at AS "recordedAt" FROM location_points
      WHERE device_id = $1 AND recorded_at >= $2 AND recorded_at < $3
      ORDER BY recorded_at OFFSET ${MAX_POINTS_PER_DAY} LIMIT 1`,
    values: [deviceId, start, end],
  });
  return { start, end: rows[0]?.recordedAt ?? end };
}

/**
 * Returns the points, oldest first, as comma-separated JSON objects with the fields of `serializeLocationPoint`'s
 * result. No value needs escaping. Each hour with points is one chunk, because a string of megabytes would cause a major
 * garbage collection.
 */
export async function listPointJsonChunks(database: Queryable, deviceId: string, range: TimeRange): Promise<string[]> {
  const { rows } = await database.$client.query<{ chunk: string | null }>({
    name: 'list_point_json_chunks',
    text: `
      SELECT (
        SELECT string_agg(concat(
                 $4::text, lat, ',"lng":', lng, ',"accuracyM":', accuracy_m, ',"source":"', source,
                 '","recordedAt":"', to_char(recorded_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
                 CASE WHEN is_accuracy_assumed THEN '","isAccuracyAssumed":true}' ELSE '"}' END
               ), ',')
        FROM (
          SELECT * FROM location_points
          WHERE device_id = $1 AND recorded_at >= hour_start AND recorded_at < least(hour_start + '1 hour', $3)
          ORDER BY recorded_at
        ) AS points
      ) AS chunk
      FROM unnest($2::timestamptz[]) AS hour_start
      ORDER BY hour_start`,
    values: [deviceId, listHourStarts(range), range.end, `{"deviceId":"${deviceId}","lat":`],
  });
  return rows.flatMap(({ chunk }) => chunk ?? []);
}
