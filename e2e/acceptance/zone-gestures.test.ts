import type { SafeZone } from '@family-safety/contract/zones';
import { TOWN_CENTER } from '@family-safety/server/test/factories';
import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect, type Locator } from '@playwright/test';
import { test } from '../fixtures/app-test';

async function dragFromCenter(locator: Locator, offset: { x: number; y: number }) {
  await locator.hover();
  const box = await locator.evaluate((element) => element.getBoundingClientRect().toJSON());
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, { steps: 8 });
  await mouse.up();
}

test('a zone is saved with the center and radius that were dragged', async ({ server, openApp }) => {
  const { admin, watch, deviceId, devicePath } = await createFamilyWithWatch(server);
  await watch.reportLocation(TOWN_CENTER);
  const page = await openApp({ user: admin, path: `/devices/${deviceId}/zones` });
  await page.getByRole('button', { name: 'Add a zone' }).click();
  await page.getByLabel('Zone name').fill('Park');

  await dragFromCenter(page.getByLabel('Zone pin'), { x: 80, y: 60 });
  await dragFromCenter(page.getByRole('slider', { name: 'Radius' }), { x: 190, y: 0 });
  await page.getByRole('button', { name: 'Save zone' }).click();

  await expect(page.getByText('2,000 m · Every day')).toBeVisible();
  const [zone] = await admin.list<SafeZone>(`${devicePath}/zones`);
  // 0.0005 degrees are about 55 m.
  expect(zone?.lat).toBeLessThan(TOWN_CENTER.lat - 0.0005);
  expect(zone?.lng).toBeGreaterThan(TOWN_CENTER.lng + 0.0005);
});
