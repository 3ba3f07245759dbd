import { randomUUID } from 'node:crypto';
import { COMMAND_TIMEOUT_MS, type Command, type CommandInput } from '@family-safety/contract/commands';
import type { Device } from '@family-safety/contract/devices';
import { MINUTE_MS } from '@family-safety/contract/time';
import { expect } from 'vitest';
import { buildDeviceInput } from '../../../test/factories';
import { getCommand, sendCommand } from '../../../test/remote-control';
import { createFamilyWithWatch, disconnectWatch, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { MAX_OPEN_COMMANDS_PER_DEVICE } from './commands.service';

function requestLocate(family: FamilyWithWatch) {
  return sendCommand(family, 'locate');
}

function postCommand({ admin, devicePath }: FamilyWithWatch, input: CommandInput) {
  return admin.request('POST', `${devicePath}/commands`, input);
}

async function getCommandState(family: FamilyWithWatch, command: Command) {
  return (await getCommand(family, command)).state;
}

test("an answered command passes through queued, sent and done on the family's socket", async ({ family }) => {
  const socket = await family.admin.openSocket();
  const { id } = await requestLocate(family);

  family.watch.client.answerCommand((await family.watch.takeCommand('locate')).id, true);
  await socket.takeEvent('command_updated', ({ command }) => command.state === 'done');

  const states = socket.received.frames.flatMap((event) =>
    event.type === 'command_updated' && event.command.id === id ? event.command.state : [],
  );
  expect(states).toEqual(['queued', 'sent', 'done']);
});

test('a negative answer fails the command', async ({ family }) => {
  const command = await requestLocate(family);

  await family.watch.client.send({ type: 'ack', ack: command.id, ok: false });

  expect(await getCommandState(family, command)).toBe('failed');
});

test.for([
  [5 * MINUTE_MS - 1, 'queued'],
  [5 * MINUTE_MS, 'expired'],
] as const)(
  'after %d ms, a command for an offline watch is %s',
  async ([elapsedMs, expectedState], { server, family }) => {
    await disconnectWatch(family);
    const command = await requestLocate(family);

    await server.clock.advance(elapsedMs);

    expect(await getCommandState(family, command)).toBe(expectedState);
  },
);

test('a reconnecting watch receives its open command and not the expired one', async ({ server, family }) => {
  await disconnectWatch(family);
  await requestLocate(family);
  await server.clock.advance(COMMAND_TIMEOUT_MS);
  const openCommand = await requestLocate(family);

  await family.watch.connect();

  expect(await family.watch.takeCommand('locate')).toEqual({ cmd: 'locate', id: openCommand.id });
});

test('an unanswered command is sent again on the next connection', async ({ family }) => {
  await requestLocate(family);
  const firstDelivery = await family.watch.takeCommand('locate');

  await disconnectWatch(family);
  await family.watch.connect();

  expect(await family.watch.takeCommand('locate')).toEqual(firstDelivery);
});

test('a command is sent once per connection', async ({ family }) => {
  await requestLocate(family);
  await family.watch.takeCommand('locate');

  const secondCommand = await requestLocate(family);

  expect(await family.watch.takeCommand('locate')).toMatchObject({ id: secondCommand.id });
});

test("a watch cannot answer another watch's command", async ({ server, family }) => {
  const command = await requestLocate(family);
  await family.watch.takeCommand('locate');
  const otherFamily = await createFamilyWithWatch(server);

  await otherFamily.watch.client.send({ type: 'ack', ack: command.id, ok: true });

  expect(await getCommandState(family, command)).toBe('sent');
});

test('a pending device accepts no command', async ({ family }) => {
  const device = await family.admin.post<Device>('/v1/devices', buildDeviceInput());

  const response = await family.admin.request('POST', `/v1/devices/${device.id}/commands`, { type: 'locate' });

  expect(response.errorCode).toBe('device_not_bound');
});

test('a watch with 20 open commands accepts no further one', async ({ family }) => {
  await Promise.all(Array.from({ length: MAX_OPEN_COMMANDS_PER_DEVICE }, () => requestLocate(family)));

  const response = await postCommand(family, { type: 'ring' });

  expect(response.errorCode).toBe('command_limit_reached');
});

test('a request that is repeated with its id stores one command', async ({ family }) => {
  const input = { id: randomUUID(), type: 'photo' } as const;

  const responses = await Promise.all([postCommand(family, input), postCommand(family, input)]);

  expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  expect(await family.admin.list(`${family.devicePath}/commands`)).toMatchObject([input]);
});

test('a command cannot reuse the id of a command of another type', async ({ family }) => {
  const { id } = await requestLocate(family);

  const response = await postCommand(family, { id, type: 'ring' });

  expect(response.errorCode).toBe('id_conflict');
});

test("a command cannot reuse the id of another watch's command", async ({ server, family }) => {
  const { id } = await requestLocate(await createFamilyWithWatch(server));

  const response = await postCommand(family, { id, type: 'locate' });

  expect(response.errorCode).toBe('id_conflict');
});
