import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';
import { enterSignInCode, requestSignInCode } from '../fixtures/sign-in-steps';

test('deleting the account signs out, and the next sign-in opens Create or Join', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, path: '/settings' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();

  await requestSignInCode(page, admin.user.authId);
  await enterSignInCode(page, server.mailer.getLatestCode(admin.user.authId));

  await expect(page.getByRole('tab')).toHaveText(['Create', 'Join']);
});
