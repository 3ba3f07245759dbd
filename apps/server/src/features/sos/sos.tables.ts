import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { devices } from '../devices/devices.tables';

/** One row per device with an unresolved SOS. Every change to that SOS first locks this row, never the device's. */
export const sosEscalations = pgTable(
  'sos_escalations',
  {
    deviceId: uuid()
      .primaryKey()
      .references(() => devices.id, { onDelete: 'cascade' }),
    pressCount: integer().notNull(),
    nextStep: text().$type<'first_repeat' | 'repeat' | 'reminder'>().notNull(),
    /** The deadline of `nextStep`. Null after the reminder. */
    dueAt: timestamptz(),
  },
  (table) => [index().on(table.dueAt)],
);
export type SosEscalationRow = typeof sosEscalations.$inferSelect;

/** The SOS uplinks that have been stored. They identify a resent uplink, also after its SOS was resolved. */
export const sosUplinks = pgTable(
  'sos_uplinks',
  {
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    uplinkId: text().notNull(),
    receivedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.uplinkId] })],
);
