import { MINUTE_MS } from '@family-safety/contract/time';
import { uploadDemoMedia } from '@family-safety/dev-server/demo/demo-media';
import { runTransaction } from '@family-safety/server/database/database';
import { appendThreadLine } from '@family-safety/server/features/chat/thread-lines';
import { sendText } from '@family-safety/server/test/chat';
import {
  addFamilyMember,
  bindWatch,
  createFamilyAdmin,
  createFamilyWithWatch,
  disconnectWatch,
  type FamilyWithWatch,
} from '@family-safety/server/test/scenarios';
import type { TestServer } from '@family-safety/server/test/test-server';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';
import { holdRecordButton, openWatchChat, sendMessage } from '../fixtures/chat-steps';

const MESSAGES_GLOB = '**/v1/devices/*/messages';
const THREADS_GLOB = '**/v1/threads';

function appendLine(
  { database, clock }: TestServer,
  { deviceId }: FamilyWithWatch,
  userId: string | null,
  line: Parameters<typeof appendThreadLine>[2],
) {
  return runTransaction(database, (transaction) =>
    appendThreadLine(transaction, { deviceId, userId, now: clock.now() }, line),
  );
}

async function sendConfirmedText(family: FamilyWithWatch, body: string, status: 'delivered' | 'read') {
  const { id: messageId } = await sendText(family, body);
  await family.watch.client.send({ type: 'chat_receipt', messageId, status });
}

async function createConversation(server: TestServer) {
  const family = await createFamilyWithWatch(server);
  const grandma = await addFamilyMember(server, family.admin);
  await sendConfirmedText(family, 'Good luck with the spelling test!', 'read');
  await uploadDemoMedia(family.watch.client, 'voice');
  await family.watch.client.send({ type: 'chat', body: 'I got them all right!' });
  await appendLine(server, family, family.admin.user.id, { type: 'points', points: 5, note: null });
  await sendText(family, "Well done! I'm waiting at the gate with a snack.", grandma);
  await sendConfirmedText(family, 'So proud of you ❤️', 'delivered');
  return family;
}

test('thread, offline and failed', async ({ server, openApp }) => {
  const family = await createConversation(server);
  const page = await openApp({ user: family.admin, path: `/chat/${family.deviceId}` });
  await expect(page.getByText('So proud of you')).toBeVisible();
  await captureScreen(page, 'chat-thread');

  await page.context().setOffline(true);
  await sendMessage(page, 'Home by six, please');
  await captureScreen(page, 'chat-offline');

  await failRequests(page, MESSAGES_GLOB);
  await page.context().setOffline(false);
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'chat-failed');

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Delete this message?')).toBeInViewport();
  await captureScreen(page, 'chat-delete');
});

test('a slow upload', async ({ server, openApp }) => {
  const family = await createConversation(server);
  const page = await openApp({ user: family.admin, path: `/chat/${family.deviceId}` });
  await stallRequests(page, '**/v1/devices/*/voice-messages/*');
  await holdRecordButton(page);
  await page.mouse.up();
  await expect(page.getByRole('button', { name: "Don't send" })).toBeVisible();
  await captureScreen(page, 'chat-slow-upload');

  await expect(async () => {
    await page.clock.fastForward(2 * MINUTE_MS);
    await expect(page.getByText("the upload didn't finish")).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'chat-upload-timed-out');
});

test('photo, calls and an offline watch', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server, { childName: 'Maximiliana Nguyễn-Featherstonehaugh' });
  await appendLine(server, family, family.admin.user.id, { type: 'call', kind: 'video', durationS: 151 });
  await uploadDemoMedia(family.watch.client, 'photo');
  await appendLine(server, family, family.admin.user.id, { type: 'points', points: 1, note: 'What a lovely drawing' });
  await appendLine(server, family, null, { type: 'call', kind: 'voice', durationS: null });
  await disconnectWatch(family);
  await sendText(family, 'مرحبا يا حبيبتي\nأنا في الطريق');
  const page = await openApp({ user: family.admin, path: '/chat' });
  await expect(page.getByRole('button', { name: 'Call back' })).toBeVisible();
  await captureScreen(page, 'chat-lines');

  await page.getByRole('button', { name: 'Photo from' }).click();
  await expect(page.getByText(/^Sent at/)).toBeVisible();
  await captureScreen(page, 'chat-photo');
});

