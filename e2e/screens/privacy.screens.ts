import { EXPORT_FILE_NAME, EXPORT_PATH } from '@family-safety/contract/export';
import { addFamilyMember, createFamilyAdmin, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { signIn } from '@family-safety/server/test/test-user';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';

test('export', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, path: '/settings' });
  const exportRow = page.getByRole('button', { name: 'Export family data' });
  const downloadButton = page.getByRole('button', { name: 'Download', exact: true });
  await exportRow.click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'export');

  const [download] = await Promise.all([page.waitForEvent('download'), downloadButton.click()]);
  expect(download.suggestedFilename()).toBe(EXPORT_FILE_NAME);
  await captureScreen(page, 'export-ready');
  await page.getByRole('button', { name: 'Done' }).click();

  await failRequests(page, `**${EXPORT_PATH}`);
  await exportRow.click();
  await downloadButton.click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'export-failed');

  await stallRequests(page, `**${EXPORT_PATH}`);
  await downloadButton.click();
  await expect(page.getByText('Downloading…')).toBeVisible();
  await captureScreen(page, 'export-downloading');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await exportRow.click();
  await page.context().setOffline(true);
  await expect(page.getByText('Connect to export')).toBeVisible();
  await captureScreen(page, 'export-offline');
});

test('recovery from a render error', async ({ server, openApp }) => {
  const admin = await createFamilyAdmin(server);
  const page = await openApp({ user: admin, path: '/settings' });
  const exportRow = page.getByRole('button', { name: 'Export family data' });
  await exportRow.waitFor();
  // The export sheet formats a number while it renders.
  const numberFormat = await page.evaluateHandle(() => Intl.NumberFormat);
  await page.evaluate(() => void Object.assign(Intl, { NumberFormat: undefined }));
  await exportRow.click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'recovery');

  await numberFormat.evaluate((NumberFormat) => void Object.assign(Intl, { NumberFormat }));
  await page.getByRole('button', { name: 'Reload the app' }).click();
  await expect(page.getByText('Tran home').first()).toBeVisible();
});

test('web pages', async ({ server, openPage }) => {
  const owner = await signIn(server, 'linh@example.org');
  await owner.post('/v1/family', { name: 'Tran home' });
  await addFamilyMember(server, owner);
  const page = await openPage();
  await page.goto(server.url);
  await captureScreen(page, 'web-welcome');

  await page.goto(`${server.url}/join?code=K7M4QX`);
  await captureScreen(page, 'web-invitation');

  await page.getByRole('link', { name: 'Privacy' }).click();
  await expect(page.getByRole('heading', { name: 'In short' })).toBeVisible();
  await captureScreen(page, 'web-privacy');

  await page.getByRole('link', { name: 'delete your account here' }).click();
  await page.getByLabel('E-mail or phone number').fill('Linh@example.org');
  await captureScreen(page, 'web-delete-account');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('123');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByLabel('6-digit code').fill(server.mailer.getLatestCode('linh@example.org'));
  await captureScreen(page, 'web-delete-account-code');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Hand it to Grandma').check();
  await captureScreen(page, 'web-delete-account-confirmation');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await captureScreen(page, 'web-delete-account-done');
});
