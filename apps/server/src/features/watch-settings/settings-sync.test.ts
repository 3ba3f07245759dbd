import { DAY_MS } from '@family-safety/contract/time';
import { expect } from 'vitest';
import { createFamilyWithWatch, disconnectWatch, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { addSettingsItem, answerCurrentSettings, getSettings, takeCurrentSettings } from '../../../test/watch-settings';

/** Downlinks keep their order, so every delivery that was due precedes the second of two new commands. */
async function countDeliveries({ admin, devicePath, watch }: FamilyWithWatch) {
  for (let commandIndex = 0; commandIndex < 2; commandIndex += 1) {
    await admin.post(`${devicePath}/commands`, { type: 'locate' });
    await watch.client.send({ type: 'ack', ack: (await watch.takeCommand('locate')).id, ok: true });
  }
  return watch.commands.frames.filter(({ cmd }) => cmd === 'sync_settings').length;
}

async function reconnectWatch(family: FamilyWithWatch) {
  await disconnectWatch(family);
  await family.watch.connect();
}

test('a watch receives the initial document after binding', async ({ family }) => {
  const { settings } = await family.watch.takeCommand('sync_settings');

  expect(settings).toEqual({
    version: 1,
    contacts: [],
    alarms: [],
    quietBlocks: [],
    stepGoal: 6000,
    timeZone: 'Asia/Ho_Chi_Minh',
    reportIntervalMin: 1,
  });
});

test.for([
  [true, 'synced'],
  [false, 'refused'],
] as const)('the answer ok=%s makes the state %s', async ([ok, expectedState], { family }) => {
  await answerCurrentSettings(family, { ok });

  expect((await getSettings(family)).syncState).toBe(expectedState);
});

test("the watch's answer is announced to the family", async ({ family }) => {
  const socket = await family.admin.openSocket();

  await answerCurrentSettings(family);

  expect(await socket.takeEvent('settings_updated')).toMatchObject({ deviceId: family.deviceId });
});

test('an edit is announced to the family', async ({ family }) => {
  const socket = await family.admin.openSocket();

  await addSettingsItem(family, 'alarms');

  expect(await socket.takeEvent('settings_updated')).toMatchObject({ deviceId: family.deviceId });
});

test('an edit of a synced document creates a pending version', async ({ family }) => {
  await answerCurrentSettings(family);

  await addSettingsItem(family, 'alarms');

  expect(await getSettings(family)).toMatchObject({ version: 2, syncState: 'pending' });
});

test.for([{ stepGoal: 8000 }, { timeZone: 'Europe/London' }, { reportIntervalMin: 15 }])(
  'the device update %o reaches the watch as a new version',
  async (update, { family }) => {
    await answerCurrentSettings(family);

    await family.admin.patch(family.devicePath, update);

    expect((await takeCurrentSettings(family)).settings).toMatchObject({ version: 2, ...update });
  },
);

test('a device update that changes no setting keeps the version', async ({ family }) => {
  await family.admin.patch(family.devicePath, { childName: 'Mai Anh', timeZone: 'Asia/Ho_Chi_Minh', stepGoal: 6000 });

  expect((await getSettings(family)).version).toBe(1);
});

test('an edit made while the watch is off for a day arrives at its next connection', async ({ server, family }) => {
  await answerCurrentSettings(family);
  await disconnectWatch(family);
  await addSettingsItem(family, 'contacts', { name: 'Grandma' });
  await server.clock.advance(DAY_MS);

  await family.watch.connect();

  expect((await takeCurrentSettings(family)).settings.contacts).toMatchObject([{ name: 'Grandma' }]);
});

test('an unanswered version is sent once on each connection', async ({ family }) => {
  await takeCurrentSettings(family);

  await reconnectWatch(family);

  expect(await countDeliveries(family)).toBe(2);
});

test('a refused version is sent again on the next connection', async ({ family }) => {
  await answerCurrentSettings(family, { ok: false });

  await reconnectWatch(family);

  expect(await countDeliveries(family)).toBe(2);
});

test('an acknowledged version is not sent again', async ({ family }) => {
  await answerCurrentSettings(family);

  await reconnectWatch(family);

  expect(await countDeliveries(family)).toBe(1);
});

test('an admin can resend a refused document on the same connection', async ({ family }) => {
  await answerCurrentSettings(family, { ok: false });

  await family.admin.post(`${family.devicePath}/settings/sync`);

  expect(await countDeliveries(family)).toBe(2);
});

test('the acknowledgement of an older version leaves the state pending', async ({ family }) => {
  const olderCommand = await takeCurrentSettings(family);
  await addSettingsItem(family, 'alarms');

  await family.watch.client.send({ type: 'ack', ack: olderCommand.id, ok: true });

  expect((await getSettings(family)).syncState).toBe('pending');
});

test("another watch's acknowledgement leaves the state pending", async ({ server, family }) => {
  const command = await takeCurrentSettings(family);
  const otherFamily = await createFamilyWithWatch(server);

  await otherFamily.watch.client.send({ type: 'ack', ack: command.id, ok: true });

  expect((await getSettings(family)).syncState).toBe('pending');
});
