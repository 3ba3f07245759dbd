import type { Message, Thread } from '@family-safety/contract/chat';
import type { Page } from '@family-safety/contract/primitives';
import { SECOND_MS } from '@family-safety/contract/time';
import { describe, expect } from 'vitest';
import { buildTextInput, listMessages, sendText } from '../../../test/chat';
import { listPushes, registerPushToken, waitForPush, waitForPushJobs } from '../../../test/push';
import { addFamilyMember, bindWatch, createFamilyWithWatch, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import type { TestUser } from '../../../test/test-user';
import { runTransaction } from '../../database/database';
import { appendThreadLine } from './thread-lines';

async function getUnreadCount(user: TestUser) {
  const [thread] = await user.list<Thread>('/v1/threads');
  return thread.unreadCount;
}

function markRead({ admin, devicePath }: FamilyWithWatch, sequence: number) {
  return admin.post(`${devicePath}/messages/read`, { sequence });
}

function appendWatchCall({ database, clock }: TestServer, { deviceId }: FamilyWithWatch, durationS: number | null) {
  return runTransaction(database, (transaction) =>
    appendThreadLine(
      transaction,
      { deviceId, userId: null, now: clock.now() },
      { type: 'call', kind: 'video', durationS },
    ),
  );
}

describe('sending text', () => {
  test('a message is stored with its sender', async ({ family }) => {
    await sendText(family, '  Home by six ');

    expect(await listMessages(family)).toMatchObject([
      { senderType: 'user', senderId: family.admin.user.id, senderName: 'Linh', body: 'Home by six', status: 'sent' },
    ]);
  });

  test("a message reaches another member's socket", async ({ server, family }) => {
    const appSocket = await (await addFamilyMember(server, family.admin)).openSocket();

    const message = await sendText(family);

    expect(await appSocket.takeEvent('message_created')).toEqual({ type: 'message_created', message });
  });

  test.for([
    ['NUL', 'He\0llo', 'Hello'],
    ['300 emoji', '🎉'.repeat(300), '🎉'.repeat(300)],
    ['right-to-left text', '\u200fمرحبا\nשלום', '\u200fمرحبا\nשלום'],
  ])('a message with %s is stored', async ([, body, expectedBody], { family }) => {
    expect(await sendText(family, body)).toMatchObject({ body: expectedBody });
  });

  test.for([
    ['an empty message', '  ', 'Write a message first'],
    ['301 characters', 'a'.repeat(301), 'Use at most 300 characters'],
  ])('%s gets an error that names the cause', async ([, body, expectedCause], { family }) => {
    await expect(sendText(family, body)).rejects.toThrow(`Invalid body: ${expectedCause}`);
  });
});

describe('a repeated id', () => {
  test('a retry after a lost response stores one message', async ({ family }) => {
    const input = buildTextInput();
    await family.admin.post(`${family.devicePath}/messages`, input);

    const message = await family.admin.post(`${family.devicePath}/messages`, input);

    expect(await listMessages(family)).toEqual([message]);
  });

  test('concurrent requests store one message', async ({ family }) => {
    const input = buildTextInput();

    await Promise.all([1, 2, 3].map(() => family.admin.post(`${family.devicePath}/messages`, input)));

    expect(await listMessages(family)).toHaveLength(1);
  });

  test("another sender's id is refused", async ({ server, family }) => {
    const { id } = await sendText(family);
    const member = await addFamilyMember(server, family.admin);

    const response = await member.request('POST', `${family.devicePath}/messages`, { ...buildTextInput(), id });

    expect(response.errorCode).toBe('id_conflict');
  });

  test("another thread's id is treated as unused", async ({ server, family }) => {
    const { id } = await sendText(await createFamilyWithWatch(server), 'Private');

    const message = await family.admin.post(`${family.devicePath}/messages`, { ...buildTextInput('Hello'), id });

    expect(message).toMatchObject({ deviceId: family.deviceId, body: 'Hello' });
  });
});

describe('paging', () => {
  test('a new message does not shift the next page', async ({ family }) => {
    for (let index = 1; index <= 52; index += 1) await sendText(family, `Message ${index}`);
    const { nextCursor } = await family.admin.get<Page<Message>>(`${family.devicePath}/messages`);
    await sendText(family);

    const nextPage = await family.admin.get(`${family.devicePath}/messages?cursor=${nextCursor}`);

    expect(nextPage).toMatchObject({ items: [{ body: 'Message 2' }, { body: 'Message 1' }], nextCursor: null });
  });

  test('a malformed cursor is refused', async ({ family }) => {
    const response = await family.admin.request('GET', `${family.devicePath}/messages?cursor=latest`);

    expect(response.errorCode).toBe('invalid_input');
  });
});

describe('unread counts', () => {
  test("a member's own message is not unread", async ({ family }) => {
    await sendText(family);

    expect(await getUnreadCount(family.admin)).toBe(0);
  });

  test("each watch's thread has its own count and last message", async ({ server, family }) => {
    const sibling = await bindWatch(server, family.admin);
    await family.watch.client.send({ type: 'chat', body: 'Hi' });
    await sibling.watch.client.send({ type: 'chat', body: 'At school' });
    await family.watch.client.send({ type: 'chat', body: 'On my way' });

    expect(await family.admin.list('/v1/threads')).toMatchObject([
      { deviceId: family.deviceId, unreadCount: 2, lastMessage: { body: 'On my way' } },
      { deviceId: sibling.deviceId, unreadCount: 1, lastMessage: { body: 'At school' } },
    ]);
  });

  test("reading clears only the reader's count", async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    await family.watch.client.send({ type: 'chat', body: 'Hi' });
    const [{ sequence }] = await listMessages(family);

    await markRead(family, sequence);

    expect([await getUnreadCount(family.admin), await getUnreadCount(member)]).toEqual([0, 1]);
  });

  test('a late request does not move the marker backwards', async ({ family }) => {
    await family.watch.client.send({ type: 'chat', body: 'Hi' });
    const [{ sequence }] = await listMessages(family);
    await markRead(family, sequence);

    await markRead(family, sequence - 1);

    expect(await getUnreadCount(family.admin)).toBe(0);
  });

  test('a marker beyond the newest message does not cover later messages', async ({ family }) => {
    await markRead(family, Number.MAX_SAFE_INTEGER);

    await family.watch.client.send({ type: 'chat', body: 'Hi' });

    expect(await getUnreadCount(family.admin)).toBe(1);
  });

  test('messages from before a member joined are not unread', async ({ server, family }) => {
    await sendText(family);
    await server.clock.advance(SECOND_MS);

    const member = await addFamilyMember(server, family.admin);

    expect(await getUnreadCount(member)).toBe(0);
  });
});

