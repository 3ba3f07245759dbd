import { buildPosition } from '@family-safety/server/test/factories';
import { addFamilyMember, createFamilyWithWatch, createZone } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';

const OUTSIDE = buildPosition(1000);
const INSIDE = buildPosition(0);

test('every member is told within 30 s that the child entered a zone', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  await createZone(family, { name: 'School' });
  await family.watch.reportLocation(OUTSIDE);
  const users = [family.admin, await addFamilyMember(server, family.admin)];
  const pages = await Promise.all(users.map((user) => openApp({ user, path: '/alerts' })));
  for (const page of pages) await expect(page.getByText('No alerts yet')).toBeVisible();

  await family.watch.reportLocation(INSIDE);

  await Promise.all(
    pages.map((page) =>
      expect(page.getByRole('button', { name: 'Unread, Mai entered School' })).toBeVisible({ timeout: 30_000 }),
    ),
  );
});

test('a second report inside the zone raises no new alert', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  await createZone(family, { name: 'School' });
  await family.watch.reportLocation(OUTSIDE);
  await family.watch.reportLocation(INSIDE);
  const page = await openApp({ user: family.admin, path: '/alerts' });
  await expect(page.getByText('Mai entered School')).toBeVisible();

  await family.watch.reportLocation(buildPosition(10));
  // Reports are processed in order, so the alert of this exit follows any alert of the previous report.
  await family.watch.reportLocation(OUTSIDE);

  await expect(page.getByText('Mai left School')).toBeVisible();
  await expect(page.getByText('Mai entered School')).toHaveCount(1);
});
