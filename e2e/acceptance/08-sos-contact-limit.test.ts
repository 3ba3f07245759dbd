import { countSosContacts } from '@family-safety/contract/contacts';
import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { addSettingsItem, getSettings } from '@family-safety/server/test/watch-settings';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';

test('marking a fourth SOS contact is refused with the limit', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  for (const name of ['Linh', 'Minh', 'Hoa']) await addSettingsItem(family, 'contacts', { name, isSos: true });
  await addSettingsItem(family, 'contacts', { name: 'Thảo' });
  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}/contacts` });

  await page.getByRole('button', { name: 'Thảo' }).click();
  await page.getByRole('switch', { name: 'SOS contact' }).click();
  await expect(page.getByText('Up to 3 SOS contacts')).toBeInViewport();
  await page.getByRole('button', { name: 'Save contact' }).click();

  await expect(page.getByRole('button', { name: 'Add a contact' })).toBeVisible();
  expect(countSosContacts((await getSettings(family)).contacts)).toBe(3);
});
