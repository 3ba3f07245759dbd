import { MINUTE_MS } from '@family-safety/contract/time';
import { addFamilyMember, createFamilyWithWatch, disconnectWatch } from '@family-safety/server/test/scenarios';
import type { TestServer } from '@family-safety/server/test/test-server';
import { addSettingsItem, answerCurrentSettings } from '@family-safety/server/test/watch-settings';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';
import { addDemoSettings } from '../fixtures/demo-settings';

const ALARMS_GLOB = '**/v1/devices/*/alarms';

async function createFamilyWithSettings(server: TestServer) {
  const family = await createFamilyWithWatch(server);
  await addDemoSettings(family);
  await answerCurrentSettings(family);
  return family;
}

test('alarm list and editors', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  await answerCurrentSettings(family);
  const page = await openApp({ user: family.admin, path: `/devices/${family.deviceId}/alarms` });
  await expect(page.getByText('Nothing set yet')).toBeVisible();
  await captureScreen(page, 'alarms-empty');

  await disconnectWatch(family);
  await addDemoSettings(family);
  await expect(page.getByText('2 of 4')).toBeVisible();
  await captureScreen(page, 'alarms-list');

  await page.getByRole('button', { name: 'Piano' }).click();
  await expect(page.getByText('Edit alarm')).toBeVisible();
  await captureScreen(page, 'alarms-editor');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Add' }).click();
  await captureScreen(page, 'alarms-add');
  await page.getByRole('button', { name: 'Quiet time' }).click();
  for (const [label, timeOfDay] of Object.entries({ From: '21:00', Until: '06:30' })) {
    await page.getByRole('button', { name: label }).click();
    await page.getByLabel(`${label} picker`).fill(timeOfDay);
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await captureScreen(page, 'alarms-quiet-editor');
  await page.getByRole('button', { name: 'Save quiet time' }).click();

  await failRequests(page, '**/v1/devices/*/alarms/*');
  await page.getByRole('switch', { name: 'Alarm at 17:30' }).click();
  await expect(page.getByText("We couldn't switch that off")).toBeVisible();
  await captureScreen(page, 'alarms-switch-failed');
});

test('an alarm that is invalid, being saved and not saved', async ({ server, openApp }) => {
  const { admin, deviceId } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, path: `/devices/${deviceId}/alarms/new` });
  await failRequests(page, ALARMS_GLOB);
  await page.getByRole('button', { name: 'Save alarm' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'alarms-save-failed');

  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Save alarm' }).click();
  await expect(page.getByText('Choose at least one day')).toBeVisible();
  await captureScreen(page, 'alarms-save-invalid');

  await stallRequests(page, ALARMS_GLOB);
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByRole('button', { name: 'Save alarm' }).click();
  await captureScreen(page, 'alarms-saving');
});

test('alarms at the limit, on a 12-hour phone in another time zone', async ({ server, openApp }) => {
  const family = await createFamilyWithSettings(server);
  await addSettingsItem(family, 'alarms', {
    time: '12:15',
    label: 'Take the inhaler before sports',
    days: [1, 3, 4, 5],
  });
  await addSettingsItem(family, 'alarms', { time: '20:00', label: '' });
  await addSettingsItem(family, 'quiet-blocks', { start: '20:30', end: '06:15' });
  const page = await openApp({
    user: family.admin,
    path: `/devices/${family.deviceId}/alarms`,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
  });
  await expect(page.getByText('5 of 5')).toBeVisible();
  await captureScreen(page, 'alarms-limit');

  await page.setViewportSize({ width: 390, height: 480 });
  await page.getByText('Today', { exact: true }).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'alarms-overnight');
});

test('quiet hours of a member', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  await addSettingsItem(family, 'quiet-blocks', { days: [6] });
  await addSettingsItem(family, 'quiet-blocks', { start: '20:30', end: '06:15', enabled: false });
  await answerCurrentSettings(family);
  const page = await openApp({
    user: await addFamilyMember(server, family.admin),
    path: `/devices/${family.deviceId}/alarms`,
  });
  await expect(page.getByText('2 of 4')).toBeVisible();
  await captureScreen(page, 'alarms-member');
});

test("settings on the child's page", async ({ server, openApp }) => {
  const { admin, deviceId } = await createFamilyWithSettings(server);
  const page = await openApp({ user: admin, path: `/devices/${deviceId}` });
  await expect(page.getByText('Quiet until 11:30')).toBeVisible();
  await captureScreen(page, 'alarms-child-page');

  await page.getByRole('button', { name: 'Location updates' }).click();
  await captureScreen(page, 'alarms-report-interval');
});

test('settings on the simulated watch', async ({ server, openWatch, advanceTime }) => {
  const family = await createFamilyWithSettings(server);
  await addSettingsItem(family, 'alarms', { time: '10:30', label: 'Snack time' });
  const face = await openWatch(family.watch);
  await face.getByRole('button', { name: 'Menu' }).click();
  await face.getByRole('button', { name: 'Contacts' }).click();
  await expect(face.getByText('Bà Hoa')).toBeVisible();
  await captureScreen(face, 'watch-contacts');

  await face.getByRole('button', { name: 'Back', exact: true }).click();
  await face.getByRole('button', { name: 'Game' }).click();
  await face.getByRole('button', { name: 'A stranger' }).click();
  await expect(face.getByText('Games are off for now.')).toBeVisible();
  await expect(face.getByText('Muted in quiet hours: 1')).toBeVisible();
  await captureScreen(face, 'watch-quiet');

  await face.getByRole('button', { name: 'A contact' }).click();
  await captureScreen(face, 'watch-contact-call');
  await face.getByRole('button', { name: 'Hang up' }).click();

  await advanceTime(6 * MINUTE_MS);
  await expect(face.getByText('Snack time')).toBeVisible();
  await captureScreen(face, 'watch-alarm');
});
