import { sql } from 'drizzle-orm';
import { listPointsAfter } from '../src/features/locations/history.queries';
import type { LocationPointRow } from '../src/features/locations/locations.tables';
import type { TestServer } from './test-server';

/** The device's points, archived or not, oldest first. It reads one page, which has at most 8 archived hours. */
export function listStoredPoints({ database }: TestServer, deviceId: string): Promise<LocationPointRow[]> {
  return listPointsAfter(database, deviceId, new Date(0), Number.MAX_SAFE_INTEGER);
}

/** Inserts `pointCount` points that are 100 ms apart. */
export async function insertDenseHour(
  { database }: TestServer,
  deviceId: string,
  hourStart: string,
  pointCount: number,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO location_points (device_id, recorded_at, lat, lng, accuracy_m, source)
    SELECT ${deviceId}, ${hourStart}::timestamptz + n * interval '100 ms', 10.77, 106.7, 20, 'gps'
    FROM generate_series(1, ${pointCount}::int) AS n`);
}
