import type { Command, CommandType } from '@family-safety/contract/commands';
import type { FamilyWithWatch } from './scenarios';
import { createTestPhoto } from './test-photo';
import type { TestUser } from './test-user';

export function sendCommand({ admin, devicePath }: FamilyWithWatch, type: CommandType, user = admin): Promise<Command> {
  return user.post<Command>(`${devicePath}/commands`, { type });
}

export function getCommand({ admin, devicePath }: FamilyWithWatch, { id }: Command): Promise<Command> {
  return admin.get<Command>(`${devicePath}/commands/${id}`);
}

export async function uploadPhoto({ watch }: FamilyWithWatch, { id }: Command, file?: Blob): Promise<Response> {
  return watch.client.transferFile(`/v1/watch/photos/${id}`, file ?? (await createTestPhoto()));
}

/** Requests a photo and uploads it. Returns the command as it was queued. */
export async function takePhoto(
  family: FamilyWithWatch,
  { user, file }: { user?: TestUser; file?: Blob } = {},
): Promise<Command> {
  const command = await sendCommand(family, 'photo', user);
  await uploadPhoto(family, command, file);
  return command;
}

/** The watch acknowledges `power_off` and closes its socket without waiting. */
export async function powerOffWatch(family: FamilyWithWatch): Promise<void> {
  const appSocket = await family.admin.openSocket();
  await sendCommand(family, 'power_off');
  family.watch.client.answerCommand((await family.watch.takeCommand('power_off')).id, true);
  family.watch.client.disconnect();
  await appSocket.takeEvent('command_updated', ({ command }) => command.state === 'done');
  appSocket.socket.close();
}
