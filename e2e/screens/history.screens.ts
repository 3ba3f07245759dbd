import { bindWatch } from '@family-safety/server/test/scenarios';
import { expect, type Locator, type Page } from '@playwright/test';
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

/** Returns the day's last row, which only the raised sheet shows. */
async function raiseSheet(page: Page) {
  const lastRow = page.getByRole('button', { name: /^Grandma's/ });
  await expect(page.getByLabel('Place: School')).toBeVisible();
  await page.getByRole('button', { name: 'Show more details' }).click();
  await expect(lastRow).toBeInViewport({ ratio: 1 });
  return lastRow;
}

async function measureSettledTop(locator: Locator) {
  // A trial click waits until the element has stopped moving.
  await locator.click({ trial: true });
  return locator.evaluate((element) => element.getBoundingClientRect().top);
}

test('raising the sheet before its next animation frame keeps the screen', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithHistory(server);
  const delayFrames = (newPage: Page) =>
    newPage.addInitScript(() => {
      window.requestAnimationFrame = (callback) => window.setTimeout(() => callback(performance.now()), 150);
      window.cancelAnimationFrame = (timerId) => window.clearTimeout(timerId);
    });
  const page = await openApp({ user: admin, path: MONDAY_PATH, preparePage: delayFrames });

  await page.getByRole('button', { name: 'Show more details' }).dispatchEvent('click');

  await expect(page.getByText("Mai's Monday")).toBeVisible();
});

test('a replay lowers a sheet that is still rising', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithHistory(server);
  const page = await openApp({
    user: admin,
    path: MONDAY_PATH,
    preparePage: (newPage) => newPage.emulateMedia({ reducedMotion: 'no-preference' }),
  });
  const handle = page.getByRole('button', { name: /^Show more/ });
  await expect(page.getByLabel('Place: School')).toBeVisible();
  const expectedTop = await measureSettledTop(handle);

  // Two actions of Playwright would be farther apart than the animation is long.
  await handle.evaluate(async (element: HTMLElement, initialTop) => {
    element.click();
    while (element.getBoundingClientRect().top > initialTop - 10) await new Promise(requestAnimationFrame);
    document.querySelector<HTMLElement>('[aria-label="Replay the day"]')?.click();
  }, expectedTop);

  expect(await measureSettledTop(handle)).toBeGreaterThan(expectedTop - 10);
});

test('a replay lowers the raised sheet', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithHistory(server);
  const page = await openApp({ user: admin, path: MONDAY_PATH });
  const lastRow = await raiseSheet(page);

  await page.getByRole('button', { name: 'Replay the day' }).click();

  await expect(lastRow).not.toBeInViewport();
});

test('selecting a stay lowers the raised sheet and keeps its row in view', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithHistory(server);
  const page = await openApp({ user: admin, path: MONDAY_PATH });
  const lastRow = await raiseSheet(page);

  await lastRow.click();

  await expect(page.getByRole('button', { name: 'Show the whole day' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Replay the day' })).not.toBeInViewport();
  await expect(lastRow).toBeInViewport();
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
