import { MINUTE_MS } from '@family-safety/contract/time';
import { createFamilyWithWatch, disconnectWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';

test('Ring on an offline watch shows queued, and expired after 5 minutes', async ({ server, openApp, advanceTime }) => {
  const family = await createFamilyWithWatch(server);
  await disconnectWatch(family);
  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}/remote-control` });

  await page.getByRole('button', { name: 'Ring watch' }).click();
  await expect(page.getByText('Queued.')).toBeVisible();
  await advanceTime(5 * MINUTE_MS);

  await expect(page.getByText("Expired. The watch didn't answer within 5 minutes.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ring watch' })).toBeEnabled();
});
