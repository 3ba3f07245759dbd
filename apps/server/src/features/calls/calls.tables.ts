import type { Call, CallEndReason, CallKind, CallSignal, CallState } from '@family-safety/contract/calls';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { users } from '../account/account.tables';
import { sessions } from '../auth/auth.tables';
import { deviceHistories } from '../devices/devices.tables';

export const calls = pgTable(
  'calls',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of creation. */
    sequence: bigserial({ mode: 'number' }),
    direction: text().$type<Call['direction']>().notNull(),
    kind: text().$type<CallKind>().notNull(),
    state: text().$type<CallState>().notNull().default('ringing'),
    deviceId: uuid()
      .notNull()
      .references(() => deviceHistories.id, { onDelete: 'cascade' }),
    /** The member who has placed or answered the call. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The only session that may send and receive the call's frames. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    /** The last connection of the watch that has been told of the call. */
    watchConnectionId: uuid(),
    declinedUserIds: uuid().array().notNull().default([]),
    startedAt: timestamptz().notNull(),
    connectedAt: timestamptz(),
    endedAt: timestamptz(),
    endReason: text().$type<CallEndReason>(),
    /** The deadline of the answer, and then of the media connection. Null once the media has connected. */
    expiresAt: timestamptz(),
    /** The deadline of each peer's next heartbeat. */
    phoneExpiresAt: timestamptz(),
    watchExpiresAt: timestamptz(),
  },
  (table) => [
    index().on(table.deviceId, table.sequence),
    index().on(table.userId),
    index().on(table.sessionId),
    index().using('gin', table.declinedUserIds).with({ fastupdate: 'off' }),
    uniqueIndex('calls_open_device_id_unique')
      .on(table.deviceId)
      .where(sql`ended_at IS NULL`),
  ],
);
export type CallRow = typeof calls.$inferSelect;

export type CallPeer = 'phone' | 'watch';

/** An SDP can exceed the size limit of an event, so events refer to these rows. They are deleted when the call ends. */
export const callSignals = pgTable(
  'call_signals',
  {
    callId: uuid()
      .notNull()
      .references(() => calls.id, { onDelete: 'cascade' }),
    sender: text().$type<CallPeer>().notNull(),
    sequence: integer().notNull(),
    signal: jsonb().$type<CallSignal>().notNull(),
    isSentToWatch: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.callId, table.sender, table.sequence] })],
);
export type CallSignalRow = typeof callSignals.$inferSelect;
