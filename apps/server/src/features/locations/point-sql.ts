// SQL that the archive and the history reads share. The enclosing statement provides the device id as `$1`.

/** A third of the shortest report interval, so that no scheduled report replaces another. */
const SAMPLE_INTERVAL = '20 seconds';

const POINT_COLUMNS = ['recorded_at', 'lat', 'lng', 'accuracy_m', 'battery_pct', 'source', 'is_accuracy_assumed'];
export const POINT_COLUMNS_SQL = POINT_COLUMNS.join();

/** A select list that applies `functionName` to each column of a point. */
export function mapPointColumns(functionName: 'array_agg' | 'unnest'): string {
  return POINT_COLUMNS.map((column) => `${functionName}(${column}) AS ${column}`).join();
}

/** Comma-separated JSON objects with the fields of `serializeLocationPoint`'s result. No value needs escaping. */
export const POINTS_JSON_AGGREGATE = `
  string_agg(concat(
    '{"deviceId":"', $1::uuid,
    '","recordedAt":"', to_char(recorded_at AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    '","lat":', lat, ',"lng":', lng, ',"accuracyM":', accuracy_m, ',"source":"', source,
    CASE WHEN is_accuracy_assumed THEN '","isAccuracyAssumed":true}' ELSE '"}' END
  ), ',' ORDER BY recorded_at)`;

/** A JSON array with a tuple of `POINT_COLUMNS` for each point. `recorded_at` is in Unix milliseconds. */
export const TUPLES_JSON_AGGREGATE = `
  json_agg(json_build_array(
    round(date_part('epoch', recorded_at) * 1000), lat, lng, accuracy_m, battery_pct, source, is_accuracy_assumed
  ) ORDER BY recorded_at)`;

/** A sample is the most accurate point of its `SAMPLE_INTERVAL`. */
export const IS_SAMPLE_COLUMN = `
  row_number() OVER (
    PARTITION BY date_bin('${SAMPLE_INTERVAL}', recorded_at, 'epoch') ORDER BY accuracy_m, recorded_at
  ) = 1 AS is_sample`;

export const SAMPLES_JSON_AGGREGATE = `${TUPLES_JSON_AGGREGATE} FILTER (WHERE is_sample)`;
