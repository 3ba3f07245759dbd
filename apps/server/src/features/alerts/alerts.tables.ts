import type { Alert } from '@family-safety/contract/alerts';
import { sql } from 'drizzle-orm';
import { bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { devices } from '../devices/devices.tables';

// A query has to repeat these conditions with literal values for PostgreSQL to use the partial indexes.
export const HAS_READER = sql`read_by <> '{}'`;
export const IS_SOS = sql`type = 'sos'`;

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of creation, which orders alerts with the same `occurredAt`. */
    sequence: bigserial({ mode: 'number' }),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    /** A copy of the device's `familyId`, so that one index serves a family's list. */
    familyId: uuid().notNull(),
    type: text().$type<Alert['type']>().notNull(),
    payload: jsonb().$type<Alert['payload']>().notNull(),
    readBy: uuid().array().notNull().default([]),
    occurredAt: timestamptz().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.familyId, table.occurredAt, table.sequence),
    index().on(table.deviceId),
    index().on(table.occurredAt),
    // These two serve account deletion. With `fastupdate`, an occasional write would wait for a bulk index update.
    index().using('gin', table.readBy).with({ fastupdate: 'off' }).where(HAS_READER),
    index('alerts_sos_index').on(table.familyId).where(IS_SOS),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;
/** The columns that are known before the insert. */
export type AlertFields = Omit<AlertRow, 'sequence'>;
