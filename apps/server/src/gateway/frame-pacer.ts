import { setImmediate } from 'node:timers/promises';
import { createBatchQueue } from '../batch-queue';

const MAX_FRAMES_PER_ITERATION = 40;

/** Resolves in the order of the calls, for at most `MAX_FRAMES_PER_ITERATION` of them per event loop iteration. */
export type PaceFrame = () => Promise<void>;

/**
 * Storing an SOS takes several database round trips, and each waits for the current event loop iteration. Under
 * overload, decoding or answering every frame at once would stretch an iteration to hundreds of milliseconds.
 */
export function createFramePacer(): PaceFrame {
  const queue = createBatchQueue<null>(MAX_FRAMES_PER_ITERATION, () => setImmediate());
  return () => queue.enqueue(null);
}
