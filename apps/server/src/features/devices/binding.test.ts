import { BIND_TIMEOUT_MS, type Device } from '@family-safety/contract/devices';
import { SECOND_MS } from '@family-safety/contract/time';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { expect } from 'vitest';
import { buildDeviceInput } from '../../../test/factories';
import { holdDeviceLock, listBlockedStatements } from '../../../test/faults/database-faults';
import { createMarkedFamily } from '../../../test/marked-family';
import { findTablesContaining } from '../../../test/scan-storage';
import { createFamilyAdmin, createZone, getDevice } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import { TestWatch } from '../../../test/test-watch';

async function requestBinding(server: TestServer, watch = new TestWatch(server)) {
  const admin = await createFamilyAdmin(server);
  const device = await admin.post<Device>('/v1/devices', buildDeviceInput({ imei: watch.imei }));
  return { admin, watch, deviceId: device.id, devicePath: `/v1/devices/${device.id}` };
}

async function answerPrompt(watch: TestWatch, isAccepted: boolean) {
  const command = await watch.takeCommand('bind');
  watch.client.answerCommand(command.id, isAccepted);
  await watch.takeEvent('bind_result');
}

test('a device is pending until the watch confirms', async ({ server }) => {
  const request = await requestBinding(server);

  expect(await getDevice(request)).toMatchObject({
    bindState: 'pending',
    online: false,
    batteryPct: null,
    lastLocation: null,
  });
});

test("a watch that connects after the request is asked, and learns only the family's name", async ({ server }) => {
  const { watch } = await requestBinding(server);

  await watch.connect();

  expect(await watch.takeCommand('bind')).toEqual({ cmd: 'bind', id: expect.any(String), familyName: 'Tran home' });
});

test('confirmation on the watch binds it', async ({ server }) => {
  const request = await requestBinding(server);

  await answerPrompt(await request.watch.connect(), true);

  expect(await getDevice(request)).toMatchObject({ bindState: 'bound', online: true });
});

test('a report sent right after the confirmation is accepted', async ({ server }) => {
  const watch = await (await requestBinding(server)).watch.connect();

  watch.client.answerCommand((await watch.takeCommand('bind')).id, true);

  expect(await watch.reportLocation()).toMatchObject({ ok: true });
});

test('declining on the watch fails the request', async ({ server }) => {
  const request = await requestBinding(server);

  await answerPrompt(await request.watch.connect(), false);

  expect(await getDevice(request)).toMatchObject({ bindState: 'failed', bindFailureReason: 'declined' });
});

test('an unanswered request fails after 120 s', async ({ server }) => {
  const request = await requestBinding(server);

  await server.clock.advance(120 * SECOND_MS);

  expect(await getDevice(request)).toMatchObject({ bindState: 'failed', bindFailureReason: 'timeout' });
});

test('a confirmation after 120 s does not bind', async ({ server }) => {
  const request = await requestBinding(server);
  const command = await (await request.watch.connect()).takeCommand('bind');
  await server.clock.advance(BIND_TIMEOUT_MS);

  await request.watch.client.send({ type: 'ack', ack: command.id, ok: true });

  expect(await getDevice(request)).toMatchObject({ bindState: 'failed' });
});

test("a watch cannot confirm another watch's request", async ({ server }) => {
  const request = await requestBinding(server);
  const command = await (await request.watch.connect()).takeCommand('bind');
  const otherWatch = await new TestWatch(server).connect();

  await otherWatch.client.send({ type: 'ack', ack: command.id, ok: true });

  expect(await getDevice(request)).toMatchObject({ bindState: 'pending' });
});

test('binding fails while connections with different secrets claim the IMEI', async ({ server }) => {
  const request = await requestBinding(server);
  await new TestWatch(server, { ...generateWatchCredentials(), imei: request.watch.imei }).connect();

  await answerPrompt(await request.watch.connect(), true);

  expect(await getDevice(request)).toMatchObject({ bindState: 'failed', bindFailureReason: 'conflict' });
});

test('a bound IMEI cannot be requested by another family', async ({ server, family }) => {
  const otherAdmin = await createFamilyAdmin(server);

  const response = await otherAdmin.request('POST', '/v1/devices', buildDeviceInput({ imei: family.watch.imei }));

  expect(response.errorCode).toBe('imei_already_bound');
});

