import type { ZoneIcon } from '@family-safety/contract/zones';
import {
  bigserial,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { devices } from '../devices/devices.tables';

/** Every write to this table holds the device's row lock and increments its `zoneVersion`. */
export const safeZones = pgTable(
  'safe_zones',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of creation. */
    sequence: bigserial({ mode: 'number' }),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    icon: text().$type<ZoneIcon>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: integer().notNull(),
    alertEnter: boolean().notNull(),
    alertExit: boolean().notNull(),
    days: smallint().array().notNull(),
    startTime: text(),
    endTime: text(),

    // The remaining columns store `ZoneState`.
    lastInside: boolean(),
    enteredAt: timestamptz(),
    isNearBoundary: boolean().notNull().default(false),
    isUncertain: boolean().notNull().default(false),
  },
  (table) => [index().on(table.deviceId)],
);
export type SafeZoneRow = typeof safeZones.$inferSelect;
