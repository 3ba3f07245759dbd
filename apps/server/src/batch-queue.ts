export interface BatchQueue<Item, Result = void> {
  /** Settles with the result of the batch that contains `item`. */
  enqueue(item: Item): Promise<Result>;
  /** The number of items that are waiting or being processed. */
  countItems(): number;
  /** Resolves when every item enqueued so far has been processed. */
  drain(): Promise<void>;
}

interface Batch<Item, Result> {
  items: Item[];
  result: Promise<Result>;
}

function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Processes items in order, one batch at a time. A batch holds the items that arrived while the previous batch was
 * being processed, up to `maxBatchSize`, so an idle queue adds no delay. `getLingerMs` can make a new batch collect
 * items for a minimum time.
 */
export function createBatchQueue<Item, Result = void>(
  maxBatchSize: number,
  processBatch: (items: Item[]) => Promise<Result>,
  getLingerMs: (queuedItemCount: number) => number = () => 0,
): BatchQueue<Item, Result> {
  let openBatch: Batch<Item, Result> | undefined;
  let lastBatchSettled: Promise<unknown> = Promise.resolve();
  let itemCount = 0;

  function scheduleBatch(): Batch<Item, Result> {
    const items: Item[] = [];
    const lingerMs = getLingerMs(itemCount);
    const batchDue = lingerMs > 0 ? Promise.all([lastBatchSettled, waitMilliseconds(lingerMs)]) : lastBatchSettled;
    const result = batchDue.then(() => {
      if (openBatch?.items === items) openBatch = undefined;
      return processBatch(items);
    });
    lastBatchSettled = Promise.allSettled([result]).then(() => {
      itemCount -= items.length;
    });
    return { items, result };
  }

  return {
    enqueue(item) {
      if (!openBatch || openBatch.items.length === maxBatchSize) openBatch = scheduleBatch();
      openBatch.items.push(item);
      itemCount += 1;
      return openBatch.result;
    },
    countItems: () => itemCount,
    async drain() {
      await lastBatchSettled;
    },
  };
}
