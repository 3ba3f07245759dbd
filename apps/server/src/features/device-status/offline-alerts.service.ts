import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import type { JobQueue } from '../../scheduler/job-queue';
import { serializeAlertLocation } from '../alerts/alert-location';
import { raiseAlerts, type NewAlert } from '../alerts/raise-alerts';
import { serializeAlert } from '../alerts/serialize-alert';
import { listDeviceDetailsByIds, type DeviceDetails } from '../devices/device-details.queries';
import { lockOfflineDevices, recordOutageEnds, setOfflineAlertIds } from './offline-alerts.queries';

export const OFFLINE_ALERT_DELAY_MS = 10 * MINUTE_MS;

/** A watch that disconnects at or below this level, and is not charging, has probably run out of battery. */
const FLAT_BATTERY_PCT = 5;

function buildOfflineAlert({ device, lastPoint }: DeviceDetails, now: Date): NewAlert {
  const { batteryPct, isCharging, lastSeenAt } = device;
  const isBatteryFlat = batteryPct !== null && batteryPct <= FLAT_BATTERY_PCT && !isCharging;
  return {
    familyId: device.familyId,
    deviceId: device.id,
    type: 'offline',
    payload: {
      cause: isBatteryFlat ? 'flat_battery' : 'no_signal',
      offlineSince: (lastSeenAt ?? now).toISOString(),
      backOnlineAt: null,
      batteryPct,
      location: serializeAlertLocation(lastPoint, now),
    },
    occurredAt: now,
  };
}

export function raiseOfflineAlerts(database: Database, jobs: JobQueue, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const deviceIds = await lockOfflineDevices(transaction, addMilliseconds(now, -OFFLINE_ALERT_DELAY_MS));
    if (deviceIds.length === 0) return;
    const detailsList = await listDeviceDetailsByIds(transaction, deviceIds);
    const newAlerts = detailsList.map((details) => buildOfflineAlert(details, now));
    const alerts = await raiseAlerts(transaction, jobs, newAlerts, now);
    await setOfflineAlertIds(
      transaction,
      alerts.map(({ id }) => id),
    );
  });
}

/** Records the end of each outage in its alert, and sends the updated alerts to their families. */
export async function closeOfflineAlerts(
  transaction: Transaction,
  alertIds: string[],
  backOnlineAt: Date,
): Promise<void> {
  if (alertIds.length === 0) return;
  const alerts = await recordOutageEnds(transaction, alertIds, backOnlineAt);
  publishEvents(
    transaction,
    alerts.map((alert) => ({
      type: 'family_event',
      familyId: alert.familyId,
      event: { type: 'alert_updated', alert: serializeAlert(alert) },
    })),
  );
}
