import { SECOND_MS } from '@family-safety/contract/time';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import type { PushFailure, PushReceipt, PushSender, PushTicket } from '../features/notifications/push-sender';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Any other code, such as MessageRateExceeded, ExpoError or ProviderError, is retryable. */
const STATUSES_BY_ERROR_CODE = new Map<string, PushFailure['status']>([
  ['DeviceNotRegistered', 'unregistered'],
  ['MessageTooBig', 'rejected'],
  ['DeveloperError', 'rejected'],
  ['InvalidCredentials', 'rejected'],
  ['MismatchSenderId', 'rejected'],
]);

/** The SDK adds `code` and `statusCode` to the error of a response. A timeout or a network error has neither. */
const RequestErrorSchema = v.object({
  name: v.string(),
  code: v.optional(v.string()),
  statusCode: v.optional(v.number()),
});

function classifyMessageError({ details }: ExpoPushErrorReceipt): PushFailure {
  const errorCode = details?.error ?? 'UnknownError';
  return { status: STATUSES_BY_ERROR_CODE.get(errorCode) ?? 'retryable', errorCode };
}

/** Status 401 is retryable, so that the pending messages are sent when the operator corrects the access token. */
function classifyRequestError(error: unknown): PushFailure {
  if (!v.is(RequestErrorSchema, error)) return { status: 'retryable', errorCode: 'UnknownError' };
  const { name, code, statusCode } = error;
  return { status: statusCode === 400 ? 'rejected' : 'retryable', errorCode: code ?? statusCode?.toString() ?? name };
}

export function createExpoPushSender(accessToken: string | undefined, timeoutMs = REQUEST_TIMEOUT_MS): PushSender {
  // With the SDK's default of 6 concurrent requests, an SOS could wait behind requests that never finish.
  const expo = new Expo({ accessToken, maxConcurrentRequests: Infinity });

  async function sendChunks(chunks: ExpoPushMessage[][]): Promise<PushTicket[]> {
    return (await Promise.all(chunks.map(sendChunk))).flat();
  }

  async function sendChunk(messages: ExpoPushMessage[]): Promise<PushTicket[]> {
    try {
      const tickets = await pTimeout(expo.sendPushNotificationsAsync(messages), { milliseconds: timeoutMs });
      return tickets.map((ticket) =>
        ticket.status === 'ok' ? { status: 'accepted', ticketId: ticket.id } : classifyMessageError(ticket),
      );
    } catch (error) {
      const failure = classifyRequestError(error);
      // One invalid message, or one token of another Expo project, causes the rejection of the whole request.
      if (failure.status === 'rejected' && messages.length > 1) return sendChunks(messages.map((message) => [message]));
      return messages.map(() => failure);
    }
  }

  return {
    send: (messages) => sendChunks(expo.chunkPushNotifications(messages)),

    async fetchReceipts(ticketIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        const response = await pTimeout(expo.getPushNotificationReceiptsAsync(chunk), { milliseconds: timeoutMs });
        for (const [ticketId, receipt] of Object.entries(response)) {
          receipts.set(ticketId, receipt.status === 'ok' ? { status: 'delivered' } : classifyMessageError(receipt));
        }
      }
      return receipts;
    },
  };
}
