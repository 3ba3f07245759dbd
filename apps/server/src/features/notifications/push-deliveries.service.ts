import { addMilliseconds, SECOND_MS } from '@family-safety/contract/time';
import { AppError } from '../../app-error';
import { requireFamilyPermission } from '../../authorization/require-permission';
import { lockKey, runTransaction, type Database } from '../../database/database';
import { SetMultimap } from '../../set-multimap';
import type { SessionClaims } from '../auth/session-token';
import type { PushDeliveryRow } from './notifications.tables';
import {
  claimDueDeliveries,
  countDeliveriesAttemptedAfter,
  deleteDeliveries,
  expireReplacedDeliveries,
  insertDeliveries,
  type DeliveryLease,
  type NewPushDelivery,
} from './push-deliveries.queries';
import { getPushTag, isPushEnabled, isUrgentPush, PUSH_POLICIES, type PushContent } from './push-policy';
import { listPushRecipients, type PushRecipient } from './push-tokens.queries';

/** Longer than the request timeout of the push sender. */
const ATTEMPT_LEASE_MS = 30 * SECOND_MS;

/**
 * For all processes together. Expo allows a project 600 messages a second, and refuses an SOS like any other beyond
 * that. This leaves room for urgent pushes even if latency makes the messages of two seconds reach Expo within one.
 */
export const MAX_ROUTINE_PUSHES_PER_SECOND = 250;

const MAX_URGENT_PUSHES_PER_CLAIM = 300;

const TEST_PUSH: PushContent = {
  kind: 'test',
  title: 'Test alert',
  body: 'This is how an SOS sounds on this phone. Nobody needs help.',
  data: { type: 'test' },
};

export interface AddressedPush {
  familyId: string;
  exceptUserId?: string;
  content: PushContent;
  /** Orders the pushes with the same tag. A push without one is numbered when its deliveries are created. */
  sequence?: number;
}

export interface PushAttempt {
  delivery: PushDeliveryRow;
  token: string;
  sentAt: Date;
}

function buildDelivery({ sessionId, familyId }: PushRecipient, content: PushContent, now: Date): NewPushDelivery {
  return {
    sessionId,
    familyId,
    deviceId: 'deviceId' in content.data ? content.data.deviceId : null,
    content,
    tag: getPushTag(content),
    isUrgent: isUrgentPush(content.kind),
    isZoneAlert: PUSH_POLICIES[content.kind].channel === 'places',
    expiresAt: addMilliseconds(now, PUSH_POLICIES[content.kind].lifetimeMs),
    nextAttemptAt: now,
  };
}

/** Creates one delivery for each push and recipient. */
export async function createDeliveries(database: Database, pushes: AddressedPush[], now: Date): Promise<void> {
  const recipients = await listPushRecipients(
    database,
    pushes.map((push) => push.familyId),
  );
  if (recipients.length === 0) return;

  const recipientsByFamilyId = new SetMultimap<string, PushRecipient>();
  for (const recipient of recipients) recipientsByFamilyId.add(recipient.familyId, recipient);
  const deliveries = pushes.flatMap(({ familyId, exceptUserId, content, sequence }) =>
    recipientsByFamilyId
      .get(familyId)
      .filter((recipient) => recipient.userId !== exceptUserId)
      .map((recipient) => ({ ...buildDelivery(recipient, content, now), sequence })),
  );
  await insertDeliveries(database, deliveries);
}

export async function createTestDelivery(
  database: Database,
  { userId, sessionId }: SessionClaims,
  now: Date,
): Promise<void> {
  const { familyId } = await requireFamilyPermission(database, userId, 'view');
  const recipients = await listPushRecipients(database, [familyId]);
  const recipient = recipients.find((candidate) => candidate.sessionId === sessionId);
  if (!recipient) throw new AppError('push_token_missing', `Session has no push token: sessionId=${sessionId}`);
  await insertDeliveries(database, [buildDelivery(recipient, TEST_PUSH, now)]);
}

function isDeliverable(delivery: PushDeliveryRow, recipient: PushRecipient, now: Date): boolean {
  return (
    delivery.expiresAt > now &&
    delivery.familyId === recipient.familyId &&
    isPushEnabled(delivery.content, recipient.settings)
  );
}

function claimUrgentDeliveries(database: Database, lease: DeliveryLease): Promise<PushDeliveryRow[]> {
  return claimDueDeliveries(database, lease, { isUrgent: true, maxCount: MAX_URGENT_PUSHES_PER_CLAIM });
}

/** The urgent attempts of the last second also count against `MAX_ROUTINE_PUSHES_PER_SECOND`. */
function claimRoutineDeliveries(database: Database, lease: DeliveryLease): Promise<PushDeliveryRow[]> {
  return runTransaction(database, async (transaction) => {
    // Without the lock, two processes can read the same `attemptCount` and exceed the limit together.
    lockKey(transaction, 'routine-push-claim');
    const attemptCount = await countDeliveriesAttemptedAfter(transaction, addMilliseconds(lease.now, -SECOND_MS));
    const maxCount = MAX_ROUTINE_PUSHES_PER_SECOND - attemptCount;
    return maxCount > 0 ? claimDueDeliveries(transaction, lease, { isUrgent: false, maxCount }) : [];
  });
}

/**
 * Reads the membership, token and settings again for every attempt, and deletes the deliveries that they exclude or that
 * a newer push has replaced.
 */
export async function claimAttempts(
  database: Database,
  { isUrgent, exceptIds }: { isUrgent: boolean; exceptIds: string[] },
  now: Date,
): Promise<PushAttempt[]> {
  const lease = { now, leaseEndsAt: addMilliseconds(now, ATTEMPT_LEASE_MS), exceptIds };
  const claimDeliveries = isUrgent ? claimUrgentDeliveries : claimRoutineDeliveries;
  const deliveries = await claimDeliveries(database, lease);
  if (deliveries.length === 0) return [];

  const replacedIds = await expireReplacedDeliveries(database, deliveries, now);
  const recipients = await listPushRecipients(
    database,
    deliveries.map((delivery) => delivery.familyId),
  );
  const attempts: PushAttempt[] = [];
  const undeliverableIds: string[] = [];
  for (const delivery of deliveries) {
    const recipient = recipients.find(({ sessionId }) => sessionId === delivery.sessionId);
    if (recipient && !replacedIds.has(delivery.id) && isDeliverable(delivery, recipient, now)) {
      attempts.push({ delivery, token: recipient.token, sentAt: now });
    } else {
      undeliverableIds.push(delivery.id);
    }
  }
  await deleteDeliveries(database, undeliverableIds);
  return attempts;
}
