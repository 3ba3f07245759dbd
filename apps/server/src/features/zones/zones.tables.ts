import type { ZoneIcon } from '@family-safety/contract/zones';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  date,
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
    arrivalDeadline: text(),
    arrivalPausedUntil: date(),

    // These columns store `ArrivalState`.
    nextDeadlineAt: timestamptz(),
    missedDeadlineAt: timestamptz(),
    expectedAt: timestamptz(),

    // The remaining columns store `ZoneState`.
    lastInside: boolean(),
    enteredAt: timestamptz(),
    isNearBoundary: boolean().notNull().default(false),
    isUncertain: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.deviceId),
    index()
      .on(table.nextDeadlineAt)
      .where(sql`next_deadline_at IS NOT NULL`),
  ],
);
export type SafeZoneRow = typeof safeZones.$inferSelect;
