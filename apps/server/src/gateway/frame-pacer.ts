import { setImmediate } from 'node:timers/promises';
import { createBatchQueue } from '../batch-queue';
import { FrameBatch, type FrameDecoder } from './frame-batch';

export const MAX_TASKS_PER_ITERATION = 128;

/** Decodes or answers one frame. It must not throw. */
type FrameTask = () => void;

/**
 * Keeps event loop iterations short under overload, because each database round trip of an SOS waits for the current
 * iteration. Uplinks and results have a queue each, so that a result does not wait for the backlog of uplinks.
 */
export class FramePacer {
  /** While it is above 0, an iteration runs only one task of each queue. */
  pendingSosCount = 0;
  private openBatch: FrameBatch | undefined;
  private lastBatchDecoded = Promise.resolve();
  private readonly resultQueue = createBatchQueue<FrameTask>(MAX_TASKS_PER_ITERATION, async (tasks) => {
    await setImmediate();
    await this.runTasks(tasks);
  });

  scheduleUplink(decoder: FrameDecoder, text: string): void {
    this.openBatch ??= this.scheduleBatch();
    this.openBatch.addFrame(decoder, text);
    if (this.openBatch.countFrames() < MAX_TASKS_PER_ITERATION) return;
    this.openBatch.packTexts();
    this.openBatch = undefined;
  }

  scheduleResult(task: FrameTask): void {
    void this.resultQueue.enqueue(task);
  }

  private scheduleBatch(): FrameBatch {
    const batch = new FrameBatch();
    this.lastBatchDecoded = this.lastBatchDecoded.then(() => this.decodeBatch(batch));
    return batch;
  }

  private async decodeBatch(batch: FrameBatch): Promise<void> {
    await setImmediate();
    if (this.openBatch === batch) this.openBatch = undefined;
    await this.runTasks(batch.listFrames().map((frame) => () => frame.decoder.decodeFrame(frame.text)));
  }

  private async runTasks(tasks: FrameTask[]): Promise<void> {
    for (const runTask of tasks) {
      runTask();
      if (this.pendingSosCount > 0) await setImmediate();
    }
  }
}
