import type { Message } from '@family-safety/contract/chat';
import { SECOND_MS } from '@family-safety/contract/time';
import { formatTimer } from '../../formatting/durations';

/** The child whose thread it is, and the user who reads it. */
interface ThreadParties {
  childName: string;
  userId: string | null;
}

export function getSenderName(message: Message, { childName, userId }: ThreadParties): string {
  if (message.senderType === 'device') return childName;
  if (message.senderId === userId) return 'You';
  return message.senderName ?? 'Former member';
}

function describeCall(message: Message, parties: ThreadParties): string {
  const callerName = getSenderName(message, parties);
  const isVideo = message.kind === 'video_call';
  if (message.durationS === null && message.senderType === 'device') {
    return `Missed ${isVideo ? 'video' : 'voice'} call from ${callerName}`;
  }
  const callee = message.senderType === 'user' ? ` ${parties.childName}` : '';
  const outcome = message.durationS === null ? 'no answer' : formatTimer(message.durationS * SECOND_MS);
  return `${callerName} ${isVideo ? 'video-called' : 'called'}${callee} · ${outcome}`;
}

/** One line that includes the sender. It is the text of a points or call line, and a thread's preview. */
export function describeMessage(message: Message, parties: ThreadParties): string {
  const senderName = getSenderName(message, parties);
  switch (message.kind) {
    case 'text':
      return `${senderName}: ${message.body ?? ''}`;
    case 'voice':
      return `${senderName} sent a voice message`;
    case 'photo':
      return `${senderName} sent a photo`;
    case 'points':
      return `${senderName} sent ${parties.childName} ${message.points ?? 0} ${message.points === 1 ? 'point' : 'points'}`;
    case 'voice_call':
    case 'video_call':
      return describeCall(message, parties);
  }
}
