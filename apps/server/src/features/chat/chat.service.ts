import { MESSAGE_PAGE_SIZE, type Message, type TextMessageInput, type Thread } from '@family-safety/contract/chat';
import type { Page } from '@family-safety/contract/primitives';
import {
  requireDevicePermission,
  requireFamilyPermission,
  type DeviceRequest,
} from '../../authorization/require-permission';
import { buildPage, formatSequenceCursor } from '../../database/build-page';
import { runTransaction, type Database } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { listFamilyDeviceRows } from '../devices/devices.queries';
import { listLastMessages, listNewestMessages } from './messages.queries';
import { postMessage, postVoiceMessage, type ChatDependencies, type VoiceUpload } from './post-message.service';
import { advanceReadMarker, countUnreadMessages } from './read-markers.queries';
import { serializeMessage } from './serialize-message';

export async function sendTextMessage(
  dependencies: ChatDependencies,
  request: DeviceRequest,
  { id, ...content }: TextMessageInput,
  now: Date,
): Promise<Message> {
  await requireDevicePermission(dependencies.database, request, 'chat');
  return postMessage(dependencies, { ...request, id, now }, content);
}

export async function sendVoiceMessage(
  dependencies: ChatDependencies,
  { messageId, ...request }: DeviceRequest & { messageId: string },
  upload: VoiceUpload,
  now: Date,
): Promise<Message> {
  await requireDevicePermission(dependencies.database, request, 'chat');
  return postVoiceMessage(dependencies, { ...request, id: messageId, now }, upload);
}

export async function listMessages(
  database: Database,
  request: DeviceRequest,
  beforeSequence: number | undefined,
): Promise<Page<Message>> {
  const { id: deviceId } = await requireDevicePermission(database, request, 'chat');
  const rows = await listNewestMessages(database, { deviceId, beforeSequence }, MESSAGE_PAGE_SIZE + 1);
  return buildPage(rows, MESSAGE_PAGE_SIZE, serializeMessage, formatSequenceCursor);
}

export async function listThreads(database: Database, userId: string): Promise<Thread[]> {
  const membership = await requireFamilyPermission(database, userId, 'chat');
  const devices = await listFamilyDeviceRows(database, membership.familyId);
  const deviceIds = devices.filter(({ bindState }) => bindState === 'bound').map(({ id }) => id);
  const lastMessages = await listLastMessages(database, deviceIds);
  const unreadCounts = await countUnreadMessages(database, membership, deviceIds);
  return deviceIds.map((deviceId) => {
    const lastMessage = lastMessages.find((message) => message.deviceId === deviceId);
    return {
      deviceId,
      lastMessage: lastMessage ? serializeMessage(lastMessage) : null,
      unreadCount: unreadCounts.get(deviceId) ?? 0,
    };
  });
}

export function markThreadRead(database: Database, request: DeviceRequest, sequence: number): Promise<void> {
  const { userId, deviceId } = request;
  return runTransaction(database, async (transaction) => {
    await requireDevicePermission(transaction, request, 'chat');
    // A marker beyond the newest message would mark future messages as read.
    const [newestMessage] = await listNewestMessages(transaction, { deviceId }, 1);
    await advanceReadMarker(transaction, { ...request, sequence: Math.min(sequence, newestMessage?.sequence ?? 0) });
    publishEvents(transaction, [{ type: 'user_event', userId, event: { type: 'thread_read', deviceId } }]);
  });
}
