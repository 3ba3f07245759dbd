import type { Message } from '@family-safety/contract/chat';
import type { Transaction } from '../../database/database';
import { publishFamilyEvent } from '../../realtime/events';
import type { DeviceRow } from '../devices/devices.tables';
import type { NewMessageRow } from './chat.tables';
import { insertMessage } from './messages.queries';
import { serializeMessage } from './serialize-message';

/** The identity, sender and time of a new message. */
export interface MessageEnvelope {
  deviceId: string;
  id: string;
  /** Null if the watch is the sender. */
  userId: string | null;
  now: Date;
}

export type MessageContent = Pick<NewMessageRow, 'kind' | 'body' | 'mediaId' | 'durationS' | 'waveform' | 'points'>;

/**
 * Stores a message and sends it to the family's apps. Returns undefined if the thread already has its `id`.
 * The caller holds the lock of `device`.
 */
export async function appendMessage(
  transaction: Transaction,
  device: DeviceRow,
  { id, userId, now }: MessageEnvelope,
  content: MessageContent,
): Promise<Message | undefined> {
  const row = await insertMessage(transaction, {
    ...content,
    id,
    deviceId: device.id,
    senderType: userId === null ? 'device' : 'user',
    senderUserId: userId,
    createdAt: now,
  });
  if (!row) return undefined;
  const message = serializeMessage(row);
  publishFamilyEvent(transaction, device.familyId, { type: 'message_created', message });
  return message;
}
