import { createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';
import { holdRecordButton, openWatchChat } from '../fixtures/chat-steps';

test('a clip recorded in the app plays on the watch', async ({ server, openApp, openWatch }) => {
  const { admin, watch } = await createFamilyWithWatch(server);
  const face = await openWatch(watch);
  await openWatchChat(face);
  const page = await openApp({ user: admin, path: '/chat' });

  await holdRecordButton(page);
  await page.mouse.up();
  await face.getByRole('button', { name: /^Play \d+ s/ }).click();

  // The watch sends this receipt only after the browser has decoded the clip and started to play it.
  await expect(page.getByText('· Read by watch')).toBeVisible();
});

test('a clip recorded on the watch plays in the app', async ({ server, openApp, openWatch }) => {
  const { admin, watch } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, path: '/chat' });
  const face = await openWatch(watch);
  await openWatchChat(face);

  await face.getByRole('button', { name: 'Record' }).click();
  await expect(face.getByRole('timer')).toHaveText(/^([4-9]|\d\d)$/);
  await face.getByRole('button', { name: 'Stop and send' }).click();
  await page.getByRole('button', { name: 'Play voice message' }).click();

  await expect(page.getByRole('button', { name: 'Pause voice message' })).toHaveText(/^0:(?!00)/);
});
