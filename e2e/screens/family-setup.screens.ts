import { signIn } from '@family-safety/server/test/test-user';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';

test('create a family', async ({ server, openApp }) => {
  const page = await openApp({ user: await signIn(server, 'linh@example.org') });
  const createButton = page.getByRole('button', { name: 'Create family' });
  await expect(createButton).toBeVisible();
  await captureScreen(page, 'family-setup-create');

  await createButton.click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await captureScreen(page, 'family-setup-create-invalid');

  await failRequests(page, '**/v1/family');
  await page.getByRole('textbox', { name: 'Family name' }).fill('Tran home');
  await createButton.click();
  await expect(page.getByText(/^Something went wrong/)).toBeVisible();
  await captureScreen(page, 'family-setup-create-failed');

  await stallRequests(page, '**/v1/family');
  await createButton.click();
  await captureScreen(page, 'family-setup-create-busy');
});

test('join a family', async ({ server, openApp }) => {
  const page = await openApp({ user: await signIn(server, 'minh@example.org') });
  await page.getByRole('tab', { name: 'Join' }).click();
  await captureScreen(page, 'family-setup-join');

  await page.getByRole('textbox', { name: 'Invite code' }).fill('K7M4QX');
  await page.getByRole('button', { name: 'Join family' }).click();
  await expect(page.getByText(/^That code isn't right/)).toBeVisible();
  await captureScreen(page, 'family-setup-join-rejected');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'family-setup-offline');
});

test('the account of a user without a family', async ({ server, openApp }) => {
  const page = await openApp({ user: await signIn(server, 'minh@example.org') });

  await page.getByRole('button', { name: 'Your account' }).click();
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeInViewport();
  await captureScreen(page, 'family-setup-account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'family-setup-delete-account');
});

test('family setup, loading', async ({ server, openApp }) => {
  const page = await openApp({
    user: await signIn(server),
    preparePage: (newPage) => stallRequests(newPage, '**/v1/me'),
  });

  await expect(page.getByRole('progressbar', { name: 'Loading your account' })).toBeVisible();
  await captureScreen(page, 'family-setup-loading');
});

test('family setup, error', async ({ server, openApp }) => {
  const page = await openApp({
    user: await signIn(server),
    preparePage: (newPage) => failRequests(newPage, '**/v1/me'),
  });

  await expect(page.getByText("We couldn't load your account")).toBeVisible();
  await captureScreen(page, 'family-setup-error');
});
