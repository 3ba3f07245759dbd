import type { Transaction } from '../../database/database';
import { lockDeviceRow } from '../devices/devices.queries';
import { invalidateZones } from '../zones/invalidate-zones';
import { listZoneRows, updateZoneStates } from '../zones/zones.queries';
import { calculateNextDeadline } from './arrival-schedule';

/** Recalculates `nextDeadlineAt` of the device's zones, after `transaction` has changed its `timeZone`. */
export async function rescheduleDeadlines(transaction: Transaction, deviceId: string, now: Date): Promise<void> {
  const device = await lockDeviceRow(transaction, deviceId);
  const zones = await listZoneRows(transaction, [deviceId]);
  updateZoneStates(
    transaction,
    zones.map((zone) => ({ ...zone, nextDeadlineAt: calculateNextDeadline(zone, device.timeZone, now) })),
  );
  invalidateZones(transaction, [device]);
}
