import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@family-safety/contract/time';
import {
  bindWatch,
  createFamilyAdmin,
  createFamilyWithWatch,
  type FamilyWithWatch,
} from '@family-safety/server/test/scenarios';
import type { TestServer } from '@family-safety/server/test/test-server';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';
import { createDemoZones, DEMO_POSITIONS } from '../fixtures/demo-zones';

const ALERTS_GLOB = '**/v1/alerts{*,/*}';

/** `localTime` is in the watch's time zone. The server's clock starts at 2027-01-12T10:24 there. */
async function reportPosition(
  { watch }: FamilyWithWatch,
  localTime: string,
  positionName: keyof typeof DEMO_POSITIONS,
  batteryPct: number,
) {
  await watch.reportLocation({
    t: new Date(`${localTime}+07:00`).toISOString(),
    ...DEMO_POSITIONS[positionName],
    bat: batteryPct,
  });
}

async function createFamilyWithAlerts(server: TestServer) {
  const mai = await createFamilyWithWatch(server);
  const bao = await bindWatch(server, mai.admin, { childName: 'Bảo' });
  await createDemoZones(mai);
  await createDemoZones(bao);
  await server.clock.advance(DAY_MS);
  await reportPosition(mai, '2027-01-12T15:00', 'school', 52);
  await reportPosition(mai, '2027-01-12T16:05', 'wayToSchool', 48);
  await reportPosition(mai, '2027-01-12T16:26', 'park', 45);
  await reportPosition(mai, '2027-01-12T17:41', 'home', 39);
  await reportPosition(mai, '2027-01-13T07:20', 'wayToSchool', 81);
  await reportPosition(mai, '2027-01-13T07:32', 'schoolGate', 80);
  await mai.admin.post('/v1/alerts/read');
  await reportPosition(bao, '2027-01-13T10:00', 'wayToSchool', 66);
  await reportPosition(bao, '2027-01-13T10:19', 'park', 64);
  return mai;
}

test('alert list', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithAlerts(server);
  const page = await openApp({ user: admin, path: '/alerts' });
  await expect(page.getByText('Mai entered School')).toBeVisible();
  await captureScreen(page, 'alerts-list');

  await page.getByText('Mai entered School').click();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await captureScreen(page, 'alert-details');
});

test('filtered alert list on an offline phone in another time zone', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithAlerts(server);
  const page = await openApp({ user: admin, path: '/alerts', timezoneId: 'Europe/London' });
  await page.getByRole('tab', { name: 'Mai' }).click();
  await expect(page.getByText('Mai entered School')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'alerts-offline');
});

test('alert on a phone without a map', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithAlerts(server);
  const page = await openApp({ user: admin, path: '/alerts?withoutMap' });
  await page.getByText('Mai entered School').click();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'alert-without-map');
});

test('alert toast', async ({ server, openApp }) => {
  const { admin, watch, deviceId } = await createFamilyWithAlerts(server);
  const page = await openApp({ user: admin, path: `/devices/${deviceId}/zones` });
  await expect(page.getByText('3 of 10')).toBeVisible();
  await watch.reportLocation(DEMO_POSITIONS.wayToSchool);
  await expect(page.getByText('Mai left School')).toBeVisible();
  await captureScreen(page, 'alerts-toast');
});

test('alert list without alerts', async ({ server, openApp }) => {
  const admin = await createFamilyAdmin(server);
  const page = await openApp({ user: admin, path: '/alerts' });
  await expect(page.getByText('No watch yet')).toBeVisible();
  await captureScreen(page, 'alerts-no-watch');

  await bindWatch(server, admin);
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await captureScreen(page, 'alerts-empty');
});

test('missing alert', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, path: `/alerts/${randomUUID()}` });
  await expect(page.getByText('This alert is no longer here')).toBeVisible();
  await captureScreen(page, 'alert-missing');
});

for (const [name, path] of Object.entries({ alerts: '/alerts', alert: `/alerts/${randomUUID()}` })) {
  test(`${name} while loading`, async ({ server, openApp }) => {
    const { admin } = await createFamilyWithWatch(server);
    const page = await openApp({ user: admin, path, preparePage: (newPage) => stallRequests(newPage, ALERTS_GLOB) });
    await expect(page.getByRole('progressbar', { name: 'alert' })).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} after an error`, async ({ server, openApp }) => {
    const { admin } = await createFamilyWithWatch(server);
    const page = await openApp({ user: admin, path, preparePage: (newPage) => failRequests(newPage, ALERTS_GLOB) });
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
