import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type {
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '@family-safety/server/features/notifications/push-sender';

/** `hanging`: a request that contains the token gets no response until `clearFault`, and then times out. */
type PushFault = 'unavailable' | 'hanging' | 'unregistered';

export interface FakePushSender extends PushSender {
  /** The accepted messages, oldest first. */
  sentMessages: PushMessage[];
  /** Every message, including those that failed, oldest first. */
  attemptedMessages: PushMessage[];
  setFault(token: string, fault: PushFault): void;
  clearFault(token: string): void;
  /** Sets the receipt of the messages to `token`. Null makes it unavailable. The default is `delivered`. */
  setReceipt(token: string, receipt: PushReceipt | null): void;
}

/** Records push messages in memory instead of sending them. */
export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  const attemptedMessages: PushMessage[] = [];
  const faultsByToken = new Map<string, PushFault>();
  const receiptsByToken = new Map<string, PushReceipt | null>();
  const tokensByTicketId = new Map<string, string>();
  const clearedFaults = new EventEmitter().setMaxListeners(0);

  async function sendMessage(message: PushMessage): Promise<PushTicket> {
    attemptedMessages.push(message);
    const fault = faultsByToken.get(message.to);
    if (fault === 'unavailable') return { status: 'retryable', errorCode: '503' };
    if (fault === 'unregistered') return { status: 'unregistered', errorCode: 'DeviceNotRegistered' };
    if (fault === 'hanging') {
      await once(clearedFaults, message.to);
      return { status: 'retryable', errorCode: 'TimeoutError' };
    }
    const ticketId = randomUUID();
    sentMessages.push(message);
    tokensByTicketId.set(ticketId, message.to);
    return { status: 'accepted', ticketId };
  }

  return {
    sentMessages,
    attemptedMessages,
    send: (messages) => Promise.all(messages.map(sendMessage)),
    fetchReceipts(ticketIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const ticketId of ticketIds) {
        const token = tokensByTicketId.get(ticketId);
        const receipt = token === undefined ? null : receiptsByToken.get(token);
        if (receipt !== null) receipts.set(ticketId, receipt ?? { status: 'delivered' });
      }
      return Promise.resolve(receipts);
    },
    setFault: (token, fault) => void faultsByToken.set(token, fault),
    clearFault(token) {
      faultsByToken.delete(token);
      clearedFaults.emit(token);
    },
    setReceipt: (token, receipt) => void receiptsByToken.set(token, receipt),
  };
}
