import { addFamilyMember, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { addSettingsItem, answerCurrentSettings } from '@family-safety/server/test/watch-settings';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';
import { addDemoSettings } from '../fixtures/demo-settings';

const SETTINGS_GLOB = '**/v1/devices/*/settings';

test('contact list and editor', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  await answerCurrentSettings(family);
  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}/contacts` });
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await captureScreen(page, 'contacts-empty');

  await page.getByRole('button', { name: 'Add a contact' }).click();
  await page.getByRole('button', { name: 'Save contact' }).click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await captureScreen(page, 'contacts-new-invalid');
  await page.getByRole('button', { name: 'Back' }).click();

  await addDemoSettings(family);
  await expect(page.getByText('6 of 20')).toBeVisible();
  await answerCurrentSettings(family);
  await expect(page.getByText('All settings are on the watch')).toBeVisible();
  await captureScreen(page, 'contacts-list');

  await page.getByRole('button', { name: 'Change who is first' }).click();
  await page.getByRole('radio', { name: 'Minh' }).click();
  await captureScreen(page, 'contacts-sos-order');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Thảo' }).click();
  await page.getByRole('switch', { name: 'SOS contact' }).click();
  await captureScreen(page, 'contacts-sos-limit');

  await page.getByRole('button', { name: 'Delete contact' }).click();
  await captureScreen(page, 'contacts-delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('5 of 20')).toBeVisible();

  for (let contactCount = 5; contactCount < 20; contactCount += 1) {
    await addSettingsItem(family, 'contacts', {
      name: 'Nguyễn Thị Minh Khai Featherstonehaugh',
      relation: 'Neighbour',
    });
  }
  await answerCurrentSettings(family, { ok: false });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'contacts-limit-refused');
});

test('a first SOS contact that displaces another from a full watch', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  const names = ['Linh', 'Grandma', 'Grandpa', 'Hoa', 'Thảo', 'Nam', 'An', 'Bình', 'Chi', 'Ms Lan', 'Minh'];
  for (const [index, name] of names.entries()) {
    await addSettingsItem(family, 'contacts', { name, phone: `+849012345${10 + index}`, isSos: index % 10 === 0 });
  }
  // A replacement keeps the contacts of the former watch, although a SeTracker watch holds only 10.
  await server.database.$client.query("UPDATE devices SET protocol = 'setracker'");
  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}/contacts` });

  await page.getByRole('button', { name: 'Change who is first' }).click();
  await page.getByRole('radio', { name: 'Minh' }).click();

  await expect(page.getByText('Ms Lan will no longer fit')).toBeVisible();
  await captureScreen(page, 'contacts-sos-order-full');
});

test('contacts of an offline member', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  await addSettingsItem(family, 'contacts', { name: 'Nguyễn Thị Minh Khai Featherstonehaugh' });
  await answerCurrentSettings(family);
  const page = await openApp({
    user: await addFamilyMember(server, family.admin),
    path: `/devices/${family.deviceId}/contacts`,
  });
  await expect(page.getByText('No SOS contact yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await captureScreen(page, 'contacts-member-offline');
});

test('contacts while loading, and after an error', async ({ server, openApp }) => {
  const { admin, deviceId } = await createFamilyWithWatch(server);
  const page = await openApp({
    user: admin,
    path: `/devices/${deviceId}/contacts`,
    preparePage: (newPage) => stallRequests(newPage, SETTINGS_GLOB),
  });
  await expect(page.getByLabel("Loading the watch's settings")).toBeVisible();
  await captureScreen(page, 'contacts-loading');

  await failRequests(page, SETTINGS_GLOB);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'contacts-error');
});
