import type { Message, MessageKind, MessageStatus } from '@family-safety/contract/chat';
import { sql } from 'drizzle-orm';
import { bigint, bigserial, index, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { users } from '../account/account.tables';
import { deviceHistories, devices } from '../devices/devices.tables';

/** A query has to repeat this condition with literal values for PostgreSQL to use the partial index. */
export const IS_AWAITING_DELIVERY = sql`status = 'sent' AND sender_type = 'user' AND kind IN ('text', 'voice')`;

export const messages = pgTable(
  'messages',
  {
    deviceId: uuid()
      .notNull()
      .references(() => deviceHistories.id, { onDelete: 'cascade' }),
    /** The sender chooses it. It is unique only per device, so a conflict reveals nothing about another thread. */
    id: uuid().notNull(),
    /** Every insert holds the device lock, so within a thread this is also the order of commits. */
    sequence: bigserial({ mode: 'number' }),
    senderType: text().$type<Message['senderType']>().notNull(),
    senderUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text().$type<MessageKind>().notNull(),
    body: text(),
    mediaId: uuid(),
    durationS: integer(),
    waveform: smallint().array(),
    points: smallint(),
    status: text().$type<MessageStatus>().notNull().default('sent'),
    /** The watch connection on which the message was last sent. An undelivered message is sent once per connection. */
    sentConnectionId: uuid(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.id] }),
    index().on(table.deviceId, table.sequence),
    index().on(table.senderUserId),
    index('messages_awaiting_delivery_index').on(table.deviceId).where(IS_AWAITING_DELIVERY),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
export type NewMessageRow = typeof messages.$inferInsert;

/** The newest message that a user has seen in a thread. */
export const readMarkers = pgTable(
  'read_markers',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.deviceId] }), index().on(table.deviceId)],
);
export type ReadMarkerRow = typeof readMarkers.$inferSelect;
