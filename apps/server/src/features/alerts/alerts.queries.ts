import { and, arrayContains, desc, eq, gte, lt, not, sql, type SQL } from 'drizzle-orm';
import { sendStatement, type Queryable, type Transaction } from '../../database/database';
import type { AlertCursor } from './alert-cursor';
import { alerts, type AlertFields, type AlertRow } from './alerts.tables';

/** A family's alerts since an instant, optionally narrowed to one device or one alert. */
export interface AlertScope {
  familyId: string;
  since: Date;
  deviceId?: string;
  alertId?: string;
}

function buildScopeCondition({ familyId, since, deviceId, alertId }: AlertScope): SQL | undefined {
  return and(
    eq(alerts.familyId, familyId),
    gte(alerts.occurredAt, since),
    deviceId === undefined ? undefined : eq(alerts.deviceId, deviceId),
    alertId === undefined ? undefined : eq(alerts.id, alertId),
  );
}

function buildUnreadCondition(scope: AlertScope, userId: string): SQL | undefined {
  return and(buildScopeCondition(scope), not(arrayContains(alerts.readBy, [userId])));
}

export function insertAlerts(transaction: Transaction, newAlerts: AlertFields[]): void {
  sendStatement(transaction, {
    name: 'insert_alerts',
    text: `
      INSERT INTO alerts (id, device_id, family_id, type, payload, read_by, occurred_at, created_at)
      SELECT * FROM json_to_recordset($1)
        AS alert(id uuid, "deviceId" uuid, "familyId" uuid, type text, payload jsonb, "readBy" uuid[],
                 "occurredAt" timestamptz, "createdAt" timestamptz)`,
    values: [JSON.stringify(newAlerts)],
  });
}

/** Newest first, starting after `cursor`. */
export function listAlertRows(
  database: Queryable,
  scope: AlertScope,
  cursor: AlertCursor | undefined,
  maxCount: number,
): Promise<AlertRow[]> {
  const isAfterCursor =
    cursor && sql`(${alerts.occurredAt}, ${alerts.sequence}) < (${cursor.occurredAt}, ${cursor.sequence})`;
  return database
    .select()
    .from(alerts)
    .where(and(buildScopeCondition(scope), isAfterCursor))
    .orderBy(desc(alerts.occurredAt), desc(alerts.sequence))
    .limit(maxCount);
}

export async function findAlertRow(
  database: Queryable,
  scope: AlertScope & { alertId: string },
): Promise<AlertRow | undefined> {
  const [alert] = await database.select().from(alerts).where(buildScopeCondition(scope));
  return alert;
}

export async function countUnreadAlertRows(database: Queryable, scope: AlertScope, userId: string): Promise<number> {
  return database.$count(alerts, buildUnreadCondition(scope, userId));
}

export async function addAlertReader(database: Queryable, scope: AlertScope, userId: string): Promise<void> {
  await database
    .update(alerts)
    .set({ readBy: sql`array_append(${alerts.readBy}, ${userId})` })
    .where(buildUnreadCondition(scope, userId));
}

export async function deleteAlertsBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(alerts).where(lt(alerts.occurredAt, cutoff));
}
