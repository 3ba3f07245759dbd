import type { Family } from '@family-safety/contract/family';
import { APP_URL_SCHEME, buildAppLink } from '@family-safety/contract/invitation-link';
import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';
import { enterSignInCode, requestSignInCode } from '../fixtures/sign-in-steps';

test('an invited person on a new phone types only an e-mail address and its code', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server);
  const { inviteCode } = await admin.get<Family>('/v1/family');
  const path = buildAppLink(server.url, inviteCode).replace(`${APP_URL_SCHEME}://`, '');
  const page = await openApp({ path, storageState: { cookies: [], origins: [] } });

  await page.getByRole('button', { name: 'Connect' }).click();
  await requestSignInCode(page, 'grandma@example.org');
  await enterSignInCode(page, server.mailer.getLatestCode('grandma@example.org'));
  await page.getByRole('button', { name: 'Join family' }).click();

  await expect(page.getByText('No location for Mai yet')).toBeVisible();
});
