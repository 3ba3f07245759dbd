import { listMessages } from '@family-safety/server/test/chat';
import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';
import { sendMessage } from '../fixtures/chat-steps';

test('a text sent in airplane mode shows "Sending", and is delivered after reconnecting', async ({
  server,
  openApp,
  openWatch,
}) => {
  const family = await createFamilyWithWatch(server);
  await openWatch(family.watch);
  const page = await openApp({ user: family.admin, path: '/chat' });
  await expect(page.getByText('Say hello to Mai')).toBeVisible();

  await page.context().setOffline(true);
  await sendMessage(page, 'Home by six, please');

  await expect(page.getByText('Sending', { exact: true })).toBeVisible();
  expect(await listMessages(family)).toEqual([]);

  await page.context().setOffline(false);

  await expect(page.getByText('· Delivered')).toBeVisible();
  expect(await listMessages(family)).toMatchObject([{ body: 'Home by six, please' }]);
});
