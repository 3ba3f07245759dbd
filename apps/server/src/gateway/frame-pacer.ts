import { setImmediate } from 'node:timers/promises';
import { createBatchQueue } from '../batch-queue';

const MAX_TASKS_PER_ITERATION = 64;

/** Decodes or answers one frame. It must not throw. */
type FrameTask = () => void;

/**
 * Keeps event loop iterations short under overload, because each database round trip of an SOS waits for the current
 * iteration. Uplinks and results have a queue each, so that a result does not wait for the backlog of uplinks.
 */
export class FramePacer {
  /** While it is above 0, an iteration runs only one task of each queue. */
  pendingSosCount = 0;
  private readonly uplinkQueue = createBatchQueue<FrameTask>(MAX_TASKS_PER_ITERATION, (tasks) => this.runTasks(tasks));
  private readonly resultQueue = createBatchQueue<FrameTask>(MAX_TASKS_PER_ITERATION, (tasks) => this.runTasks(tasks));

  scheduleUplink(task: FrameTask): void {
    void this.uplinkQueue.enqueue(task);
  }

  scheduleResult(task: FrameTask): void {
    void this.resultQueue.enqueue(task);
  }

  private async runTasks(tasks: FrameTask[]): Promise<void> {
    await setImmediate();
    for (const runTask of tasks) {
      runTask();
      if (this.pendingSosCount > 0) await setImmediate();
    }
  }
}
