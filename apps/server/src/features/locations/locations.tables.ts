import type { LocationSource } from '@family-safety/contract/locations';
import {
  boolean,
  doublePrecision,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { deviceHistories } from '../devices/devices.tables';

/** The points that are not in `locationArchives`, among them each device's newest. */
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

/**
 * The points of one device and UTC hour, with one array for each column of `locationPoints`. A row never changes: a
 * point that arrives after its hour was archived stays in `locationPoints`.
 */
export const locationArchives = pgTable(
  'location_archives',
  {
    deviceId: uuid()
      .notNull()
      .references(() => deviceHistories.id, { onDelete: 'cascade' }),
    hourStart: timestamptz().notNull(),
    recordedAt: timestamptz().array().notNull(),
    lat: doublePrecision().array().notNull(),
    lng: doublePrecision().array().notNull(),
    accuracyM: integer().array().notNull(),
    batteryPct: smallint().array().notNull(),
    source: text().array().notNull(),
    isAccuracyAssumed: boolean().array().notNull(),
    // These two hold aggregates from point-sql.ts. A read computes a NULL value, so a change of format can clear them.
    pointsJson: text(),
    samplesJson: json(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.hourStart] })],
);
