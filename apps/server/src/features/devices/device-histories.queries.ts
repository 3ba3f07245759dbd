import { eq, isNull } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { deleteDevicePoints } from '../locations/locations.queries';
import { deviceHistories, devices } from './devices.tables';

/** Deletes the remaining records of every deleted device, which detaches its media files. */
export async function deleteOrphanedHistories(database: Database): Promise<void> {
  const orphanedHistories = await database
    .select({ id: deviceHistories.id })
    .from(deviceHistories)
    .leftJoin(devices, eq(devices.id, deviceHistories.id))
    .where(isNull(devices.id));
  for (const { id } of orphanedHistories) {
    // The history row is deleted last, so that the next run resumes an interrupted one.
    await deleteDevicePoints(database, id);
    await database.delete(deviceHistories).where(eq(deviceHistories.id, id));
  }
}
