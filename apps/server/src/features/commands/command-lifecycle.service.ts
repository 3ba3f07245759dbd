import { COMMAND_TIMEOUT_MS, type CommandType } from '@family-safety/contract/commands';
import { IdSchema } from '@family-safety/contract/primitives';
import { addMilliseconds } from '@family-safety/contract/time';
import type { UplinkOfType, WatchCommand } from '@family-safety/contract/watch-protocol';
import * as v from 'valibot';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents, type ServerEvent } from '../../realtime/events';
import type { DeviceRow } from '../devices/devices.tables';
import type { BoundWatch } from '../devices/watch-identity';
import { closeOpenCommand, insertCommand, markCommandsSent, markOverdueCommandsExpired } from './commands.queries';
import type { CommandRow } from './commands.tables';
import { serializeCommand } from './serialize-command';

export type CommandTarget = Pick<DeviceRow, 'id' | 'familyId' | 'imei'>;

function buildUpdateEvent(familyId: string, command: CommandRow): ServerEvent {
  return { type: 'family_event', familyId, event: { type: 'command_updated', command: serializeCommand(command) } };
}

/** `requestedBy` is null for a command that the server issues by itself. */
export async function queueCommand(
  transaction: Transaction,
  device: CommandTarget,
  { type, requestedBy, now }: { type: CommandType; requestedBy: string | null; now: Date },
): Promise<CommandRow> {
  const expiresAt = addMilliseconds(now, COMMAND_TIMEOUT_MS);
  const command = await insertCommand(transaction, {
    deviceId: device.id,
    type,
    requestedBy,
    createdAt: now,
    expiresAt,
  });
  await publishEvents(transaction, [
    buildUpdateEvent(device.familyId, command),
    { type: 'downlink_pending', imei: device.imei },
  ]);
  return command;
}

export function takePendingCommands(database: Database, watch: BoundWatch, now: Date): Promise<WatchCommand[]> {
  return runTransaction(database, async (transaction) => {
    const sentCommands = await markCommandsSent(transaction, watch, now);
    await publishEvents(
      transaction,
      sentCommands.map((command) => buildUpdateEvent(watch.familyId, command)),
    );
    return sentCommands.map(({ type, id }) => ({ cmd: type, id }));
  });
}

/** Ignores the answer to a command that is unknown, another watch's, already answered or expired. */
export async function completeCommand(
  database: Database,
  watch: BoundWatch,
  { ack, ok }: UplinkOfType<'ack'>,
  now: Date,
): Promise<void> {
  if (!v.is(IdSchema, ack)) return;
  await runTransaction(database, async (transaction) => {
    const command = await closeOpenCommand(
      transaction,
      { deviceId: watch.deviceId, commandId: ack },
      ok ? 'done' : 'failed',
      now,
    );
    if (command) await publishEvents(transaction, [buildUpdateEvent(watch.familyId, command)]);
  });
}

export function expireCommands(database: Database, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const expiredCommands = await markOverdueCommandsExpired(transaction, now);
    await publishEvents(
      transaction,
      expiredCommands.map((command) => buildUpdateEvent(command.familyId, command)),
    );
  });
}
