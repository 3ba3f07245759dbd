import { date, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { deviceHistories, devices } from '../devices/devices.tables';

export const healthDays = pgTable(
  'health_days',
  {
    deviceId: uuid()
      .notNull()
      .references(() => deviceHistories.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    steps: integer(),
    exerciseMin: smallint(),
    sleepDeepMin: smallint(),
    sleepLightMin: smallint(),
    awakeMin: smallint(),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.date] })],
);
export type HealthDayRow = typeof healthDays.$inferSelect;

/** The newest reading of a watch that reports a cumulative step counter instead of daily totals. */
export const stepCounters = pgTable('step_counters', {
  deviceId: uuid()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  /** A replacement watch has a counter of its own. */
  imei: text().notNull(),
  value: integer().notNull(),
  receivedAt: timestamptz().notNull(),
});
export type StepCounterRow = typeof stepCounters.$inferSelect;
