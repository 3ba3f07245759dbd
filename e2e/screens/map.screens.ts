import { LOCATE_TIMEOUT_MS } from '@family-safety/contract/commands';
import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { bindWatch, createFamilyAdmin, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { pressSos } from '@family-safety/server/test/sos';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';
import { createFamilyInTown } from '../fixtures/family-in-town';

const STREET_NEAR_SCHOOL = { lat: 10.7657, lng: 106.6981 };

test('live map', async ({ server, openApp }) => {
  const { admin, bao } = await createFamilyInTown(server);
  await bao.watch.reportLocation({ ...STREET_NEAR_SCHOOL, src: 'cell', acc: 450, bat: 14 });
  const page = await openApp({ user: admin, path: '/map' });
  await expect(page.getByLabel("Mai's location")).toBeVisible();
  await captureScreen(page, 'map-live');

  await page.getByLabel("Bảo's location").click();
  await expect(page.getByText('Mobile network · within 450 m')).toBeVisible();
  await captureScreen(page, 'map-low-accuracy');

  await page
    .getByRole('heading', { name: 'Bảo is near' })
    .dragTo(page.getByRole('tab', { name: 'Map' }), { steps: 10 });
  await expect(page.getByRole('button', { name: 'Refresh location' })).not.toBeInViewport();
  await captureScreen(page, 'map-collapsed');
});

test('refreshing the location', async ({ server, openApp }) => {
  const { admin, mai } = await createFamilyInTown(server);
  const page = await openApp({ user: admin, path: '/map' });
  const refreshButton = page.getByRole('button', { name: 'Refresh location' });
  // A click before the sheet is in position would scroll its `overflow: hidden` container.
  await expect(refreshButton).toBeInViewport({ ratio: 1 });

  await refreshButton.click();
  await expect(page.getByText('The watch is finding its location')).toBeVisible();
  await captureScreen(page, 'map-refresh-sent');

  mai.watch.client.answerCommand((await mai.watch.takeCommand('locate')).id, false);
  await expect(page.getByText("The watch couldn't find its location")).toBeVisible();
  await captureScreen(page, 'map-refresh-failed');

  await refreshButton.click();
  mai.watch.client.answerCommand((await mai.watch.takeCommand('locate')).id, true);
  await mai.watch.reportLocation(STREET_NEAR_SCHOOL);
  await expect(page.getByText('Location updated')).toBeVisible();
  await captureScreen(page, 'map-refresh-done');
});

test('an offline watch', async ({ server, openApp, advanceTime }) => {
  const { admin, mai } = await createFamilyInTown(server);
  mai.watch.client.disconnect();
  await server.clock.advance(18 * MINUTE_MS);
  const page = await openApp({ user: admin, path: '/map' });
  await expect(page.getByLabel("Mai's location")).toContainText('min ago');
  await captureScreen(page, 'map-old-location');

  await page.getByRole('button', { name: 'Refresh location' }).click();
  await expect(page.getByText('Waiting to reach the watch')).toBeVisible();
  await captureScreen(page, 'map-refresh-queued');

  await advanceTime(LOCATE_TIMEOUT_MS);
  await expect(page.getByText('Watch did not answer')).toBeVisible();
  await captureScreen(page, 'map-refresh-unanswered');
});

test('an offline phone', async ({ server, openApp }) => {
  const { admin, watch } = await createFamilyWithWatch(server, { childName: 'Alexandria-Josephine' });
  await watch.reportLocation();
  const page = await openApp({ user: admin, path: '/map' });
  await expect(page.getByLabel('Live map')).toHaveAttribute('data-map-state', 'idle');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline · last updated')).toBeVisible();
  await captureScreen(page, 'map-offline');
});

test('a location of unknown accuracy, among four children', async ({ server, openApp }) => {
  const { admin, mai } = await createFamilyInTown(server);
  for (const childName of ['Lan', 'Tuấn']) await bindWatch(server, admin, { childName });
  await server.clock.advance(SECOND_MS);
  const sos = await pressSos(mai, STREET_NEAR_SCHOOL);
  await admin.post(`/v1/alerts/${sos.id}/resolution`, { outcome: 'safe' });
  const page = await openApp({ user: admin, path: '/map' });
  await expect(page.getByText('Accuracy unknown')).toBeVisible();
  await captureScreen(page, 'map-unknown-accuracy');
});

test('no location yet', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server);
  await bindWatch(server, admin, { childName: 'Bảo' });
  const page = await openApp({ user: admin, path: '/map' });
  await expect(page.getByRole('heading', { name: 'No location for' })).toBeVisible();
  await captureScreen(page, 'map-no-location');
});

test('no map available', async ({ server, openApp }) => {
  const { admin, watch } = await createFamilyWithWatch(server);
  await watch.reportLocation();
  const page = await openApp({ user: admin, path: '/map?withoutMap' });
  await expect(page.getByText("can't show a map")).toBeVisible();
  await captureScreen(page, 'map-unavailable');
});

test('no watch', async ({ server, openApp }) => {
  const page = await openApp({ user: await createFamilyAdmin(server), path: '/map' });
  await expect(page.getByRole('heading', { name: 'No watch yet' })).toBeVisible();
  await captureScreen(page, 'map-no-watch');
});

test('loading', async ({ server, openApp }) => {
  const user = await createFamilyAdmin(server);
  const page = await openApp({ user, path: '/map', preparePage: (page) => stallRequests(page, '**/v1/devices') });
  await expect(page.getByLabel('Loading the map')).toBeVisible();
  await captureScreen(page, 'map-loading');
});

test('error', async ({ server, openApp }) => {
  const user = await createFamilyAdmin(server);
  const page = await openApp({ user, path: '/map', preparePage: (page) => failRequests(page, '**/v1/devices') });
  await expect(page.getByText("We couldn't load the map")).toBeVisible();
  await captureScreen(page, 'map-error');
});
