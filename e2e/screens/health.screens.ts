import { postReward } from '@family-safety/server/test/rewards';
import { addFamilyMember, createFamilyWithWatch, type FamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';

const HEALTH_GLOB = '**/v1/devices/*/health*';

/** 10 January has no report. */
const WEEK_REPORTS = [
  { date: '2027-01-06', steps: 7180, exerciseMin: 52, sleepDeepMin: 170, sleepLightMin: 385, awakeMin: 32 },
  { date: '2027-01-07', steps: 6390, exerciseMin: 41, sleepDeepMin: 155, sleepLightMin: 412, awakeMin: 28 },
  { date: '2027-01-08', steps: 8870, exerciseMin: 74, sleepDeepMin: 138, sleepLightMin: 362, awakeMin: 45 },
  { date: '2027-01-09', steps: 7810, exerciseMin: 63, sleepDeepMin: 196, sleepLightMin: 430, awakeMin: 24 },
  { date: '2027-01-11', steps: 7040, exerciseMin: 47, sleepDeepMin: 166, sleepLightMin: 378, awakeMin: 36 },
  { date: '2027-01-12', steps: 4210, exerciseMin: 26, sleepDeepMin: 174, sleepLightMin: 390, awakeMin: 22 },
];

async function reportWeek({ watch }: FamilyWithWatch) {
  await Promise.all(WEEK_REPORTS.map((report) => watch.client.send({ type: 'health', ...report })));
}

test('health by week and by day, and the step goal', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  family.watch.client.answerCommand((await family.watch.takeCommand('sync_settings')).id, true);
  await reportWeek(family);
  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}/health` });
  await expect(page.getByText('Goal reached on 5 of 5 days')).toBeVisible();
  await captureScreen(page, 'health-week');

  await page.getByRole('tab', { name: 'Day' }).click();
  await expect(page.getByText('1,790 to go')).toBeVisible();
  await captureScreen(page, 'health-day');

  await page.getByRole('button', { name: 'Change the goal' }).click();
  await expect(page.getByText('recent average is 7,458')).toBeVisible();
  await captureScreen(page, 'health-goal');
  await page.getByRole('textbox', { name: 'Steps a day' }).fill('500');
  await page.getByRole('button', { name: 'Save goal' }).click();
  await captureScreen(page, 'health-goal-invalid');

  await page.getByRole('button', { name: 'Suggested goal, 8,000' }).click();
  await page.getByRole('button', { name: 'Save goal' }).click();
  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(page.getByText('Goal 8,000')).toBeVisible();
  await captureScreen(page, 'health-goal-not-synced');

  await page.getByText(/^Updated/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'health-week-end');
});

test('health without data, while loading and after an error', async ({ server, openApp }) => {
  const { admin, watch, deviceId } = await createFamilyWithWatch(server);
  const page = await openApp({ user: await addFamilyMember(server, admin), path: `/devices/${deviceId}/health` });
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
  await captureScreen(page, 'health-empty');

  await watch.client.send({ type: 'health', date: '2027-01-11', steps: 5200 });
  await watch.client.send({ type: 'health', date: '2027-01-12', steps: 0 });
  await expect(page.getByText('5,200')).toBeVisible();
  await stallRequests(page, HEALTH_GLOB);
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByLabel('Loading health')).toBeVisible();
  await captureScreen(page, 'health-loading');

  await failRequests(page, HEALTH_GLOB);
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText("We couldn't load this week")).toBeVisible();
  await captureScreen(page, 'health-error');

  await page.getByRole('button', { name: 'Go to today' }).click();
  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: /^Offline/ })).toBeVisible();
  await captureScreen(page, 'health-steps-only-offline');
});

test("steps and points on the watch and on the child's page", async ({ server, openApp, openWatch }) => {
  const family = await createFamilyWithWatch(server);
  const watchPage = await openWatch(family.watch);
  await family.admin.put(`${family.devicePath}/rewards/goal`, { name: 'Ice cream', points: 15 });
  await postReward(family, { points: 10, note: 'Spelling test' });
  await expect(watchPage.getByText('From Linh')).toBeVisible();
  await captureScreen(watchPage, 'watch-celebration');

  for (const name of ['Hooray!', 'Run for 10 min', 'Menu', 'Steps']) {
    await watchPage.getByRole('button', { name, exact: true }).click();
  }
  await captureScreen(watchPage, 'watch-steps');

  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}` });
  await page.getByRole('button', { name: 'Health, 1,300 steps today' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'health-and-rewards-tiles');
});
