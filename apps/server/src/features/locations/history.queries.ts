import { MAX_POINTS_PER_DAY, type LocationSource } from '@family-safety/contract/locations';
import type { Queryable } from '../../database/database';
import type { TimeRange } from '../../local-time';
import type { LocationPointRow } from './locations.tables';
import { queryRangeHalves, splitIntoHours } from './split-range';

/** A third of the shortest report interval, so that no scheduled report replaces another. */
const SAMPLE_INTERVAL = '20 seconds';

/**
 * The most accurate point of each `SAMPLE_INTERVAL`, oldest first. A faster report rate adds no work for the caller.
 * PostgreSQL sorts each hour separately, so that Node parses one hour meanwhile. It also converts `recorded_at`,
 * because pg's timestamp parser is slower, and Drizzle's row mapping would double the time.
 */
export async function listSampledPoints(
  database: Queryable,
  deviceId: string,
  range: TimeRange,
): Promise<LocationPointRow[]> {
  type Row = [number, number, number, number, number | null, LocationSource, boolean];
  const hours = splitIntoHours(range);
  const { rows } = await database.$client.query<Row>({
    name: 'list_sampled_points',
    text: `
      SELECT round(date_part('epoch', recorded_at) * 1000), lat, lng, accuracy_m, battery_pct, source,
             is_accuracy_assumed
      FROM unnest($2::timestamptz[], $3::timestamptz[]) AS hours(hour_start, hour_end),
      LATERAL (
        SELECT DISTINCT ON (interval_start) date_bin($4, recorded_at, 'epoch') AS interval_start, *
        FROM location_points
        WHERE device_id = $1 AND recorded_at >= hour_start AND recorded_at < hour_end
        ORDER BY interval_start, accuracy_m, recorded_at
      ) AS samples`,
    values: [deviceId, hours.map(({ start }) => start), hours.map(({ end }) => end), SAMPLE_INTERVAL],
    rowMode: 'array',
  });
  // With an outer ORDER BY, PostgreSQL would send no row before it has read the whole range.
  rows.sort((first, second) => first[0] - second[0]);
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

/** Shortens `range` so that it has at most `MAX_POINTS_PER_DAY` points. */
async function limitPointRange(database: Queryable, deviceId: string, { start, end }: TimeRange): Promise<TimeRange> {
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

/** The text with which the JSON of every point in the UTC hour of `instant` begins. */
function formatPointPrefix(deviceId: string, instant: Date): string {
  return `{"deviceId":"${deviceId}","recordedAt":"${instant.toISOString().slice(0, 'YYYY-MM-DDTHH:'.length)}`;
}

/**
 * PostgreSQL builds the JSON, so that a long day does not block the event loop. No value needs escaping. Each hour is a
 * chunk, because a string of megabytes would cause a major garbage collection at every second request.
 */
async function queryPointJsonChunks(database: Queryable, deviceId: string, hours: TimeRange[]): Promise<string[]> {
  const { rows } = await database.$client.query<{ chunk: string | null }>({
    name: 'list_point_json_chunks',
    text: `
      SELECT (
        SELECT string_agg(concat(
                 prefix, to_char(recorded_at AT TIME ZONE INTERVAL '0', 'MI:SS.MS'), 'Z","lat":', lat, ',"lng":', lng,
                 ',"accuracyM":', accuracy_m, ',"source":"', source,
                 CASE WHEN is_accuracy_assumed THEN '","isAccuracyAssumed":true}' ELSE '"}' END
               ), ',')
        FROM (
          SELECT * FROM location_points
          WHERE device_id = $1 AND recorded_at >= hour_start AND recorded_at < hour_end
          ORDER BY recorded_at
        ) AS points
      ) AS chunk
      FROM unnest($2::timestamptz[], $3::timestamptz[], $4::text[]) AS hours(hour_start, hour_end, prefix)
      ORDER BY hour_start`,
    values: [
      deviceId,
      hours.map(({ start }) => start),
      hours.map(({ end }) => end),
      hours.map(({ start }) => formatPointPrefix(deviceId, start)),
    ],
  });
  return rows.flatMap(({ chunk }) => chunk ?? []);
}

/**
 * Returns the first `MAX_POINTS_PER_DAY` points, oldest first. A chunk is one or more comma-separated JSON objects with
 * the fields of `serializeLocationPoint`'s result.
 */
export async function listPointJsonChunks(database: Queryable, deviceId: string, range: TimeRange): Promise<string[]> {
  const limitedRange = await limitPointRange(database, deviceId, range);
  return queryRangeHalves(limitedRange, (hours) => queryPointJsonChunks(database, deviceId, hours));
}