describe('call lines', () => {
  test("a line becomes the thread's last message", async ({ server, family }) => {
    await appendWatchCall(server, family, 75);

    expect(await family.admin.list('/v1/threads')).toMatchObject([
      { lastMessage: { kind: 'video_call', senderType: 'device', durationS: 75 } },
    ]);
  });

  test('only a missed call counts as unread', async ({ server, family }) => {
    await appendWatchCall(server, family, 75);
    await appendWatchCall(server, family, null);

    expect(await getUnreadCount(family.admin)).toBe(1);
  });
});

describe('push', () => {
  test('a push names the sender and omits the text', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);

    await family.watch.client.send({ type: 'chat', body: 'Private' });

    const push = await waitForPush(server, token, 'chat');
    expect(push).toMatchObject({ body: 'Mai sent you a message', data: { deviceId: family.deviceId } });
    expect(JSON.stringify(push)).not.toContain('Private');
  });

  test('the sender gets no push', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);

    await sendText(family);

    await waitForPushJobs(server);
    expect(listPushes(server, token, 'chat')).toEqual([]);
  });

  test('a retry causes no second push', async ({ server, family }) => {
    const token = await registerPushToken(await addFamilyMember(server, family.admin));
    const input = buildTextInput();
    await family.admin.post(`${family.devicePath}/messages`, input);

    await family.admin.post(`${family.devicePath}/messages`, input);

    await waitForPushJobs(server);
    expect(listPushes(server, token, 'chat')).toMatchObject([{ body: 'Linh sent Mai a message' }]);
  });
});
