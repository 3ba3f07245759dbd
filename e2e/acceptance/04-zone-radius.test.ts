import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';

test('a zone with a radius of 50 m is refused with the valid range', async ({ server, openApp }) => {
  const { admin, watch, deviceId, devicePath } = await createFamilyWithWatch(server);
  await watch.reportLocation();
  const page = await openApp({ user: admin, path: `/devices/${deviceId}/zones/new` });

  await page.getByLabel('Zone name').fill('School');
  await page.getByLabel('Radius in metres').fill('50');
  await page.getByRole('button', { name: 'Save zone' }).click();

  await expect(page.getByText('100–2,000 m')).toBeInViewport();
  expect(await admin.list(`${devicePath}/zones`)).toEqual([]);
});
