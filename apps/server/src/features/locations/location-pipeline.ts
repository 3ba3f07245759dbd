import { createBatchQueue, type BatchQueue } from '../../batch-queue';
import type { Clock } from '../../clock';
import { runTransaction, type Database } from '../../database/database';
import { retryWhileDisconnected } from '../../database/retry-while-disconnected';
import type { JobQueue } from '../../scheduler/job-queue';
import { raiseAlerts } from '../alerts/raise-alerts';
import { trackMovementBattery } from '../device-status/track-movement-battery';
import { publishDeviceChanges } from '../devices/device-events';
import { ZoneCache } from '../zones/zone-cache';
import { applyMovementsToZones } from '../zones/zone-tracking.service';
import { collectMovements } from './device-movement';
import { insertPoints, lockBoundDevices, updateMovedDevices } from './location-batch.queries';
import type { LocationPointRow } from './locations.tables';

const MAX_BATCH_SIZE = 1000;

interface LocationPipeline extends Omit<BatchQueue<LocationPointRow>, 'drain'> {
  /** Processes the remaining batches, without retries. */
  stop(): Promise<void>;
}

interface BatchDependencies {
  database: Database;
  jobs: JobQueue;
  zoneCache: ZoneCache;
}

function storeBatch(
  { database, jobs, zoneCache }: BatchDependencies,
  points: LocationPointRow[],
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const devices = await lockBoundDevices(
      transaction,
      points.map((point) => point.deviceId),
    );
    const boundDeviceIds = new Set(devices.map((device) => device.id));
    insertPoints(
      transaction,
      points.filter((point) => boundDeviceIds.has(point.deviceId)),
    );

    const movements = collectMovements(devices, points).map(trackMovementBattery);
    updateMovedDevices(transaction, movements, now);
    await applyMovementsToZones(transaction, { zoneCache, jobs }, movements, now);
    const batteryAlerts = movements.flatMap((movement) => movement.batteryAlerts);
    await raiseAlerts(transaction, jobs, batteryAlerts, now);
    publishDeviceChanges(
      transaction,
      movements.map(({ device }) => device),
    );
  });
}

/**
 * Stores points in one transaction per batch. Two writers let Node prepare one batch while PostgreSQL executes the
 * other. A device always uses the same writer, which preserves the order of its points.
 */
export function createLocationPipeline(database: Database, jobs: JobQueue, clock: Clock): LocationPipeline {
  const zoneCache = new ZoneCache();
  const shutdown = new AbortController();

  // If a batch failed and a later one committed, the resent points would be late, and late points raise no zone alert.
  function storeBatchWithRetry(points: LocationPointRow[]): Promise<void> {
    return retryWhileDisconnected(
      () => storeBatch({ database, jobs, zoneCache }, points, clock.now()),
      shutdown.signal,
    );
  }
  const lowIdWriter = createBatchQueue(MAX_BATCH_SIZE, storeBatchWithRetry);
  const highIdWriter = createBatchQueue(MAX_BATCH_SIZE, storeBatchWithRetry);

  return {
    // Device ids are random UUIDs, so half of them start with a hexadecimal digit below 8.
    enqueue: (point) => (point.deviceId < '8' ? lowIdWriter : highIdWriter).enqueue(point),
    countItems: () => lowIdWriter.countItems() + highIdWriter.countItems(),
    async stop() {
      shutdown.abort();
      await Promise.all([lowIdWriter.drain(), highIdWriter.drain()]);
    },
  };
}
