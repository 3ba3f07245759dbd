import type { Message } from '@family-safety/contract/chat';
import { buildId, buildInstant, DEVICE_ID, USER_ID } from './factories';
import type { RecordedRequest } from './fake-server';

/** A text from the watch, whose id follows from its `sequence`. */
export function buildMessage({ sequence = 1, ...overrides }: Partial<Message> = {}): Message {
  return {
    id: buildId(sequence),
    deviceId: DEVICE_ID,
    sequence,
    senderType: 'device',
    senderId: DEVICE_ID,
    senderName: null,
    kind: 'text',
    body: 'I got them all right',
    mediaUrl: null,
    durationS: null,
    waveform: null,
    points: null,
    status: 'sent',
    createdAt: buildInstant(),
    ...overrides,
  };
}

export function buildOwnMessage(overrides: Partial<Message> = {}): Message {
  return buildMessage({ senderType: 'user', senderId: USER_ID, senderName: 'Linh', ...overrides });
}

/** The server's answer to a text message. */
export function respondWithStoredMessage({ body }: RecordedRequest) {
  return buildOwnMessage(body as Partial<Message>);
}
