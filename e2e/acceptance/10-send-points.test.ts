import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';

test('11 points are refused, and 5 points reach the balance, the history and the watch', async ({
  server,
  openApp,
  openWatch,
}) => {
  const { admin, watch, deviceId, devicePath } = await createFamilyWithWatch(server);
  const watchPage = await openWatch(watch);
  const page = await openApp({ user: admin, path: `/devices/${deviceId}/rewards` });

  await test.step('11 points are refused', async () => {
    await page.getByLabel('Points to send').fill('11');
    await page.getByRole('button', { name: 'Send points' }).click();

    await expect(page.getByText('Choose 1–10 points')).toBeVisible();
    expect(await admin.list(`${devicePath}/rewards`)).toEqual([]);
  });

  await test.step('5 points are added', async () => {
    await page.getByLabel('Points to send').fill('5');
    await page.getByLabel('Note').fill('Spelling test');
    await page.getByRole('button', { name: 'Send 5 points' }).click();
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page.getByLabel('Balance, 5 points')).toBeVisible();
    await expect(page.getByText('Spelling test')).toBeVisible();
    await expect(watchPage.getByRole('heading', { name: '+5 points' })).toBeVisible();
  });
});
