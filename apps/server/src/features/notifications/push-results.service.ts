import { addMilliseconds, DAY_MS, MINUTE_MS } from '@family-safety/contract/time';
import { runTransaction, type Database } from '../../database/database';
import type { ServerContext } from '../../server-context';
import type { PushTicketRow } from './notifications.tables';
import {
  claimDueTickets,
  deleteDeliveries,
  deleteDeliveriesExpiredBefore,
  deleteTicket,
  markDeliveriesAccepted,
  scheduleNextAttempt,
} from './push-deliveries.queries';
import type { PushAttempt } from './push-deliveries.service';
import { calculateRetryDelayMs } from './push-policy';
import type { PushFailure, PushTicket } from './push-sender';
import { deleteUnregisteredToken } from './push-tokens.queries';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
/** Expo deletes a receipt after this time. */
const RECEIPT_LIFETIME_MS = DAY_MS;

type Dependencies = Pick<ServerContext, 'database' | 'logger' | 'pushSender'>;

async function recordFailure(
  { database, logger }: Dependencies,
  { delivery, token, sentAt }: PushAttempt,
  { status, errorCode }: PushFailure,
  now: Date,
): Promise<void> {
  const { attemptCount } = delivery;
  const { kind } = delivery.content;
  if (status === 'rejected') {
    logger.error({ kind, errorCode }, 'Push rejected');
    await deleteDeliveries(database, [delivery.id]);
    return;
  }
  logger.warn({ kind, errorCode, attemptCount }, 'Push failed');
  // The retry of an unregistered token's delivery is sent only if the session has a newer token.
  if (status === 'unregistered') await deleteUnregisteredToken(database, token, sentAt);
  const retryDelayMs = calculateRetryDelayMs(kind, attemptCount, Math.random());
  await scheduleNextAttempt(database, delivery.id, addMilliseconds(now, retryDelayMs));
}

function buildTicketRow({ delivery, token, sentAt }: PushAttempt, ticketId: string): PushTicketRow {
  const receiptDueAt = addMilliseconds(sentAt, RECEIPT_DELAY_MS);
  return { id: ticketId, deliveryId: delivery.id, token, sentAt, receiptDueAt };
}

/** `tickets` has one entry for each of `attempts`, in order. */
export async function recordTickets(
  dependencies: Dependencies,
  attempts: PushAttempt[],
  tickets: PushTicket[],
  now: Date,
): Promise<void> {
  const acceptedTickets: PushTicketRow[] = [];
  const failures: [PushAttempt, PushFailure][] = [];
  for (const [index, attempt] of attempts.entries()) {
    const ticket = tickets[index];
    if (!ticket) throw new Error(`Missing push ticket: index=${index}, ticketCount=${tickets.length}`);
    if (ticket.status === 'accepted') acceptedTickets.push(buildTicketRow(attempt, ticket.ticketId));
    else failures.push([attempt, ticket]);
  }
  // The accepted tickets are first, because an error would otherwise cause those messages to be sent again.
  if (acceptedTickets.length > 0)
    await runTransaction(dependencies.database, (transaction) => markDeliveriesAccepted(transaction, acceptedTickets));
  for (const [attempt, failure] of failures) await recordFailure(dependencies, attempt, failure, now);
}

/** A receipt that is not available is requested again after `RECEIPT_DELAY_MS`. */
export async function processDueReceipts(dependencies: Dependencies, now: Date): Promise<void> {
  const { database, pushSender } = dependencies;
  const tickets = await claimDueTickets(database, now, addMilliseconds(now, RECEIPT_DELAY_MS));
  if (tickets.length === 0) return;

  const receipts = await pushSender.fetchReceipts(tickets.map((ticket) => ticket.ticketId));
  const deliveredIds: string[] = [];
  for (const ticket of tickets) {
    const receipt = receipts.get(ticket.ticketId);
    if (receipt?.status === 'delivered') {
      deliveredIds.push(ticket.delivery.id);
    } else if (receipt) {
      await recordFailure(dependencies, ticket, receipt, now);
      await deleteTicket(database, ticket.ticketId);
    }
  }
  await deleteDeliveries(database, deliveredIds);
}

export function deleteOldDeliveries(database: Database, now: Date): Promise<void> {
  return deleteDeliveriesExpiredBefore(database, addMilliseconds(now, -RECEIPT_LIFETIME_MS));
}
