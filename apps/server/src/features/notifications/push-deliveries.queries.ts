import { and, desc, eq, exists, gt, inArray, lte, notInArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable, Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { pushDeliveries, pushTickets, type PushDeliveryRow, type PushTicketRow } from './notifications.tables';

const MAX_TICKETS_PER_CLAIM = 300;

export type NewPushDelivery = Omit<typeof pushDeliveries.$inferInsert, 'id' | 'attemptCount' | 'lastAttemptAt'>;

export async function generatePushSequence(transaction: Transaction): Promise<number> {
  const { rows } = await transaction.$client.query<{ sequence: number }>({
    name: 'generate_push_sequence',
    text: "SELECT nextval('push_sequence')::float8 AS sequence",
  });
  return getSingleRow(rows).sequence;
}

/** Drizzle's `insert` blocks the event loop for thousands of rows, and can exceed PostgreSQL's 65,535 parameters. */
export async function insertDeliveries(database: Queryable, deliveries: NewPushDelivery[]): Promise<void> {
  await database.execute(sql`
    INSERT INTO push_deliveries (session_id, family_id, device_id, content, tag, is_urgent, is_zone_alert, expires_at,
                                 next_attempt_at, sequence)
    SELECT "sessionId", "familyId", "deviceId", content, tag, "isUrgent", "isZoneAlert", "expiresAt", "nextAttemptAt",
           coalesce(sequence, nextval('push_sequence'))
    FROM json_to_recordset(${JSON.stringify(deliveries)})
      AS delivery("sessionId" uuid, "familyId" uuid, "deviceId" uuid, content jsonb, tag text, "isUrgent" boolean,
                  "isZoneAlert" boolean, "expiresAt" timestamptz, "nextAttemptAt" timestamptz, sequence bigint)`);
}

/** Runs `subquery` once. With `IN`, the planner may run it for each row, and it then locks more rows than its limit. */
function isSelectedBy(column: SQLWrapper, subquery: SQLWrapper): SQL {
  return sql`${column} = ANY(ARRAY${subquery})`;
}

/** Matches the same deliveries as `condition`, and locks them in id order, so that two updates cannot deadlock. */
function lockInIdOrder(database: Queryable, condition: SQL | undefined): SQL {
  const { id } = pushDeliveries;
  return isSelectedBy(
    id,
    database.select({ id }).from(pushDeliveries).where(condition).orderBy(id).for('no key update'),
  );
}

/**
 * Among the deliveries with the tags of `claimedDeliveries`, expires each for whose session a newer push with its tag has
 * been attempted. A newer push that still waits replaces none, so that a stream of pushes cannot postpone all of them.
 * The returned ids include every replaced one of `claimedDeliveries`, even if another claim has expired it first.
 */
export async function expireReplacedDeliveries(
  database: Queryable,
  claimedDeliveries: PushDeliveryRow[],
  now: Date,
): Promise<Set<string>> {
  const claimedIds = claimedDeliveries.map(({ id }) => id);
  const tags = claimedDeliveries.flatMap(({ tag }) => tag ?? []);
  const newer = alias(pushDeliveries, 'newer');
  const isNewerAttempt = and(
    eq(newer.tag, pushDeliveries.tag),
    eq(newer.sessionId, pushDeliveries.sessionId),
    gt(newer.sequence, pushDeliveries.sequence),
    gt(newer.attemptCount, 0),
  );
  const isReplaced = and(
    inArray(pushDeliveries.tag, tags),
    or(gt(pushDeliveries.expiresAt, now), inArray(pushDeliveries.id, claimedIds)),
    exists(database.select({ id: newer.id }).from(newer).where(isNewerAttempt)),
  );
  const expiredRows = await database
    .update(pushDeliveries)
    .set({ expiresAt: now })
    .where(lockInIdOrder(database, isReplaced))
    .returning({ id: pushDeliveries.id });
  return new Set(expiredRows.map(({ id }) => id));
}

export async function countDeliveriesAttemptedAfter(database: Queryable, cutoff: Date): Promise<number> {
  return database.$count(pushDeliveries, gt(pushDeliveries.lastAttemptAt, cutoff));
}

export interface DeliveryLease {
  now: Date;
  leaseEndsAt: Date;
  exceptIds: string[];
}

/** Leases the due deliveries. If the process crashes, they are due again at `leaseEndsAt`. */
export function claimDueDeliveries(
  database: Queryable,
  { now, leaseEndsAt, exceptIds }: DeliveryLease,
  { isUrgent, maxCount }: { isUrgent: boolean; maxCount: number },
): Promise<PushDeliveryRow[]> {
  const dueIds = database
    .select({ id: pushDeliveries.id })
    .from(pushDeliveries)
    .where(
      and(
        eq(pushDeliveries.isUrgent, isUrgent),
        lte(pushDeliveries.nextAttemptAt, now),
        notInArray(pushDeliveries.id, exceptIds),
      ),
    )
    .orderBy(desc(pushDeliveries.isZoneAlert), pushDeliveries.nextAttemptAt)
    .limit(maxCount)
    .for('update', { skipLocked: true });
  return database
    .update(pushDeliveries)
    .set({ lastAttemptAt: now, nextAttemptAt: leaseEndsAt, attemptCount: sql`${pushDeliveries.attemptCount} + 1` })
    .where(isSelectedBy(pushDeliveries.id, dueIds))
    .returning();
}

export async function scheduleNextAttempt(database: Queryable, deliveryId: string, nextAttemptAt: Date): Promise<void> {
  await database.update(pushDeliveries).set({ nextAttemptAt }).where(eq(pushDeliveries.id, deliveryId));
}

export async function deleteDeliveries(database: Queryable, deliveryIds: string[]): Promise<void> {
  if (deliveryIds.length > 0) await database.delete(pushDeliveries).where(inArray(pushDeliveries.id, deliveryIds));
}

export async function deleteDeliveriesExpiredBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(pushDeliveries).where(lte(pushDeliveries.expiresAt, cutoff));
}

