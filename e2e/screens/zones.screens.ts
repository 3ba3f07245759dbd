import { calculateDestination } from '@family-safety/contract/geometry';
import { addFamilyMember, createFamilyWithWatch, createZone } from '@family-safety/server/test/scenarios';
import type { TestServer } from '@family-safety/server/test/test-server';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';
import { createDemoZones, DEMO_POSITIONS } from '../fixtures/demo-zones';

const ZONES_GLOB = '**/v1/devices/*/zones';

async function createFamilyWithZones(server: TestServer) {
  const family = await createFamilyWithWatch(server);
  await createDemoZones(family);
  await family.watch.reportLocation(DEMO_POSITIONS.schoolGate);
  return { family, user: family.admin, path: `/devices/${family.deviceId}/zones` };
}

test('zone list', async ({ server, openApp }) => {
  const { family, user, path } = await createFamilyWithZones(server);
  const page = await openApp({ user, path });
  await expect(page.getByText('3 of 10')).toBeVisible();
  await captureScreen(page, 'zones-list');

  const names = [
    "Grandma's house",
    'Nguyễn Thị Minh Khai Community Library',
    'Pool',
    'Piano',
    'Market',
    'Dentist',
    'Judo',
  ];
  for (const [index, name] of names.entries()) {
    await createZone(family, { name, ...calculateDestination(DEMO_POSITIONS.home, 650, 60 + index * 40) });
  }
  await expect(page.getByText('10 of 10')).toBeVisible();
  await captureScreen(page, 'zones-limit');
});

test('zone list of a member', async ({ server, openApp }) => {
  const { user, path } = await createFamilyWithZones(server);
  const page = await openApp({ user: await addFamilyMember(server, user), path });
  await expect(page.getByText('3 of 10')).toBeVisible();
  await captureScreen(page, 'zones-member');

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'zones-offline');
});

test('zone list while loading', async ({ server, openApp }) => {
  const { user, path } = await createFamilyWithZones(server);
  const page = await openApp({ user, path, preparePage: (newPage) => stallRequests(newPage, ZONES_GLOB) });
  await expect(page.getByLabel('Loading safe zones')).toBeVisible();
  await captureScreen(page, 'zones-loading');
});

test('zone list after an error', async ({ server, openApp }) => {
  const { user, path } = await createFamilyWithZones(server);
  const page = await openApp({ user, path, preparePage: (newPage) => failRequests(newPage, ZONES_GLOB) });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'zones-error');
});

test('first zone of a child without a location', async ({ server, openApp }) => {
  const { admin, deviceId } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, path: `/devices/${deviceId}/zones` });
  await expect(page.getByText('No safe zones yet')).toBeVisible();
  await captureScreen(page, 'zones-empty');

  await page.getByRole('button', { name: 'Add a zone' }).click();
  await expect(page.getByRole('button', { name: 'Save zone' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'zone-editor-no-location');
});

test('new zone', async ({ server, openApp }) => {
  const { user, path } = await createFamilyWithZones(server);
  const page = await openApp({ user, path: `${path}/new` });
  const saveButton = page.getByRole('button', { name: 'Save zone' });
  await expect(saveButton).toBeVisible();
  await captureScreen(page, 'zone-editor-new');

  await page.getByLabel('Radius in metres').fill('50');
  await saveButton.click();
  await expect(page.getByText('Enter a name')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'zone-editor-invalid');

  await page.getByLabel('Zone name').fill('Swimming pool');
  await page.getByLabel('Radius in metres').fill('400');
  await page.getByRole('button', { name: 'Coordinates' }).click();
  await captureScreen(page, 'zone-editor-coordinates');

  await failRequests(page, ZONES_GLOB);
  await saveButton.click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'zone-editor-failed');
});

test('existing zone', async ({ server, openApp }) => {
  const { user, path } = await createFamilyWithZones(server);
  const page = await openApp({ user, path });
  await page.getByRole('button', { name: 'School, Mai is here' }).click();
  await expect(page.getByLabel('Zone pin')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'zone-editor');

  await page.getByRole('button', { name: 'Delete zone' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'zone-editor-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Icon, School' }).click();
  await expect(page.getByRole('radio', { name: 'Other' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'zone-editor-icon');

  await page.getByRole('radio', { name: 'Sport' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'zone-editor-discard');
});

test('zone with a paused arrival deadline', async ({ server, openApp }) => {
  const { family, user, path } = await createFamilyWithZones(server);
  await createZone(family, {
    name: 'Judo',
    icon: 'sport',
    days: [2, 4],
    arrivalDeadline: '16:30',
    arrivalPausedUntil: '2027-01-26',
  });
  const page = await openApp({ user, path: `${path}?withoutMap` });
  await expect(page.getByText('Not expected until 26 Jan')).toBeVisible();
  await captureScreen(page, 'zones-deadlines');

  await page.getByRole('button', { name: 'Judo' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'zone-editor-deadline');
});

test('zone with overnight hours and no day', async ({ server, openApp }) => {
  const { family, user, path } = await createFamilyWithZones(server);
  const zone = await createZone(family, {
    name: 'Sleepover',
    icon: 'family',
    days: [5],
    startTime: '21:00',
    endTime: '06:30',
  });
  const page = await openApp({ user, path: `${path}/${zone.id}` });
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByRole('button', { name: 'Save zone' }).click();
  await expect(page.getByText('Choose at least one day')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'zone-editor-schedule');
});

test('zones on a phone without a map', async ({ server, openApp }) => {
  const { user, path } = await createFamilyWithZones(server);
  const page = await openApp({ user, path: `${path}?withoutMap` });
  await expect(page.getByText('3 of 10')).toBeVisible();
  await captureScreen(page, 'zones-without-map');

  await page.getByRole('button', { name: 'Lotus Park' }).click();
  await expect(page.getByRole('button', { name: 'Save zone' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'zone-editor-without-map');
});
