// The statements of the batch path are prepared SQL with array parameters, which ingests about twice as many reports
// per second as Drizzle's query builder.
import type { Transaction } from '../../database/database';
import type { BatchDevice, DeviceMovement } from './device-movement';
import type { LocationPointRow } from './locations.tables';

/** Locks the devices in id order, which prevents deadlocks between batches. Skips devices that are no longer bound. */
export async function lockBoundDevices(transaction: Transaction, deviceIds: string[]): Promise<BatchDevice[]> {
  const { rows } = await transaction.$client.query<BatchDevice>({
    name: 'lock_bound_devices',
    text: `
      SELECT id, family_id AS "familyId", imei, time_zone AS "timeZone", zone_version AS "zoneVersion",
             round(date_part('epoch', last_recorded_at) * 1000) AS "lastRecordedAtMs"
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
  movements: DeviceMovement[],
  now: Date,
): Promise<void> {
  await transaction.$client.query({
    name: 'update_moved_devices',
    text: `
      UPDATE devices
      SET last_recorded_at = movement.recorded_at,
          battery_pct = COALESCE(movement.battery_pct, devices.battery_pct),
          last_seen_at = $4
      FROM unnest($1::uuid[], $2::timestamptz[], $3::smallint[]) AS movement(device_id, recorded_at, battery_pct)
      WHERE id = movement.device_id`,
    values: [
      movements.map(({ device }) => device.id),
      movements.map(({ newPoints }) => newPoints.at(-1)?.recordedAt.toISOString()),
      movements.map(({ newPoints }) => newPoints.findLast((point) => point.batteryPct !== null)?.batteryPct),
      now,
    ],
  });
}
