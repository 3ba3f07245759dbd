import { expect } from 'vitest';
import { getCommand, powerOffWatch, sendCommand } from '../../../test/remote-control';
import { addFamilyMember, disconnectWatch, getDevice, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';

async function getRefusalCode({ admin, devicePath }: FamilyWithWatch, type: string, user = admin) {
  return (await user.request('POST', `${devicePath}/commands`, { type })).errorCode;
}

test.for([
  ['ring', undefined],
  ['photo', undefined],
  ['power_off', 'forbidden'],
] as const)("a member's %s gets the error %s", async ([type, expectedCode], { server, family }) => {
  const member = await addFamilyMember(server, family.admin);

  expect(await getRefusalCode(family, type, member)).toBe(expectedCode);
});

test('power_off is refused while the watch is offline', async ({ family }) => {
  await disconnectWatch(family);

  expect(await getRefusalCode(family, 'power_off')).toBe('watch_offline');
});

test('power_off is refused while an SOS is unresolved', async ({ family }) => {
  await family.watch.client.send({ type: 'sos' });

  expect(await getRefusalCode(family, 'power_off')).toBe('sos_unresolved');
});

test('a watch that acknowledges and closes its socket at once is powered off by the requester', async ({
  server,
  family,
}) => {
  await powerOffWatch(family);

  expect(await getDevice(family)).toMatchObject({
    online: false,
    poweredOff: { at: server.clock.now().toISOString(), userId: family.admin.user.id },
  });
});

test('a watch that refuses power_off stays on', async ({ family }) => {
  const command = await sendCommand(family, 'power_off');

  await family.watch.client.send({ type: 'ack', ack: command.id, ok: false });

  expect(await getDevice(family)).toMatchObject({ online: true, poweredOff: null });
});

test.for(['locate', 'ring', 'photo', 'power_off'])('a powered-off watch blocks %s', async (type, { family }) => {
  await powerOffWatch(family);

  expect(await getRefusalCode(family, type)).toBe('watch_powered_off');
});

test('the next connection ends the powered-off state', async ({ family }) => {
  await powerOffWatch(family);

  await family.watch.connect();

  expect(await getDevice(family)).toMatchObject({ online: true, poweredOff: null });
});

test('an unanswered power_off fails at the next connection instead of being sent', async ({ family }) => {
  const command = await sendCommand(family, 'power_off');
  await family.watch.takeCommand('power_off');
  await disconnectWatch(family);
  await sendCommand(family, 'ring');

  await family.watch.connect();
  await family.watch.takeCommand('ring');

  expect(family.watch.commands.frames.filter(({ cmd }) => cmd === 'power_off')).toHaveLength(1);
  expect(await getCommand(family, command)).toMatchObject({ state: 'failed' });
});
