import { DAY_MS } from '@family-safety/contract/time';
import { exhaustDailyPoints, postRedemption, postReward } from '@family-safety/server/test/rewards';
import { addFamilyMember, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';

const SUMMARY_GLOB = '**/rewards/summary';

test('sending points', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  const grandma = await addFamilyMember(server, family.admin);
  await family.admin.put(`${family.devicePath}/rewards/goal`, { name: 'A day at the zoo', points: 60 });
  await exhaustDailyPoints(family);
  await postReward(family, { points: 10, note: 'Read me a whole story without any help at all' }, grandma);
  await postRedemption(family, { points: 20, note: 'Ice cream' });
  await server.clock.advance(2 * DAY_MS);
  await postReward(family, { note: 'Spelling test' });
  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}/rewards` });
  await expect(page.getByText('Spelling test')).toBeVisible();
  await captureScreen(page, 'rewards');

  await page.getByLabel('Points to send').fill('11');
  await expect(page.getByText('Choose 1–10 points')).toBeVisible();
  await captureScreen(page, 'rewards-invalid');

  await page.getByRole('button', { name: 'Fewer points' }).click();
  await page.getByRole('button', { name: 'Send 10 points' }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();
  await captureScreen(page, 'rewards-celebration');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText('Read me a whole story').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rewards-history');
});

test('a reached goal at the daily limit', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  await exhaustDailyPoints(family);
  await family.admin.put(`${family.devicePath}/rewards/goal`, { name: 'A new football', points: 40 });
  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}/rewards` });
  await expect(page.getByText('You can send more tomorrow')).toBeVisible();
  await captureScreen(page, 'rewards-limit');

  await page.getByRole('button', { name: 'Edit goal' }).click();
  await expect(page.getByLabel('Saving for')).toBeVisible();
  await captureScreen(page, 'rewards-goal');
  await page.getByRole('button', { name: 'Remove goal' }).click();
  await captureScreen(page, 'rewards-goal-remove');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Redeem' }).click();
  await page.getByLabel('Points to spend').fill('60');
  await page.getByRole('button', { name: 'Redeem points' }).click();
  await expect(page.getByText("There aren't enough points")).toBeVisible();
  await captureScreen(page, 'rewards-redeem-refused');
});

test("a member's rewards before the first points", async ({ server, openApp }) => {
  const { admin, deviceId } = await createFamilyWithWatch(server);
  const page = await openApp({ user: await addFamilyMember(server, admin), path: `/devices/${deviceId}/rewards` });
  await expect(page.getByText('No points yet')).toBeVisible();
  await captureScreen(page, 'rewards-empty');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Send 5 points' })).toBeDisabled();
  await captureScreen(page, 'rewards-offline');

  await page.context().setOffline(false);
  await stallRequests(page, SUMMARY_GLOB);
  await page.reload();
  await expect(page.getByLabel('Loading rewards')).toBeVisible();
  await captureScreen(page, 'rewards-loading');

  await failRequests(page, SUMMARY_GLOB);
  await page.reload();
  await expect(page.getByText("We couldn't load the rewards")).toBeVisible();
  await captureScreen(page, 'rewards-error');
});
