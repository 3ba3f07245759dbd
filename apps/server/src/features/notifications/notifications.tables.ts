import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgSequence, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { users } from '../account/account.tables';
import { sessions } from '../auth/auth.tables';
import { devices } from '../devices/devices.tables';
import { families } from '../family/family.tables';
import type { PushContent } from './push-policy';

export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique('push_tokens_token_unique'),
  registeredAt: timestamptz().notNull(),
});
export type PushTokenRow = typeof pushTokens.$inferSelect;

/** A user without a row has `DEFAULT_NOTIFICATION_SETTINGS`. */
export const notificationSettings = pgTable('notification_settings', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  zones: boolean().notNull(),
  arrivals: boolean().notNull(),
  lowBattery: boolean().notNull(),
  offline: boolean().notNull(),
  watchRemoved: boolean().notNull(),
  chat: boolean().notNull(),
  calls: boolean().notNull(),
});

/** Numbers the pushes in the transactions that cause them, because their jobs can run in any order. */
export const pushSequence = pgSequence('push_sequence');

/** One push to one session, from its creation until its receipt. */
export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    familyId: uuid()
      .notNull()
      .references(() => families.id, { onDelete: 'cascade' }),
    deviceId: uuid().references(() => devices.id, { onDelete: 'cascade' }),
    content: jsonb().$type<PushContent>().notNull(),
    tag: text(),
    /** Among a session's deliveries with the same `tag`, the greater one belongs to the newer push. */
    sequence: bigint({ mode: 'number' })
      .notNull()
      .default(sql`nextval('push_sequence')`),
    isUrgent: boolean().notNull(),
    /** Among the routine deliveries, these are sent first. */
    isZoneAlert: boolean().notNull().default(false),
    expiresAt: timestamptz().notNull(),
    attemptCount: integer().notNull().default(0),
    lastAttemptAt: timestamptz(),
    /** During an attempt, the end of its lease. Null after the push service has accepted the message. */
    nextAttemptAt: timestamptz(),
  },
  (table) => [
    index().on(table.sessionId),
    index().on(table.familyId),
    index().on(table.deviceId),
    index().on(table.tag),
    index().on(table.lastAttemptAt),
    index('push_deliveries_due_index')
      .on(table.isUrgent, table.isZoneAlert.desc().nullsFirst(), table.nextAttemptAt)
      .where(sql`next_attempt_at IS NOT NULL`),
  ],
);
export type PushDeliveryRow = typeof pushDeliveries.$inferSelect;

/** An accepted delivery whose receipt has not been fetched. */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: text().primaryKey(),
    deliveryId: uuid()
      .notNull()
      .references(() => pushDeliveries.id, { onDelete: 'cascade' }),
    /** The token that the message was sent to. The session may have another by the time of the receipt. */
    token: text().notNull(),
    sentAt: timestamptz().notNull(),
    receiptDueAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.deliveryId), index().on(table.receiptDueAt)],
);
export type PushTicketRow = typeof pushTickets.$inferSelect;
