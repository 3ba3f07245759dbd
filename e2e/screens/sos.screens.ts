import type { Device } from '@family-safety/contract/devices';
import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import {
  addFamilyMember,
  bindWatch,
  createFamilyWithWatch,
  disconnectWatch,
} from '@family-safety/server/test/scenarios';
import { startSecretlessGateway } from '@family-safety/server/test/secretless-watch';
import { pressSos } from '@family-safety/server/test/sos';
import { addSettingsItem } from '@family-safety/server/test/watch-settings';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';
import { test as setrackerTest, SIM_NUMBER } from '../fixtures/setracker-app-test';

const POSITION = { lat: 10.77297, lng: 106.70038, acc: 20, src: 'gps' } as const;
const SETRACKER_IMEI = '861247000000175';
const SOS_GLOB = '**/v1/{sos,alerts}/**';

test('an SOS from the press to its resolution', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  const member = await addFamilyMember(server, family.admin);
  await family.watch.reportLocation({ ...POSITION, bat: 41 });
  const alert = await pressSos(family, POSITION);
  await member.post(`/v1/alerts/${alert.id}/openings`, {});
  const page = await openApp({ user: family.admin, path: '/alerts' });
  await expect(page.getByText('Grandma has seen this')).toBeVisible();
  await captureScreen(page, 'sos-card');

  await member.post(`/v1/alerts/${alert.id}/responses`);
  await page.getByRole('button', { name: "I'm on it" }).click();
  await expect(page.getByRole('alertdialog').getByText("You're on it")).toBeVisible();
  await captureScreen(page, 'sos-responding');

  await page.getByRole('button', { name: 'Call Mai' }).click();
  await expect(page.getByText('Ringing the watch…')).toBeVisible();
  await captureScreen(page, 'sos-call');
  await page.getByRole('dialog').getByRole('button', { name: 'Open the SOS from Mai' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'sos-call-minimized');
  await page.getByRole('button', { name: 'Return to the call with Mai' }).click();
  await page.getByRole('button', { name: 'End', exact: true }).click();

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'sos-banner');

  await page.getByRole('button', { name: 'Open the SOS from Mai' }).click();
  await page.getByRole('button', { name: 'Resolve' }).click();
  await captureScreen(page, 'sos-outcome');

  await page.getByRole('button', { name: 'Mai is safe' }).click();
  await expect(page.getByRole('heading', { name: 'Mai is safe' })).toBeVisible();
  await captureScreen(page, 'sos-resolved');
});

test('two children, one without a location and one with an old one', async ({ server, openApp }) => {
  const mai = await createFamilyWithWatch(server);
  const sibling = await bindWatch(server, mai.admin, { childName: 'Maximilian-Alexander' });
  await addFamilyMember(server, mai.admin);
  const t = new Date(server.clock.now().getTime() - 18 * MINUTE_MS).toISOString();
  await sibling.watch.reportLocation({ ...POSITION, t, bat: 19 });
  for (const child of [mai, sibling]) await pressSos(child);
  await disconnectWatch(sibling);
  const page = await openApp({ user: mai.admin, path: '/alerts' });
  await expect(page.getByText('No location yet')).toBeVisible();
  await captureScreen(page, 'sos-no-location');

  await page.getByRole('button', { name: 'Maximilian-Alexander needs help too' }).click();
  await expect(page.getByText('The watch is offline')).toBeVisible();
  await captureScreen(page, 'sos-old-location');
});

test('an SOS over the map, and on an offline phone', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  await pressSos(family, { lat: POSITION.lat, lng: POSITION.lng });
  const page = await openApp({ user: family.admin, path: '/map' });
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'sos-banner-map');

  await page.getByRole('button', { name: 'Open the SOS from Mai' }).click();
  await expect(page.getByLabel('Mai on the SOS map')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline, so this can't update")).toBeVisible();
  await captureScreen(page, 'sos-offline');
});

test('an SOS on a phone without a map', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  await family.watch.reportLocation({ ...POSITION, bat: 41 });
  await pressSos(family, POSITION);

  const page = await openApp({ user: family.admin, path: '/alerts?withoutMap' });
  await expect(page.getByText('10.77297, 106.70038')).toBeVisible();
  await captureScreen(page, 'sos-without-map');
});

test('the notification of an SOS that does not load', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  const alert = await pressSos(family, POSITION);

  const page = await openApp({
    user: family.admin,
    path: `/sos/${alert.id}?deviceId=${family.deviceId}`,
    preparePage: (newPage) => stallRequests(newPage, SOS_GLOB),
  });
  await expect(page.getByRole('heading', { name: 'SOS from Mai' })).toBeVisible();
  await captureScreen(page, 'sos-loading');

  await failRequests(page, SOS_GLOB);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'sos-error');
});

setrackerTest('an SOS from a watch that may reject the call', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server, { simNumber: SIM_NUMBER });
  const grandma = await addFamilyMember(server, family.admin);
  await addSettingsItem(family, 'contacts', { name: 'Mum', phone: '+84901234561' });
  await addSettingsItem(family, 'contacts', { name: 'Dad', phone: '+84901234562' });
  await pressSos(family, POSITION);
  const replacement = { imei: SETRACKER_IMEI, protocol: 'setracker' };
  const request = await family.admin.post<Device>(`${family.devicePath}/replacements`, replacement);
  const gateway = await startSecretlessGateway(server);
  const { code } = await (await gateway.connectWatch(SETRACKER_IMEI)).takeBindCommand();
  await family.admin.post(`/v1/devices/${request.id}/bind-code`, { code });

  const page = await openApp({ user: grandma, path: '/alerts' });
  await expect(page.getByText('The watch may only take calls from Mum or Dad.')).toBeVisible();
  await captureScreen(page, 'sos-dial-warning');

  await page.getByRole('button', { name: 'Send a message' }).click();
  await expect(page.getByRole('button', { name: 'On my way' })).toBeVisible();
  await captureScreen(page, 'sos-dial-warning-empty-chat');

  await page.getByRole('button', { name: 'On my way' }).click();
  await expect(page.getByText('read receipts')).toBeVisible();
  await captureScreen(page, 'sos-dial-warning-chat');
  await gateway.stop();
});

test('an SOS on the simulated watch', async ({ server, openWatch, advanceTime }) => {
  const { admin, watch, devicePath } = await createFamilyWithWatch(server);
  await admin.post(`${devicePath}/contacts`, { name: 'Mum', phone: '+84901234567', relation: 'Mother', isSos: true });
  const page = await openWatch(watch);
  await page.getByRole('button', { name: 'Press SOS' }).click();
  await expect(page.getByText('SOS sent to your family')).toBeVisible();
  await page.getByRole('region', { name: 'Watch face' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'watch-sos-sent');

  await page.getByRole('button', { name: 'Lose connection' }).click();
  await page.getByRole('button', { name: 'Press SOS' }).click();
  await advanceTime(30 * SECOND_MS);
  await page.getByText('Calling Mum…').scrollIntoViewIfNeeded();
  await captureScreen(page, 'watch-sos-dialing');
});
