import type { PushData } from '@family-safety/contract/notifications';
import type { ExpoPushMessage } from 'expo-server-sdk';

/** A message to one push token. */
export interface PushMessage extends ExpoPushMessage {
  to: string;
  data: PushData;
}

export interface PushFailure {
  /** `unregistered`: the token is no longer valid. `rejected`: the same message would fail again. */
  status: 'unregistered' | 'retryable' | 'rejected';
  /** The push service's error code, for the log. */
  errorCode: string;
}

/** `accepted` means that the push service has queued the message. */
export type PushTicket = { status: 'accepted'; ticketId: string } | PushFailure;

/** `delivered` means that APNs or FCM has accepted the message. */
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** Resolves with one ticket for each message, in order, also when a request fails. Calls do not block each other. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** The result omits the receipts that are not available yet. */
  fetchReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>>;
}
