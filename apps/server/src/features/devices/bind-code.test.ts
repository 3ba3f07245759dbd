import { MAX_BIND_CODE_ATTEMPTS, type Device } from '@family-safety/contract/devices';
import { DAY_MS, MINUTE_MS } from '@family-safety/contract/time';
import { afterAll, describe, expect, test } from 'vitest';
import { postCode, startCodeBindingServers } from '../../../test/code-binding';
import { buildDeviceInput } from '../../../test/factories';
import { findTablesContaining } from '../../../test/scan-storage';
import { createFamilyAdmin } from '../../../test/scenarios';
import { MAX_DAILY_BIND_CODE_FAILURES } from './bind-code-failures';
import { deriveShortId } from './watch-identity';

const { server, gateway, gatewayPort, requestBinding, receiveCode, bindByCode, stopServers } =
  await startCodeBindingServers();
afterAll(stopServers);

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

    const responses = await Promise.all(Array.from({ length: 50 }, () => postCode(request, request.incorrectCode)));

    expect(responses.filter(({ errorCode }) => errorCode === 'bind_code_incorrect')).toHaveLength(5);
  });

  test.for([
    { failureCount: MAX_BIND_CODE_ATTEMPTS - 1, bindState: 'bound', bindFailureReason: null },
    { failureCount: MAX_BIND_CODE_ATTEMPTS, bindState: 'failed', bindFailureReason: 'attempts_exhausted' },
  ])('leaves the device $bindState after $failureCount incorrect codes', async ({ failureCount, ...expectedState }) => {
    const request = await receiveCode();
    await Promise.all(Array.from({ length: failureCount }, () => postCode(request, request.incorrectCode)));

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

describe('the daily limit of incorrect codes', () => {
  /** Each request comes from a new family, which is then deleted. Returns the watch's IMEI. */
  async function postIncorrectCodes(failureCount: number) {
    const { imei } = buildDeviceInput();
    for (let remainingCount = failureCount; remainingCount > 0; remainingCount -= MAX_BIND_CODE_ATTEMPTS) {
      const request = await receiveCode(imei);
      const length = Math.min(remainingCount, MAX_BIND_CODE_ATTEMPTS);
      await Promise.all(Array.from({ length }, () => postCode(request, request.incorrectCode)));
      await request.admin.delete('/v1/family');
    }
    return imei;
  }

  test('refuses the correct code of an open request', async () => {
    const request = await receiveCode(await postIncorrectCodes(MAX_DAILY_BIND_CODE_FAILURES - 1));
    await postCode(request, request.incorrectCode);

    const response = await postCode(request, request.code);

    expect(response.errorCode).toBe('bind_locked');
  });

  test('refuses a new request for any IMEI with the same short id', async () => {
    const imei = `1111${deriveShortId(await postIncorrectCodes(MAX_DAILY_BIND_CODE_FAILURES))}1`;
    const admin = await createFamilyAdmin(server);

    const response = await admin.request('POST', '/v1/devices', buildDeviceInput({ imei, protocol: 'setracker' }));

    expect(response.errorCode).toBe('bind_locked');
  });

  test('ends after a day', async () => {
    const imei = await postIncorrectCodes(MAX_DAILY_BIND_CODE_FAILURES);
    await server.clock.advance(DAY_MS);
    const request = await receiveCode(imei);

    const response = await postCode(request, request.code);

    expect(response.body).toMatchObject({ bindState: 'bound' });
  });

  test("stores the watch's id for only a day", async () => {
    const imei = await postIncorrectCodes(1);

    await server.clock.advance(DAY_MS);
    await server.retention.runTasks();

    expect(await findTablesContaining(server, [deriveShortId(imei)])).toEqual([]);
  });
});
