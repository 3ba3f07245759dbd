import type { BatchQueue } from '../../batch-queue';
import type { Clock } from '../../clock';
import type { Database } from '../../database/database';
import { retryWhileUnavailable } from '../../database/retry-while-unavailable';
import type { JobQueue } from '../../scheduler/job-queue';
import { ZoneCache } from '../zones/zone-cache';
import type { LocationPointRow } from './locations.tables';
import { createPointRouter, type PointBatch } from './point-router';
import { storePointBatch } from './store-point-batch';

interface LocationPipeline extends Omit<BatchQueue<LocationPointRow>, 'drain'> {
  /** Processes the remaining batches, without retries. */
  stop(): Promise<void>;
}

interface PipelineDependencies {
  database: Database;
  /** A connection of the priority writer's own, so that it does not wait for the shared pool. */
  priorityDatabase: Database;
  jobs: JobQueue;
  clock: Clock;
}

/** Stores points in one transaction per batch. A point that probably enters or leaves a zone has priority. */
export function createLocationPipeline({
  database,
  priorityDatabase,
  jobs,
  clock,
}: PipelineDependencies): LocationPipeline {
  const zoneCache = new ZoneCache();
  const shutdown = new AbortController();

  // If a batch failed and a later one committed, the resent points would be late, and late points raise no zone alert.
  function storeBatch(batch: PointBatch): Promise<void> {
    const dependencies = { database: batch.isPriority ? priorityDatabase : database, jobs, zoneCache };
    return retryWhileUnavailable(() => storePointBatch(dependencies, batch, clock.now()), shutdown.signal);
  }
  const router = createPointRouter({ storeBatch, isPriorityPoint: (point) => zoneCache.predictZoneCrossing(point) });

  return {
    enqueue(point) {
      // The writers' pools end at different times, so a later point could commit after an earlier one has failed.
      if (shutdown.signal.aborted) return Promise.reject(new Error('Point not stored: the pipeline has stopped'));
      return router.enqueue(point);
    },
    countItems: () => router.countItems(),
    async stop() {
      shutdown.abort();
      await router.drain();
    },
  };
}