test('composer', async ({ server, openApp }) => {
  const family = await createConversation(server);
  const page = await openApp({ user: family.admin, path: `/chat/${family.deviceId}` });
  await holdRecordButton(page);
  await page.mouse.up();
  await expect(page.getByText('· Sent')).toBeVisible();

  await holdRecordButton(page);
  await captureScreen(page, 'chat-recording-hold');
  await page.mouse.move(120, 780);
  await expect(page.getByText('Let go to cancel')).toBeVisible();
  await captureScreen(page, 'chat-recording-cancel');
  await page.mouse.up();
  await expect(page.getByRole('timer')).toBeHidden();

  await page.getByRole('button', { name: 'Record a voice message' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00)/);
  await captureScreen(page, 'chat-recording-tap');
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByText('Recording stopped')).toBeVisible();
  await captureScreen(page, 'chat-recording-stopped');
  await page.getByRole('button', { name: 'Delete recording' }).click();

  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Remember your coat, your lunch box and your library book. '.repeat(6));
  await captureScreen(page, 'chat-too-long');
});

test('earlier messages', async ({ server, openApp }) => {
  const family = await createFamilyWithWatch(server);
  for (let index = 1; index <= 60; index += 1)
    await family.watch.client.send({ type: 'chat', body: `Skip number ${index}!` });
  const page = await openApp({ user: family.admin, path: '/chat' });
  await page.getByText('Skip number 60!').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Skip number 1!')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'chat-earlier');
});

test('thread list', async ({ server, openApp }) => {
  const mai = await createConversation(server);
  await bindWatch(server, mai.admin, { childName: 'Bảo' });
  await mai.watch.client.send({ type: 'chat', body: 'Can we go to the park later?' });
  const page = await openApp({ user: mai.admin, path: '/chat' });
  await expect(page.getByText('Say hello to Bảo')).toBeVisible();
  await captureScreen(page, 'chat-list');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'chat-list-offline');
});

test('thread list while loading and after an error', async ({ server, openApp }) => {
  const { admin: user } = await createFamilyWithWatch(server);
  await bindWatch(server, user, { childName: 'Bảo' });
  const page = await openApp({ user, path: '/chat', preparePage: (newPage) => stallRequests(newPage, THREADS_GLOB) });
  await expect(page.getByLabel('Loading chats')).toBeVisible();
  await captureScreen(page, 'chat-list-loading');

  await failRequests(page, THREADS_GLOB);
  await page.reload();
  await expect(page.getByText("We couldn't load your chats")).toBeVisible();
  await captureScreen(page, 'chat-list-error');
});

test('a photo that does not load', async ({ server, openApp }) => {
  const { admin: user, watch } = await createFamilyWithWatch(server);
  await uploadDemoMedia(watch.client, 'photo');
  const page = await openApp({ user, path: '/chat', preparePage: (newPage) => failRequests(newPage, '**/v1/media/*') });

  await page.getByRole('button', { name: 'Photo from Mai' }).click();
  await expect(page.getByText("We couldn't load this photo")).toBeVisible();
  await captureScreen(page, 'chat-photo-error');
});

test('no watch, empty thread and refused microphone', async ({ server, openApp }) => {
  const admin = await createFamilyAdmin(server);
  const page = await openApp({ user: admin, path: '/chat', permissionStates: { microphone: 'blocked' } });
  await expect(page.getByText('No watch yet')).toBeVisible();
  await captureScreen(page, 'chat-no-watch');

  await bindWatch(server, admin);
  await expect(page.getByText('Say hello to Mai')).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await page.getByRole('button', { name: 'Record a voice message' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'chat-microphone-refused');
});

test('loading and error', async ({ server, openApp }) => {
  const { admin: user } = await createFamilyWithWatch(server);
  const page = await openApp({ user, path: '/chat', preparePage: (page) => stallRequests(page, MESSAGES_GLOB) });
  await expect(page.getByLabel('Loading messages')).toBeVisible();
  await captureScreen(page, 'chat-loading');

  await failRequests(page, MESSAGES_GLOB);
  await page.reload();
  await expect(page.getByText("We couldn't load this chat")).toBeVisible();
  await captureScreen(page, 'chat-error');
});

test('watch face', async ({ server, openWatch }) => {
  const family = await createFamilyWithWatch(server);
  const face = await openWatch(family.watch);
  await sendText(family, 'Time to come home');
  await openWatchChat(face);
  await face.getByRole('textbox', { name: 'Reply' }).fill('On my way!');
  await face.keyboard.press('Enter');
  await face.getByRole('button', { name: 'Send a photo' }).click();
  await expect(face.getByText('Sent', { exact: true })).toHaveCount(2);
  await captureScreen(face, 'watch-chat');
});
