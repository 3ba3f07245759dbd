import { createBatchQueue, type BatchQueue } from '../../batch-queue';
import type { Clock } from '../../clock';
import { runTransaction, type Database } from '../../database/database';
import type { JobQueue } from '../../scheduler/job-queue';
import { raiseAlerts } from '../alerts/raise-alerts';
import { trackMovementBattery } from '../device-status/track-movement-battery';
import { publishDeviceChanges } from '../devices/device-events';
import { ZoneCache } from '../zones/zone-cache';
import { applyMovementsToZones } from '../zones/zone-tracking.service';
import { collectMovements } from './device-movement';
import { insertPoints, lockBoundDevices, updateMovedDevices } from './location-batch.queries';
import type { LocationPointRow } from './locations.tables';

const MAX_BATCH_SIZE = 500;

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
    await insertPoints(
      transaction,
      points.filter((point) => boundDeviceIds.has(point.deviceId)),
    );

    const movements = collectMovements(devices, points).map(trackMovementBattery);
    await updateMovedDevices(transaction, movements, now);
    await applyMovementsToZones(transaction, { zoneCache, jobs }, movements, now);
    const batteryAlerts = movements.flatMap((movement) => movement.batteryAlerts);
    await raiseAlerts(transaction, jobs, batteryAlerts, now);
    await publishDeviceChanges(
      transaction,
      movements.map(({ device }) => device),
    );
  });
}

/**
 * Stores points in one transaction per batch. Two writers let Node prepare one batch while PostgreSQL executes the
 * other. A device always uses the same writer, which preserves the order of its points.
 */
export function createLocationPipeline(database: Database, jobs: JobQueue, clock: Clock): BatchQueue<LocationPointRow> {
  const zoneCache = new ZoneCache();
  const createWriter = (): BatchQueue<LocationPointRow> =>
    createBatchQueue(MAX_BATCH_SIZE, (points) => storeBatch({ database, jobs, zoneCache }, points, clock.now()));
  const lowIdWriter = createWriter();
  const highIdWriter = createWriter();

  return {
    // Device ids are random UUIDs, so half of them start with a hexadecimal digit below 8.
    enqueue: (point) => (point.deviceId < '8' ? lowIdWriter : highIdWriter).enqueue(point),
    async drain() {
      await Promise.all([lowIdWriter.drain(), highIdWriter.drain()]);
    },
  };
}
