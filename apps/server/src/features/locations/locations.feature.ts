import type { ServerContext } from '../../server-context';
import { ARCHIVE_CRON_EXPRESSION, ARCHIVE_JOB, archivePoints } from './archive-job';
import { createLocationPipeline } from './location-pipeline';
import { deletePointsBefore } from './locations.queries';
import { registerLocationRoutes } from './locations.routes';
import { parseLocationReport } from './parse-location-report';
import { calculateRetentionCutoff } from './retention-cutoff';

export async function registerLocations({
  openPool,
  logger,
  httpServer,
  database,
  jobs,
  clock,
  uplinks,
  retention,
  queueMetrics,
  addShutdownStep,
}: ServerContext): Promise<void> {
  const priorityDatabase = openPool(1);
  addShutdownStep(() => priorityDatabase.$client.end());
  // Opens the connection now, so that an exhausted `max_connections` fails the start instead of the zone alerts.
  await priorityDatabase.$client.query('SELECT 1');
  const pipeline = createLocationPipeline({ database, priorityDatabase, jobs, clock });
  addShutdownStep(() => pipeline.stop());
  queueMetrics.addQueue('locations', () => pipeline.countItems());

  registerLocationRoutes(httpServer, database);
  // The pipeline keeps the order itself. Sequential handling would limit a backlog to one report per batch.
  uplinks.addHandler(
    'location',
    (watch, report, now) => pipeline.enqueue(parseLocationReport(watch.deviceId, report, now)),
    {
      isSequential: false,
    },
  );
  retention.addTask('deleteOldPoints', (now) => deletePointsBefore(database, calculateRetentionCutoff(now)));
  await jobs.addWorker(ARCHIVE_JOB, (_data, signal) => archivePoints({ database, logger }, signal));
  await jobs.schedule(ARCHIVE_JOB, ARCHIVE_CRON_EXPRESSION);
}
