import type { CommandState, CommandType } from '@family-safety/contract/commands';
import { sql } from 'drizzle-orm';
import { bigserial, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { users } from '../account/account.tables';
import { devices } from '../devices/devices.tables';

export const commands = pgTable(
  'commands',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of creation. */
    sequence: bigserial({ mode: 'number' }),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    type: text().$type<CommandType>().notNull(),
    state: text().$type<CommandState>().notNull().default('queued'),
    requestedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The connection on which the command was last sent. An open command is sent once per connection. */
    sentConnectionId: uuid(),
    /** If set, the command is sent on this connection only, and fails when the watch opens another. */
    requiredConnectionId: uuid(),
    /** It has no foreign key and outlives the photo, so that a repeated upload cannot restore a deleted photo. */
    resultMediaId: uuid(),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.deviceId, table.sequence),
    index().on(table.requestedBy),
    index()
      .on(table.expiresAt)
      .where(sql`state IN ('queued', 'sent')`),
  ],
);
export type CommandRow = typeof commands.$inferSelect;
