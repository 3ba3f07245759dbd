// The statements of the batch path are prepared SQL with array parameters, which ingests about twice as many reports
// per second as Drizzle's query builder.
import type { Transaction } from '../../database/database';
import type { MovementWithBattery } from '../device-status/track-movement-battery';
import type { BatchDevice } from './device-movement';
import type { LocationPointRow } from './locations.tables';

/** Locks the devices in id order, which prevents deadlocks between batches. Skips devices that are no longer bound. */
export async function lockBoundDevices(transaction: Transaction, deviceIds: string[]): Promise<BatchDevice[]> {
  const { rows } = await transaction.$client.query<BatchDevice>({
    name: 'lock_bound_devices',
    text: `
      SELECT id, family_id AS "familyId", imei, time_zone AS "timeZone", zone_version AS "zoneVersion",
             round(date_part('epoch', last_recorded_at) * 1000) AS "lastRecordedAtMs",
             battery_pct AS "batteryPct", is_battery_low AS "isBatteryLow",
             round(date_part('epoch', battery_recorded_at) * 1000) AS "batteryRecordedAtMs"
      FROM devices
      WHERE id = ANY($1::uuid[]) AND bind_state = 'bound'
      ORDER BY id
      FOR NO KEY UPDATE`,
    values: [deviceIds],
  });
  return rows;
}

export async function insertPoints(transaction: Transaction, points: LocationPointRow[]): Promise<void> {
  await transaction.$client.query({
    name: 'insert_points',
    text: `
      INSERT INTO location_points (device_id, recorded_at, lat, lng, accuracy_m, battery_pct, source)
      SELECT * FROM unnest($1::uuid[], $2::timestamptz[], $3::float8[], $4::float8[], $5::int[], $6::smallint[], $7::text[])
      ON CONFLICT DO NOTHING`,
    values: [
      points.map((point) => point.deviceId),
      points.map((point) => point.recordedAt.toISOString()),
      points.map((point) => point.lat),
      points.map((point) => point.lng),
      points.map((point) => point.accuracyM),
      points.map((point) => point.batteryPct),
      points.map((point) => point.source),
    ],
  });
}

export async function updateMovedDevices(
  transaction: Transaction,
  movements: MovementWithBattery[],
  now: Date,
): Promise<void> {
  await transaction.$client.query({
    name: 'update_moved_devices',
    text: `
      UPDATE devices
      SET last_recorded_at = movement.recorded_at,
          battery_pct = movement.battery_pct,
          battery_recorded_at = to_timestamp(movement.battery_recorded_at_ms / 1000),
          is_battery_low = movement.is_battery_low,
          last_seen_at = $6
      FROM unnest($1::uuid[], $2::timestamptz[], $3::smallint[], $4::float8[], $5::boolean[])
        AS movement(device_id, recorded_at, battery_pct, battery_recorded_at_ms, is_battery_low)
      WHERE id = movement.device_id`,
    values: [
      movements.map(({ device }) => device.id),
      movements.map(({ newPoints }) => newPoints.at(-1)?.recordedAt.toISOString()),
      movements.map(({ battery }) => battery.batteryPct),
      movements.map(({ battery }) => battery.batteryRecordedAtMs),
      movements.map(({ battery }) => battery.isBatteryLow),
      now,
    ],
  });
}
