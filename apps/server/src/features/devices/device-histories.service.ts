import type { Database } from '../../database/database';
import type { Logger } from '../../logger';
import { deleteDevicePoints } from '../locations/locations.queries';
import { deleteHistoryRow, listOrphanedHistories } from './devices.queries';

async function deleteHistory(database: Database, deviceId: string): Promise<void> {
  // The history row is deleted last, so that the next run resumes an interrupted one.
  await deleteDevicePoints(database, deviceId);
  await deleteHistoryRow(database, deviceId);
}

/** Deletes the remaining records of every deleted device, which detaches its media files. */
export async function deleteOrphanedHistories(database: Database, logger: Logger): Promise<void> {
  for (const { id } of await listOrphanedHistories(database)) {
    await deleteHistory(database, id).catch((error: unknown) =>
      logger.error({ err: error }, 'Deleting a device history failed'),
    );
  }
}
