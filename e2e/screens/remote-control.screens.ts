import { COMMAND_TIMEOUT_MS } from '@family-safety/contract/commands';
import { ALL_WEEKDAYS, SECOND_MS } from '@family-safety/contract/time';
import { renderScene } from '@family-safety/dev-server/demo/render-scene';
import { powerOffWatch, sendCommand, takePhoto } from '@family-safety/server/test/remote-control';
import { addFamilyMember, createFamilyWithWatch, disconnectWatch } from '@family-safety/server/test/scenarios';
import { expect, type Page } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';

const PHOTOS_GLOB = '**/v1/devices/*/photos*';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

async function captureWhenVisible(page: Page, text: string, name: string) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await expect(page.getByLabel('Loading the photo')).toHaveCount(0);
  await captureScreen(page, name);
}

test('photos', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  await family.watch.reportLocation({ bat: 62 });
  const user = await addFamilyMember(server, family.admin);
  for (const placeId of [undefined, 'home', 'grandparent', 'school', 'park'] as const) {
    await takePhoto(family, { user, file: await renderScene(placeId) });
  }
  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}/remote-control` });
  await captureWhenVisible(page, 'See all photos', 'remote-control');

  await pressButton(page, 'See all photos');
  await captureWhenVisible(page, 'Photos are kept', 'remote-gallery');
  await pressButton(page, 'Requested by Grandma');
  await captureWhenVisible(page, 'Requested by Grandma', 'remote-viewer');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'remote-viewer-zoomed');
  await pressButton(page, 'Delete photo');
  await captureWhenVisible(page, 'Delete this photo?', 'remote-viewer-delete');
});

test('commands', async ({ server, openApp, advanceTime }) => {
  const family = await createFamilyWithWatch(server);
  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}/remote-control` });
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Ring watch');
  family.watch.client.answerCommand((await family.watch.takeCommand('ring')).id, false);
  await captureWhenVisible(page, "The watch couldn't ring", 'remote-failed-and-sent');

  await pressButton(page, 'Power off');
  await captureWhenVisible(page, 'Keep it on', 'remote-power-off');
  await pressButton(page, 'Keep it on');
  await powerOffWatch(family);
  await captureWhenVisible(page, 'must be switched on by hand', 'remote-powered-off');

  await family.watch.connect();
  await disconnectWatch(family);
  // Commands are ordered by `createdAt`.
  await advanceTime(SECOND_MS);
  await pressButton(page, 'Ring watch');
  await captureWhenVisible(page, 'Queued.', 'remote-queued');
  await advanceTime(COMMAND_TIMEOUT_MS);
  await captureWhenVisible(page, 'Expired.', 'remote-expired');
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'Offline · last updated', 'remote-phone-offline');
});

test('Find and the sound warning', async ({ server, openApp }) => {
  const { admin, watch, devicePath } = await createFamilyWithWatch(server);
  const page = await openApp({ user: await addFamilyMember(server, admin) });
  await pressButton(page, /^Find$/);
  await pressButton(page, 'Ring watch');
  watch.client.answerCommand((await watch.takeCommand('ring')).id, true);
  await captureWhenVisible(page, 'started ringing', 'remote-find');

  await admin.post(`${devicePath}/quiet-blocks`, { start: '00:00', end: '23:59', days: ALL_WEEKDAYS, enabled: true });
  await captureWhenVisible(page, 'Quiet hours are on', 'remote-find-quiet');
  await pressButton(page, /^Done$/);
  await pressButton(page, /Mai/);
  await pressButton(page, 'Remote control');
  await pressButton(page, 'Take photo');
  await captureWhenVisible(page, 'will make a sound', 'remote-sound-warning');
});

test('the gallery without photos', async ({ server, openApp }) => {
  const { admin, deviceId } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, path: `/devices/${deviceId}/photos` });
  await captureWhenVisible(page, 'No photos yet', 'remote-gallery-empty');

  await failRequests(page, PHOTOS_GLOB);
  await page.reload();
  await captureWhenVisible(page, "We couldn't load the photos", 'remote-gallery-error');

  await stallRequests(page, PHOTOS_GLOB);
  await page.reload();
  await expect(page.getByLabel('Loading photos')).toBeVisible();
  await captureScreen(page, 'remote-gallery-loading');
});

test('the watch', async ({ server, openWatch }) => {
  const family = await createFamilyWithWatch(server);
  const page = await openWatch(family.watch);

  await sendCommand(family, 'ring');
  await captureWhenVisible(page, 'Here I am!', 'remote-watch-ring');
  await sendCommand(family, 'photo');
  await captureWhenVisible(page, 'Your family took a photo', 'remote-watch-photo');
  await sendCommand(family, 'power_off');
  await captureWhenVisible(page, 'Powered off', 'remote-watch-off');
});
