import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';

test('History shows "No movement recorded" for a yesterday without points', async ({ server, openApp }) => {
  const { admin, watch } = await createFamilyWithWatch(server);
  await watch.reportLocation();
  const page = await openApp({ user: admin, path: '/map' });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('1 place')).toBeInViewport();

  await page.getByRole('tab', { name: 'Monday 11 January' }).click();

  await expect(page.getByRole('heading', { name: 'No movement recorded' })).toBeInViewport();
});
