import { eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { alerts, type AlertRow } from '../alerts/alerts.tables';
import { devices } from '../devices/devices.tables';

export interface ChildAlert {
  alert: AlertRow;
  childName: string;
  timeZone: string;
}

/** Oldest first. */
export function listChildAlerts(database: Queryable, alertIds: string[]): Promise<ChildAlert[]> {
  return database
    .select({ alert: alerts, childName: devices.childName, timeZone: devices.timeZone })
    .from(alerts)
    .innerJoin(devices, eq(devices.id, alerts.deviceId))
    .where(inArray(alerts.id, alertIds))
    .orderBy(alerts.occurredAt, alerts.sequence);
}
