import type { BindFailureReason, BindState, WatchProtocol } from '@family-safety/contract/devices';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { users } from '../account/account.tables';
import { families } from '../family/family.tables';

/**
 * The parent row of a device's numerous records, with the device's id. It outlasts a deleted device until the next
 * retention run, because deleting those records under the device's lock would stall a location writer. Every request
 * finds records through their device, so they are unreachable from the device's deletion on.
 */
export const deviceHistories = pgTable('device_histories', { id: uuid().primaryKey() });

/**
 * Every location report updates its device row. The columns that it changes are in no index, and a migration sets
 * `fillfactor` to 50, so that PostgreSQL can apply each of these updates within the row's page.
 */
export const devices = pgTable(
  'devices',
  {
    id: uuid()
      .primaryKey()
      .references(() => deviceHistories.id),
    familyId: uuid()
      .notNull()
      .references(() => families.id, { onDelete: 'cascade' }),
    imei: text().notNull(),
    protocol: text().$type<WatchProtocol>().notNull().default('json'),
    childName: text().notNull(),
    birthDate: date().notNull(),
    photoMediaId: uuid(),
    colorIndex: smallint().notNull(),
    timeZone: text().notNull(),
    simNumber: text(),
    reportIntervalMin: smallint().notNull().default(1),
    stepGoal: integer().notNull().default(6000),
    pointsBalance: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),

    bindState: text().$type<BindState>().notNull(),
    /** The `id` of the `bind` command. */
    bindRequestId: uuid().notNull().defaultRandom(),
    bindExpiresAt: timestamptz(),
    bindFailureReason: text().$type<BindFailureReason>(),
    /** Not hashed, because it is sent to the watch at each connection until the request closes. */
    bindCode: text(),
    isBindCodeSent: boolean().notNull().default(false),
    bindAttemptCount: smallint().notNull().default(0),
    /** A replacement request is a row of its own, so that the device stays unchanged until the confirmation. */
    replacesDeviceId: uuid().references((): AnyPgColumn => devices.id, { onDelete: 'cascade' }),
    replacementRequestId: uuid(),
    /** Null until the device is bound, and for a protocol without secrets. */
    secretHash: text(),

    /** The watch's current connection. Null whenever `onlineUntil` is. */
    connectionId: uuid(),
    /** The heartbeat deadline. The watch is online until then. */
    onlineUntil: timestamptz(),
    lastSeenAt: timestamptz(),
    poweredOffAt: timestamptz(),
    poweredOffBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The `offline` alert of the current outage. It has no foreign key, because an outage can outlast its alert. */
    offlineAlertId: uuid(),

    // Each `…RecordedAt` is the time of the report that set the preceding value. An older report does not change it.
    batteryPct: smallint(),
    batteryRecordedAt: timestamptz(),
    isCharging: boolean().notNull().default(false),
    chargingRecordedAt: timestamptz(),
    removedAt: timestamptz(),
    wornRecordedAt: timestamptz(),
    isBatteryLow: boolean().notNull().default(false),

    /** The `recordedAt` of the newest location report. The point of an SOS can be newer. */
    lastRecordedAt: timestamptz(),
    /** Incremented at every change to the device's zones, including their state. It validates the zone cache. */
    zoneVersion: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.familyId),
    uniqueIndex('devices_active_imei_unique')
      .on(table.imei, table.bindState)
      .where(sql`bind_state IN ('pending', 'bound')`),
    index('devices_short_id_index').on(sql`substr(imei, 5, 10)`),
    index()
      .on(table.replacesDeviceId)
      .where(sql`replaces_device_id IS NOT NULL`),
    index()
      .on(table.bindExpiresAt)
      .where(sql`bind_expires_at IS NOT NULL`),
    index().on(table.onlineUntil),
    index()
      .on(table.poweredOffBy)
      .where(sql`powered_off_by IS NOT NULL`),
    index('devices_pending_offline_alert_index')
      .on(table.id)
      .where(sql`online_until IS NULL AND offline_alert_id IS NULL AND powered_off_at IS NULL`),
    check('devices_points_balance_not_negative', sql`points_balance >= 0`),
  ],
);
export type DeviceRow = typeof devices.$inferSelect;

/** One row for each incorrect bind code. It outlasts its request and its family, so that neither resets the limit. */
export const bindCodeFailures = pgTable(
  'bind_code_failures',
  {
    id: uuid().primaryKey().defaultRandom(),
    shortId: text().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.shortId)],
);

/**
 * The open connections of unbound watches, in every process. Binding fails if an IMEI's claims differ in secret.
 * A row refers to no family, and is deleted when its connection closes or, after a crash, by retention.
 */
export const imeiClaims = pgTable(
  'imei_claims',
  {
    connectionId: uuid().primaryKey(),
    imei: text().notNull(),
    secretHash: text(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.imei)],
);
