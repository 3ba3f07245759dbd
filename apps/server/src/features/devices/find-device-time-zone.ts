import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { devices } from './devices.tables';

export async function findDeviceTimeZone(database: Queryable, deviceId: string): Promise<string | undefined> {
  const [device] = await database.select({ timeZone: devices.timeZone }).from(devices).where(eq(devices.id, deviceId));
  return device?.timeZone;
}
