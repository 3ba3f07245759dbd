import type { TextMessageInput } from '@family-safety/contract/chat';
import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { act, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import {
  deferResponse,
  respondWithError,
  stallUntilAborted,
  type FakeResponse,
  type FakeServer,
} from '../../../test/fake-server';
import { CLIP_BYTES } from '../../../test/fake-voice-audio';
import { buildOwnMessage, respondWithStoredMessage } from '../../../test/message-factory';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import type { PlatformServices } from '../../platform/platform-services';
import { outboxEntries } from './chat.tables';

const TEXT_ROUTE = 'POST /v1/devices/*/messages';
const VOICE_ROUTE = 'PUT /v1/devices/*/voice-messages/*';
const SEND_ROUTE_PATTERN = /^POST.*messages$|^PUT.*voice/;
const VOICE_MESSAGE = buildOwnMessage({ kind: 'voice', mediaUrl: '/v1/media/1', durationS: 3 });

function renderThread(textResponse: FakeResponse = respondWithStoredMessage) {
  return renderApp({
    url: '/chat',
    responses: {
      'GET /v1/devices/*/messages': { items: [], nextCursor: null },
      [TEXT_ROUTE]: textResponse,
      [VOICE_ROUTE]: VOICE_MESSAGE,
    },
  });
}

async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function sendVoice() {
  await pressButton('Record a voice message');
  await advanceTime(3 * SECOND_MS);
  await pressButton('Send voice message');
}

/** Each attempt is scheduled by the render that follows the previous attempt. */
async function advanceThroughAttempts(attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) await advanceTime(MINUTE_MS / 2);
}

async function advanceUntilUpload(server: FakeServer) {
  while (server.getRequests(VOICE_ROUTE).length === 0) await advanceTime(SECOND_MS);
}

function listFailedAttemptCounts({ localDatabase }: PlatformServices) {
  const entries = localDatabase.getConnection().select().from(outboxEntries).all();
  return entries.map(({ failedAttemptCount }) => failedAttemptCount);
}

function listSentInputs(server: FakeServer) {
  return server.getRequests(TEXT_ROUTE).map(({ body }) => body as TextMessageInput);
}

function listSentBodies(server: FakeServer) {
  return server.requests.filter(({ route }) => SEND_ROUTE_PATTERN.test(route)).map(({ body }) => body);
}

function stopServer(server: FakeServer) {
  server.isReachable = false;
  act(() => server.sockets.at(-1)?.emitClose(1006));
}

function loseResponse(): never {
  throw new TypeError('Network request failed');
}

test('messages queued offline are sent in order after the app restarts', async () => {
  const { server, services, restartApp } = await renderThread();
  server.isReachable = false;
  await sendText('One');
  await sendVoice();
  await sendText('Two');
  server.isReachable = true;

  await restartApp();
  await advanceThroughAttempts(3);

  expect(listSentBodies(server)).toMatchObject([{ body: 'One' }, CLIP_BYTES, { body: 'Two' }]);
  expect(services.voiceAudio.clipIds.size).toBe(0);
});

