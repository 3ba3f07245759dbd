import type { Alert } from '@family-safety/contract/alerts';
import type { LocationPoint } from '@family-safety/contract/locations';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@family-safety/contract/time';
import { runTransaction } from '@family-safety/server/database/database';
import { serializeAlertLocation } from '@family-safety/server/features/alerts/alert-location';
import { listAlerts } from '@family-safety/server/features/alerts/alerts.service';
import { raiseAlerts, type NewAlert } from '@family-safety/server/features/alerts/raise-alerts';
import { OFFLINE_ALERT_DELAY_MS } from '@family-safety/server/features/device-status/offline-alerts.service';
import { listSampledPoints } from '@family-safety/server/features/locations/history.queries';
import type { LocationPointRow } from '@family-safety/server/features/locations/locations.tables';
import { PLACE_NAMES } from '@family-safety/simulated-watch/town';
import { DateTime } from 'luxon';
import { MAI } from '../demo-profiles';
import type { SeedContext, SeededChild } from '../seed-context';

interface ChildHistory {
  familyId: string;
  deviceId: string;
  /** Oldest first. */
  points: LocationPointRow[];
}

function findLatestLocation({ points }: ChildHistory, instant: Date): LocationPoint | null {
  return serializeAlertLocation(points.findLast(({ recordedAt }) => recordedAt <= instant) ?? null, instant);
}

/** One alert for each gap in the history. */
function buildOfflineAlerts({ familyId, deviceId, points }: ChildHistory): NewAlert[] {
  return points.flatMap((point, pointIndex): NewAlert[] => {
    const occurredAt = addMilliseconds(point.recordedAt, OFFLINE_ALERT_DELAY_MS);
    const backOnlineAt = points[pointIndex + 1]?.recordedAt;
    if (!backOnlineAt || backOnlineAt <= occurredAt) return [];
    const payload = {
      cause: 'no_signal' as const,
      offlineSince: point.recordedAt.toISOString(),
      backOnlineAt: backOnlineAt.toISOString(),
      batteryPct: point.batteryPct,
      location: serializeAlertLocation(point, occurredAt),
    };
    return [{ familyId, deviceId, occurredAt, type: 'offline', payload }];
  });
}

/** One alert for each late arrival. A demo child who is late leaves home after the deadline. */
function buildMissedAlerts(history: ChildHistory, zoneAlerts: Alert[]): NewAlert[] {
  const { familyId, deviceId } = history;
  return zoneAlerts.flatMap(({ type, payload: entry }): NewAlert[] => {
    if (type !== 'zone_enter' || entry.arrival !== 'late' || entry.expectedAt === null) return [];
    const occurredAt = new Date(entry.expectedAt);
    const payload = {
      zoneId: entry.zoneId,
      zoneName: entry.zoneName,
      location: findLatestLocation(history, addMilliseconds(occurredAt, -MINUTE_MS)),
      isReporting: true,
      currentZoneName: PLACE_NAMES.home,
      placeName: null,
    };
    return [{ familyId, deviceId, occurredAt, type: 'arrival_missed', payload }];
  });
}

function buildLowBatteryAlert(history: ChildHistory, occurredAt: Date): NewAlert {
  const payload = { batteryPct: 14, location: findLatestLocation(history, occurredAt) };
  return { familyId: history.familyId, deviceId: history.deviceId, occurredAt, type: 'low_battery', payload };
}

async function reportRemoval({ client }: SeededChild, removedAt: Date): Promise<void> {
  await client.send({ type: 'status', t: removedAt.toISOString(), worn: false });
  await client.send({ type: 'status', t: addMilliseconds(removedAt, 25 * MINUTE_MS).toISOString(), worn: true });
}

async function seedChildAlerts({ server, familyId, adminUserId, now }: SeedContext, child: SeededChild): Promise<void> {
  const { database, jobs } = server;
  const { deviceId, timeZone, profile } = child;
  const points = await listSampledPoints(database, deviceId, { start: addMilliseconds(now, -7 * DAY_MS), end: now });
  const history = { familyId, deviceId, points };
  const { items: zoneAlerts } = await listAlerts(database, { userId: adminUserId, deviceId }, now);
  const alerts = [...buildOfflineAlerts(history), ...buildMissedAlerts(history, zoneAlerts)];

  const yesterday = DateTime.fromJSDate(now, { zone: timeZone }).minus({ days: 1 });
  if (profile === MAI) await reportRemoval(child, yesterday.set({ hour: 19, minute: 10 }).toJSDate());
  else alerts.push(buildLowBatteryAlert(history, yesterday.set({ hour: 21, minute: 5 }).toJSDate()));
  await runTransaction(database, (transaction) => raiseAlerts(transaction, jobs, alerts, now));
}

/** Adds the alerts that an uploaded history does not raise by itself. Skips a watch that had already reported. */
export async function seedWatchAlerts(context: SeedContext): Promise<void> {
  const newChildren = context.children.filter(({ lastRecordedAt }) => lastRecordedAt === null);
  for (const child of newChildren) await seedChildAlerts(context, child);
}
