import { SosAlertSchema, type SosAlert } from '@family-safety/contract/sos';
import { and, eq, lt, lte, sql } from 'drizzle-orm';
import * as v from 'valibot';
import type { Queryable, Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { alerts, type AlertFields, type AlertRow } from '../alerts/alerts.tables';
import { serializeAlert } from '../alerts/serialize-alert';
import { devices, type DeviceRow } from '../devices/devices.tables';
import { sosEscalations, sosUplinks, type SosEscalationRow } from './sos.tables';

const isUnresolvedSos = and(eq(alerts.type, 'sos'), sql`${alerts.payload} ->> 'resolution' IS NULL`);

/** The columns of a device that the notifications of its SOS need. */
export type SosDevice = Pick<DeviceRow, 'familyId' | 'childName' | 'timeZone'>;

export type Escalation = SosDevice & Pick<SosEscalationRow, 'deviceId' | 'nextStep'>;

interface StoredPress extends SosDevice {
  pressCount: number;
  /** The `sequence` of the press's push, generated under the escalation's lock. */
  pushSequence: number;
}

const ESCALATION_COLUMNS = {
  deviceId: sosEscalations.deviceId,
  nextStep: sosEscalations.nextStep,
  familyId: devices.familyId,
  childName: devices.childName,
  timeZone: devices.timeZone,
};

export function serializeSosAlert(alert: AlertFields): SosAlert {
  return v.parse(SosAlertSchema, serializeAlert(alert));
}

/**
 * Stores the uplink, and creates or restarts the device's escalation, which locks it. Returns undefined, and changes
 * nothing, for a known `uplinkId`. It is one statement, because each round trip waits for a busy event loop.
 * The stored id starts with `secret_hash`, because a replacement watch can repeat its predecessor's `uplinkId`.
 */
export async function insertPress(
  transaction: Transaction,
  { deviceId, uplinkId, receivedAt }: typeof sosUplinks.$inferInsert,
  firstRepeatAt: Date,
): Promise<StoredPress | undefined> {
  const { rows } = await transaction.$client.query<StoredPress>({
    name: 'insert_sos_press',
    text: `
      WITH new_uplink AS (
        INSERT INTO sos_uplinks (device_id, uplink_id, received_at)
        SELECT id, concat(secret_hash, $2::text), $3::timestamptz FROM devices WHERE id = $1
        ON CONFLICT DO NOTHING
        RETURNING device_id
      ), escalation AS (
        INSERT INTO sos_escalations (device_id, press_count, next_step, due_at)
        SELECT device_id, 1, 'first_repeat', $4 FROM new_uplink
        ON CONFLICT (device_id) DO UPDATE
        SET press_count = sos_escalations.press_count + 1, next_step = excluded.next_step, due_at = excluded.due_at
        RETURNING device_id, press_count
      )
      SELECT press_count AS "pressCount", family_id AS "familyId", child_name AS "childName", time_zone AS "timeZone",
             nextval('push_sequence')::float8 AS "pushSequence"
      FROM escalation JOIN devices ON devices.id = escalation.device_id`,
    values: [deviceId, uplinkId, receivedAt, firstRepeatAt],
  });
  return rows[0];
}

/** When `insertPress` stored the uplink. The lock keeps the device from being deleted until `transaction` ends. */
export async function findUplinkReceiptTime(
  transaction: Transaction,
  deviceId: string,
  uplinkId: string,
): Promise<Date | undefined> {
  const [uplink] = await transaction
    .select({ receivedAt: sosUplinks.receivedAt })
    .from(sosUplinks)
    .innerJoin(devices, eq(devices.id, sosUplinks.deviceId))
    .where(
      and(eq(devices.id, deviceId), eq(sosUplinks.uplinkId, sql`concat(${devices.secretHash}, ${uplinkId}::text)`)),
    )
    .for('key share', { of: devices });
  return uplink?.receivedAt;
}

export async function deleteSosUplinksBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(sosUplinks).where(lt(sosUplinks.receivedAt, cutoff));
}

export async function lockEscalation(transaction: Transaction, deviceId: string): Promise<Escalation | undefined> {
  const [escalation] = await transaction
    .select(ESCALATION_COLUMNS)
    .from(sosEscalations)
    .innerJoin(devices, eq(devices.id, sosEscalations.deviceId))
    .where(eq(sosEscalations.deviceId, deviceId))
    .for('update', { of: sosEscalations });
  return escalation;
}

export function lockDueEscalations(transaction: Transaction, now: Date, maxCount: number): Promise<Escalation[]> {
  return transaction
    .select(ESCALATION_COLUMNS)
    .from(sosEscalations)
    .innerJoin(devices, eq(devices.id, sosEscalations.deviceId))
    .where(lte(sosEscalations.dueAt, now))
    .orderBy(sosEscalations.dueAt)
    .limit(maxCount)
    .for('update', { of: sosEscalations, skipLocked: true });
}

export async function updateEscalation(
  transaction: Transaction,
  deviceId: string,
  update: Pick<SosEscalationRow, 'nextStep' | 'dueAt'>,
): Promise<void> {
  await transaction.update(sosEscalations).set(update).where(eq(sosEscalations.deviceId, deviceId));
}

export async function deleteEscalation(transaction: Transaction, deviceId: string): Promise<void> {
  await transaction.delete(sosEscalations).where(eq(sosEscalations.deviceId, deviceId));
}

export async function findUnresolvedSos(database: Queryable, deviceId: string): Promise<SosAlert | undefined> {
  const [alert] = await database
    .select()
    .from(alerts)
    .where(and(eq(alerts.deviceId, deviceId), isUnresolvedSos));
  return alert && serializeSosAlert(alert);
}

export async function hasUnresolvedSos(database: Queryable, deviceId: string): Promise<boolean> {
  return (await findUnresolvedSos(database, deviceId)) !== undefined;
}

/** Oldest first. */
export async function listFamilyUnresolvedSos(database: Queryable, familyId: string): Promise<SosAlert[]> {
  const rows = await database
    .select()
    .from(alerts)
    .where(and(eq(alerts.familyId, familyId), isUnresolvedSos))
    .orderBy(alerts.sequence);
  return rows.map(serializeSosAlert);
}

export async function updateSosAlert(
  transaction: Transaction,
  alertId: string,
  update: Pick<SosAlert, 'payload'> & Partial<Pick<AlertRow, 'readBy' | 'occurredAt'>>,
): Promise<SosAlert> {
  const rows = await transaction.update(alerts).set(update).where(eq(alerts.id, alertId)).returning();
  return serializeSosAlert(getSingleRow(rows));
}