test('a message whose response was lost is repeated with the same id, and shown once', async () => {
  const { server } = await renderThread(jest.fn(respondWithStoredMessage).mockImplementationOnce(loseResponse));
  await sendText('Hello');

  await advanceThroughAttempts(1);

  const [firstInput, ...repeatedInputs] = listSentInputs(server);
  expect(repeatedInputs).toEqual([firstInput]);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('attempts that do not reach the server never fail a message', async () => {
  const { server } = await renderThread(loseResponse);
  await sendText('Hello');

  await advanceThroughAttempts(4);

  expect(listSentInputs(server).length).toBeGreaterThan(3);
  expect(screen.getByText('Sending')).toBeOnTheScreen();
});

test('a retry waits for its backoff delay', async () => {
  const { server } = await renderThread(respondWithError('internal_error'));
  await sendText('Hello');

  await advanceTime(SECOND_MS / 2);

  expect(listSentInputs(server)).toHaveLength(1);
});

test('a message fails after 3 server errors', async () => {
  const { server } = await renderThread(respondWithError('internal_error'));
  await sendText('Hello');

  await advanceThroughAttempts(3);

  expect(listSentInputs(server)).toHaveLength(3);
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('Retry sends a failed message', async () => {
  const { server } = await renderThread(respondWithError('invalid_input'));
  await sendText('Hello');
  server.setResponse(TEXT_ROUTE, respondWithStoredMessage);

  await pressButton('Retry');

  expect(screen.getByText('10:24 · Sent')).toBeOnTheScreen();
});

test('a message that was deleted while offline is never sent', async () => {
  const { server, services } = await renderThread();
  await services.networkMonitor.setValue(false);
  await sendText('Hello');
  await pressButton("Don't send");
  await pressButton('Delete message');

  await services.networkMonitor.setValue(true);

  expect(listSentInputs(server)).toEqual([]);
});

async function sendStalledClip() {
  const app = await renderThread();
  app.server.setResponse(VOICE_ROUTE, stallUntilAborted);
  await sendVoice();
  return app;
}

test('a text waits 10 seconds for the upload of an earlier clip', async () => {
  const { server } = await sendStalledClip();
  await sendText('Hello');

  await advanceTime(9 * SECOND_MS);
  expect(listSentInputs(server)).toEqual([]);

  await advanceTime(SECOND_MS);
  expect(listSentInputs(server)).toMatchObject([{ body: 'Hello' }]);
});

test('a text does not wait for a clip whose connection fails while the server is reachable', async () => {
  const { server } = await renderThread();
  server.setResponse(VOICE_ROUTE, loseResponse);
  await sendVoice();

  await sendText('Hello');

  expect(listSentInputs(server)).toMatchObject([{ body: 'Hello' }]);
});

test('messages queued in airplane mode keep their order', async () => {
  const { server, services } = await renderThread();
  await services.networkMonitor.setValue(false);
  await sendVoice();
  await sendText('Hello');
  await advanceTime(10 * MINUTE_MS);

  await services.networkMonitor.setValue(true);
  await advanceTime(SECOND_MS / 10);

  expect(listSentBodies(server)).toMatchObject([CLIP_BYTES, { body: 'Hello' }]);
});

test('a clip and a text keep their order after a server outage', async () => {
  const { server } = await renderThread();
  stopServer(server);
  await sendVoice();
  await sendText('Hello');
  await advanceThroughAttempts(2);
  const sendResponse = deferResponse(server, VOICE_ROUTE);

  server.isReachable = true;
  await advanceUntilUpload(server);
  expect(listSentBodies(server)).toEqual([CLIP_BYTES]);

  await sendResponse(VOICE_MESSAGE);
  expect(listSentBodies(server)).toMatchObject([CLIP_BYTES, { body: 'Hello' }]);
});

test('a text passes a slow upload after the socket has reconnected', async () => {
  const { server } = await sendStalledClip();
  await sendText('Hello');
  await advanceTime(8 * SECOND_MS);
  act(() => server.sockets.at(-1)?.emitClose(1006));

  await advanceTime(12 * SECOND_MS);

  expect(listSentInputs(server)).toMatchObject([{ body: 'Hello' }]);
});

test('a text does not pass a stalled upload during an outage', async () => {
  const { server } = await sendStalledClip();
  await sendText('Hello');
  stopServer(server);
  await advanceTime(MINUTE_MS);

  server.isReachable = true;
  await advanceTime(5 * SECOND_MS);

  expect(listSentInputs(server)).toEqual([]);
});

test('a clip that was deleted during an outage does not let a text pass the next clip', async () => {
  const { server } = await renderThread();
  stopServer(server);
  await sendVoice();
  await pressButton("Don't send");
  await pressButton('Delete message');
  server.isReachable = true;
  await advanceThroughAttempts(1);
  server.setResponse(VOICE_ROUTE, stallUntilAborted);

  await sendVoice();
  await sendText('Hello');

  expect(listSentBodies(server)).toEqual([CLIP_BYTES]);
});

test('a text passes a slow upload that started before the socket had connected', async () => {
  const { server, services } = await renderThread();
  server.setResponse(VOICE_ROUTE, stallUntilAborted);
  await services.networkMonitor.setValue(false);
  await sendVoice();
  await sendText('Hello');
  await services.networkMonitor.setValue(true);
  await advanceTime(2 * SECOND_MS);
  await server.emitEvent({ type: 'authenticated' });

  await advanceTime(8 * SECOND_MS);

  expect(listSentInputs(server)).toMatchObject([{ body: 'Hello' }]);
});

test('a clip fails after 3 timeouts', async () => {
  const { server } = await sendStalledClip();

  for (let index = 0; index < 6; index += 1) await advanceTime(2 * MINUTE_MS);

  expect(server.getRequests(VOICE_ROUTE)).toHaveLength(3);
  expect(screen.getByText("Not sent · the upload didn't finish")).toBeOnTheScreen();
});

test('attempts that do not reach the server never fail a clip', async () => {
  const { server, services } = await renderThread();
  stopServer(server);
  await sendVoice();

  await advanceThroughAttempts(4);

  expect(listFailedAttemptCounts(services)).toEqual([0]);
});

test('a timeout on a network that drops every packet is not counted', async () => {
  const { server, services } = await renderThread();
  server.isDroppingPackets = true;
  await sendVoice();

  await advanceTime(2 * MINUTE_MS);

  expect(listFailedAttemptCounts(services)).toEqual([0]);
});

test('a timeout is not counted if the socket fell silent just before it', async () => {
  const { server, services } = await sendStalledClip();
  await advanceTime(2 * MINUTE_MS - SECOND_MS);
  await server.emitEvent({ type: 'pong' });

  server.isDroppingPackets = true;
  await advanceTime(MINUTE_MS);

  expect(listFailedAttemptCounts(services)).toEqual([0]);
});

test('a timeout after the app was suspended is not counted', async () => {
  const { services } = await sendStalledClip();
  await services.foregroundMonitor.setValue(false);
  await advanceTime(MINUTE_MS);

  await services.foregroundMonitor.setValue(true);
  await advanceTime(MINUTE_MS);

  expect(listFailedAttemptCounts(services)).toEqual([0]);
});

test('deleting a clip during its upload aborts the request', async () => {
  const { server } = await sendStalledClip();
  await advanceTime(3 * SECOND_MS);

  await pressButton("Don't send");
  await pressButton('Delete message');

  expect(server.getRequests(VOICE_ROUTE).map(({ signal }) => signal.aborted)).toEqual([true]);
  expect(screen.queryByText('Sending')).toBeNull();
});

test('a draft survives a restart', async () => {
  const { restartApp } = await renderThread();
  await fillField('Message', 'Remember your');

  await restartApp();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Remember your');
});

test('the end of the session erases queued messages and their clips', async () => {
  const { server, services } = await renderThread();
  await services.networkMonitor.setValue(false);
  await sendVoice();
  server.setResponse(VOICE_ROUTE, respondWithError('unauthenticated'));

  await services.networkMonitor.setValue(true);

  expect(services.localDatabase.getConnection().select().from(outboxEntries).all()).toEqual([]);
  expect(services.voiceAudio.clipIds.size).toBe(0);
});
