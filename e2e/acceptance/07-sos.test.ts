import { SOS_REPEAT_INTERVAL_MS } from '@family-safety/contract/sos';
import { listPushes, registerPushToken, waitForPushes, waitForPushJobs } from '@family-safety/server/test/push';
import { addFamilyMember, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { pressSos } from '@family-safety/server/test/sos';
import { signIn } from '@family-safety/server/test/test-user';
import { expect, type Page } from '@playwright/test';
import { test } from '../fixtures/app-test';

function getSosCard(page: Page) {
  return page.getByRole('alertdialog', { name: 'SOS from Mai' });
}

test("an SOS covers every member's screen with a map and Call, and repeats until one opens it", async ({
  server,
  openApp,
  openWatch,
  advanceTime,
}) => {
  const { admin, watch } = await createFamilyWithWatch(server);
  const member = await addFamilyMember(server, admin);
  const lockedPhoneToken = await registerPushToken(await signIn(server, admin.user.authId));
  const [adminPage, memberPage] = await Promise.all(
    [admin, member].map((user) => openApp({ user, path: '/settings' })),
  );
  for (const page of [adminPage, memberPage]) {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  }
  const watchPage = await openWatch(watch);

  await test.step('the card appears on both phones, over the open sheet', async () => {
    await watchPage.getByRole('button', { name: 'Press SOS' }).click();

    await expect(watchPage.getByText('SOS sent to your family')).toBeVisible();
    for (const card of [adminPage, memberPage].map(getSosCard)) {
      await expect(card.getByLabel('Mai on the SOS map')).toBeVisible();
      await expect(card.getByRole('button', { name: 'Call Mai' })).toBeVisible();
    }
  });

  await test.step('the push repeats while nobody touches the card', async () => {
    await waitForPushes(server, lockedPhoneToken, 'sos', 1);

    await advanceTime(SOS_REPEAT_INTERVAL_MS);

    expect(await waitForPushes(server, lockedPhoneToken, 'sos', 2)).toHaveLength(2);
  });

  await test.step("one member's tap stops the repeats", async () => {
    await memberPage.getByText('Mai needs help').click();
    await expect(adminPage.getByText('Grandma has seen this')).toBeVisible();

    await advanceTime(SOS_REPEAT_INTERVAL_MS);
    await waitForPushJobs(server);

    expect(listPushes(server, lockedPhoneToken, 'sos')).toHaveLength(2);
  });

  await test.step('Call rings the watch and connects', async () => {
    await memberPage.getByRole('button', { name: 'Call Mai' }).click();
    await watchPage.getByRole('button', { name: 'Answer' }).click();

    await expect(memberPage.getByRole('timer')).toBeVisible();
  });
});

test('one member resolves an SOS for the whole family', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  const users = [family.admin, await addFamilyMember(server, family.admin)];
  await pressSos(family);
  const [adminPage, memberPage] = await Promise.all(users.map((user) => openApp({ user, path: '/settings' })));
  await getSosCard(adminPage).getByRole('button', { name: 'Close' }).click();
  await memberPage.getByRole('button', { name: "I'm on it" }).click();
  const banner = adminPage.getByRole('button', { name: 'Open the SOS from Mai. Grandma is on it' });
  await expect(banner).toBeVisible();

  await memberPage.getByRole('button', { name: 'Resolve' }).click();
  await memberPage.getByRole('button', { name: 'Mai is safe' }).click();

  await expect(adminPage.getByRole('button', { name: 'Mai is safe, Resolved by Grandma' })).toBeVisible();
  await expect(banner).toBeHidden();
  await expect(getSosCard(memberPage)).toBeHidden();
});