test('of two concurrent requests for one IMEI, one succeeds', async ({ server }) => {
  const admins = [await createFamilyAdmin(server), await createFamilyAdmin(server)];
  const input = buildDeviceInput();

  const responses = await Promise.all(admins.map((admin) => admin.request('POST', '/v1/devices', input)));

  expect(responses.flatMap((response) => response.errorCode ?? [])).toEqual(['bind_in_progress']);
});

test("a request that waits for its family's deletion gets not_found", async ({ server, family }) => {
  const deviceLock = await holdDeviceLock(server, family.deviceId);
  const deletion = family.admin.delete('/v1/family');
  await expect.poll(() => listBlockedStatements(server)).toContainEqual(expect.stringContaining('from "devices"'));
  const response = family.admin.request('POST', '/v1/devices', buildDeviceInput());
  await expect.poll(() => listBlockedStatements(server)).toContainEqual(expect.stringContaining('from "families"'));

  await deviceLock.release();
  await deletion;

  expect((await response).errorCode).toBe('not_found');
});

test('an unanswered request does not reserve its IMEI after 120 s', async ({ server }) => {
  const { watch } = await requestBinding(server);
  await server.clock.advance(BIND_TIMEOUT_MS);

  const otherRequest = await requestBinding(server, watch);

  expect(await getDevice(otherRequest)).toMatchObject({ bindState: 'pending' });
});

test('a new request replaces the failed one', async ({ server }) => {
  const { admin, watch } = await requestBinding(server);
  await server.clock.advance(BIND_TIMEOUT_MS);

  await admin.post('/v1/devices', buildDeviceInput({ imei: watch.imei }));

  expect(await admin.list('/v1/devices')).toMatchObject([{ bindState: 'pending' }]);
});

test("cancelling a request removes the watch's prompt", async ({ server }) => {
  const { admin, watch, devicePath } = await requestBinding(server);
  await watch.connect();

  await admin.delete(devicePath);

  expect(await watch.takeEvent('bind_result')).toMatchObject({ isBound: false });
});

test('an unbound watch reconnects as unbound', async ({ family }) => {
  await family.admin.delete(family.devicePath);

  expect(await family.watch.takeEvent('authenticated')).toMatchObject({ isBound: false });
});

test('no row or job refers to an unbound device after the next retention run', async ({ server }) => {
  const { admin, deviceId, devicePath } = await createMarkedFamily(server);

  await admin.delete(devicePath);
  await server.retention.runTasks();

  expect(await findTablesContaining(server, [deviceId])).toEqual([]);
});

test("a watch's next family sees nothing from before", async ({ server, family }) => {
  await createZone(family);
  await family.watch.reportLocation();
  await family.admin.delete(family.devicePath);

  const nextFamily = await requestBinding(server, family.watch);
  await answerPrompt(family.watch, true);

  expect(await getDevice(nextFamily)).toMatchObject({
    bindState: 'bound',
    lastLocation: null,
    currentZone: null,
    batteryPct: null,
  });
});

test('concurrent requests stop at 10 watches', async ({ server }) => {
  const admin = await createFamilyAdmin(server);

  const responses = await Promise.all(
    Array.from({ length: 11 }, () => admin.request('POST', '/v1/devices', buildDeviceInput())),
  );

  expect(responses.flatMap((response) => response.errorCode ?? [])).toEqual(['device_limit_reached']);
});

test('a request for a protocol without a gateway is refused', async ({ family }) => {
  const response = await family.admin.request('POST', '/v1/devices', buildDeviceInput({ protocol: 'setracker' }));

  expect(response.errorCode).toBe('gateway_unavailable');
});

test('an IMEI with an incorrect check digit is accepted', async ({ family }) => {
  // The Luhn check digit of 49015420323751 is 8.
  const response = await family.admin.request('POST', '/v1/devices', buildDeviceInput({ imei: '490154203237510' }));

  expect(response.status).toBe(201);
});

test('an IMEI typed with spaces and dashes is stored as 15 digits', async ({ family }) => {
  const device = await family.admin.post('/v1/devices', buildDeviceInput({ imei: ' 86-124700 000017-5' }));

  expect(device).toMatchObject({ imei: '861247000000175' });
});

test.for([
  { imei: '86124700000017' },
  { birthDate: '2099-01-01' },
  { birthDate: '2018-02-30' },
  { timeZone: 'Mars/Olympus' },
  { childName: ' ' },
])('a request with %o is refused with a message that names the field', async (invalidField, { family }) => {
  const response = await family.admin.request('POST', '/v1/devices', buildDeviceInput(invalidField));

  expect(response).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining(Object.keys(invalidField)[0]) } },
  });
});
