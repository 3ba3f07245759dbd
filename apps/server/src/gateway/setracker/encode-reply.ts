import type { Message } from './decode-message';

interface ReplyState {
  /** False if the message could not be stored. */
  isHandled: boolean;
  isBound: boolean;
}

/** Returns the content of the reply to `message`, or null if it gets none. */
export function encodeReply(message: Message, { isHandled, isBound }: ReplyState): string | null {
  switch (message.kind) {
    case 'heartbeat':
      // A watch whose heartbeat is unanswered sends nothing else.
      return 'LK';
    case 'alarm':
      // A watch repeats an alarm until it has a reply.
      return isHandled ? 'AL' : null;
    case 'voice':
      return `${message.keyword},${Number(isHandled)}`;
    case 'voice_chunk':
      return `JXTKR,${Number(isHandled)}`;
    case 'bind_query':
      return `DEVPWDCHECKBIND,1,${Number(isBound)}`;
    case 'notice':
      return message.reply;
    default:
      return null;
  }
}
