import { and, arrayContains, desc, eq, getTableColumns, inArray, isNull, lte, ne, not, or, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../database/cache-prepared-query';
import type { Queryable } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { devices } from '../devices/devices.tables';
import { memberships } from '../family/family.tables';
import { calls, type CallRow } from './calls.tables';

const isOpen = isNull(calls.endedAt);

export async function insertCall(database: Queryable, call: typeof calls.$inferInsert): Promise<CallRow> {
  return getSingleRow(await database.insert(calls).values(call).returning());
}

export async function updateCallRow(database: Queryable, callId: string, update: Partial<CallRow>): Promise<CallRow> {
  return getSingleRow(await database.update(calls).set(update).where(eq(calls.id, callId)).returning());
}

const getCallQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(calls)
    .where(eq(calls.id, sql.placeholder('callId')))
    .prepare('find_call'),
);

export async function findCall(database: Queryable, callId: string): Promise<CallRow | undefined> {
  const [call] = await getCallQuery(database).execute({ callId });
  return call;
}

export async function findOpenCall(database: Queryable, deviceId: string): Promise<CallRow | undefined> {
  const [call] = await database
    .select()
    .from(calls)
    .where(and(eq(calls.deviceId, deviceId), isOpen));
  return call;
}

export function listNewestCalls(database: Queryable, deviceId: string, maxCount: number): Promise<CallRow[]> {
  return database
    .select()
    .from(calls)
    .where(eq(calls.deviceId, deviceId))
    .orderBy(desc(calls.sequence))
    .limit(maxCount);
}

const getUserCallsQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(calls)
    .where(and(eq(calls.userId, sql.placeholder('userId')), isOpen))
    .orderBy(calls.deviceId)
    .prepare('list_open_calls_of_user'),
);

export function listOpenCallsOfUser(database: Queryable, userId: string): Promise<CallRow[]> {
  return getUserCallsQuery(database).execute({ userId });
}

export function listCallsRingingUser(database: Queryable, userId: string): Promise<CallRow[]> {
  const isRingingFamily = and(isOpen, eq(calls.direction, 'from_watch'), eq(calls.state, 'ringing'));
  return database
    .select(getTableColumns(calls))
    .from(calls)
    .innerJoin(devices, eq(devices.id, calls.deviceId))
    .innerJoin(memberships, eq(memberships.familyId, devices.familyId))
    .where(and(eq(memberships.userId, userId), isRingingFamily, not(arrayContains(calls.declinedUserIds, [userId]))))
    .orderBy(calls.sequence);
}

/**
 * Returns the open calls that are past a deadline, or that have lost their binding, session or membership. It locks
 * their device rows, and skips those that are locked.
 */
export function lockExpiredCalls(database: Queryable, now: Date): Promise<Pick<CallRow, 'id' | 'deviceId'>[]> {
  const isOverdue = or(lte(calls.expiresAt, now), lte(calls.phoneExpiresAt, now), lte(calls.watchExpiresAt, now));
  const hasPhoneJoined = or(eq(calls.direction, 'to_watch'), eq(calls.state, 'active'));
  const hasPhoneLostAccess = and(hasPhoneJoined, or(isNull(calls.sessionId), isNull(memberships.userId)));
  return database
    .select({ id: calls.id, deviceId: calls.deviceId })
    .from(calls)
    .innerJoin(devices, eq(devices.id, calls.deviceId))
    .leftJoin(memberships, and(eq(memberships.userId, calls.userId), eq(memberships.familyId, devices.familyId)))
    .where(and(isOpen, or(isOverdue, hasPhoneLostAccess, ne(devices.bindState, 'bound'))))
    .for('no key update', { of: [devices, calls], skipLocked: true });
}

export async function deleteOpenCall(database: Queryable, deviceId: string): Promise<void> {
  await database.delete(calls).where(and(eq(calls.deviceId, deviceId), isOpen));
}

export async function deleteCallsEndedBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(calls).where(lte(calls.endedAt, cutoff));
}

export function listDevicesWithOpenCall(database: Queryable, deviceIds: string[]): Promise<{ deviceId: string }[]> {
  return database
    .selectDistinct({ deviceId: calls.deviceId })
    .from(calls)
    .where(and(inArray(calls.deviceId, deviceIds), isNull(calls.endedAt)));
}
