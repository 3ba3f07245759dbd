import type { SosAlert } from '@family-safety/contract/sos';
import { MINUTE_MS } from '@family-safety/contract/time';
import { expect } from 'vitest';
import { buildPosition } from '../../../test/factories';
import { openRawWatch } from '../../../test/raw-watch';
import { bindWatch, getDevice, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { pressSos } from '../../../test/sos';
import type { TestServer } from '../../../test/test-server';
import { TestWatch } from '../../../test/test-watch';
import { runTransaction } from '../../database/database';
import { lockDeviceRow } from '../devices/devices.queries';
import { deleteDevicePoints } from '../locations/locations.queries';

const POSITION = { lat: 10.78, lng: 106.71 };

/** Sends exactly `imei`, `type` and `fields`, and returns the alert that the admin's socket receives. */
async function sendRawSos(server: TestServer, { admin, watch }: FamilyWithWatch, fields: object) {
  const appSocket = await admin.openSocket();
  const rawWatch = await openRawWatch(server, watch.client.credentials);
  await rawWatch.takeFrame('authenticated');
  rawWatch.sendFrame({ imei: watch.imei, type: 'sos', ...fields });
  return (await appSocket.takeEvent('alert_created')).alert;
}

test('an SOS with only lat and lng alerts with that position', async ({ server, family }) => {
  const alert = await sendRawSos(server, family, POSITION);

  expect(alert).toMatchObject({ type: 'sos', payload: { location: POSITION, isAccuracyAssumed: true } });
});

test('the position of an SOS without acc becomes a location with isAccuracyAssumed', async ({ server, family }) => {
  await sendRawSos(server, family, POSITION);

  await expect.poll(() => getDevice(family)).toMatchObject({ lastLocation: { ...POSITION, isAccuracyAssumed: true } });
});

test.for([
  { problem: 'no position', fields: {} },
  { problem: 'a null position', fields: { lat: null, lng: null } },
  { problem: 'a position out of range', fields: { lat: 91, lng: 106.7 } },
  { problem: 'the position 0, 0', fields: { lat: 0, lng: 0 } },
  { problem: 'a wrongly typed position', fields: { lat: 'north', lng: [] } },
  { problem: 'a malformed id and time', fields: { id: 7, t: 'now' } },
])('an SOS with $problem alerts with the last known location and its time', async ({ fields }, { server, family }) => {
  const recordedAt = server.clock.now().toISOString();
  await family.watch.reportLocation({ ...POSITION, t: recordedAt });
  await server.clock.advance(MINUTE_MS);

  const alert = await sendRawSos(server, family, fields);

  expect(alert).toMatchObject({ type: 'sos', payload: { location: { ...POSITION, recordedAt } } });
});

test('an SOS from a watch that has never reported alerts without a location', async ({ family }) => {
  const alert = await pressSos(family);

  expect(alert.payload.location).toBeNull();
});

test("the position of an SOS becomes the watch's last location", async ({ family }) => {
  await pressSos(family, { ...POSITION, acc: 12, src: 'gps' });

  await expect.poll(() => getDevice(family)).toMatchObject({ lastLocation: { ...POSITION, accuracyM: 12 } });
});

test('an SOS makes the server ask the watch for its location', async ({ family }) => {
  await pressSos(family);

  await expect(family.watch.takeCommand('locate')).resolves.toMatchObject({ cmd: 'locate' });
});

test('a resent SOS is acknowledged, and makes one alert with one press', async ({ family }) => {
  await pressSos(family, { id: 'press' });

  const result = await family.watch.client.send({ type: 'sos', id: 'press' });

  expect(result.ok).toBe(true);
  expect(await family.admin.list('/v1/alerts')).toMatchObject([{ payload: { pressCount: 1 } }]);
});

test('an SOS that is resent after its resolution stays resolved', async ({ family }) => {
  const alert = await pressSos(family, { id: 'press' });
  await family.admin.post(`/v1/alerts/${alert.id}/resolution`, { outcome: 'safe' });

  await family.watch.client.send({ type: 'sos', id: 'press' });

  expect(await family.admin.list('/v1/sos/unresolved')).toEqual([]);
});

test("a replacement watch's SOS with its predecessor's id is a new press", async ({ server, family }) => {
  const oldAlert = await pressSos(family, { id: 'press' });
  await family.admin.post(`/v1/alerts/${oldAlert.id}/resolution`, { outcome: 'safe' });
  const newWatch = await new TestWatch(server).connect();
  await family.admin.post(`${family.devicePath}/replacements`, { imei: newWatch.imei });
  newWatch.client.answerCommand((await newWatch.takeCommand('bind')).id, true);
  await newWatch.takeEvent('bind_result');

  await newWatch.client.send({ type: 'sos', id: 'press' });

  expect(await family.admin.list('/v1/sos/unresolved')).toHaveLength(1);
});

test('a new press updates the unresolved SOS, and makes it unopened and unread', async ({ family }) => {
  const { id } = await pressSos(family, buildPosition(0));
  await family.admin.post(`/v1/alerts/${id}/responses`);

  const alert = await pressSos(family, POSITION);

  expect(alert).toMatchObject({
    id,
    readBy: [],
    payload: { pressCount: 2, location: POSITION, openedBy: [], respondedBy: [family.admin.user.id] },
  });
});

test("a new press moves the SOS to that press's time in the alert list", async ({ server, family }) => {
  await pressSos(family, { t: '2027-01-11T02:42:00Z' });

  const alert = await pressSos(family);

  expect(alert.occurredAt).toBe(server.clock.now().toISOString());
});

test('an older press that arrives late keeps the newer time and position', async ({ family }) => {
  const { pressedAt, location } = (await pressSos(family, POSITION)).payload;

  const alert = await pressSos(family, { ...buildPosition(0), t: '2027-01-11T02:42:00Z' });

  expect(alert.payload).toMatchObject({ pressCount: 2, pressedAt, location });
});

test('a press without a position keeps a position that the history lacks', async ({ server, family }) => {
  await pressSos(family, POSITION);
  await deleteDevicePoints(server.database, family.deviceId);

  const alert = await pressSos(family);

  expect(alert.payload.location).toMatchObject(POSITION);
});

test('a press after a resolution makes a new alert', async ({ family }) => {
  const firstAlert = await pressSos(family);
  await family.admin.post(`/v1/alerts/${firstAlert.id}/resolution`, { outcome: 'safe' });

  const secondAlert = await pressSos(family);

  expect(secondAlert.id).not.toBe(firstAlert.id);
});

test('50 simultaneous presses are all accepted into one alert', async ({ family }) => {
  await Promise.all(Array.from({ length: 50 }, () => family.watch.client.send({ type: 'sos' })));

  expect(await family.admin.list('/v1/alerts')).toMatchObject([{ payload: { pressCount: 50 } }]);
});

test('each child has an SOS of their own', async ({ server, family }) => {
  const sibling = await bindWatch(server, family.admin, { childName: 'Bảo' });

  for (const child of [family, sibling]) await pressSos(child, { id: 'press' });

  const alerts = await family.admin.list<SosAlert>('/v1/sos/unresolved');
  expect(alerts.map(({ deviceId }) => deviceId)).toEqual([family.deviceId, sibling.deviceId]);
});

test('an SOS is stored while its device row is locked and its location writer waits', async ({ server, family }) => {
  const result = await runTransaction(server.database, async (transaction) => {
    await lockDeviceRow(transaction, family.deviceId);
    void family.watch.reportLocation();
    return family.watch.client.send({ type: 'sos', ...POSITION });
  });

  expect(result.ok).toBe(true);
});

test("an SOS does not wait behind its watch's 100 unacknowledged reports", async ({ server, family }) => {
  const result = await runTransaction(server.database, async (transaction) => {
    await lockDeviceRow(transaction, family.deviceId);
    for (let reportIndex = 0; reportIndex < 100; reportIndex += 1) void family.watch.reportLocation();
    return family.watch.client.send({ type: 'sos' });
  });

  expect(result.ok).toBe(true);
});

test('an SOS is stored while the shared connection pool is exhausted', async ({ server, family }) => {
  const pool = server.database.$client;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));

  const result = await family.watch.client.send({ type: 'sos' });
  for (const client of clients) client.release();

  expect(result.ok).toBe(true);
});
