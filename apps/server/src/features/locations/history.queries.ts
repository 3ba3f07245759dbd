import { MAX_POINTS_PER_DAY, type LocationPoint, type LocationSource } from '@family-safety/contract/locations';
import type { Queryable } from '../../database/database';
import type { TimeRange } from '../../local-time';
import type { LocationPointRow } from './locations.tables';

// A day has over a thousand rows, for which Drizzle's row mapping would double the time. PostgreSQL also converts
// `recorded_at`, because pg's timestamp parser and `toISOString` are slower.

/** A third of the shortest report interval, so that no scheduled report replaces another. */
const SAMPLE_INTERVAL = '20 seconds';

/** The most accurate point of each `SAMPLE_INTERVAL`, oldest first. A faster report rate adds no work for the caller. */
export async function listSampledPoints(
  database: Queryable,
  deviceId: string,
  { start, end }: TimeRange,
): Promise<LocationPointRow[]> {
  type Row = [number, number, number, number, number | null, LocationSource, boolean];
  const { rows } = await database.$client.query<Row>({
    text: `
      SELECT round(date_part('epoch', recorded_at) * 1000), lat, lng, accuracy_m, battery_pct, source,
             is_accuracy_assumed
      FROM (
        SELECT DISTINCT ON (interval_start) date_bin($4, recorded_at, 'epoch') AS interval_start, *
        FROM location_points
        WHERE device_id = $1 AND recorded_at >= $2 AND recorded_at < $3
        ORDER BY interval_start, accuracy_m, recorded_at
      ) AS samples
      ORDER BY interval_start`,
    values: [deviceId, start, end, SAMPLE_INTERVAL],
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

/** Oldest point first. Each item has the same JSON fields as the result of `serializeLocationPoint`. */
export async function listSerializedPoints(
  database: Queryable,
  deviceId: string,
  { start, end }: TimeRange,
): Promise<LocationPoint[]> {
  type Row = [string, number, number, number, LocationSource, true | null];
  const { rows } = await database.$client.query<Row>({
    text: `
      SELECT to_char(recorded_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), lat, lng, accuracy_m, source,
             nullif(is_accuracy_assumed, false)
      FROM location_points
      WHERE device_id = $1 AND recorded_at >= $2 AND recorded_at < $3
      ORDER BY recorded_at LIMIT $4`,
    values: [deviceId, start, end, MAX_POINTS_PER_DAY],
    rowMode: 'array',
  });
  return rows.map(([recordedAt, lat, lng, accuracyM, source, isAccuracyAssumed]) => ({
    deviceId,
    lat,
    lng,
    accuracyM,
    source,
    isAccuracyAssumed: isAccuracyAssumed ?? undefined,
    recordedAt,
  }));
}
