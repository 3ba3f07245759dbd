import { MAX_POINTS_PER_HOUR, type LocationSource } from '@family-safety/contract/locations';
import { addMilliseconds } from '@family-safety/contract/time';
import type { QueryConfig } from 'pg';
import type { Queryable } from '../../database/database';
import type { TimeRange } from '../../local-time';
import type { LocationPointRow } from './locations.tables';
import { ARCHIVED_POINTS_SQL, buildPointsSql, POINTS_JSON_AGGREGATE, UNARCHIVED_POINTS_SQL } from './point-sql';
import { splitIntoHours } from './split-range';

/** A third of the shortest report interval, so that no scheduled report replaces another. */
const SAMPLE_INTERVAL = '20 seconds';

const ALL_TIME: TimeRange = { start: new Date(0), end: new Date('9999-01-01') };
const RANGES_SQL = 'unnest($2::timestamptz[], $3::timestamptz[]) AS ranges(range_start, range_end)';

function buildParameters(deviceId: string, ranges: TimeRange[]): unknown[] {
  return [deviceId, ranges.map(({ start }) => start), ranges.map(({ end }) => end)];
}

/**
 * Runs the statement `text` for each of `ranges`, and returns the points oldest first. PostgreSQL converts
 * `recorded_at`, because pg's timestamp parser is slower, and Drizzle's row mapping would double the time.
 */
async function queryPoints(
  database: Queryable,
  deviceId: string,
  ranges: TimeRange[],
  { name, text }: QueryConfig,
): Promise<LocationPointRow[]> {
  type Row = [number, number, number, number, number | null, LocationSource, boolean];
  const { rows } = await database.$client.query<Row>({
    name,
    text: `
      SELECT round(date_part('epoch', recorded_at) * 1000), lat, lng, accuracy_m, battery_pct, source,
             is_accuracy_assumed
      FROM ${RANGES_SQL}, LATERAL (${text}) AS points`,
    values: buildParameters(deviceId, ranges),
    rowMode: 'array',
  });
  // With an outer ORDER BY, PostgreSQL would send no row before it has read every range.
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

/** The first `limit` points after `cursor`, oldest first. */
export function listPointsAfter(
  database: Queryable,
  deviceId: string,
  cursor: Date | undefined,
  limit: number,
): Promise<LocationPointRow[]> {
  const range = cursor ? { ...ALL_TIME, start: addMilliseconds(cursor, 1) } : ALL_TIME;
  return queryPoints(database, deviceId, [range], { text: buildPointsSql('ASC', limit) });
}

/** The newest of the points that were recorded up to `until`. */
export async function findPointUntil(
  database: Queryable,
  deviceId: string,
  until: Date,
): Promise<LocationPointRow | undefined> {
  const [point] = await queryPoints(database, deviceId, [{ ...ALL_TIME, end: addMilliseconds(until, 1) }], {
    name: 'find_point_until',
    text: buildPointsSql('DESC', 1),
  });
  return point;
}

/**
 * The most accurate point of each `SAMPLE_INTERVAL`, oldest first. A faster report rate adds no work for the caller.
 * PostgreSQL sorts each hour separately, so that Node parses one hour meanwhile.
 */
export function listSampledPoints(
  database: Queryable,
  deviceId: string,
  range: TimeRange,
): Promise<LocationPointRow[]> {
  return queryPoints(database, deviceId, splitIntoHours(range), {
    name: 'list_sampled_points',
    text: `
      SELECT DISTINCT ON (interval_start) date_bin('${SAMPLE_INTERVAL}', recorded_at, 'epoch') AS interval_start, *
      FROM (${ARCHIVED_POINTS_SQL} UNION ALL ${UNARCHIVED_POINTS_SQL}) AS candidates
      ORDER BY interval_start, accuracy_m, recorded_at`,
  });
}

/**
 * Returns a chunk for each hour that has points, oldest first: the `POINTS_JSON_AGGREGATE` of its first
 * `MAX_POINTS_PER_HOUR`. PostgreSQL provides the JSON, so that a long day does not block the event loop. One string of
 * megabytes would cause a major garbage collection at every second request.
 */
export async function listPointJsonChunks(database: Queryable, deviceId: string, range: TimeRange): Promise<string[]> {
  const { rows } = await database.$client.query<{ start: Date; chunk: string | null }>({
    name: 'list_point_json_chunks',
    text: `
      SELECT range_start AS start, coalesce(
        (
          SELECT points_json FROM location_archives
          WHERE device_id = $1 AND hour_start = range_start AND range_end = range_start + interval '1 hour'
            AND NOT EXISTS (${UNARCHIVED_POINTS_SQL})
        ),
        (SELECT ${POINTS_JSON_AGGREGATE} FROM (${buildPointsSql('ASC', MAX_POINTS_PER_HOUR)}) AS points)
      ) AS chunk
      FROM ${RANGES_SQL}`,
    values: buildParameters(deviceId, splitIntoHours(range)),
  });
  rows.sort((first, second) => first.start.getTime() - second.start.getTime());
  return rows.flatMap(({ chunk }) => chunk ?? []);
}
