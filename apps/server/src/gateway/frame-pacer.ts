import { setImmediate } from 'node:timers/promises';
import { createBatchQueue } from '../batch-queue';

const MAX_TASKS_PER_ITERATION = 8;

/** Runs `task`, which must not throw, after the earlier ones. An event loop iteration runs only a few. */
export type PaceFrame = (task: () => void) => void;

/**
 * Storing an SOS takes several database round trips, and each waits for the current event loop iteration. Under
 * overload, decoding or answering every frame at once would stretch an iteration to hundreds of milliseconds.
 */
export function createFramePacer(): PaceFrame {
  const queue = createBatchQueue(MAX_TASKS_PER_ITERATION, async (tasks: (() => void)[]) => {
    await setImmediate();
    for (const runTask of tasks) runTask();
  });
  return (task) => void queue.enqueue(task);
}
