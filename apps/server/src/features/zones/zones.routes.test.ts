import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildPosition, buildZoneInput } from '../../../test/factories';
import { createFamilyWithWatch, createZone, getDevice } from '../../../test/scenarios';
import { test } from '../../../test/server-test';

test('a zone without a schedule is active all day on every day', async ({ family }) => {
  const zone = await createZone(family);

  expect(zone).toMatchObject({ days: [0, 1, 2, 3, 4, 5, 6], startTime: null, endTime: null });
});

test('zones are listed in order of creation', async ({ family }) => {
  for (const name of ['Home', 'School', 'Park']) await createZone(family, { name });

  expect(await family.admin.list(`${family.devicePath}/zones`)).toMatchObject([
    { name: 'Home' },
    { name: 'School' },
    { name: 'Park' },
  ]);
});

test.for([50, 99, 2001, 150.5])('a radius of %d m is refused with the allowed range', async (radiusM, { family }) => {
  const response = await family.admin.request('POST', `${family.devicePath}/zones`, buildZoneInput({ radiusM }));

  expect(response).toMatchObject({
    status: 400,
    body: { error: { message: `Invalid radiusM: Choose a radius of 100–2,000 m; received ${radiusM}` } },
  });
});

test('concurrent requests create no more than 10 zones', async ({ family }) => {
  const requests = Array.from({ length: 13 }, () =>
    family.admin.request('POST', `${family.devicePath}/zones`, buildZoneInput()),
  );

  const responses = await Promise.all(requests);

  expect(responses.filter((response) => response.errorCode === 'zone_limit_reached')).toHaveLength(3);
});

test('a second creation with the same id replaces the zone', async ({ family }) => {
  const id = randomUUID();
  await createZone(family, { id, name: 'School' });

  await createZone(family, { id, name: 'Academy' });

  expect(await family.admin.list(`${family.devicePath}/zones`)).toMatchObject([{ id, name: 'Academy' }]);
});

test("the id of another watch's zone is refused", async ({ server, family }) => {
  const { id } = await createZone(await createFamilyWithWatch(server));

  const response = await family.admin.request('POST', `${family.devicePath}/zones`, buildZoneInput({ id }));

  expect(response.errorCode).toBe('id_conflict');
});

test('an update keeps the fields that it does not name', async ({ family }) => {
  const zone = await createZone(family, { icon: 'school', days: [1, 2], startTime: '07:00', endTime: '17:00' });

  const updatedZone = await family.admin.patch(`${family.devicePath}/zones/${zone.id}`, { name: 'New school' });

  expect(updatedZone).toEqual({ ...zone, name: 'New school' });
});

test('an update that leaves a start time without an end time is refused', async ({ family }) => {
  const zone = await createZone(family, { startTime: '07:00', endTime: '17:00' });

  const response = await family.admin.request('PATCH', `${family.devicePath}/zones/${zone.id}`, { endTime: null });

  expect(response.errorCode).toBe('invalid_input');
});

test('renaming a zone keeps the time of entry', async ({ family }) => {
  const zone = await createZone(family);
  for (const distanceM of [1000, 0]) await family.watch.reportLocation(buildPosition(distanceM));

  await family.admin.patch(`${family.devicePath}/zones/${zone.id}`, { name: 'New school' });

  const device = await getDevice(family);
  expect(device.currentZone).toMatchObject({ name: 'New school', enteredAt: device.lastLocation?.recordedAt });
});

test("a change to a zone reaches the family's sockets", async ({ family }) => {
  const socket = await family.admin.openSocket();

  await createZone(family);

  expect(await socket.takeEvent('zones_updated')).toMatchObject({ deviceId: family.deviceId });
});
