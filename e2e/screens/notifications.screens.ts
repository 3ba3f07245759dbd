import { createFamilyAdmin, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';

const SCREEN_PATH = '/settings/notifications';
const SETTINGS_URL_GLOB = '**/v1/me/notification-settings';

test('notifications that work', async ({ server, openApp }) => {
  const page = await openApp({ user: await createFamilyAdmin(server), path: '/settings' });
  const settingsRow = page.getByRole('button', { name: 'Notifications, On for this phone' });
  await settingsRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-section');

  await settingsRow.click();
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await expect(page.getByText(/^Sent\./)).toBeVisible();
  expect(server.pushSender.sentMessages).toMatchObject([{ data: { type: 'test' } }]);
  await captureScreen(page, 'notifications');

  await page.getByRole('switch', { name: 'Chat' }).click();
  await page.getByText(/^These choices/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-toggles');

  await page.context().setOffline(true);
  await page.getByRole('alert').filter({ hasText: 'Offline' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-offline');
});

test('the permission explanation, and Home without the permission', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, permissionStates: { notifications: 'requestable' } });
  await expect(page.getByText("Don't miss an SOS")).toBeVisible();
  await captureScreen(page, 'notifications-explanation');

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText(/^Notifications are off/)).toBeVisible();
  await captureScreen(page, 'notifications-home-banner');
});

test('notifications blocked, with the settings loading', async ({ server, openApp }) => {
  const page = await openApp({
    user: await createFamilyAdmin(server),
    path: SCREEN_PATH,
    permissionStates: { notifications: 'blocked' },
    preparePage: (newPage) => stallRequests(newPage, SETTINGS_URL_GLOB),
  });

  await expect(page.getByRole('heading', { name: 'Off on this phone' })).toBeVisible();
  await captureScreen(page, 'notifications-blocked');
});

test('SOS silenced, with an error from the settings', async ({ server, openApp }) => {
  const page = await openApp({
    user: await createFamilyAdmin(server),
    path: SCREEN_PATH,
    permissionStates: { sosChannel: 'blocked' },
    preparePage: (newPage) => failRequests(newPage, SETTINGS_URL_GLOB),
  });

  await expect(page.getByText("We couldn't load your choices")).toBeVisible();
  await captureScreen(page, 'notifications-error');
});
