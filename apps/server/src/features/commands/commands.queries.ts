import { OPEN_COMMAND_STATES, type CommandState } from '@family-safety/contract/commands';
import { and, desc, eq, getTableColumns, gt, inArray, isNull, lte, or, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../database/cache-prepared-query';
import type { Queryable, Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { devices } from '../devices/devices.tables';
import type { BoundWatch } from '../devices/watch-identity';
import { commands, type CommandRow } from './commands.tables';

const isOpen = inArray(commands.state, OPEN_COMMAND_STATES);

export interface CommandKey {
  deviceId: string;
  commandId: string;
}

/** Omits a command whose `id` is already in use. */
export function insertCommands(
  database: Queryable,
  newCommands: (typeof commands.$inferInsert)[],
): Promise<CommandRow[]> {
  return database.insert(commands).values(newCommands).onConflictDoNothing().returning();
}

const getCommandQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(commands)
    .where(eq(commands.id, sql.placeholder('commandId')))
    .prepare('find_command'),
);

export async function findCommand(
  database: Queryable,
  { deviceId, commandId }: CommandKey,
): Promise<CommandRow | undefined> {
  const [command] = await getCommandQuery(database).execute({ commandId });
  return command?.deviceId === deviceId ? command : undefined;
}

export function listNewestCommands(database: Queryable, deviceId: string, maxCount: number): Promise<CommandRow[]> {
  return database
    .select()
    .from(commands)
    .where(eq(commands.deviceId, deviceId))
    .orderBy(desc(commands.sequence))
    .limit(maxCount);
}

export async function countOpenCommands(database: Queryable, deviceId: string): Promise<number> {
  return database.$count(commands, and(eq(commands.deviceId, deviceId), isOpen));
}

export async function findDeviceIdsWithAutomaticLocate(
  database: Queryable,
  deviceIds: string[],
  since: Date,
): Promise<Set<string>> {
  const isAutomaticLocate = and(eq(commands.type, 'locate'), isNull(commands.requestedBy));
  const rows = await database
    .select({ deviceId: commands.deviceId })
    .from(commands)
    .where(and(inArray(commands.deviceId, deviceIds), isAutomaticLocate, gt(commands.createdAt, since)));
  return new Set(rows.map(({ deviceId }) => deviceId));
}

/**
 * Marks the unexpired open commands that `watch.connectionId` has not received as sent, or as failed if they required a
 * connection that has ended. Returns both kinds, oldest first.
 */
export async function markCommandsSent(
  database: Queryable,
  { deviceId, connectionId }: BoundWatch,
  now: Date,
): Promise<CommandRow[]> {
  const isUnsent = sql`${commands.sentConnectionId} IS DISTINCT FROM ${connectionId}`;
  const isDeliverable = sql`coalesce(${commands.requiredConnectionId} = ${connectionId}, true)`;
  // The caller can be a superseded connection, which must not fail a command for the current one.
  const currentConnectionId = database
    .select({ id: devices.connectionId })
    .from(devices)
    .where(eq(devices.id, deviceId));
  const hasRequiredConnectionEnded = sql`${commands.requiredConnectionId} IS DISTINCT FROM ${currentConnectionId}`;
  const updatedCommands = await database
    .update(commands)
    .set({ state: sql`CASE WHEN ${isDeliverable} THEN 'sent' ELSE 'failed' END`, sentConnectionId: connectionId })
    .where(
      and(
        eq(commands.deviceId, deviceId),
        isOpen,
        gt(commands.expiresAt, now),
        isUnsent,
        or(isDeliverable, hasRequiredConnectionEnded),
      ),
    )
    .returning();
  return updatedCommands.toSorted((first, second) => first.sequence - second.sequence);
}

/** Returns the updated command, or undefined if it is unknown, already closed or past `expiresAt`. */
export async function closeOpenCommand(
  database: Queryable,
  { deviceId, commandId }: CommandKey,
  state: CommandState,
  now: Date,
): Promise<CommandRow | undefined> {
  const [command] = await database
    .update(commands)
    .set({ state })
    .where(and(eq(commands.id, commandId), eq(commands.deviceId, deviceId), isOpen, gt(commands.expiresAt, now)))
    .returning();
  return command;
}

export async function setCommandResult(
  database: Queryable,
  commandId: string,
  resultMediaId: string,
): Promise<CommandRow> {
  return getSingleRow(
    await database.update(commands).set({ state: 'done', resultMediaId }).where(eq(commands.id, commandId)).returning(),
  );
}

export function markOverdueCommandsExpired(
  transaction: Transaction,
  now: Date,
): Promise<(CommandRow & { familyId: string })[]> {
  const overdueIds = transaction
    .select({ id: commands.id })
    .from(commands)
    .where(and(isOpen, lte(commands.expiresAt, now)))
    .for('update', { skipLocked: true });
  return transaction
    .update(commands)
    .set({ state: 'expired' })
    .from(devices)
    .where(and(inArray(commands.id, overdueIds), eq(devices.id, commands.deviceId)))
    .returning({ ...getTableColumns(commands), familyId: devices.familyId });
}

export async function deleteCommandsBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(commands).where(lte(commands.createdAt, cutoff));
}

export function listDevicesWithOpenCommands(database: Queryable, deviceIds: string[]): Promise<{ deviceId: string }[]> {
  return database
    .selectDistinct({ deviceId: commands.deviceId })
    .from(commands)
    .where(and(inArray(commands.deviceId, deviceIds), isOpen));
}
