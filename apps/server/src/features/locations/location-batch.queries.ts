// The statements of the batch path are prepared SQL with array parameters, which ingests about twice as many reports
// per second as Drizzle's query builder.
import { sendStatement, type Transaction } from '../../database/database';
import type { MovementWithBattery } from '../device-status/track-movement-battery';
import type { BatchDevice } from './device-movement';
import type { LocationPointRow } from './locations.tables';

/** Formats an array parameter without the driver's escaping, which UUIDs, numbers and enum values do not need. */
function formatArray<Row>(rows: Row[], getValue: (row: Row) => string | number | boolean | null | undefined): string {
  return `{${rows.map((row) => getValue(row) ?? 'NULL').join()}}`;
}

/** Locks the devices in id order, which prevents deadlocks between batches. Skips devices that are no longer bound. */
export async function lockBoundDevices(transaction: Transaction, deviceIds: string[]): Promise<BatchDevice[]> {
  const { rows } = await transaction.$client.query<{ device: BatchDevice }>({
    name: 'lock_bound_devices',
    text: `
      -- The driver parses one JSON column faster than nine columns.
      SELECT row_to_json(locked_device) AS device FROM (
        SELECT id, family_id AS "familyId", imei, time_zone AS "timeZone", zone_version AS "zoneVersion",
               round(date_part('epoch', last_recorded_at) * 1000) AS "lastRecordedAtMs",
               battery_pct AS "batteryPct", is_battery_low AS "isBatteryLow",
               round(date_part('epoch', battery_recorded_at) * 1000) AS "batteryRecordedAtMs"
        FROM devices
        WHERE id = ANY($1::uuid[]) AND bind_state = 'bound'
        ORDER BY id
        FOR NO KEY UPDATE
      ) AS locked_device`,
    values: [formatArray(deviceIds, String)],
  });
  return rows.map(({ device }) => device);
}

export function insertPoints(transaction: Transaction, points: LocationPointRow[]): void {
  sendStatement(transaction, {
    name: 'insert_points',
    text: `
      INSERT INTO location_points (device_id, recorded_at, lat, lng, accuracy_m, battery_pct, source, is_accuracy_assumed)
      SELECT device_id, to_timestamp(recorded_at_ms / 1000), lat, lng, accuracy_m, battery_pct, source, is_accuracy_assumed
      FROM unnest($1::uuid[], $2::float8[], $3::float8[], $4::float8[], $5::int[], $6::smallint[], $7::text[],
                  $8::boolean[])
        AS point(device_id, recorded_at_ms, lat, lng, accuracy_m, battery_pct, source, is_accuracy_assumed)
      ON CONFLICT DO NOTHING`,
    values: [
      formatArray(points, (point) => point.deviceId),
      formatArray(points, (point) => point.recordedAt.getTime()),
      formatArray(points, (point) => point.lat),
      formatArray(points, (point) => point.lng),
      formatArray(points, (point) => point.accuracyM),
      formatArray(points, (point) => point.batteryPct),
      formatArray(points, (point) => point.source),
      formatArray(points, (point) => point.isAccuracyAssumed),
    ],
  });
}

export function updateMovedDevices(transaction: Transaction, movements: MovementWithBattery[], now: Date): void {
  sendStatement(transaction, {
    name: 'update_moved_devices',
    text: `
      UPDATE devices
      SET last_recorded_at = to_timestamp(movement.recorded_at_ms / 1000),
          battery_pct = movement.battery_pct,
          battery_recorded_at = to_timestamp(movement.battery_recorded_at_ms / 1000),
          is_battery_low = movement.is_battery_low,
          last_seen_at = $6
      FROM unnest($1::uuid[], $2::float8[], $3::smallint[], $4::float8[], $5::boolean[])
        AS movement(device_id, recorded_at_ms, battery_pct, battery_recorded_at_ms, is_battery_low)
      -- The second condition keeps the planner from scanning the whole table for the join.
      WHERE id = movement.device_id AND id = ANY($1::uuid[])`,
    values: [
      formatArray(movements, ({ device }) => device.id),
      formatArray(movements, ({ newPoints }) => newPoints.at(-1)?.recordedAt.getTime()),
      formatArray(movements, ({ battery }) => battery.batteryPct),
      formatArray(movements, ({ battery }) => battery.batteryRecordedAtMs),
      formatArray(movements, ({ battery }) => battery.isBatteryLow),
      now,
    ],
  });
}
