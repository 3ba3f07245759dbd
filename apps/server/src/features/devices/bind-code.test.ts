import { MAX_BIND_CODE_ATTEMPTS, type Device } from '@family-safety/contract/devices';
import { DAY_MS, MINUTE_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { afterAll, describe, expect, test } from 'vitest';
import { buildDeviceInput } from '../../../test/factories';
import { findFreePort } from '../../../test/find-free-port';
import { openRawWatch } from '../../../test/raw-watch';
import { findTablesContaining } from '../../../test/scan-storage';
import { createFamilyAdmin, createFamilyWithWatch, type FamilyWithWatch } from '../../../test/scenarios';
import { startSecretlessGateway } from '../../../test/secretless-watch';
import { startTestServer } from '../../../test/test-server';
import { addSettingsItem, SETTINGS_ITEM_INPUTS } from '../../../test/watch-settings';
import { resolveWireId } from './authenticate-watch';
import { MAX_DAILY_BIND_CODE_FAILURES } from './bind-code-failures';
import { deriveShortId } from './watch-identity';

type AdminDevice = Pick<FamilyWithWatch, 'admin' | 'devicePath'>;

const gatewayPort = await findFreePort();
const server = await startTestServer({
  environment: { SETRACKER_PORT: String(gatewayPort), PUBLIC_URL: 'http://family.example.org:8080' },
});
const gateway = await startSecretlessGateway(server);
afterAll(async () => {
  await gateway.stop();
  await server.stop();
});

async function requestBinding(imei = buildDeviceInput().imei) {
  const admin = await createFamilyAdmin(server);
  const { id } = await admin.post<Device>('/v1/devices', buildDeviceInput({ imei, protocol: 'setracker' }));
  return { admin, imei, devicePath: `/v1/devices/${id}` };
}

async function receiveCode(imei?: string) {
  const request = await requestBinding(imei);
  const watch = await gateway.connectWatch(request.imei);
  const { id: commandId, code } = await watch.takeBindCommand();
  return { ...request, watch, commandId, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function postCode({ admin, devicePath }: AdminDevice, code: string) {
  return admin.request<Device>('POST', `${devicePath}/bind-code`, { code });
}

async function bindByCode() {
  const request = await receiveCode();
  await postCode(request, request.code);
  await request.watch.downlinks.take((downlink) => 'isBound' in downlink && downlink.isBound);
  return request;
}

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

test('the gateway is listed with its public host and its port', async () => {
  const admin = await createFamilyAdmin(server);

  expect(await admin.list('/v1/watch-gateways')).toEqual([
    { protocol: 'setracker', host: 'family.example.org', port: gatewayPort },
  ]);
});

describe('the code', () => {
  test('binds the device, also when it is typed with a space', async () => {
    const request = await receiveCode();

    const response = await postCode(request, `${request.code.slice(0, 3)} ${request.code.slice(3)}`);

    expect(response.body).toMatchObject({ bindState: 'bound', protocol: 'setracker' });
  });

  test('binds the open connection of another process without closing it', async () => {
    const { admin, devicePath, watch } = await bindByCode();

    expect(await admin.get(devicePath)).toMatchObject({ online: true });
    expect(watch.closeCodes.frames).toEqual([]);
  });

  test('is reported to the admin as sent, without its digits', async () => {
    const { admin, devicePath, code } = await receiveCode();

    const device = await admin.get<Device>(devicePath);

    expect(device.isBindCodeSent).toBe(true);
    expect(Object.values(device)).not.toContain(code);
  });

  test('is the same after a reconnection', async () => {
    const { imei, code } = await receiveCode();

    const watch = await gateway.connectWatch(imei);

    expect(await watch.takeBindCommand()).toMatchObject({ code });
  });

  test('cannot be guessed before the watch has connected', async () => {
    const response = await postCode(await requestBinding(), '123456');

    expect(response.errorCode).toBe('bind_code_not_sent');
  });

  test('is compared 5 times in 50 concurrent guesses', async () => {
    const request = await receiveCode();

    const responses = await Promise.all(Array.from({ length: 50 }, () => postCode(request, request.wrongCode)));

    expect(responses.filter(({ errorCode }) => errorCode === 'bind_code_incorrect')).toHaveLength(5);
  });

  test.for([
    { failureCount: MAX_BIND_CODE_ATTEMPTS - 1, bindState: 'bound', bindFailureReason: null },
    { failureCount: MAX_BIND_CODE_ATTEMPTS, bindState: 'failed', bindFailureReason: 'attempts_exhausted' },
  ])('leaves the device $bindState after $failureCount wrong codes', async ({ failureCount, ...expectedState }) => {
    const request = await receiveCode();
    await Promise.all(Array.from({ length: failureCount }, () => postCode(request, request.wrongCode)));

    await postCode(request, request.code);

    expect(await request.admin.get(request.devicePath)).toMatchObject(expectedState);
  });

  test.for([
    { elapsedMin: 14, expectedStatus: 200 },
    { elapsedMin: 15, expectedStatus: 409 },
  ])('gets status $expectedStatus after $elapsedMin minutes', async ({ elapsedMin, expectedStatus }) => {
    const request = await receiveCode();
    await server.clock.advance(elapsedMin * MINUTE_MS);

    const response = await postCode(request, request.code);

    expect(response.status).toBe(expectedStatus);
  });

  test("cannot be skipped by the watch's acknowledgement", async () => {
    const { admin, devicePath, watch, commandId } = await receiveCode();

    await watch.connection.receive({ type: 'ack', ack: commandId, ok: true });

    expect(await admin.get(devicePath)).toMatchObject({ bindState: 'pending' });
  });
});

describe('the daily limit of wrong codes', () => {
  /** Each request comes from a new family, which is then deleted. Returns the watch's IMEI. */
  async function postWrongCodes(failureCount: number) {
    const { imei } = buildDeviceInput();
    for (let remainingCount = failureCount; remainingCount > 0; remainingCount -= MAX_BIND_CODE_ATTEMPTS) {
      const request = await receiveCode(imei);
      const length = Math.min(remainingCount, MAX_BIND_CODE_ATTEMPTS);
      await Promise.all(Array.from({ length }, () => postCode(request, request.wrongCode)));
      await request.admin.delete('/v1/family');
    }
    return imei;
  }

  test('refuses the correct code of an open request', async () => {
    const request = await receiveCode(await postWrongCodes(MAX_DAILY_BIND_CODE_FAILURES - 1));
    await postCode(request, request.wrongCode);

    const response = await postCode(request, request.code);

    expect(response.errorCode).toBe('bind_locked');
  });

  test('refuses a new request for any IMEI with the same short id', async () => {
    const imei = `1111${deriveShortId(await postWrongCodes(MAX_DAILY_BIND_CODE_FAILURES))}1`;
    const admin = await createFamilyAdmin(server);

    const response = await admin.request('POST', '/v1/devices', buildDeviceInput({ imei, protocol: 'setracker' }));

    expect(response.errorCode).toBe('bind_locked');
  });

  test('ends after a day', async () => {
    const imei = await postWrongCodes(MAX_DAILY_BIND_CODE_FAILURES);
    await server.clock.advance(DAY_MS);
    const request = await receiveCode(imei);

    const response = await postCode(request, request.code);

    expect(response.body).toMatchObject({ bindState: 'bound' });
  });

  test("stores the watch's id for only a day", async () => {
    const imei = await postWrongCodes(1);

    await server.clock.advance(DAY_MS);
    await server.retention.runTasks();

    expect(await findTablesContaining(server, [deriveShortId(imei)])).toEqual([]);
  });
});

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
