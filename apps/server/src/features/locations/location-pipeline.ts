import type { BatchQueue } from '../../batch-queue';
import type { Clock } from '../../clock';
import type { Database } from '../../database/database';
import { retryWhileDisconnected } from '../../database/retry-while-disconnected';
import type { JobQueue } from '../../scheduler/job-queue';
import { ZoneCache } from '../zones/zone-cache';
import type { LocationPointRow } from './locations.tables';
import { createPointRouter, type PointBatch } from './point-router';
import { storePointBatch } from './store-point-batch';

interface LocationPipeline extends Omit<BatchQueue<LocationPointRow>, 'drain'> {
  /** Processes the remaining batches, without retries. */
  stop(): Promise<void>;
}

/** Stores points in one transaction per batch. A point that probably changes a zone's state has priority. */
export function createLocationPipeline(database: Database, jobs: JobQueue, clock: Clock): LocationPipeline {
  const zoneCache = new ZoneCache();
  const shutdown = new AbortController();

  // If a batch failed and a later one committed, the resent points would be late, and late points raise no zone alert.
  function storeBatch(batch: PointBatch): Promise<void> {
    return retryWhileDisconnected(
      () => storePointBatch({ database, jobs, zoneCache }, batch, clock.now()),
      shutdown.signal,
    );
  }
  const router = createPointRouter({ storeBatch, isPriorityPoint: (point) => zoneCache.predictZoneChange(point) });

  return {
    enqueue: (point) => router.enqueue(point),
    countItems: () => router.countItems(),
    async stop() {
      shutdown.abort();
      await router.drain();
    },
  };
}
