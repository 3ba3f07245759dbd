import { EventEmitter, setMaxListeners } from 'node:events';
import { SECOND_MS } from '@family-safety/contract/time';
import pTimeout from 'p-timeout';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import * as v from 'valibot';
import { CONNECTION_OPTIONS, POOL_TIMEOUTS, sendStatement, type Transaction } from '../database/database';
import type { Logger } from '../logger';
import { publishEvents } from '../realtime/events';
import { runJobWorker } from './job-worker';

const RETRY_OPTIONS = { retryLimit: 8, retryDelay: 1, retryBackoff: true, expireInSeconds: 60 };
/** The next hour's job is the retry. pg-boss ignores `expireInMinutes` for a scheduled job. */
const SCHEDULED_JOB_OPTIONS = { retryLimit: 0, expireInSeconds: 50 * 60 };
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;

export interface JobType<Data> {
  name: string;
  dataSchema: v.GenericSchema<unknown, Data>;
  /** An urgent job starts at its commit. Other jobs wait for the next poll, and share its queries. */
  isUrgent?: boolean;
}

/** Durable background work. A job runs at least once, and is retried with backoff when its handler throws. */
export interface JobQueue {
  /** The jobs become visible when `transaction` commits. */
  enqueue<Data extends object>(transaction: Transaction, jobType: JobType<Data>, dataItems: Data[]): Promise<void>;
  /** `signal` aborts when the server starts to shut down. */
  addWorker<Data>(jobType: JobType<Data>, handleJob: (data: Data, signal: AbortSignal) => Promise<void>): Promise<void>;
  /** Handles an `urgent_job_enqueued` event. */
  wakeWorker(jobName: string): void;
  /** Enqueues one job, with empty data, at each time that matches `cronExpression`. */
  schedule(jobType: JobType<object>, cronExpression: string): Promise<void>;
  stop(): Promise<void>;
}

/** Pipelines pg-boss's insert. The ids of the new jobs are unused, so it reports no rows. */
function createInsertExecutor(transaction: Transaction): PgBoss.Db {
  return {
    executeSql(text, values) {
      sendStatement(transaction, { name: 'insert_jobs', text, values });
      return Promise.resolve({ rows: [] });
    },
  };
}

export async function startJobQueue(
  databaseUrl: string,
  logger: Logger,
  poolConfig: Pick<pg.PoolConfig, 'stream'> = {},
): Promise<JobQueue> {
  const boss = new PgBoss({
    ...CONNECTION_OPTIONS,
    ...POOL_TIMEOUTS,
    ...poolConfig,
    connectionString: databaseUrl,
    max: 2,
    maintenanceIntervalSeconds: 5,
    archiveCompletedAfterSeconds: 3600,
    deleteAfterHours: 1,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'Job queue failed'));
  await boss.start();
  const shutdown = new AbortController();
  // Every worker listens to the signal.
  setMaxListeners(Infinity, shutdown.signal);
  const runningWorkers: Promise<void>[] = [];
  const urgentJobs = new EventEmitter();

  return {
    async enqueue(transaction, { name, isUrgent }, dataItems) {
      if (dataItems.length === 0) return;
      await boss.insert(
        dataItems.map((data) => ({ name, data, ...RETRY_OPTIONS })),
        { db: createInsertExecutor(transaction) },
      );
      if (isUrgent) publishEvents(transaction, [{ type: 'urgent_job_enqueued', jobName: name }]);
    },

    async addWorker({ name, dataSchema }, handleJob) {
      await boss.createQueue(name);
      const handleData = async (data: unknown): Promise<void> => handleJob(v.parse(dataSchema, data), shutdown.signal);
      const onUrgentJob = (wake: () => void): void => void urgentJobs.on(name, wake);
      runningWorkers.push(
        runJobWorker({ boss, logger, jobName: name, handleJob: handleData, onUrgentJob }, shutdown.signal),
      );
    },

    wakeWorker: (jobName) => void urgentJobs.emit(jobName),

    schedule: ({ name }, cronExpression) => boss.schedule(name, cronExpression, {}, SCHEDULED_JOB_OPTIONS),

    async stop() {
      shutdown.abort();
      await pTimeout(Promise.all(runningWorkers), { milliseconds: SHUTDOWN_TIMEOUT_MS, message: false });
      await boss.stop();
    },
  };
}

/** pg-boss deletes only by job id and never from its archive, so these statements use its documented tables. */
function deleteJobsFromState(transaction: Transaction, id: string, firstState: 'created' | 'completed'): void {
  for (const tableName of ['pgboss.job', 'pgboss.archive']) {
    sendStatement(transaction, {
      name: `delete_from_${tableName}`,
      text: `DELETE FROM ${tableName} WHERE state >= $1 AND strpos(data::text, $2) > 0`,
      values: [firstState, id],
    });
  }
}

/** Deletes the queued, finished and archived jobs whose data contains the UUID `id`. */
export function deleteJobsReferencing(transaction: Transaction, id: string): void {
  deleteJobsFromState(transaction, id, 'created');
}

/** Like `deleteJobsReferencing`, but keeps the jobs that have yet to finish. */
export function deleteFinishedJobsReferencing(transaction: Transaction, id: string): void {
  deleteJobsFromState(transaction, id, 'completed');
}
