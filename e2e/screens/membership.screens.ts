import { addFamilyMember, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { addSettingsItem } from '@family-safety/server/test/watch-settings';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';

test('promoting and removing a member', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  const member = await addFamilyMember(server, family.admin, 'Hoa');
  await member.patch('/v1/me', { phone: '+84901234567' });
  await addSettingsItem(family, 'contacts', { name: 'Hoa', phone: '+84901234567', isSos: true });
  const page = await openApp({ user: family.admin, path: '/settings' });

  await page.getByRole('button', { name: 'Hoa, Member' }).click();
  await expect(page.getByText("Can't receive alerts")).toBeVisible();
  await captureScreen(page, 'membership-member');

  await page.getByRole('button', { name: 'Make admin' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'membership-promote');

  await page.getByRole('button', { name: 'Change role' }).click();
  await page.getByRole('button', { name: 'Remove from family' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page, 'membership-remove');

  await page.getByRole('button', { name: 'Remove now' }).click();
  await expect(page.getByText('Just you')).toBeVisible();
  await expect.poll(() => family.admin.list(`${family.devicePath}/contacts`)).toEqual([]);
});

test('leaving and deleting as the owner', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server);
  await addFamilyMember(server, admin);
  const page = await openApp({ user: admin, path: '/settings' });

  await page.getByRole('button', { name: 'Leave family' }).click();
  await expect(page.getByRole('radio', { name: 'Grandma' })).toBeVisible();
  await captureScreen(page, 'membership-leave');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('radio', { name: 'Grandma' }).click();
  await captureScreen(page, 'membership-delete-account');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Delete family' }).click();
  await expect(page.getByText('Every watch is unbound')).toBeVisible();
  await captureScreen(page, 'membership-delete-family');

  await page.getByRole('button', { name: 'Delete this family' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'membership-delete-family-confirm');

  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('button', { name: 'Create family' })).toBeVisible();
  await captureScreen(page, 'membership-ended');
});
