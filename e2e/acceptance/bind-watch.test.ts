import { createFamilyAdmin } from '@family-safety/server/test/scenarios';
import { TestWatch } from '@family-safety/server/test/test-watch';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';
import { enterChildDetails, submitImei } from '../fixtures/bind-steps';

test('a watch that confirms its binding appears on Home with its photo and live location', async ({
  server,
  openApp,
}) => {
  const watch = await new TestWatch(server).connect();
  const page = await openApp({ user: await createFamilyAdmin(server) });

  await page.getByRole('button', { name: 'Bind watch' }).click();
  await submitImei(page, watch.imei);
  await enterChildDetails(page);
  await page.getByRole('button', { name: 'Send to watch' }).click();
  await expect(page.getByText("Confirm on Mai's watch")).toBeVisible();
  watch.client.answerCommand((await watch.takeCommand('bind')).id, true);
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByText('No location for Mai yet')).toBeVisible();
  await watch.reportLocation({ bat: 62 });

  const card = page.getByRole('button', { name: 'Mai is near Lotus Town' });
  await expect(card.locator('img')).toBeVisible();
  await expect(page.getByLabel('Battery 62%')).toBeVisible();
});
