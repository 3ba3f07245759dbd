import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@family-safety/contract/time';
import pTimeout from 'p-timeout';
import type PgBoss from 'pg-boss';
import type { Logger } from '../logger';

/** The jobs of a batch run at once, and a request waits behind their queries. */
const BATCH_SIZE = 10;
const POLL_INTERVAL_MS = 500;

interface JobWorker {
  boss: PgBoss;
  logger: Logger;
  jobName: string;
  handleJob: (data: unknown) => Promise<void>;
  /** Registers `wake`, which is called when a job should not wait for the next poll. */
  onUrgentJob: (wake: () => void) => void;
}

/** Returns the number of jobs that it fetched. */
async function processJobBatch({ boss, logger, jobName, handleJob }: JobWorker): Promise<number> {
  const succeededJobIds: string[] = [];

  async function runJob({ id, data, expireInSeconds }: PgBoss.Job<unknown>): Promise<void> {
    try {
      await pTimeout(handleJob(data), { milliseconds: expireInSeconds * SECOND_MS });
      succeededJobIds.push(id);
    } catch (error) {
      logger.error({ err: error, jobName }, 'Job failed');
      await boss.fail(jobName, id);
    }
  }

  const jobs = await boss.fetch(jobName, { batchSize: BATCH_SIZE });
  await Promise.all(jobs.map(runJob));
  // A completed job would be kept for two hours, and `deleteJobsReferencing` reads every stored job.
  if (succeededJobIds.length > 0) await boss.deleteJob(jobName, succeededJobIds);
  return jobs.length;
}

/**
 * Processes jobs until `signal` aborts. It replaces pg-boss's `work`, which does not await `complete` and `fail`, so
 * that a lost connection ends the process with an unhandled rejection.
 */
export async function runJobWorker(worker: JobWorker, signal: AbortSignal): Promise<void> {
  let pollDelay = new AbortController();
  worker.onUrgentJob(() => pollDelay.abort());
  signal.addEventListener('abort', () => pollDelay.abort());

  while (!signal.aborted) {
    pollDelay = new AbortController();
    const jobCount = await processJobBatch(worker).catch((error: unknown) => {
      // A job without a recorded result is retried when it expires.
      worker.logger.error({ err: error, jobName: worker.jobName }, 'Recording job results failed');
      return 0;
    });
    if (jobCount === BATCH_SIZE) continue;
    // `setTimeout` rejects when `pollDelay` aborts.
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal: pollDelay.signal }).catch(() => undefined);
  }
}
