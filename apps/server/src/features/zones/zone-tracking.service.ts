import type { Transaction } from '../../database/database';
import type { JobQueue } from '../../scheduler/job-queue';
import { raiseAlerts, type NewAlert } from '../alerts/raise-alerts';
import { requestAutomaticLocates } from '../commands/commands.service';
import type { DeviceMovement } from '../locations/device-movement';
import { serializeLocationPoint } from '../locations/serialize-location-point';
import { invalidateZones } from './invalidate-zones';
import { trackZones, type ZoneCrossing } from './track-zones';
import type { ZoneCache } from './zone-cache';
import { mayAffectZones } from './zone-summary';
import { listZoneRows, updateZoneStates } from './zones.queries';
import type { SafeZoneRow } from './zones.tables';

function buildZoneAlert(familyId: string, { zone, transition, point, arrival }: ZoneCrossing): NewAlert {
  return {
    familyId,
    deviceId: zone.deviceId,
    type: transition,
    payload: {
      zoneId: zone.id,
      zoneName: zone.name,
      location: serializeLocationPoint(point),
      batteryPct: point.batteryPct,
      arrival,
      expectedAt: zone.expectedAt?.toISOString() ?? null,
    },
    occurredAt: point.recordedAt,
  };
}

/** Reads all zones of each device whose movement may change one of them. */
export async function listAffectedZones(
  transaction: Transaction,
  zoneCache: ZoneCache,
  movements: DeviceMovement[],
): Promise<SafeZoneRow[]> {
  const summariesByDeviceId = await zoneCache.getSummaries(
    transaction,
    movements.map(({ device }) => device),
  );
  const relevantMovements = movements.filter(({ device, newPoints }) => {
    const summary = summariesByDeviceId.get(device.id);
    return summary && newPoints.some((point) => mayAffectZones(summary, point));
  });
  const deviceIds = relevantMovements.map(({ device }) => device.id);
  return deviceIds.length === 0 ? [] : listZoneRows(transaction, deviceIds);
}

/** The zone stage of a location batch: stores the new zone states, raises their alerts, and requests better fixes. */
export async function applyMovementsToZones(
  transaction: Transaction,
  { zoneCache, jobs }: { zoneCache: ZoneCache; jobs: JobQueue },
  { movements, zones }: { movements: DeviceMovement[]; zones: SafeZoneRow[] },
  now: Date,
): Promise<void> {
  const relevantDeviceIds = new Set(zones.map((zone) => zone.deviceId));
  const relevantMovements = movements.filter(({ device }) => relevantDeviceIds.has(device.id));
  const results = relevantMovements.map(({ device, newPoints }) => {
    const deviceZones = zones.filter((zone) => zone.deviceId === device.id);
    return { device, ...trackZones(deviceZones, newPoints, device.timeZone) };
  });

  const changes = results.filter(({ changedZones }) => changedZones.length > 0);
  if (changes.length > 0) {
    updateZoneStates(
      transaction,
      changes.flatMap(({ changedZones }) => changedZones),
    );
    invalidateZones(
      transaction,
      changes.map(({ device }) => device),
    );
    for (const { device, finalZones } of changes) zoneCache.setUncommittedZones(device.id, finalZones);
    const alerts = changes.flatMap(({ device, crossings }) =>
      crossings.map((crossing) => buildZoneAlert(device.familyId, crossing)),
    );
    await raiseAlerts(transaction, jobs, alerts, now);
  }
  const uncertainDevices = results.filter(({ hasUncertainZone }) => hasUncertainZone).map(({ device }) => device);
  await requestAutomaticLocates(transaction, uncertainDevices, now);
}
