import { MAX_POINTS_PER_DAY, type LocationPoint, type LocationSource } from '@family-safety/contract/locations';
import type { Queryable } from '../../database/database';
import type { TimeRange } from '../../local-time';
import type { LocationPointRow } from './locations.tables';

// PostgreSQL converts `recorded_at` faster than pg's timestamp parser and `toISOString` do.
const RECORDED_AT_MS = "round(date_part('epoch', recorded_at) * 1000)";
const RECORDED_AT_ISO = `to_char(recorded_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * Oldest point first. A day has over a thousand rows, so each column adds measurable time, and Drizzle's row mapping
 * would double it.
 */
async function selectPointColumns<Row extends unknown[]>(
  database: Queryable,
  deviceId: string,
  { start, end }: TimeRange,
  columns: string,
): Promise<Row[]> {
  const { rows } = await database.$client.query<Row>({
    text: `
      SELECT ${columns} FROM location_points
      WHERE device_id = $1 AND recorded_at >= $2 AND recorded_at < $3
      ORDER BY recorded_at LIMIT $4`,
    values: [deviceId, start, end, MAX_POINTS_PER_DAY],
    rowMode: 'array',
  });
  return rows;
}

export async function listPoints(database: Queryable, deviceId: string, range: TimeRange): Promise<LocationPointRow[]> {
  type Row = [number, number, number, number, number | null, LocationSource, boolean];
  const columns = `${RECORDED_AT_MS}, lat, lng, accuracy_m, battery_pct, source, is_accuracy_assumed`;
  const rows = await selectPointColumns<Row>(database, deviceId, range, columns);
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

export async function listTrackPoints(
  database: Queryable,
  deviceId: string,
  range: TimeRange,
): Promise<Pick<LocationPointRow, 'recordedAt' | 'lat' | 'lng' | 'accuracyM'>[]> {
  const columns = `${RECORDED_AT_MS}, lat, lng, accuracy_m`;
  const rows = await selectPointColumns<[number, number, number, number]>(database, deviceId, range, columns);
  return rows.map(([recordedAtMs, lat, lng, accuracyM]) => ({
    recordedAt: new Date(recordedAtMs),
    lat,
    lng,
    accuracyM,
  }));
}

/** Each item has the same JSON as the result of `serializeLocationPoint`. */
export async function listSerializedPoints(
  database: Queryable,
  deviceId: string,
  range: TimeRange,
): Promise<LocationPoint[]> {
  type Row = [string, number, number, number, LocationSource, true | null];
  const columns = `${RECORDED_AT_ISO}, lat, lng, accuracy_m, source, nullif(is_accuracy_assumed, false)`;
  const rows = await selectPointColumns<Row>(database, deviceId, range, columns);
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