/** Skips the ticket of a delivery that no longer exists. */
export async function markDeliveriesAccepted(transaction: Transaction, tickets: PushTicketRow[]): Promise<void> {
  const deliveryIds = tickets.map(({ deliveryId }) => deliveryId);
  const updatedRows = await transaction
    .update(pushDeliveries)
    .set({ nextAttemptAt: null })
    .where(lockInIdOrder(transaction, inArray(pushDeliveries.id, deliveryIds)))
    .returning({ id: pushDeliveries.id });
  if (updatedRows.length === 0) return;
  const updatedIds = new Set(updatedRows.map(({ id }) => id));
  await transaction.insert(pushTickets).values(tickets.filter(({ deliveryId }) => updatedIds.has(deliveryId)));
}

/** Returns the tickets whose receipts are due, and postpones them to `nextDueAt`. */
export function claimDueTickets(
  database: Queryable,
  now: Date,
  nextDueAt: Date,
): Promise<{ ticketId: string; token: string; sentAt: Date; delivery: PushDeliveryRow }[]> {
  const dueIds = database
    .select({ id: pushTickets.id })
    .from(pushTickets)
    .where(lte(pushTickets.receiptDueAt, now))
    .limit(MAX_TICKETS_PER_CLAIM)
    .for('update', { skipLocked: true });
  return database
    .update(pushTickets)
    .set({ receiptDueAt: nextDueAt })
    .from(pushDeliveries)
    .where(and(isSelectedBy(pushTickets.id, dueIds), eq(pushDeliveries.id, pushTickets.deliveryId)))
    .returning({
      ticketId: pushTickets.id,
      token: pushTickets.token,
      sentAt: pushTickets.sentAt,
      delivery: pushDeliveries,
    });
}

export async function deleteTicket(database: Queryable, ticketId: string): Promise<void> {
  await database.delete(pushTickets).where(eq(pushTickets.id, ticketId));
}
