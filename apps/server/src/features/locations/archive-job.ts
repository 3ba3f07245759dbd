import * as v from 'valibot';
import type { JobType } from '../../scheduler/job-queue';
import type { ServerContext } from '../../server-context';
import { listDeviceIds } from '../devices/devices.queries';
import { archiveDevicePoints } from './archive.queries';

export const ARCHIVE_JOB: JobType<object> = { name: 'archive-locations', dataSchema: v.object({}) };

/** Hourly, when even a watch with the longest report interval has reported in the new hour. */
export const ARCHIVE_CRON_EXPRESSION = '20 * * * *';

/** During a database outage, every remaining device would fail. */
const MAX_FAILURES_PER_RUN = 10;

/** Archives one device at a time until `signal` aborts. The next run archives whatever this one has left. */
export async function archivePoints(
  { database, logger }: Pick<ServerContext, 'database' | 'logger'>,
  signal: AbortSignal,
): Promise<void> {
  let failureCount = 0;
  for (const deviceId of await listDeviceIds(database)) {
    if (signal.aborted || failureCount === MAX_FAILURES_PER_RUN) return;
    await archiveDevicePoints(database, deviceId).catch((error: unknown) => {
      failureCount += 1;
      logger.error({ err: error }, "Archiving a device's points failed");
    });
  }
}
