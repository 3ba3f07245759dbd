import type { Alert } from '@family-safety/contract/alerts';
import { bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { devices } from '../devices/devices.tables';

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
  ],
);
export type AlertRow = typeof alerts.$inferSelect;
