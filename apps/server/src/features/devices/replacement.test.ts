import { BIND_TIMEOUT_MS, MAX_DEVICES_PER_FAMILY, type Device } from '@family-safety/contract/devices';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { describe, expect } from 'vitest';
import { buildDeviceInput } from '../../../test/factories';
import { openRawWatch } from '../../../test/raw-watch';
import { postReward } from '../../../test/rewards';
import { createFamilyWithWatch, createZone, getDevice, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import { TestWatch } from '../../../test/test-watch';
import { addSettingsItem, answerCurrentSettings } from '../../../test/watch-settings';

function postReplacement({ admin, devicePath }: FamilyWithWatch, imei = buildDeviceInput().imei) {
  return admin.request<Device>('POST', `${devicePath}/replacements`, { imei });
}

/** The credentials of the family's watch after a factory reset. */
function generateResetCredentials({ watch }: FamilyWithWatch) {
  return { ...generateWatchCredentials(), imei: watch.imei };
}

async function replaceWatch(
  server: TestServer,
  family: FamilyWithWatch,
  { credentials = generateWatchCredentials(), isAccepted = true } = {},
) {
  await postReplacement(family, credentials.imei);
  const newWatch = await new TestWatch(server, credentials).connect();
  newWatch.client.answerCommand((await newWatch.takeCommand('bind')).id, isAccepted);
  await newWatch.takeEvent('bind_result');
  return newWatch;
}

async function expectUnchangedBinding(family: FamilyWithWatch) {
  expect(await family.watch.reportLocation()).toMatchObject({ ok: true });
  expect(await getDevice(family)).toMatchObject({ imei: family.watch.imei, bindState: 'bound', online: true });
  expect(family.watch.events.frames.filter(({ type }) => type === 'authenticated')).toHaveLength(1);
}

describe('a confirmed replacement', () => {
  test('leaves one device, with its former id and the new IMEI', async ({ server, family }) => {
    const { imei } = await replaceWatch(server, family);

    expect(await family.admin.list('/v1/devices')).toMatchObject([{ id: family.deviceId, imei, online: true }]);
  });

  test("keeps the child's records", async ({ server, family }) => {
    const zone = await createZone(family);
    await family.watch.reportLocation();

    await replaceWatch(server, family);

    expect(await getDevice(family)).toMatchObject({ lastLocation: { accuracyM: 20 }, currentZone: { id: zone.id } });
  });

  test("discards the old watch's battery level", async ({ server, family }) => {
    await family.watch.reportLocation({ bat: 62 });

    await replaceWatch(server, family);

    expect(await getDevice(family)).toMatchObject({ batteryPct: null });
  });

  test('sends the new watch the settings that the old one has acknowledged', async ({ server, family }) => {
    await addSettingsItem(family, 'contacts', { name: 'Linh' });
    await answerCurrentSettings(family);

    const newWatch = await replaceWatch(server, family);

    expect(await newWatch.takeCommand('sync_settings')).toMatchObject({ settings: { contacts: [{ name: 'Linh' }] } });
  });

  test('sends the new watch the points', async ({ server, family }) => {
    await postReward(family, { points: 5 });

    const newWatch = await replaceWatch(server, family);

    expect(await newWatch.takeEvent('points')).toMatchObject({ balance: 5 });
  });

  test('makes the old watch reconnect as unbound', async ({ server, family }) => {
    await replaceWatch(server, family);

    expect(await family.watch.takeEvent('authenticated')).toMatchObject({ isBound: false });
  });
});

describe('the old binding is unchanged', () => {
  test('by a pending request', async ({ family }) => {
    await postReplacement(family);

    await expectUnchangedBinding(family);
  });

  test('by a declined request', async ({ server, family }) => {
    await replaceWatch(server, family, { credentials: generateResetCredentials(family), isAccepted: false });

    await expectUnchangedBinding(family);
  });

  test('by a cancelled request', async ({ family }) => {
    const { body: request } = await postReplacement(family, family.watch.imei);

    await family.admin.delete(`/v1/devices/${request.id}`);

    await expectUnchangedBinding(family);
  });

  test('by an expired request', async ({ server, family }) => {
    await postReplacement(family);

    await server.clock.advance(BIND_TIMEOUT_MS);

    expect(await getDevice(family)).toMatchObject({ imei: family.watch.imei, bindState: 'bound' });
  });
});

describe('another secret for the same IMEI', () => {
  test('stores nothing before its confirmation', async ({ server, family }) => {
    await postReplacement(family, family.watch.imei);

    const resetWatch = await new TestWatch(server, generateResetCredentials(family)).connect();

    expect(await resetWatch.reportLocation()).toMatchObject({ ok: false, error: 'device_not_bound' });
  });

  test('reports for the child after its confirmation', async ({ server, family }) => {
    const resetWatch = await replaceWatch(server, family, { credentials: generateResetCredentials(family) });

    await resetWatch.reportLocation({ bat: 80 });

    expect(await getDevice(family)).toMatchObject({ batteryPct: 80 });
  });

  test('invalidates the former secret', async ({ server, family }) => {
    // Its reconnection would conflict with the second request.
    family.watch.client.disconnect();
    const formerCredentials = generateResetCredentials(family);
    await replaceWatch(server, family, { credentials: formerCredentials });
    await replaceWatch(server, family, { credentials: generateResetCredentials(family) });

    const rawWatch = await openRawWatch(server, formerCredentials);

    expect(await rawWatch.closed).toBe(CLOSE_CODES.unauthenticated);
  });

  test('is refused again after the request is cancelled', async ({ server, family }) => {
    const { body: request } = await postReplacement(family, family.watch.imei);
    await family.admin.delete(`/v1/devices/${request.id}`);

    const rawWatch = await openRawWatch(server, generateResetCredentials(family));

    expect(await rawWatch.closed).toBe(CLOSE_CODES.unauthenticated);
  });

  test('is refused while a different IMEI is requested', async ({ server, family }) => {
    await postReplacement(family);

    const rawWatch = await openRawWatch(server, generateResetCredentials(family));

    expect(await rawWatch.closed).toBe(CLOSE_CODES.unauthenticated);
  });
});

describe('a request', () => {
  test("for another family's watch is refused", async ({ server, family }) => {
    const otherFamily = await createFamilyWithWatch(server);

    const response = await postReplacement(family, otherFamily.watch.imei);

    expect(response.errorCode).toBe('imei_already_bound');
  });

  test('succeeds for one of two families that ask for one IMEI concurrently', async ({ server, family }) => {
    const otherFamily = await createFamilyWithWatch(server);
    const { imei } = buildDeviceInput();

    const responses = await Promise.all([postReplacement(family, imei), postReplacement(otherFamily, imei)]);

    expect(responses.flatMap(({ errorCode }) => errorCode ?? [])).toEqual(['bind_in_progress']);
  });

  test('is refused while the device has another one pending', async ({ family }) => {
    const responses = await Promise.all([postReplacement(family), postReplacement(family)]);

    expect(responses.flatMap(({ errorCode }) => errorCode ?? [])).toEqual(['replacement_in_progress']);
  });

  test('is accepted in a family with 10 watches', async ({ family }) => {
    await Promise.all(
      Array.from({ length: MAX_DEVICES_PER_FAMILY - 1 }, () => family.admin.post('/v1/devices', buildDeviceInput())),
    );

    const response = await postReplacement(family);

    expect(response.status).toBe(201);
  });

  test('is deleted when its device is unbound', async ({ family }) => {
    await postReplacement(family);

    await family.admin.delete(family.devicePath);

    expect(await family.admin.list('/v1/devices')).toEqual([]);
  });

  test('for a protocol without a gateway is refused', async ({ family }) => {
    const body = { imei: buildDeviceInput().imei, protocol: 'setracker' };

    const response = await family.admin.request('POST', `${family.devicePath}/replacements`, body);

    expect(response.errorCode).toBe('gateway_unavailable');
  });
});
