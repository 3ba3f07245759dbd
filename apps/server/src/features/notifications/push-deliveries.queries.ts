import { and, desc, eq, gt, inArray, lte, notInArray, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/database';
import { pushDeliveries, pushTickets, type PushDeliveryRow, type PushTicketRow } from './notifications.tables';

const MAX_CLAIM_COUNT = 300;

export type NewPushDelivery = typeof pushDeliveries.$inferInsert;

export async function insertDeliveries(database: Queryable, deliveries: NewPushDelivery[]): Promise<void> {
  if (deliveries.length > 0) await database.insert(pushDeliveries).values(deliveries);
}

/** Ends the retries of the deliveries with one of `tags`. Every delivery still gets its first attempt. */
export async function expireDeliveriesByTag(database: Queryable, tags: string[], now: Date): Promise<void> {
  await database
    .update(pushDeliveries)
    .set({ expiresAt: now })
    .where(
      and(inArray(pushDeliveries.tag, tags), gt(pushDeliveries.attemptCount, 0), gt(pushDeliveries.expiresAt, now)),
    );
}

/** Leases the due deliveries, urgent ones first. If the process crashes, they are due again at `leaseEndsAt`. */
export function claimDueDeliveries(
  database: Queryable,
  { now, leaseEndsAt, exceptIds }: { now: Date; leaseEndsAt: Date; exceptIds: string[] },
): Promise<PushDeliveryRow[]> {
  const dueIds = database
    .select({ id: pushDeliveries.id })
    .from(pushDeliveries)
    .where(and(lte(pushDeliveries.nextAttemptAt, now), notInArray(pushDeliveries.id, exceptIds)))
    .orderBy(desc(pushDeliveries.isUrgent), pushDeliveries.nextAttemptAt)
    .limit(MAX_CLAIM_COUNT)
    .for('update', { skipLocked: true });
  return database
    .update(pushDeliveries)
    .set({ nextAttemptAt: leaseEndsAt, attemptCount: sql`${pushDeliveries.attemptCount} + 1` })
    .where(inArray(pushDeliveries.id, dueIds))
    .returning();
}

/** Returns false if the delivery no longer exists. */
export async function scheduleNextAttempt(
  database: Queryable,
  deliveryId: string,
  nextAttemptAt: Date | null,
): Promise<boolean> {
  const { rowCount } = await database
    .update(pushDeliveries)
    .set({ nextAttemptAt })
    .where(eq(pushDeliveries.id, deliveryId));
  return rowCount === 1;
}

export async function deleteDeliveries(database: Queryable, deliveryIds: string[]): Promise<void> {
  if (deliveryIds.length > 0) await database.delete(pushDeliveries).where(inArray(pushDeliveries.id, deliveryIds));
}

export async function deleteDeliveriesExpiredBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(pushDeliveries).where(lte(pushDeliveries.expiresAt, cutoff));
}

export async function markDeliveryAccepted(transaction: Transaction, ticket: PushTicketRow): Promise<void> {
  const hasDelivery = await scheduleNextAttempt(transaction, ticket.deliveryId, null);
  if (hasDelivery) await transaction.insert(pushTickets).values(ticket);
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
    .limit(MAX_CLAIM_COUNT)
    .for('update', { skipLocked: true });
  return database
    .update(pushTickets)
    .set({ receiptDueAt: nextDueAt })
    .from(pushDeliveries)
    .where(and(inArray(pushTickets.id, dueIds), eq(pushDeliveries.id, pushTickets.deliveryId)))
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
