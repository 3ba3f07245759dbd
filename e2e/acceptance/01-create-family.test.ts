import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';
import { enterSignInCode, requestSignInCode } from '../fixtures/sign-in-steps';

test('a new user signs in, creates "Tran home" and sees "No watch yet"', async ({ server, openApp }) => {
  const page = await openApp();

  await requestSignInCode(page, 'linh@example.org');
  await enterSignInCode(page, server.mailer.getLatestCode('linh@example.org'));

  await expect(page.getByRole('tab')).toHaveText(['Create', 'Join']);

  await page.getByRole('textbox', { name: 'Family name' }).fill('Tran home');
  await page.getByRole('button', { name: 'Create family' }).click();

  await expect(page.getByRole('heading', { name: 'Tran home' })).toBeVisible();
  await expect(page.getByText('No watch yet')).toBeVisible();
});
