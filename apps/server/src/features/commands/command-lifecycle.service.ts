import { COMMAND_TIMEOUT_MS, type CommandType } from '@family-safety/contract/commands';
import { IdSchema } from '@family-safety/contract/primitives';
import { addMilliseconds } from '@family-safety/contract/time';
import type { UplinkOfType, WatchCommand } from '@family-safety/contract/watch-protocol';
import * as v from 'valibot';
import { AppError } from '../../app-error';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents, type ServerEvent } from '../../realtime/events';
import { publishDeviceChanges } from '../devices/device-events';
import { lockDeviceRow, updateDeviceRow } from '../devices/devices.queries';
import type { DeviceRow } from '../devices/devices.tables';
import type { BoundWatch } from '../devices/watch-identity';
import {
  closeOpenCommand,
  insertCommands,
  markCommandsSent,
  markOverdueCommandsExpired,
  setCommandResult,
} from './commands.queries';
import type { CommandRow } from './commands.tables';
import { serializeCommand } from './serialize-command';

export type CommandTarget = Pick<DeviceRow, 'id' | 'familyId' | 'imei'>;

interface NewCommand {
  id?: string;
  type: CommandType;
  /** Null for a command that the server issues by itself. */
  requestedBy: string | null;
  requiredConnectionId?: string;
  now: Date;
}

function buildUpdateEvent(familyId: string, command: CommandRow): ServerEvent {
  return { type: 'family_event', familyId, event: { type: 'command_updated', command: serializeCommand(command) } };
}

/** Queues the same command for each of `devices`. The result omits a command whose `id` is already in use. */
export async function queueCommands(
  transaction: Transaction,
  devices: CommandTarget[],
  { now, ...fields }: NewCommand,
): Promise<CommandRow[]> {
  if (devices.length === 0) return [];
  const expiresAt = addMilliseconds(now, COMMAND_TIMEOUT_MS);
  const queuedCommands = await insertCommands(
    transaction,
    devices.map((device) => ({ deviceId: device.id, ...fields, createdAt: now, expiresAt })),
  );
  const events = devices.flatMap(({ id, familyId, imei }): ServerEvent[] => {
    const command = queuedCommands.find(({ deviceId }) => deviceId === id);
    if (!command) return [];
    return [buildUpdateEvent(familyId, command), { type: 'downlink_pending', imei, sourceName: 'commands' }];
  });
  publishEvents(transaction, events);
  return queuedCommands;
}

export async function queueCommand(
  transaction: Transaction,
  device: CommandTarget,
  newCommand: NewCommand,
): Promise<CommandRow> {
  const [command] = await queueCommands(transaction, [device], newCommand);
  if (!command)
    throw new AppError('id_conflict', `Command id already used for another command: id=${String(newCommand.id)}`);
  return command;
}

export function takePendingCommands(database: Database, watch: BoundWatch, now: Date): Promise<WatchCommand[]> {
  return runTransaction(database, async (transaction) => {
    const updatedCommands = await markCommandsSent(transaction, watch, now);
    publishEvents(
      transaction,
      updatedCommands.map((command) => buildUpdateEvent(watch.familyId, command)),
    );
    return updatedCommands.filter(({ state }) => state === 'sent').map(({ type, id }) => ({ cmd: type, id }));
  });
}

/** Does nothing if the watch has already opened another connection, which shows that it is on. */
async function recordPowerOff(
  transaction: Transaction,
  device: DeviceRow,
  command: CommandRow,
  now: Date,
): Promise<void> {
  if (device.connectionId !== null && device.connectionId !== command.requiredConnectionId) return;
  await updateDeviceRow(transaction, device.id, {
    poweredOffAt: now,
    poweredOffBy: command.requestedBy,
    lastSeenAt: now,
    connectionId: null,
    onlineUntil: null,
  });
  publishDeviceChanges(transaction, [device]);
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
    // Every transaction locks the device before its commands.
    const device = await lockDeviceRow(transaction, watch.deviceId);
    const command = await closeOpenCommand(
      transaction,
      { deviceId: watch.deviceId, commandId: ack },
      ok ? 'done' : 'failed',
      now,
    );
    if (!command) return;
    if (command.type === 'power_off' && ok) await recordPowerOff(transaction, device, command, now);
    publishEvents(transaction, [buildUpdateEvent(watch.familyId, command)]);
  });
}

export async function completeCommandWithMedia(
  transaction: Transaction,
  { familyId, commandId, mediaId }: { familyId: string; commandId: string; mediaId: string },
): Promise<void> {
  const command = await setCommandResult(transaction, commandId, mediaId);
  publishEvents(transaction, [buildUpdateEvent(familyId, command)]);
}

export function expireCommands(database: Database, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const expiredCommands = await markOverdueCommandsExpired(transaction, now);
    publishEvents(
      transaction,
      expiredCommands.map((command) => buildUpdateEvent(command.familyId, command)),
    );
  });
}
