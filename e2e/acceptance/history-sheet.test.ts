import { expect, type Locator, type Page } from '@playwright/test';
import { test } from '../fixtures/app-test';
import { createFamilyWithHistory } from '../fixtures/family-with-history';

const MONDAY_PATH = '/map?mode=history&date=2027-01-11';
const STABLE_FRAME_COUNT = 5;

/** Returns the day's last row, which only the raised sheet shows. */
async function raiseSheet(page: Page) {
  const lastRow = page.getByRole('button', { name: /^Grandma's/ });
  await expect(page.getByLabel('Place: School')).toBeVisible();
  await page.getByRole('button', { name: 'Show more details' }).click();
  await expect(lastRow).toBeInViewport({ ratio: 1 });
  return lastRow;
}

function measureTop(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().top);
}

/** Counts the fake clock's frames, which drive the animation. Playwright's own stability check counts real ones. */
function measureSettledTop(locator: Locator) {
  return locator.evaluate(async (element, stableFrameCount) => {
    let top = element.getBoundingClientRect().top;
    let unchangedFrameCount = 0;
    while (unchangedFrameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      const previousTop = top;
      top = element.getBoundingClientRect().top;
      unchangedFrameCount = top === previousTop ? unchangedFrameCount + 1 : 0;
    }
    return top;
  }, STABLE_FRAME_COUNT);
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

  await expect.poll(() => measureTop(handle)).toBeGreaterThan(expectedTop - 10);
  await expect.poll(() => measureSettledTop(handle)).toBeCloseTo(expectedTop, 0);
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
