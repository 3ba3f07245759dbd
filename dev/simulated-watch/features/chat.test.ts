import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { connectTestWatch } from '../test/test-watch';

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

test('a received message is confirmed as delivered, not as read', () => {
  const { emitFrame, listSentFrames } = connectTestWatch();

  emitFrame(CHAT_EVENT);

  expect(listSentFrames('chat_receipt')).toMatchObject([{ messageId: CHAT_EVENT.messageId, status: 'delivered' }]);
});

test('a repeated message is stored once', () => {
  const { watch, emitFrame } = connectTestWatch();
  emitFrame(CHAT_EVENT);

  emitFrame(CHAT_EVENT);

  expect(watch.chat.store.getState().messages).toHaveLength(1);
});
