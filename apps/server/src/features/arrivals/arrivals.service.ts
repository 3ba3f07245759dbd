import { runTransaction, type Database, type Transaction } from '../../database/database';
import type { JobQueue } from '../../scheduler/job-queue';
import { createAddressFinder } from '../addresses/address-finder';
import type { TownIndex } from '../addresses/town-index';
import { raiseAlerts } from '../alerts/raise-alerts';
import { requestAutomaticLocates } from '../commands/commands.service';
import type { ServerAvailability } from '../device-status/server-availability';
import { listDeviceDetailsByIds, type DeviceDetails } from '../devices/device-details.queries';
import { isDeviceOnline } from '../devices/serialize-device';
import { invalidateZones } from '../zones/invalidate-zones';
import { listZoneRows, updateZoneStates } from '../zones/zones.queries';
import type { SafeZoneRow } from '../zones/zones.tables';
import { findMissedDeadline } from './arrival-rule';
import { calculateNextDeadline } from './arrival-schedule';
import { lockDueDevices } from './arrivals.queries';
import { buildMissedAlert, type MissedArrival } from './build-missed-alert';

const MAX_BATCHES_PER_RUN = 10;
/** A run starts no further batch from this count, because each alert causes pushes, a command and a location report. */
const ALERT_THRESHOLD_PER_RUN = 200;

interface ArrivalDependencies {
  database: Database;
  jobs: JobQueue;
  townIndex: TownIndex;
}

function evaluateDueZones(
  detailsList: DeviceDetails[],
  zones: SafeZoneRow[],
  now: Date,
): { checkedZones: SafeZoneRow[]; missedArrivals: MissedArrival[] } {
  const dueZones = zones.filter(({ nextDeadlineAt }) => nextDeadlineAt !== null && nextDeadlineAt <= now);
  const checkedZones: SafeZoneRow[] = [];
  const missedArrivals: MissedArrival[] = [];
  for (const details of detailsList) {
    const { device } = details;
    for (const zone of dueZones.filter(({ deviceId }) => deviceId === device.id)) {
      const missedDeadlineAt = findMissedDeadline(zone, device, now);
      const nextDeadlineAt = calculateNextDeadline(zone, device.timeZone, now);
      checkedZones.push({ ...zone, missedDeadlineAt, nextDeadlineAt });
      if (missedDeadlineAt) missedArrivals.push({ ...details, zone, deadline: missedDeadlineAt });
    }
  }
  return { checkedZones, missedArrivals };
}

async function checkDeadlineBatch(
  transaction: Transaction,
  { jobs, townIndex }: ArrivalDependencies,
  since: Date | null,
  now: Date,
): Promise<{ deviceCount: number; alertCount: number }> {
  const deviceIds = await lockDueDevices(transaction, since, now);
  if (deviceIds.length === 0) return { deviceCount: 0, alertCount: 0 };
  const detailsList = await listDeviceDetailsByIds(transaction, deviceIds);
  const zones = await listZoneRows(transaction, deviceIds);
  const { checkedZones, missedArrivals } = evaluateDueZones(detailsList, zones, now);

  updateZoneStates(transaction, checkedZones);
  invalidateZones(
    transaction,
    detailsList.map(({ device }) => device),
  );
  // The lookup uses `transaction`, because transactions that wait for its row locks could hold every other connection.
  const findAddress = createAddressFinder(transaction, townIndex);
  const alerts = await Promise.all(missedArrivals.map((arrival) => buildMissedAlert(arrival, findAddress, now)));
  await raiseAlerts(transaction, jobs, alerts, now);
  // The child may have arrived since the last report, which can be a whole report interval old.
  const onlineDevices = missedArrivals.map(({ device }) => device).filter((device) => isDeviceOnline(device, now));
  await requestAutomaticLocates(transaction, [...new Set(onlineDevices)], now);
  return { deviceCount: deviceIds.length, alertCount: alerts.length };
}

/** Raises `arrival_missed` for each due deadline at which the child is not inside, and schedules the next deadline. */
export async function checkDeadlines(
  dependencies: ArrivalDependencies,
  { availableSince, isInGracePeriod }: ServerAvailability,
  now: Date,
): Promise<void> {
  // A deadline that passed during downtime waits for the watch's backlog, which may contain the arrival.
  const since = isInGracePeriod ? availableSince : null;
  let totalAlertCount = 0;
  for (let batchCount = 0; batchCount < MAX_BATCHES_PER_RUN; batchCount += 1) {
    const { deviceCount, alertCount } = await runTransaction(dependencies.database, (transaction) =>
      checkDeadlineBatch(transaction, dependencies, since, now),
    );
    totalAlertCount += alertCount;
    if (deviceCount === 0 || totalAlertCount >= ALERT_THRESHOLD_PER_RUN) return;
  }
}
