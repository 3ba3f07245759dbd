import type { Message, MessageKind } from '@family-safety/contract/chat';
import type { DeviceRow } from '../devices/devices.tables';
import type { FamilyPush } from '../notifications/enqueue-push';

function describeKind(kind: MessageKind): string {
  if (kind === 'voice') return 'a voice message';
  return kind === 'photo' ? 'a photo' : 'a message';
}

/** The push names the sender and the kind of `message`, never its text. */
export function buildMessagePush({ id: deviceId, familyId, childName }: DeviceRow, message: Message): FamilyPush {
  const recipientName = message.senderType === 'user' ? childName : 'you';
  return {
    familyId,
    exceptUserId: message.senderId ?? undefined,
    title: `${childName} and family`,
    body: `${message.senderName ?? childName} sent ${recipientName} ${describeKind(message.kind)}`,
    data: { type: 'chat', deviceId },
  };
}
