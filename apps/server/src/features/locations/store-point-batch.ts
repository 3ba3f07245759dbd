import { runTransaction, type Database } from '../../database/database';
import type { JobQueue } from '../../scheduler/job-queue';
import { raiseAlerts } from '../alerts/raise-alerts';
import { trackMovementBattery } from '../device-status/track-movement-battery';
import { publishDeviceChanges } from '../devices/device-events';
import type { ZoneCache } from '../zones/zone-cache';
import { applyMovementsToZones, listAffectedZones } from '../zones/zone-tracking.service';
import { listZoneRows } from '../zones/zones.queries';
import { collectMovements } from './device-movement';
import { insertPoints, lockBoundDevices, updateMovedDevices } from './location-batch.queries';
import type { PointBatch } from './point-router';

interface BatchDependencies {
  database: Database;
  jobs: JobQueue;
  zoneCache: ZoneCache;
}

/** Stores the points, and the device states, zone states and alerts that follow from them, in one transaction. */
export function storePointBatch(
  { database, jobs, zoneCache }: BatchDependencies,
  { points, isPriority }: PointBatch,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const deviceIds = points.map((point) => point.deviceId);
    // A priority batch does not validate its cache entries, and an outdated one would give every later point priority.
    if (isPriority) zoneCache.deleteEntries(deviceIds);
    // A priority batch reads its zones in the same round trip. PostgreSQL starts that statement when it holds the locks.
    const [devices, prefetchedZones] = await Promise.all([
      lockBoundDevices(transaction, deviceIds),
      isPriority ? listZoneRows(transaction, deviceIds) : undefined,
    ]);
    const boundDeviceIds = new Set(devices.map((device) => device.id));
    insertPoints(
      transaction,
      points.filter((point) => boundDeviceIds.has(point.deviceId)),
    );

    const movements = collectMovements(devices, points).map(trackMovementBattery);
    updateMovedDevices(transaction, movements, now);
    const zones = prefetchedZones ?? (await listAffectedZones(transaction, zoneCache, movements));
    await applyMovementsToZones(transaction, { zoneCache, jobs }, { movements, zones }, now);
    const batteryAlerts = movements.flatMap((movement) => movement.batteryAlerts);
    await raiseAlerts(transaction, jobs, batteryAlerts, now);
    publishDeviceChanges(
      transaction,
      movements.map(({ device }) => device),
    );
  });
}
