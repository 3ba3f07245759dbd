import * as v from 'valibot';
import type { Clock } from '../clock';
import type { Logger } from '../logger';
import type { JobQueue, JobType } from './job-queue';

const RETENTION_JOB: JobType<object> = { name: 'retention', dataSchema: v.object({}) };
const HOURLY_CRON_EXPRESSION = '0 * * * *';

type RetentionTask = (now: Date) => Promise<void>;

/** Deletes expired data once an hour, in one process. */
export interface Retention {
  addTask(taskName: string, task: RetentionTask): void;
  runTasks(): Promise<void>;
}

export async function startRetention(jobs: JobQueue, clock: Clock, logger: Logger): Promise<Retention> {
  const tasks = new Map<string, RetentionTask>();

  async function runTasks(): Promise<void> {
    for (const [taskName, task] of tasks) {
      await task(clock.now()).catch((error: unknown) =>
        logger.error({ err: error, taskName }, 'Retention task failed'),
      );
    }
  }

  await jobs.addWorker(RETENTION_JOB, runTasks);
  await jobs.schedule(RETENTION_JOB, HOURLY_CRON_EXPRESSION);
  return { addTask: (taskName, task) => void tasks.set(taskName, task), runTasks };
}
