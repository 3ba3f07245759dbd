import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect, type Page } from '@playwright/test';
import { test } from '../fixtures/app-test';

let appPage: Page;
let watchPage: Page;

test.beforeEach(async ({ server, openApp, openWatch }) => {
  const { admin, watch, deviceId } = await createFamilyWithWatch(server);
  watchPage = await openWatch(watch);
  appPage = await openApp({ user: admin, path: `/devices/${deviceId}/remote-control` });
});

test('a requested photo is shown on the watch and opens in the app', async ({ server }) => {
  // The notice on the watch expires after 4 s.
  await watchPage.clock.setFixedTime(server.clock.now());

  await appPage.getByRole('button', { name: 'Take photo' }).click();
  await expect(watchPage.getByText('Your family took a photo')).toBeVisible();

  await appPage.getByRole('button', { name: 'Requested by you' }).click();

  await expect(appPage.getByRole('dialog', { name: 'Photo' }).locator('img')).toHaveJSProperty('naturalWidth', 1200);
});

test('a powered-off watch blocks commands until it is switched on by hand', async () => {
  await appPage.getByRole('button', { name: 'Power off' }).click();
  await appPage.getByRole('button', { name: 'Power off the watch' }).click();
  await expect(appPage.getByRole('button', { name: 'Ring watch' })).toBeDisabled();

  await watchPage.getByRole('button', { name: 'Switch on' }).click();
  await appPage.getByRole('button', { name: 'Ring watch' }).click();

  await expect(watchPage.getByText('Here I am!')).toBeVisible();
});
