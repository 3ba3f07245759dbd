import { INVITE_CODE_LIFETIME_MS, MAX_MEMBERS_PER_FAMILY } from '@family-safety/contract/family';
import { addFamilyMember } from '@family-safety/server/test/scenarios';
import type { TestServer } from '@family-safety/server/test/test-server';
import { signIn } from '@family-safety/server/test/test-user';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';

/** The e-mail address is on these screens, so it is fixed instead of generated. */
async function createAdmin(server: TestServer) {
  const admin = await signIn(server, 'linh@example.org');
  await admin.post('/v1/family', { name: 'Tran home' });
  return admin;
}

test('settings of an admin', async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  await addFamilyMember(server, admin);
  const page = await openApp({ user: admin, path: '/settings' });
  await expect(page.getByText('Grandma')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await page.getByRole('button', { name: 'Invite someone' }).click();
  await expect(page.getByText(/^Expires/)).toBeVisible();
  await captureScreen(page, 'settings-invite');

  await page.getByRole('button', { name: 'Renew' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'settings-renew-invite');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await page.getByRole('alert').filter({ hasText: 'Offline' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Stay signed in' })).toBeInViewport();
  await captureScreen(page, 'settings-sign-out');

  await page.getByRole('button', { name: 'Sign out of this phone' }).click();
  await expect(page.getByText("Your sign-out hasn't reached the server")).toBeVisible();
  await captureScreen(page, 'sign-in-pending-sign-out');
});

test('settings when someone joins', async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  const page = await openApp({ user: admin, path: '/settings' });
  await expect(page.getByText('Just you')).toBeVisible();
  await captureScreen(page, 'settings-single-member');

  await addFamilyMember(server, admin);
  await expect(page.getByText('Grandma joined your family')).toBeVisible();
  await captureScreen(page, 'settings-member-joined');
});

test('settings of a member with a long name', async ({ server, openApp }) => {
  const member = await addFamilyMember(server, await createAdmin(server), 'Bà ngoại Nguyễn Thị Phương Thảo Hương');
  const page = await openApp({ user: member, path: '/settings' });

  await expect(page.getByText('Owner and admin')).toBeVisible();
  await captureScreen(page, 'settings-member');
});

test('settings with an expired invite code', async ({ server, openApp, advanceTime }) => {
  const admin = await createAdmin(server);
  await advanceTime(INVITE_CODE_LIFETIME_MS);
  const page = await openApp({ user: admin, path: '/settings/invite' });

  await expect(page.getByText('Your invite code has expired')).toBeVisible();
  await captureScreen(page, 'settings-invite-expired');
});

test('settings of a full family', async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  await Promise.all(Array.from({ length: MAX_MEMBERS_PER_FAMILY - 1 }, () => addFamilyMember(server, admin)));
  const page = await openApp({ user: admin, path: '/settings/invite' });

  await expect(page.getByText('Your family is full')).toBeVisible();
  await captureScreen(page, 'settings-invite-full');
});

test('settings, loading', async ({ server, openApp }) => {
  const page = await openApp({
    user: await createAdmin(server),
    path: '/settings',
    preparePage: (newPage) => stallRequests(newPage, '**/v1/me'),
  });

  await expect(page.getByRole('progressbar', { name: 'Loading your profile' })).toBeVisible();
  await captureScreen(page, 'settings-loading');
});

test('settings, error', async ({ server, openApp }) => {
  const page = await openApp({
    user: await createAdmin(server),
    path: '/settings',
    preparePage: (newPage) => failRequests(newPage, '**/v1/me'),
  });

  await expect(page.getByText("We couldn't load your settings")).toBeVisible();
  await captureScreen(page, 'settings-error');
});

test('profile', async ({ server, openApp }) => {
  const page = await openApp({ user: await createAdmin(server), path: '/settings/profile' });
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
  await captureScreen(page, 'settings-profile');

  await failRequests(page, '**/v1/me');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/^Something went wrong/)).toBeVisible();
  await captureScreen(page, 'settings-profile-failed');
});

test('phone alias', async ({ server, openApp }) => {
  const page = await openApp({ user: await createAdmin(server), path: '/settings' });
  await page.getByRole('button', { name: 'Phone number' }).click();
  const phoneInput = page.getByRole('textbox', { name: 'Your number' });
  await expect(phoneInput).toBeVisible();
  await captureScreen(page, 'settings-phone-add');

  await phoneInput.fill('090');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/^Enter a full phone number/)).toBeVisible();
  await captureScreen(page, 'settings-phone-invalid');

  await phoneInput.fill('+84 90 123 4567');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Phone number, \+84/ }).click();
  await expect(page.getByRole('button', { name: 'Remove number' })).toBeVisible();
  await captureScreen(page, 'settings-phone-change');

  await page.getByRole('button', { name: 'Remove number' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'settings-phone-remove');
});

test('signed-in phones', async ({ server, openApp }) => {
  const user = await signIn(server, 'linh@example.org', 'iPhone');
  await user.post('/v1/family', { name: 'Tran home' });
  await signIn(server, 'linh@example.org', 'Pixel 8');
  const page = await openApp({ user, path: '/settings/sessions' });
  await expect(page.getByText('Pixel 8')).toBeVisible();
  await captureScreen(page, 'settings-sessions');

  await page.getByRole('button', { name: 'Sign out Pixel 8' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'settings-sessions-confirm');

  await page.getByRole('button', { name: 'Sign out that phone' }).click();
  await expect(page.getByText("You aren't signed in anywhere else")).toBeVisible();
  await captureScreen(page, 'settings-sessions-single');
});

test('family name, privacy and credits', async ({ server, openApp }) => {
  const page = await openApp({ user: await createAdmin(server), path: '/settings' });

  for (const { rowName, heading, screenName } of [
    { rowName: 'Rename family', heading: 'Name your family', screenName: 'settings-family-name' },
    { rowName: 'Privacy', heading: 'For your family only', screenName: 'settings-privacy' },
    { rowName: 'Credits', heading: 'With thanks', screenName: 'settings-credits' },
  ]) {
    await page.getByRole('button', { name: rowName }).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, screenName);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
