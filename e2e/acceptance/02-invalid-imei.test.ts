import { createFamilyAdmin } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';
import { submitImei } from '../fixtures/bind-steps';

test('a 14-digit IMEI shows "IMEI must be 15 digits" and sends no request', async ({ server, openApp }) => {
  const page = await openApp({ user: await createFamilyAdmin(server) });
  await page.getByRole('button', { name: 'Bind watch' }).click();
  const requestMethods: string[] = [];
  page.on('request', (request) => requestMethods.push(request.method()));

  await submitImei(page, '86124700000017');

  await expect(page.getByText('IMEI must be 15 digits')).toBeVisible();
  expect(requestMethods).not.toContain('POST');
});
