import { addFamilyMember, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { addChildPhoto } from '../fixtures/bind-steps';
import { captureScreen } from '../fixtures/capture-screen';
import { createFamilyInTown } from '../fixtures/family-in-town';

test("the child's page", async ({ server, openApp }) => {
  const { admin, mai } = await createFamilyInTown(server);
  const page = await openApp({ user: admin, path: `/devices/${mai.deviceId}` });
  await expect(page.getByText('8 years old')).toBeVisible();
  await captureScreen(page, 'child');

  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await captureScreen(page, 'child-phone-offline');

  await page.getByText('IMEI', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'child-end');
});

test("the child's page, loading", async ({ server, openApp }) => {
  const { admin, deviceId } = await createFamilyWithWatch(server);
  const page = await openApp({
    user: admin,
    path: `/devices/${deviceId}`,
    preparePage: (newPage) => stallRequests(newPage, '**/v1/devices'),
  });

  await expect(page.getByRole('progressbar', { name: 'Loading the watch' })).toBeVisible();
  await captureScreen(page, 'child-loading');
});

test("the child's page, error", async ({ server, openApp }) => {
  const { admin, deviceId } = await createFamilyWithWatch(server);
  const page = await openApp({
    user: admin,
    path: `/devices/${deviceId}`,
    preparePage: (newPage) => failRequests(newPage, '**/v1/devices'),
  });

  await expect(page.getByText("We couldn't load this watch")).toBeVisible();
  await captureScreen(page, 'child-error');
});

test('a member in another time zone, and a removed watch', async ({ server, openApp }) => {
  const { admin, deviceId, devicePath } = await createFamilyWithWatch(server, {
    childName: 'Nguyễn Hoàng Bảo Ngọc Alexandria',
    simNumber: '+84901234567',
  });
  const user = await addFamilyMember(server, admin);
  const page = await openApp({ user, path: `/devices/${deviceId}`, timezoneId: 'Europe/London' });
  await expect(page.getByText('8 years old')).toBeVisible();
  await captureScreen(page, 'child-member');

  await admin.delete(devicePath);
  await expect(page.getByText("This watch isn't in your family")).toBeVisible();
  await captureScreen(page, 'child-removed');
});

test('editing the child', async ({ server, openApp }) => {
  const { admin, deviceId } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, path: `/devices/${deviceId}/edit` });
  const saveButton = page.getByRole('button', { name: 'Save' });
  await expect(saveButton).toBeVisible();
  await captureScreen(page, 'child-edit');

  await addChildPhoto(page);
  await page.getByRole('textbox', { name: 'SIM number' }).fill('090');
  await saveButton.click();
  await expect(page.getByText('Enter a full phone number')).toBeVisible();
  await captureScreen(page, 'child-edit-invalid');

  await failRequests(page, '**/photo');
  await page.getByRole('textbox', { name: 'SIM number' }).fill('+84 90 123 4567');
  await saveButton.click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'child-edit-failed');

  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByLabel('Search time zones').fill('Indochina');
  await page.getByRole('button', { name: 'Ho Chi Minh City, Vietnam, Indochina Time' }).click({ trial: true });
  await captureScreen(page, 'child-time-zone');

  await page.getByLabel('Search time zones').fill('Narnia');
  await expect(page.getByText('No time zone found')).toBeVisible();
  await captureScreen(page, 'child-time-zone-empty');
});
