import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@family-safety/contract/time';
import { advanceUptime } from '@family-safety/server/test/advance-uptime';
import { listAlerts } from '@family-safety/server/test/list-alerts';
import {
  addFamilyMember,
  bindWatch,
  createFamilyAdmin,
  createFamilyWithWatch,
  createZone,
  disconnectWatch,
  type FamilyWithWatch,
} from '@family-safety/server/test/scenarios';
import type { TestServer } from '@family-safety/server/test/test-server';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen, pauseClock, renderPausedPage } from '../fixtures/capture-screen';
import { createDemoZones, DEMO_POSITIONS } from '../fixtures/demo-zones';
import { createFamilyInTown } from '../fixtures/family-in-town';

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

async function createFamilyWithEveryAlertType(server: TestServer) {
  const { admin, mai, bao } = await createFamilyInTown(server);
  const grandma = await addFamilyMember(server, admin);
  await createZone(bao, { ...DEMO_POSITIONS.school, arrivalDeadline: '10:25' });
  await disconnectWatch(mai);
  await advanceUptime(server, 21 * MINUTE_MS);
  await mai.watch.connect();
  await mai.watch.client.send({ type: 'sos' });
  const [sosAlert] = await listAlerts(mai);
  await grandma.post(`/v1/alerts/${sosAlert?.id}/resolution`, { outcome: 'safe' });
  await admin.post('/v1/alerts/read');
  await advanceUptime(server, 4 * MINUTE_MS);
  await bao.watch.reportLocation({ ...DEMO_POSITIONS.school, bat: 12 });
  await mai.watch.client.send({ type: 'status', t: server.clock.now().toISOString(), worn: false });
  return admin;
}

test('every alert type', async ({ server, openApp }) => {
  const page = await openApp({ user: await createFamilyWithEveryAlertType(server), path: '/alerts' });
  await expect(page.getByText('Resolved by Grandma · safe')).toBeVisible();
  await expect(page.getByText('Back online after 21 min')).toBeVisible();
  await expect(page.getByText('should last until about')).toBeVisible();
  await captureScreen(page, 'alerts-every-type');

  await page.getByText("Bảo hasn't reached School").click();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await captureScreen(page, 'alert-arrival-missed');
});

test('alert without a location', async ({ server, openApp }) => {
  const { admin, watch } = await createFamilyWithWatch(server);
  await watch.client.send({ type: 'status', t: server.clock.now().toISOString(), bat: 9 });
  const page = await openApp({ user: admin, path: '/alerts' });
  await page.getByText("Mai's battery is low").click();
  await expect(page.getByText('No location for this alert')).toBeVisible();
  await captureScreen(page, 'alert-without-location');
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
  await pauseClock(page);
  await watch.reportLocation(DEMO_POSITIONS.wayToSchool);
  const toast = page.getByText('Mai left School');
  while (!(await toast.isVisible())) await renderPausedPage(page);
  await captureScreen(page, 'alerts-toast', renderPausedPage);
  await expect(toast).toBeVisible();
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
