import { runTransaction, type Database } from '../../database/database';
import type { JobQueue } from '../../scheduler/job-queue';
import { serializeAlertLocation } from '../alerts/alert-location';
import { raiseAlerts, type NewAlert } from '../alerts/raise-alerts';
import { publishDeviceChanges } from '../devices/device-events';
import { lockDeviceRow, updateDeviceRow } from '../devices/devices.queries';
import type { DeviceRow } from '../devices/devices.tables';
import { findPointUntil } from '../locations/history.queries';
import type { LocationPointRow } from '../locations/locations.tables';
import { calculateStatusUpdate, type StatusReport } from './status-rule';

function buildStatusAlerts(
  previous: DeviceRow,
  { id: deviceId, familyId, batteryPct, isBatteryLow, removedAt }: DeviceRow,
  lastPoint: LocationPointRow | null,
  occurredAt: Date,
): NewAlert[] {
  const location = serializeAlertLocation(lastPoint, occurredAt);
  const alerts: NewAlert[] = [];
  if (isBatteryLow && !previous.isBatteryLow && batteryPct !== null) {
    alerts.push({ familyId, deviceId, occurredAt, type: 'low_battery', payload: { batteryPct, location } });
  }
  if (removedAt && !previous.removedAt) {
    alerts.push({ familyId, deviceId, occurredAt, type: 'watch_removed', payload: { batteryPct, location } });
  }
  return alerts;
}

export function recordStatus(
  { database, jobs }: { database: Database; jobs: JobQueue },
  deviceId: string,
  report: StatusReport,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const device = await lockDeviceRow(transaction, deviceId);
    const update = calculateStatusUpdate(device, report);
    await updateDeviceRow(transaction, deviceId, { ...update, lastSeenAt: now });

    const lastPoint = await findPointUntil(transaction, deviceId, report.recordedAt);
    const alerts = buildStatusAlerts(device, { ...device, ...update }, lastPoint ?? null, report.recordedAt);
    await raiseAlerts(transaction, jobs, alerts, now);
    publishDeviceChanges(transaction, [device]);
  });
}
