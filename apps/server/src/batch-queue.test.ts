import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createBatchQueue } from './batch-queue';

test('items that arrive during a batch form the next batch', async () => {
  const processBatch = vi.fn().mockImplementationOnce(async () => {
    for (const item of [2, 3]) void queue.enqueue(item);
  });
  const queue = createBatchQueue<number>(10, processBatch);

  await queue.enqueue(1);
  await queue.drain();

  expect(processBatch.mock.calls).toEqual([[[1]], [[2, 3]]]);
});

test('no batch exceeds maxBatchSize', async () => {
  const processBatch = vi.fn();
  const queue = createBatchQueue<number>(2, processBatch);

  await Promise.all([1, 2, 3].map((item) => queue.enqueue(item)));

  expect(processBatch.mock.calls).toEqual([[[1, 2]], [[3]]]);
});

test('a failed batch rejects its own items only', async () => {
  const queue = createBatchQueue<number>(2, vi.fn().mockRejectedValueOnce(new Error('Connection lost')));

  const results = await Promise.allSettled([1, 2, 3].map((item) => queue.enqueue(item)));

  expect(results.map((result) => result.status)).toEqual(['rejected', 'rejected', 'fulfilled']);
});

describe('with a linger of 50 ms while busy', () => {
  const getLingerMs = (queuedItemCount: number) => (queuedItemCount > 0 ? 50 : 0);

  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  test('an idle queue processes an item at once', async () => {
    const processBatch = vi.fn();

    await createBatchQueue<number>(10, processBatch, getLingerMs).enqueue(1);

    expect(processBatch.mock.calls).toEqual([[[1]]]);
  });

  test('a batch that opens in a busy queue collects items for that long', async () => {
    const processBatch = vi.fn().mockImplementationOnce(async () => void queue.enqueue(2));
    const queue = createBatchQueue<number>(10, processBatch, getLingerMs);
    await queue.enqueue(1);

    await vi.advanceTimersByTimeAsync(49);
    void queue.enqueue(3);
    await vi.advanceTimersByTimeAsync(1);

    expect(processBatch.mock.calls).toEqual([[[1]], [[2, 3]]]);
  });
});
