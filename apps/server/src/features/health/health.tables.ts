import { date, integer, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { devices } from '../devices/devices.tables';

export const healthDays = pgTable(
  'health_days',
  {
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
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
