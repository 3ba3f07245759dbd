import { randomUUID } from 'node:crypto';
import type { PushSender } from '@family-safety/server/features/notifications/push-sender';

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  sentMessages: Parameters<PushSender['send']>[0];
}

/** Records push messages in memory instead of sending them. */
export function createFakePushSender(): FakePushSender {
  const sentMessages: FakePushSender['sentMessages'] = [];
  return {
    sentMessages,
    send(messages) {
      sentMessages.push(...messages);
      return Promise.resolve(messages.map(() => ({ status: 'ok', id: randomUUID() })));
    },
  };
}
