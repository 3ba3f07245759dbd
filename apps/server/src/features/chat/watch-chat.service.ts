import { createHash, randomUUID } from 'node:crypto';
import type { ChatEvent } from '@family-safety/contract/chat';
import type { Upload } from '@family-safety/contract/media';
import type { UplinkOfType } from '@family-safety/contract/watch-protocol';
import { runTransaction, type Database } from '../../database/database';
import { publishFamilyEvent } from '../../realtime/events';
import type { BoundWatch, WatchBinding } from '../devices/watch-identity';
import type { MessageEnvelope } from './append-message';
import { advanceMessageStatus, findSecretHash, markMessagesSent } from './messages.queries';
import {
  postMessage,
  postPhotoMessage,
  postVoiceMessage,
  type ChatDependencies,
  type VoiceUpload,
} from './post-message.service';
import { buildChatEvent, serializeMessage } from './serialize-message';

interface WatchMessageRequest {
  watch: WatchBinding;
  /** Without it, a resent message is stored again. */
  uplinkId?: string;
  now: Date;
}

/** A version 8 UUID (RFC 9562) from the SHA-256 digest of `name`. */
function deriveUuid(name: string): string {
  const digest = createHash('sha256').update(name).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * Derives the message's `id` from `uplinkId`, so that a resent message is stored once. `secretHash` is part of the
 * digest, because a replacement watch can use the same `uplinkId` as its predecessor.
 */
async function buildEnvelope(
  database: Database,
  { watch: { deviceId }, uplinkId = randomUUID(), now }: WatchMessageRequest,
): Promise<MessageEnvelope> {
  const secretHash = await findSecretHash(database, deviceId);
  return { deviceId, id: deriveUuid(JSON.stringify({ secretHash, uplinkId })), userId: null, now };
}

export async function receiveWatchText(
  dependencies: ChatDependencies,
  request: WatchMessageRequest,
  body: string,
): Promise<void> {
  await postMessage(dependencies, await buildEnvelope(dependencies.database, request), { kind: 'text', body });
}

export async function receiveWatchVoice(
  dependencies: ChatDependencies,
  request: WatchMessageRequest,
  upload: VoiceUpload,
): Promise<void> {
  await postVoiceMessage(dependencies, await buildEnvelope(dependencies.database, request), upload);
}

export async function receiveWatchPhoto(
  dependencies: ChatDependencies,
  request: WatchMessageRequest,
  upload: Upload,
): Promise<void> {
  await postPhotoMessage(dependencies, await buildEnvelope(dependencies.database, request), upload);
}

export async function takeUndeliveredMessages(database: Database, watch: BoundWatch): Promise<ChatEvent[]> {
  const undeliveredMessages = await markMessagesSent(database, watch);
  return undeliveredMessages.map(buildChatEvent);
}

/** Ignores a receipt for a message that is unknown, in another thread, or already at `status` or beyond. */
export function recordReceipt(
  database: Database,
  { deviceId, familyId }: WatchBinding,
  { messageId, status }: UplinkOfType<'chat_receipt'>,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const message = await advanceMessageStatus(transaction, { deviceId, id: messageId }, status);
    if (!message) return;
    publishFamilyEvent(transaction, familyId, { type: 'message_updated', message: serializeMessage(message) });
  });
}
