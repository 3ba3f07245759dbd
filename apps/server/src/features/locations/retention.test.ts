import { DAY_MS, HOUR_MS } from '@family-safety/contract/time';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { buildPosition } from '../../../test/factories';
import { createMarkedFamily } from '../../../test/marked-family';
import { findStoredMediaIds, findTablesContaining } from '../../../test/scan-storage';
import { createFamilyWithWatch, createZone, getDevice } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { listStoredPoints } from '../../../test/stored-points';
import { alerts } from '../alerts/alerts.tables';
import { archiveDevicePoints } from './archive.queries';
import { locationPoints } from './locations.tables';

test('a location older than 30 days is no longer the live location', async ({ server, family }) => {
  await family.watch.reportLocation();

  await server.clock.advance(30 * DAY_MS + 1);

  expect(await getDevice(family)).toMatchObject({ lastLocation: null });
});

test('retention deletes the points of day 31 and keeps those of day 30', async ({ server, family }) => {
  await family.watch.reportLocation({ lat: 10.31 });
  await server.clock.advance(DAY_MS);
  await family.watch.reportLocation({ lat: 10.3 });
  await server.clock.advance(30 * DAY_MS);

  await server.retention.runTasks();

  expect(await listStoredPoints(server, family.deviceId)).toMatchObject([{ lat: 10.3 }]);
});

test('retention deletes an archived hour when all of it is older than 30 days', async ({ server, family }) => {
  for (const lat of [1, 2, 3]) {
    await server.clock.advance(HOUR_MS);
    await family.watch.reportLocation({ lat });
  }
  await archiveDevicePoints(server.database, family.deviceId);
  await server.clock.advance(30 * DAY_MS - HOUR_MS);

  await server.retention.runTasks();

  expect(await listStoredPoints(server, family.deviceId)).toMatchObject([{ lat: 2 }, { lat: 3 }]);
});

test('retention deletes the alerts of day 31 and keeps those of day 30', async ({ server, family }) => {
  await createZone(family);
  for (const distanceM of [1000, 0]) await family.watch.reportLocation(buildPosition(distanceM));
  await server.clock.advance(DAY_MS);
  await family.watch.reportLocation(buildPosition(1000));
  await server.clock.advance(30 * DAY_MS);

  await server.retention.runTasks();

  expect(await server.database.select().from(alerts).where(eq(alerts.deviceId, family.deviceId))).toMatchObject([
    { type: 'zone_exit' },
  ]);
});

test('retention keeps chat, photos, health and points beyond a year', async ({ server }) => {
  const { deviceId, mediaIds } = await createMarkedFamily(server);
  await server.clock.advance(400 * DAY_MS);

  await server.retention.runTasks();

  expect(await findTablesContaining(server, [deviceId])).toEqual(
    expect.arrayContaining(['public.messages', 'public.photos', 'public.health_days', 'public.reward_entries']),
  );
  expect(await findStoredMediaIds(server, mediaIds)).toEqual(mediaIds);
});

test('retention deletes the points of every removed watch, and keeps those of the others', async ({ server }) => {
  const families = await Promise.all(Array.from({ length: 4 }, () => createFamilyWithWatch(server)));
  for (const { watch } of families) await watch.reportLocation();
  for (const { admin, devicePath } of families.slice(0, 2)) await admin.delete(devicePath);

  await server.retention.runTasks();

  const pointCounts = await Promise.all(
    families.map(({ deviceId }) => server.database.$count(locationPoints, eq(locationPoints.deviceId, deviceId))),
  );
  expect(pointCounts).toEqual([0, 0, 1, 1]);
});
