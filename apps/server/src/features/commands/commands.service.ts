import type { Command, CommandInput } from '@family-safety/contract/commands';
import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import { AppError } from '../../app-error';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { lockDeviceRow } from '../devices/devices.queries';
import type { DeviceRow } from '../devices/devices.tables';
import { requireBoundDevice } from '../devices/require-bound-device';
import { isDeviceOnline } from '../devices/serialize-device';
import { hasUnresolvedSos } from '../sos/sos.queries';
import { queueCommand, queueCommands, type CommandTarget } from './command-lifecycle.service';
import {
  countOpenCommands,
  findCommand,
  findDeviceIdsWithAutomaticLocate,
  listNewestCommands,
  type CommandKey,
} from './commands.queries';
import { serializeCommand } from './serialize-command';

export const MAX_OPEN_COMMANDS_PER_DEVICE = 20;
const MAX_LISTED_COMMANDS = 50;
const AUTOMATIC_LOCATE_INTERVAL_MS = 5 * MINUTE_MS;

async function requireCommandsAccepted(transaction: Transaction, device: DeviceRow): Promise<void> {
  requireBoundDevice(device);
  if (device.poweredOffAt) throw new AppError('watch_powered_off', `Watch powered off: deviceId=${device.id}`);
  const openCommandCount = await countOpenCommands(transaction, device.id);
  if (openCommandCount >= MAX_OPEN_COMMANDS_PER_DEVICE) {
    throw new AppError(
      'command_limit_reached',
      `Command limit reached: deviceId=${device.id}, openCommandCount=${openCommandCount}`,
    );
  }
}

/** Returns the id of the watch's current connection. On a later one, `power_off` could arrive during an emergency. */
async function requirePowerOffConnection(transaction: Transaction, device: DeviceRow, now: Date): Promise<string> {
  if (await hasUnresolvedSos(transaction, device.id)) {
    throw new AppError('sos_unresolved', `Power off refused: deviceId=${device.id} has an unresolved SOS`);
  }
  if (device.connectionId === null || !isDeviceOnline(device, now)) {
    throw new AppError('watch_offline', `Power off refused: deviceId=${device.id} is offline`);
  }
  return device.connectionId;
}

export function requestCommand(
  database: Database,
  request: DeviceRequest,
  { id, type }: CommandInput,
  now: Date,
): Promise<Command> {
  return runTransaction(database, async (transaction) => {
    const isPowerOff = type === 'power_off';
    await requireDevicePermission(transaction, request, isPowerOff ? 'power_off' : 'send_command');
    const device = await lockDeviceRow(transaction, request.deviceId);
    const storedCommand = id && (await findCommand(transaction, { deviceId: device.id, commandId: id }));
    if (storedCommand && storedCommand.type === type) return serializeCommand(storedCommand);

    await requireCommandsAccepted(transaction, device);
    const requiredConnectionId = isPowerOff ? await requirePowerOffConnection(transaction, device, now) : undefined;
    return serializeCommand(
      await queueCommand(transaction, device, { id, type, requestedBy: request.userId, requiredConnectionId, now }),
    );
  });
}

/** Asks each watch for a location, at most once per `AUTOMATIC_LOCATE_INTERVAL_MS`. The caller holds the device locks. */
export async function requestAutomaticLocates(
  transaction: Transaction,
  devices: CommandTarget[],
  now: Date,
): Promise<void> {
  if (devices.length === 0) return;
  const deviceIds = devices.map(({ id }) => id);
  const intervalStart = addMilliseconds(now, -AUTOMATIC_LOCATE_INTERVAL_MS);
  const throttledDeviceIds = await findDeviceIdsWithAutomaticLocate(transaction, deviceIds, intervalStart);
  const targets = devices.filter(({ id }) => !throttledDeviceIds.has(id));
  await queueCommands(transaction, targets, { type: 'locate', requestedBy: null, now });
}

export async function listCommands(database: Database, request: DeviceRequest): Promise<Command[]> {
  await requireDevicePermission(database, request, 'view');
  const newestCommands = await listNewestCommands(database, request.deviceId, MAX_LISTED_COMMANDS);
  return newestCommands.map(serializeCommand);
}

export async function getCommand(database: Database, request: DeviceRequest & CommandKey): Promise<Command> {
  await requireDevicePermission(database, request, 'view');
  const command = await findCommand(database, request);
  if (!command) throw new AppError('not_found', `Command not found: commandId=${request.commandId}`);
  return serializeCommand(command);
}
