// Each statement reads both tables, so it sees every point once while the archive job moves them.
// The statement provides the device id as `$1`, and `range_start` and the exclusive `range_end` as columns.
import { MAX_POINTS_PER_HOUR, type LocationSource } from '@family-safety/contract/locations';
import { addMilliseconds } from '@family-safety/contract/time';
import type { Queryable } from '../../database/database';
import type { TimeRange } from '../../local-time';
import type { LocationPointRow } from './locations.tables';
import {
  IS_SAMPLE_COLUMN,
  mapPointColumns,
  POINT_COLUMNS_SQL,
  POINTS_JSON_AGGREGATE,
  SAMPLES_JSON_AGGREGATE,
  TUPLES_JSON_AGGREGATE,
} from './point-sql';
import { splitIntoHours } from './split-range';

const ARCHIVED_HOURS_PER_PAGE = 8;

type PointTuple = [number, number, number, number, number | null, LocationSource, boolean];

const IS_IN_RANGE = 'recorded_at >= range_start AND recorded_at < range_end';

/**
 * The first `limit` points of the range in `direction`. A resent point can be in both tables, and the archived one
 * counts. PostgreSQL unnests every archived hour of the range, whatever the `limit`.
 */
function buildPointsSql(direction: 'ASC' | 'DESC', limit: number | 'ALL'): string {
  return `
    SELECT DISTINCT ON (recorded_at) * FROM (
      SELECT ${mapPointColumns('unnest')}, true AS is_archived FROM location_archives
      WHERE device_id = $1 AND hour_start > range_start - interval '1 hour' AND hour_start < range_end
      UNION ALL (
        SELECT ${POINT_COLUMNS_SQL}, false FROM location_points
        WHERE device_id = $1 AND ${IS_IN_RANGE} ORDER BY recorded_at ${direction} LIMIT ${limit}
      )
    ) AS candidates
    WHERE ${IS_IN_RANGE} ORDER BY recorded_at ${direction}, is_archived DESC LIMIT ${limit}`;
}

function buildPoints(deviceId: string, tuples: PointTuple[] | null): LocationPointRow[] {
  return (tuples ?? []).map(([recordedAtMs, lat, lng, accuracyM, batteryPct, source, isAccuracyAssumed]) => ({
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

/** Up to `limit` of the points that follow `cursor`, oldest first. The result is empty only if no point follows. */
export async function listPointsAfter(
  database: Queryable,
  deviceId: string,
  cursor: Date,
  limit: number,
): Promise<LocationPointRow[]> {
  const { rows } = await database.$client.query<{ tuples: PointTuple[] | null }>({
    text: `
      WITH time_range AS (
        SELECT $2::timestamptz AS range_start, coalesce((
          SELECT hour_start FROM location_archives WHERE device_id = $1 AND hour_start >= $2
          ORDER BY hour_start OFFSET ${ARCHIVED_HOURS_PER_PAGE} LIMIT 1
        ), 'infinity') AS range_end
      )
      SELECT ${TUPLES_JSON_AGGREGATE} AS tuples FROM time_range, LATERAL (${buildPointsSql('ASC', limit)}) AS points`,
    values: [deviceId, addMilliseconds(cursor, 1)],
  });
  return rows.flatMap(({ tuples }) => buildPoints(deviceId, tuples));
}

/** The newest point that was recorded up to `until`. It reads two archived hours, as the later may have no such point. */
export async function findPointUntil(
  database: Queryable,
  deviceId: string,
  until: Date,
): Promise<LocationPointRow | undefined> {
  const { rows } = await database.$client.query<{ tuples: PointTuple[] | null }>({
    name: 'find_point_until',
    text: `
      WITH time_range AS (
        SELECT $2::timestamptz AS range_end, coalesce((
          SELECT hour_start FROM location_archives WHERE device_id = $1 AND hour_start < $2
          ORDER BY hour_start DESC OFFSET 1 LIMIT 1
        ), '-infinity') AS range_start
      )
      SELECT ${TUPLES_JSON_AGGREGATE} AS tuples FROM time_range, LATERAL (${buildPointsSql('DESC', 1)}) AS points`,
    values: [deviceId, addMilliseconds(until, 1)],
  });
  return rows.flatMap(({ tuples }) => buildPoints(deviceId, tuples))[0];
}

const COMPUTATIONS_BY_COLUMN = {
  points_json: `SELECT ${POINTS_JSON_AGGREGATE} FROM (${buildPointsSql('ASC', MAX_POINTS_PER_HOUR)}) AS points`,
  samples_json: `
    SELECT ${SAMPLES_JSON_AGGREGATE}
    FROM (SELECT *, ${IS_SAMPLE_COLUMN} FROM (${buildPointsSql('ASC', 'ALL')}) AS points) AS flagged_points`,
};

/**
 * Returns `column` for each of `hours` that has points, oldest first. Where the archive has no value for exactly those
 * points, PostgreSQL computes it, so that a long day does not block the event loop.
 */
async function listHourAggregates<Value>(
  database: Queryable,
  deviceId: string,
  hours: TimeRange[],
  column: keyof typeof COMPUTATIONS_BY_COLUMN,
): Promise<Value[]> {
  const { rows } = await database.$client.query<{ value: Value | null }>({
    name: `list_hour_${column}`,
    text: `
      SELECT coalesce((
        SELECT ${column} FROM location_archives
        WHERE device_id = $1 AND hour_start = range_start AND range_end = range_start + interval '1 hour'
          AND NOT EXISTS (SELECT FROM location_points WHERE device_id = $1 AND ${IS_IN_RANGE})
      ), (${COMPUTATIONS_BY_COLUMN[column]})) AS value
      FROM unnest($2::timestamptz[], $3::timestamptz[]) WITH ORDINALITY AS hours(range_start, range_end, hour_number)
      ORDER BY hour_number`,
    values: [deviceId, hours.map(({ start }) => start), hours.map(({ end }) => end)],
  });
  // `splice` empties `rows`, which a closure of pg keeps reachable until the next major garbage collection. A long day
  // would otherwise move megabytes to the old generation, and cause such a collection at every tenth request.
  return rows
    .splice(0)
    .map(({ value }) => value)
    .filter((value) => value !== null);
}

/** The samples, oldest first. A faster report rate adds no work for the caller. */
export async function listSampledPoints(
  database: Queryable,
  deviceId: string,
  range: TimeRange,
): Promise<LocationPointRow[]> {
  const tupleLists = await listHourAggregates<PointTuple[]>(database, deviceId, splitIntoHours(range), 'samples_json');
  return buildPoints(deviceId, tupleLists.flat());
}

/** A chunk is the `POINTS_JSON_AGGREGATE` of one hour. */
export async function listPointJsonChunks(database: Queryable, deviceId: string, range: TimeRange): Promise<string[]> {
  const hours = splitIntoHours(range);
  // Two connections share the hours, because a PostgreSQL backend uses only one core.
  const middleIndex = Math.ceil(hours.length / 2);
  const halves = [hours.slice(0, middleIndex), hours.slice(middleIndex)];
  const chunkLists = await Promise.all(
    halves.map((half) => listHourAggregates<string>(database, deviceId, half, 'points_json')),
  );
  return chunkLists.flat();
}
