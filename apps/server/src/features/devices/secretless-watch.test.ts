import type { Device } from '@family-safety/contract/devices';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { afterAll, describe, expect, test } from 'vitest';
import { postCode, startCodeBindingServers, type AdminDevice } from '../../../test/code-binding';
import { buildDeviceInput } from '../../../test/factories';
import { openRawWatch } from '../../../test/raw-watch';
import { createFamilyAdmin, createFamilyWithWatch } from '../../../test/scenarios';
import { addSettingsItem, SETTINGS_ITEM_INPUTS } from '../../../test/watch-settings';
import { resolveWireId } from './authenticate-watch';
import { deriveShortId } from './watch-identity';

const { server, gateway, requestBinding, bindByCode, stopServers } = await startCodeBindingServers();
afterAll(stopServers);

async function requestReplacement({ admin, devicePath }: AdminDevice, imei: string) {
  const { id } = await admin.post<Device>(`${devicePath}/replacements`, { imei, protocol: 'setracker' });
  return { admin, devicePath: `/v1/devices/${id}` };
}

async function replaceByCode(family: AdminDevice, imei = buildDeviceInput().imei) {
  const request = await requestReplacement(family, imei);
  const { code } = await (await gateway.connectWatch(imei)).takeBindCommand();
  return postCode(request, code);
}

function resolveId(wireId: string) {
  return resolveWireId(server.database, { protocol: 'setracker', wireId }, server.clock.now());
}

describe('a wire id', () => {
  test('of 10 or 15 digits resolves to the IMEI of a request', async () => {
    await requestBinding('861247000000175');

    expect([await resolveId('4700000017'), await resolveId('861247000000175')]).toEqual([
      '861247000000175',
      '861247000000175',
    ]);
  });

  test('of a cancelled request resolves to null', async () => {
    const { admin, devicePath, imei } = await requestBinding();

    await admin.delete(devicePath);

    expect(await resolveId(imei)).toBeNull();
  });

  test('of a watch with a secret resolves to null', async () => {
    const { watch } = await createFamilyWithWatch(server);

    expect(await resolveId(watch.imei)).toBeNull();
  });

  test('belongs to one of two concurrent requests with different IMEIs', async () => {
    const shortId = deriveShortId(buildDeviceInput().imei);

    const results = await Promise.allSettled([requestBinding(`1111${shortId}1`), requestBinding(`2222${shortId}2`)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a connection of the other protocol', () => {
  test('is refused for a watch that is bound with a secret', async () => {
    const { watch } = await createFamilyWithWatch(server);

    const { closeCodes, downlinks } = await gateway.connectWatch(watch.imei);

    expect(closeCodes.frames).toEqual([CLOSE_CODES.unauthenticated]);
    expect(downlinks.frames).toEqual([]);
  });

  test('is refused for a watch that is being bound with a secret', async () => {
    const { imei } = await (await createFamilyAdmin(server)).post<Device>('/v1/devices', buildDeviceInput());

    const { closeCodes } = await gateway.connectWatch(imei);

    expect(closeCodes.frames).toEqual([CLOSE_CODES.unauthenticated]);
  });

  test.for([
    { state: 'being bound', createDevice: () => requestBinding() },
    { state: 'bound', createDevice: bindByCode },
  ])('is refused for a watch that is $state by code', async ({ createDevice }) => {
    const { imei } = await createDevice();

    const rawWatch = await openRawWatch(server, { ...generateWatchCredentials(), imei });

    expect(await rawWatch.closed).toBe(CLOSE_CODES.unauthenticated);
  });
});

test('unbinding tells the watch before it closes the connection', async () => {
  const { admin, devicePath, watch } = await bindByCode();

  await admin.delete(devicePath);
  await watch.closeCodes.take();

  expect(watch.downlinks.frames.at(-1)).toEqual({ type: 'bind_result', isBound: false });
});

describe('a replacement', () => {
  test("changes the protocol of the child's device", async () => {
    const family = await createFamilyWithWatch(server);

    const response = await replaceByCode(family);

    expect(response.body).toMatchObject({ id: family.deviceId, protocol: 'setracker' });
  });

  test("refuses the uplinks of the old watch's closing connection", async () => {
    const family = await bindByCode();
    await replaceByCode(family);
    await family.watch.closeCodes.take();

    const result = family.watch.connection.receive({ type: 'sos' });

    await expect(result).rejects.toMatchObject({ code: 'device_not_bound' });
  });

  test('sends its code to the bound connection of the same IMEI', async () => {
    const family = await bindByCode();
    const request = await requestReplacement(family, family.imei);

    const response = await postCode(request, (await family.watch.takeBindCommand()).code);

    expect(response.body).toMatchObject({ imei: family.imei, bindState: 'bound' });
  });

  test("leaves a list that exceeds the new watch's limit editable", async () => {
    const family = await createFamilyWithWatch(server);
    const [alarm] = await Promise.all(Array.from({ length: 5 }, () => addSettingsItem(family, 'alarms')));
    await replaceByCode(family);

    const response = await family.admin.request('DELETE', `${family.devicePath}/alarms/${alarm.id}`);

    expect(response.status).toBe(204);
  });
});

describe('capabilities', () => {
  test('an in-app call is refused', async () => {
    const { admin, devicePath } = await bindByCode();

    const response = await admin.request('POST', `${devicePath}/calls`, { kind: 'voice' });

    expect(response.errorCode).toBe('unsupported_by_watch');
  });

  test.for([
    { listPath: 'contacts', maxCount: 10, expectedCode: 'contact_limit_reached' },
    { listPath: 'alarms', maxCount: 3, expectedCode: 'alarm_limit_reached' },
  ] as const)('$listPath stop at $maxCount', async ({ listPath, maxCount, expectedCode }) => {
    const { admin, devicePath } = await bindByCode();

    const responses = await Promise.all(
      Array.from({ length: maxCount + 1 }, () =>
        admin.request('POST', `${devicePath}/${listPath}`, SETTINGS_ITEM_INPUTS[listPath]),
      ),
    );

    expect(responses.flatMap(({ errorCode }) => errorCode ?? [])).toEqual([expectedCode]);
  });
});
