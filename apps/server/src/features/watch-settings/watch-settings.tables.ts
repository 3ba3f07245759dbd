import type { Alarm } from '@family-safety/contract/alarms';
import type { Contact } from '@family-safety/contract/contacts';
import type { QuietBlock } from '@family-safety/contract/quiet-hours';
import type { SyncState } from '@family-safety/contract/watch-settings';
import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { devices } from '../devices/devices.tables';

/**
 * The settings document, apart from `stepGoal`, `timeZone` and `reportIntervalMin`, which are columns of `devices`.
 * A device gets its row at the first edit or delivery. Both hold the device's row lock.
 */
export const watchSettings = pgTable('watch_settings', {
  deviceId: uuid()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  version: integer().notNull(),
  contacts: jsonb().$type<Contact[]>().notNull(),
  alarms: jsonb().$type<Alarm[]>().notNull(),
  quietBlocks: jsonb().$type<QuietBlock[]>().notNull(),

  syncState: text().$type<SyncState>().notNull(),
  /** The newest `sync_settings` command that carried `version`, and its connection. Null until `version` is sent. */
  commandId: uuid(),
  sentConnectionId: uuid(),
});
export type WatchSettingsRow = typeof watchSettings.$inferSelect;

/** The unbound watches that may still hold a family's settings. A row refers to no family, child or device. */
export const pendingErasures = pgTable('pending_erasures', {
  shortId: text().primaryKey(),
  createdAt: timestamptz().notNull(),
});
