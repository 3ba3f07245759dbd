// The SQL for reading a device's points from both of their tables. The enclosing statement provides the device id as
// `$1`, and `range_start` and `range_end`, which is exclusive.

const POINT_COLUMNS = ['recorded_at', 'lat', 'lng', 'accuracy_m', 'battery_pct', 'source', 'is_accuracy_assumed'];
export const POINT_COLUMNS_SQL = POINT_COLUMNS.join();

/** A select list that applies `functionName` to each column of a point. */
export function mapPointColumns(functionName: 'array_agg' | 'unnest'): string {
  return POINT_COLUMNS.map((column) => `${functionName}(${column}) AS ${column}`).join();
}

export const ARCHIVED_POINTS_SQL = `
  SELECT * FROM (
    SELECT hour_start, ${mapPointColumns('unnest')} FROM location_archives
    WHERE device_id = $1 AND hour_start > range_start - interval '1 hour' AND hour_start < range_end
  ) AS archived_points
  WHERE recorded_at >= range_start AND recorded_at < range_end`;

export const UNARCHIVED_POINTS_SQL = `
  SELECT NULL::timestamptz AS hour_start, ${POINT_COLUMNS_SQL} FROM location_points
  WHERE device_id = $1 AND recorded_at >= range_start AND recorded_at < range_end`;

/** The first `limit` points in `direction`. A resent point can be in both tables, and the archived one counts. */
export function buildPointsSql(direction: 'ASC' | 'DESC', limit: number): string {
  return `
    SELECT DISTINCT ON (recorded_at) * FROM (
      (${ARCHIVED_POINTS_SQL} ORDER BY hour_start ${direction}, recorded_at ${direction} LIMIT ${limit})
      UNION ALL
      (${UNARCHIVED_POINTS_SQL} ORDER BY recorded_at ${direction} LIMIT ${limit})
    ) AS candidates
    ORDER BY recorded_at ${direction}, hour_start NULLS LAST
    LIMIT ${limit}`;
}

/** Comma-separated JSON objects with the fields of `serializeLocationPoint`'s result. No value needs escaping. */
export const POINTS_JSON_AGGREGATE = `
  string_agg(concat(
    '{"deviceId":"', $1::uuid,
    '","recordedAt":"', to_char(recorded_at AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    '","lat":', lat, ',"lng":', lng, ',"accuracyM":', accuracy_m, ',"source":"', source,
    CASE WHEN is_accuracy_assumed THEN '","isAccuracyAssumed":true}' ELSE '"}' END
  ), ',' ORDER BY recorded_at)`;
