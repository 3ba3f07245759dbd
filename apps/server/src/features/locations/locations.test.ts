import { addMilliseconds, DAY_MS, MINUTE_MS } from '@family-safety/contract/time';
import { expect } from 'vitest';
import { createFamilyWithWatch, getDevice } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { listStoredPoints } from '../../../test/stored-points';
import type { TestServer } from '../../../test/test-server';

function buildTimestamp(server: TestServer, offsetMs: number) {
  return addMilliseconds(server.clock.now(), offsetMs).toISOString();
}

test("a report reaches the family's socket with its address", async ({ family }) => {
  const socket = await family.admin.openSocket();

  await family.watch.reportLocation({ lat: 10.771, lng: 106.702, acc: 25, src: 'wifi', bat: 41 });

  const { device } = await socket.takeEvent('device_updated', (event) => event.device.lastLocation !== null);
  expect(device).toMatchObject({
    batteryPct: 41,
    lastLocation: { lat: 10.771, lng: 106.702, accuracyM: 25, source: 'wifi', address: 'Near Lotus Town' },
  });
});

test('a location far from every town has no address', async ({ family }) => {
  await family.watch.reportLocation({ lat: 0, lng: -140 });

  expect(await getDevice(family)).toMatchObject({ lastLocation: { lng: -140, address: null } });
});

test('a report without a battery level keeps the last known level', async ({ family }) => {
  await family.watch.reportLocation({ bat: 41 });

  await family.watch.reportLocation({ bat: undefined });

  expect(await getDevice(family)).toMatchObject({ batteryPct: 41 });
});

test('a late point joins the history', async ({ server, family }) => {
  await family.watch.reportLocation({ lat: 10.77 });

  await family.watch.reportLocation({ lat: 10.5, t: buildTimestamp(server, -MINUTE_MS) });

  expect(await listStoredPoints(server, family.deviceId)).toMatchObject([{ lat: 10.5 }, { lat: 10.77 }]);
});

test('a late point changes neither the live location nor the battery level', async ({ server, family }) => {
  await family.watch.reportLocation({ lat: 10.77, bat: 41 });

  await family.watch.reportLocation({ lat: 10.5, bat: 90, t: buildTimestamp(server, -MINUTE_MS) });

  expect(await getDevice(family)).toMatchObject({ batteryPct: 41, lastLocation: { lat: 10.77 } });
});

test('a second point with the same time changes nothing', async ({ server, family }) => {
  const t = buildTimestamp(server, 0);

  await Promise.all([10.77, 10.5].map((lat) => family.watch.reportLocation({ t, lat })));

  expect(await listStoredPoints(server, family.deviceId)).toMatchObject([{ lat: 10.77 }]);
});

test.for([
  [2 * MINUTE_MS, undefined],
  [2 * MINUTE_MS + 1, 'location_in_future'],
  [-30 * DAY_MS, undefined],
  [-30 * DAY_MS - 1, 'location_too_old'],
] as const)('a point %d ms from now gets the error %s', async ([offsetMs, expectedError], { server, family }) => {
  const result = await family.watch.reportLocation({ t: buildTimestamp(server, offsetMs) });

  expect(result.error).toBe(expectedError);
});

test.for([
  { lat: 0, lng: 0 },
  { lat: 90.1 },
  { lng: -180.1 },
  { acc: -1 },
  { acc: 1e12 },
  { bat: 101 },
  { t: '2027-02-30T00:00:00Z' },
  { t: '2027-01-12 10:00' },
])('a report with %o is refused', async (invalidFields, { family }) => {
  expect(await family.watch.reportLocation(invalidFields)).toMatchObject({ ok: false, error: 'invalid_input' });
});

test("one watch's invalid reports do not affect another watch's", async ({ server, family }) => {
  const otherFamily = await createFamilyWithWatch(server);

  const reports = Array.from({ length: 300 }, () => [
    otherFamily.watch.reportLocation({ acc: 1e12 }),
    family.watch.reportLocation(),
  ]);
  await Promise.all(reports.flat());

  expect(await listStoredPoints(server, family.deviceId)).toHaveLength(300);
});

test('a backlog that a restart interrupts is stored completely and once', async ({ server, family }) => {
  const results = Array.from({ length: 1000 }, () => family.watch.reportLocation());
  await results[0];

  await server.restart();
  await Promise.all(results);

  expect(await listStoredPoints(server, family.deviceId)).toHaveLength(1000);
});
