import { runTransaction, type Database } from '../../database/database';
import type { JobQueue } from '../../scheduler/job-queue';
import type { FindAddress } from '../addresses/address';
import { raiseAlerts } from '../alerts/raise-alerts';
import { requestAutomaticLocate } from '../commands/commands.service';
import type { ServerAvailability } from '../device-status/server-availability';
import { listDeviceDetailsByIds, type DeviceDetails } from '../devices/device-details.queries';
import { isDeviceOnline } from '../devices/serialize-device';
import { invalidateZones } from '../zones/invalidate-zones';
import { listZoneRows, updateZoneStates } from '../zones/zones.queries';
import type { SafeZoneRow } from '../zones/zones.tables';
import { findMissedDeadline } from './arrival-rule';
import { calculateNextDeadline } from './arrival-schedule';
import { listDueDeviceIds, lockAvailableDevices } from './arrivals.queries';
import { buildMissedAlert, type MissedArrival } from './build-missed-alert';
import { loadPlaceNames } from './load-place-names';

interface ArrivalDependencies {
  database: Database;
  jobs: JobQueue;
  findAddress: FindAddress;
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

/** Raises `arrival_missed` for each due deadline at which the child is not inside, and schedules the next deadline. */
export async function checkDeadlines(
  { database, jobs, findAddress }: ArrivalDependencies,
  { availableSince, isInGracePeriod }: ServerAvailability,
  now: Date,
): Promise<void> {
  // A deadline that passed during downtime waits for the watch's backlog, which may contain the arrival.
  const dueDeviceIds = await listDueDeviceIds(database, isInGracePeriod ? availableSince : null, now);
  if (dueDeviceIds.length === 0) return;
  // `findAddress` needs a pool connection. Under the row locks, transactions that wait for them could hold every one.
  const getPlaceName = await loadPlaceNames(database, findAddress, dueDeviceIds);

  await runTransaction(database, async (transaction) => {
    const deviceIds = await lockAvailableDevices(transaction, dueDeviceIds);
    if (deviceIds.length === 0) return;
    const detailsList = await listDeviceDetailsByIds(transaction, deviceIds);
    const zones = await listZoneRows(transaction, deviceIds);
    const { checkedZones, missedArrivals } = evaluateDueZones(detailsList, zones, now);

    updateZoneStates(transaction, checkedZones);
    invalidateZones(
      transaction,
      detailsList.map(({ device }) => device),
    );
    const alerts = missedArrivals.map((arrival) => buildMissedAlert(arrival, getPlaceName, now));
    await raiseAlerts(transaction, jobs, alerts, now);
    // The child may have arrived since the last report, which can be a whole report interval old.
    for (const { device } of missedArrivals) {
      if (isDeviceOnline(device, now)) await requestAutomaticLocate(transaction, device, now);
    }
  });
}
