import { and, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { alerts, type AlertRow } from '../alerts/alerts.tables';
import { devices } from '../devices/devices.tables';

const MAX_DEVICES_PER_RUN = 200;

/** Locks the devices that have been offline since `cutoff` and have no alert for that outage. Returns their ids. */
export async function lockOfflineDevices(transaction: Transaction, cutoff: Date): Promise<string[]> {
  const rows = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(
      and(
        eq(devices.bindState, 'bound'),
        isNull(devices.onlineUntil),
        isNull(devices.offlineAlertId),
        isNull(devices.poweredOffAt),
        lte(devices.lastSeenAt, cutoff),
      ),
    )
    .limit(MAX_DEVICES_PER_RUN)
    .for('no key update', { skipLocked: true });
  return rows.map(({ id }) => id);
}

/** Stores the id of each alert as the `offlineAlertId` of its device. */
export async function setOfflineAlertIds(transaction: Transaction, alertIds: string[]): Promise<void> {
  await transaction
    .update(devices)
    .set({ offlineAlertId: sql`${alerts.id}` })
    .from(alerts)
    .where(and(eq(alerts.deviceId, devices.id), inArray(alerts.id, alertIds)));
}

/** The result omits the alerts that retention has deleted. */
export function recordOutageEnds(
  transaction: Transaction,
  alertIds: string[],
  backOnlineAt: Date,
): Promise<AlertRow[]> {
  return transaction
    .update(alerts)
    .set({ payload: sql`${alerts.payload} || ${JSON.stringify({ backOnlineAt })}::jsonb` })
    .where(inArray(alerts.id, alertIds))
    .returning();
}
