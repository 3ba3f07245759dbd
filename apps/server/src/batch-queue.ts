export interface BatchQueue<Item> {
  /** Settles with the result of the batch that contains `item`. */
  enqueue(item: Item): Promise<void>;
  /** Resolves when every item enqueued so far has been processed. */
  drain(): Promise<void>;
}

interface Batch<Item> {
  items: Item[];
  result: Promise<void>;
}

/**
 * Processes items in order, one batch at a time. A batch holds the items that arrived while the previous batch was
 * being processed, up to `maxBatchSize`, so an idle queue adds no delay.
 */
export function createBatchQueue<Item>(
  maxBatchSize: number,
  processBatch: (items: Item[]) => Promise<void>,
): BatchQueue<Item> {
  let openBatch: Batch<Item> | undefined;
  let lastBatchSettled: Promise<unknown> = Promise.resolve();

  function scheduleBatch(): Batch<Item> {
    const items: Item[] = [];
    const result = lastBatchSettled.then(() => {
      if (openBatch?.items === items) openBatch = undefined;
      return processBatch(items);
    });
    lastBatchSettled = Promise.allSettled([result]);
    return { items, result };
  }

  return {
    enqueue(item) {
      if (!openBatch || openBatch.items.length === maxBatchSize) openBatch = scheduleBatch();
      openBatch.items.push(item);
      return openBatch.result;
    },
    async drain() {
      await lastBatchSettled;
    },
  };
}
