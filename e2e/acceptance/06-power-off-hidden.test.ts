import { addFamilyMember, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';

test('a member opens Remote control and sees no Power off', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server);
  const page = await openApp({ user: await addFamilyMember(server, admin) });
  // The family's name shows that the member's role has loaded.
  await expect(page.getByText('Tran home')).toBeVisible();

  await page.getByRole('button', { name: /Mai/ }).first().click();
  await page.getByRole('button', { name: 'Remote control' }).click();

  await expect(page.getByRole('button', { name: 'Ring watch' })).toBeVisible();
  await expect(page.getByText(/power off/i)).toHaveCount(0);
});
