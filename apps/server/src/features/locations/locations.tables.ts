import type { LocationSource } from '@family-safety/contract/locations';
import { boolean, doublePrecision, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';

export const locationPoints = pgTable(
  'location_points',
  {
    /** Not a foreign key, which would cost a lookup for each point. Retention deletes the points of a deleted device. */
    deviceId: uuid().notNull(),
    recordedAt: timestamptz().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: integer().notNull(),
    batteryPct: smallint(),
    source: text().$type<LocationSource>().notNull(),
    /** True if the watch sent no accuracy or no source. The rules use the defaults that replace them. */
    isAccuracyAssumed: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.recordedAt] })],
);
export type LocationPointRow = typeof locationPoints.$inferSelect;
