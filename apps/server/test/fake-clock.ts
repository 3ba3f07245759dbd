import type { Clock } from '../src/clock';

/** Tuesday, 10:24 in Asia/Ho_Chi_Minh. */
export const DEFAULT_START_TIME = new Date('2027-01-12T03:24:00Z');

export interface FakeClock extends Clock {
  /** Moves the time forward in one step, then runs the repeating tasks in order of registration. */
  advance(durationMs: number): Promise<void>;
}

export function createFakeClock(startTime = DEFAULT_START_TIME): FakeClock {
  let timeMs = startTime.getTime();
  const tasks = new Set<() => Promise<void>>();

  return {
    now: () => new Date(timeMs),
    repeat(_intervalMs, task) {
      tasks.add(task);
      return () => Promise.resolve(void tasks.delete(task));
    },
    async advance(durationMs) {
      timeMs += durationMs;
      // A task skips a row that other work has locked, and finds it at its next run, so each task runs twice.
      for (const task of [...tasks, ...tasks]) await task();
    },
  };
}
