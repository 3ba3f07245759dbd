import { randomUUID } from 'node:crypto';
import { FakeSocket } from '@family-safety/socket-client/test/fake-socket';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { expect, onTestFinished, test } from 'vitest';
import { WatchCore } from '../watch-core';
import { attachChat } from './chat';

const CHAT_EVENT = {
  type: 'chat',
  messageId: randomUUID(),
  kind: 'text',
  senderName: 'Linh',
  body: 'Hello',
  mediaUrl: null,
  durationS: null,
  createdAt: '2027-01-12T03:24:00.000Z',
};

function startChat() {
  const socket = new FakeSocket();
  const receipts: object[] = [];
  socket.onSend = (frame) => void (frame.type === 'chat_receipt' && receipts.push(frame));
  const credentials = generateWatchCredentials();
  const core = new WatchCore({ serverUrl: 'http://localhost', credentials, openSocket: () => socket });
  const chat = attachChat(core);
  core.start();
  onTestFinished(() => core.stop());
  socket.emitOpen();
  socket.emitFrame({ type: 'authenticated', isBound: true, serverTime: CHAT_EVENT.createdAt });
  return { chat, socket, receipts };
}

test('a received message is confirmed as delivered, not as read', () => {
  const { socket, receipts } = startChat();

  socket.emitFrame(CHAT_EVENT);

  expect(receipts).toMatchObject([{ messageId: CHAT_EVENT.messageId, status: 'delivered' }]);
});

test('a repeated message is stored once', () => {
  const { chat, socket } = startChat();
  socket.emitFrame(CHAT_EVENT);

  socket.emitFrame(CHAT_EVENT);

  expect(chat.store.getState().messages).toHaveLength(1);
});
