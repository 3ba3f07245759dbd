import { bindWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';
import { createFamilyWithHistory } from '../fixtures/family-with-history';

const MONDAY_PATH = '/map?mode=history&date=2027-01-11';

test('a school day', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithHistory(server);
  const page = await openApp({ user: admin, path: MONDAY_PATH });
  await expect(page.getByLabel('Place: School')).toBeVisible();
  await captureScreen(page, 'history-day');

  await page.getByLabel('Time of day').click({ position: { x: 72, y: 24 } });
  await expect(page.getByLabel('Mai in the replay')).toBeVisible();
  await captureScreen(page, 'history-replay');

  await page
    .getByRole('button', { name: /^Walked/ })
    .first()
    .click();
  await captureScreen(page, 'history-trip');

  await page.getByLabel('Place: School').click();
  await expect(page.getByText('GPS · within 10 m')).toBeInViewport();
  await captureScreen(page, 'history-point');
});

test('saving a stay, and searching for a place', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithHistory(server);
  const page = await openApp({ user: admin, path: MONDAY_PATH });
  await expect(page.getByLabel('Place: School')).toBeVisible();
  await page.getByRole('button', { name: 'Show more details' }).click();
  await expect(page.getByRole('button', { name: /^Grandma's/ })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'history-raised');

  await page.getByRole('button', { name: /^Lotus Park/ }).click();
  await captureScreen(page, 'history-stay');
  await expect(page.getByText('Save as safe zone')).toBeInViewport();

  await page.getByText('Save as safe zone').click();
  await expect(page.getByLabel('Zone name')).toHaveValue('Lotus Park');
  await captureScreen(page, 'history-new-zone');

  await page.getByRole('button', { name: 'Search for a place' }).click();
  await page.getByLabel('Place or street').fill('river');
  await expect(page.getByText('Riverside Primary School')).toBeVisible();
  await captureScreen(page, 'place-search');

  await page.getByLabel('Place or street').fill('atlantis');
  await expect(page.getByText('No place found')).toBeVisible();
  await captureScreen(page, 'place-search-empty');
});

test('today, an empty day and a coarse day', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithHistory(server);
  await bindWatch(server, admin, { childName: 'Bảo' });
  const page = await openApp({ user: admin, path: '/map' });
  await page.getByRole('tab', { name: 'Mai' }).click();
  await expect(page.getByRole('heading', { name: 'Mai is on the move' })).toBeVisible();
  await captureScreen(page, 'map-on-the-move');

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByLabel("Place: Grandma's")).toBeVisible();
  await captureScreen(page, 'history-today');

  await page.getByRole('tab', { name: 'Sunday 10 January' }).click();
  await expect(page.getByText('No movement recorded')).toBeVisible();
  await captureScreen(page, 'history-empty');

  await page.getByRole('tab', { name: 'Saturday 9 January' }).click();
  await expect(page.getByText('Approximate area')).toBeVisible();
  await captureScreen(page, 'history-coarse');
});

test('loading, error and offline', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithHistory(server);
  const page = await openApp({ user: admin, path: MONDAY_PATH });
  await expect(page.getByLabel('Place: School')).toBeVisible();
  // A click while the date strip scrolls into position would scroll the sheet's `overflow: hidden` container.
  await expect(page.getByRole('tab', { name: 'Tuesday 12 January' })).toBeInViewport({ ratio: 0.95 });
  await expect(page.getByLabel('History map')).toHaveAttribute('data-map-state', 'idle');

  await failRequests(page, '**/timeline*-09');
  await page.getByRole('tab', { name: 'Saturday 9 January' }).click();
  await expect(page.getByText("We couldn't load this day")).toBeVisible();
  await captureScreen(page, 'history-error');

  // A stalled request times out and marks the phone as offline, so this follows the error state.
  await stallRequests(page, '**/timeline*-10');
  await page.getByRole('tab', { name: 'Sunday 10 January' }).click();
  await expect(page.getByLabel('Loading the day')).toBeVisible();
  await captureScreen(page, 'history-loading');

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Monday 11 January' }).click();
  await expect(page.getByText('Offline · last updated')).toBeVisible();
  await captureScreen(page, 'history-offline');

  await page.getByRole('tab', { name: 'Friday 8 January' }).click();
  await expect(page.getByText('Connect to the internet to see this day')).toBeVisible();
  await captureScreen(page, 'history-offline-uncached');
});

test('no map available', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithHistory(server);
  const page = await openApp({ user: admin, path: `${MONDAY_PATH}&withoutMap` });
  await expect(page.getByText('No signal from the watch')).toBeVisible();
  await captureScreen(page, 'history-without-map');
});
