import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import type { PushMessage } from '../features/notifications/push-sender';

const SHORT_TIMEOUT_MS = 100;

/** Null leaves the request unanswered. */
type EndpointResponse = { status?: number; body: object } | null;

const respond = vi.fn<(requestBody: never, authorization?: string) => EndpointResponse>();
const endpoint = createServer(async (request, response) => {
  const bodyStream = request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request;
  const result = respond((await json(bodyStream)) as never, request.headers.authorization);
  if (result) response.writeHead(result.status ?? 200).end(JSON.stringify(result.body));
});
await once(endpoint.listen(0, '127.0.0.1'), 'listening');

// The SDK reads EXPO_BASE_URL once, when it loads. A static import would direct the requests to Expo's servers.
vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${(endpoint.address() as AddressInfo).port}`);
const { createExpoPushSender } = await import('./expo-push-sender');
const sender = createExpoPushSender('access-token');

function buildMessages(tokens: string[]): PushMessage[] {
  return tokens.map((to) => ({ to, title: 'Test alert', data: { type: 'test' } }));
}

function acceptMessages(messages: PushMessage[]) {
  return { body: { data: messages.map(({ to }) => ({ status: 'ok', id: `ticket-${to}` })) } };
}

function buildMessageError(errorCode: string) {
  return { status: 'error', message: 'Failed', details: { error: errorCode } };
}

function buildRequestError(status: number, code: string) {
  return { status, body: { errors: [{ code, message: 'Failed' }] } };
}

beforeEach(() => void respond.mockReset().mockImplementation(acceptMessages));
afterAll(() => endpoint.close().closeAllConnections());

test('a request has the messages and the access token', async () => {
  const messages = buildMessages(['a']);

  await sender.send(messages);

  expect(respond).toHaveBeenCalledExactlyOnceWith(messages, 'Bearer access-token');
});

test('250 messages are sent in 3 requests, and their tickets keep the order of the messages', async () => {
  const tokens = Array.from({ length: 250 }, (_, index) => String(index));

  const tickets = await sender.send(buildMessages(tokens));

  expect(respond).toHaveBeenCalledTimes(3);
  expect(tickets).toEqual(tokens.map((token) => ({ status: 'accepted', ticketId: `ticket-${token}` })));
});

test.for([
  ['DeviceNotRegistered', 'unregistered'],
  ['MessageTooBig', 'rejected'],
  ['InvalidCredentials', 'rejected'],
  ['MismatchSenderId', 'rejected'],
  ['DeveloperError', 'rejected'],
  ['MessageRateExceeded', 'retryable'],
  ['ProviderError', 'retryable'],
  ['UndocumentedCode', 'retryable'],
])('a ticket with the error %s is %s', async ([errorCode, status]) => {
  respond.mockReturnValue({ body: { data: [buildMessageError(errorCode)] } });

  expect(await sender.send(buildMessages(['a']))).toEqual([{ status, errorCode }]);
});

test.for([
  [503, 'INTERNAL_SERVER_ERROR', 'retryable'],
  [401, 'UNAUTHORIZED', 'retryable'],
  [400, 'VALIDATION_ERROR', 'rejected'],
] as const)('a request that fails with %i %s is %s', async ([httpStatus, errorCode, status]) => {
  respond.mockReturnValue(buildRequestError(httpStatus, errorCode));

  expect(await sender.send(buildMessages(['a']))).toEqual([{ status, errorCode }]);
});

test("another project's token does not fail the other messages of its request", async () => {
  respond.mockReturnValueOnce(buildRequestError(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS'));

  const [ticket] = await sender.send(buildMessages(['own', 'other-project']));

  expect(ticket).toEqual({ status: 'accepted', ticketId: 'ticket-own' });
});

test('an unanswered request is retryable after the timeout', async () => {
  respond.mockReturnValue(null);

  const tickets = await createExpoPushSender(undefined, SHORT_TIMEOUT_MS).send(buildMessages(['a']));

  expect(tickets).toEqual([{ status: 'retryable', errorCode: 'TimeoutError' }]);
});

test('a request does not wait behind 10 unanswered requests', async () => {
  respond.mockImplementation((messages: PushMessage[]) => (messages[0].to === 'sos' ? acceptMessages(messages) : null));
  const unansweredRequests = Array.from({ length: 10 }, () => sender.send(buildMessages(['other'])));

  const firstTickets = await Promise.race([...unansweredRequests, sender.send(buildMessages(['sos']))]);

  expect(firstTickets).toEqual([{ status: 'accepted', ticketId: 'ticket-sos' }]);
});

test('the available receipts are returned by ticket id', async () => {
  respond.mockReturnValue({ body: { data: { a: { status: 'ok' }, b: buildMessageError('DeviceNotRegistered') } } });

  const receipts = await sender.fetchReceipts(['a', 'b', 'unavailable']);

  expect(Object.fromEntries(receipts)).toEqual({
    a: { status: 'delivered' },
    b: { status: 'unregistered', errorCode: 'DeviceNotRegistered' },
  });
});
