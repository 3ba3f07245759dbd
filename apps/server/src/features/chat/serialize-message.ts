import type { ChatEvent, Message } from '@family-safety/contract/chat';
import { buildMediaUrl, buildWatchMediaUrl } from '../media/media-url';
import type { StoredMessage } from './messages.queries';

export function serializeMessage(message: StoredMessage): Message {
  return {
    id: message.id,
    deviceId: message.deviceId,
    sequence: message.sequence,
    senderType: message.senderType,
    senderId: message.senderType === 'device' ? message.deviceId : message.senderUserId,
    senderName: message.senderName,
    kind: message.kind,
    body: message.body,
    mediaUrl: message.mediaId && buildMediaUrl(message.mediaId),
    durationS: message.durationS,
    waveform: message.waveform,
    points: message.points,
    status: message.status,
    createdAt: message.createdAt.toISOString(),
  };
}

export function buildChatEvent(message: StoredMessage): ChatEvent {
  return {
    type: 'chat',
    messageId: message.id,
    kind: message.kind,
    senderName: message.senderName,
    body: message.body,
    mediaUrl: message.mediaId && buildWatchMediaUrl(message.mediaId),
    durationS: message.durationS,
    createdAt: message.createdAt.toISOString(),
  };
}
