import { SECOND_MS } from '@family-safety/contract/time';
import type { Clock, StopRepeating } from '../clock';
import type { Logger } from '../logger';

export type ScheduledTask = (now: Date) => Promise<void> | void;

/** Runs every task once a second, in every process. A task that fails or is slow delays no other. */
export interface Scheduler {
  addTask(taskName: string, task: ScheduledTask): void;
  stop(): Promise<void>;
}

export function createScheduler(clock: Clock, logger: Logger): Scheduler {
  const stopFunctions: StopRepeating[] = [];

  async function runTask(taskName: string, task: ScheduledTask): Promise<void> {
    try {
      await task(clock.now());
    } catch (error) {
      logger.error({ err: error, taskName }, 'Scheduled task failed');
    }
  }

  return {
    addTask(taskName, task) {
      stopFunctions.push(clock.repeat(SECOND_MS, () => runTask(taskName, task)));
    },
    async stop() {
      await Promise.all(stopFunctions.map((stopRepeating) => stopRepeating()));
    },
  };
}
