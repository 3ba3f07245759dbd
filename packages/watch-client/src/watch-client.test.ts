import { SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { MAX_UNACKNOWLEDGED_REPORTS, type Uplink } from '@family-safety/contract/watch-protocol';
import { MAX_BACKOFF_DELAY_MS } from '@family-safety/socket-client/backoff';
import { createSocketFactory } from '@family-safety/socket-client/test/create-socket-factory';
import type { FakeSocket } from '@family-safety/socket-client/test/fake-socket';
import { beforeEach, expect, test, vi } from 'vitest';
import { generateWatchCredentials } from './credentials';
import {
  SERVER_ERROR_RETRY_DELAY_MS,
  SOS_RESEND_INTERVAL_MS,
  SUPERSEDED_RECONNECT_DELAY_MS,
  WatchClient,
} from './watch-client';

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllTimers();
});

function buildReport(id: string): Uplink {
  return { type: 'location', id, t: '2027-01-12T00:32:00Z', lat: 10.77, lng: 106.7, acc: 25, src: 'gps' };
}

function acceptConnection(socket: FakeSocket) {
  socket.emitOpen();
  socket.emitFrame({ type: 'authenticated', isBound: true, serverTime: '2027-01-12T00:30:00Z' });
}

function connectClient() {
  const { sockets, openSocket } = createSocketFactory();
  const client = new WatchClient({
    serverUrl: 'https://family.example.org',
    credentials: generateWatchCredentials(),
    openSocket,
  });
  client.connect();
  acceptConnection(sockets[0]);
  return { client, sockets };
}

function listSentIds(socket: FakeSocket) {
  return socket.sentFrames.flatMap((frame) => (frame as Uplink).id ?? []);
}

function sendBacklog(client: WatchClient) {
  for (let index = 0; index < 2 * MAX_UNACKNOWLEDGED_REPORTS; index += 1)
    void client.send(buildReport(`report-${index}`));
}

test('at most 100 reports are unacknowledged', () => {
  const { client, sockets } = connectClient();

  sendBacklog(client);

  expect(listSentIds(sockets[0])).toHaveLength(MAX_UNACKNOWLEDGED_REPORTS);
});

test('an acknowledgement releases the oldest waiting report', () => {
  const { client, sockets } = connectClient();
  sendBacklog(client);

  sockets[0].emitFrame({ ack: 'report-0', ok: true });

  expect(listSentIds(sockets[0]).slice(MAX_UNACKNOWLEDGED_REPORTS)).toEqual(['report-100']);
});

test('only unacknowledged reports are sent again after a reconnection', () => {
  const { client, sockets } = connectClient();
  for (const id of ['first', 'second']) void client.send(buildReport(id));
  sockets[0].emitFrame({ ack: 'first', ok: true });

  sockets[0].emitClose(CLOSE_CODES.reconnect);
  vi.advanceTimersToNextTimer();
  acceptConnection(sockets[1]);

  expect(listSentIds(sockets[1])).toEqual(['second']);
});

test('a report that failed with an internal error is sent again', () => {
  const { client, sockets } = connectClient();
  void client.send(buildReport('report'));

  sockets[0].emitFrame({ ack: 'report', ok: false, error: 'internal_error' });
  vi.advanceTimersByTime(SERVER_ERROR_RETRY_DELAY_MS);

  expect(listSentIds(sockets[0])).toEqual(['report', 'report']);
});

test('a rejected report resolves with its error', async () => {
  const { client, sockets } = connectClient();
  const result = client.send(buildReport('report'));

  sockets[0].emitFrame({ ack: 'report', ok: false, error: 'location_too_old' });

  expect(await result).toMatchObject({ ok: false, error: 'location_too_old' });
});

test('two submissions of one id both resolve with its result', async () => {
  const { client, sockets } = connectClient();
  const results = [client.send(buildReport('report')), client.send(buildReport('report'))];

  sockets[0].emitFrame({ ack: 'report', ok: true });

  expect(await Promise.all(results)).toMatchObject([{ ok: true }, { ok: true }]);
});

test('a disconnected client has no pending timer', () => {
  const { client, sockets } = connectClient();
  void client.send({ type: 'sos', id: 'sos' });
  sockets[0].emitFrame({ ack: 'sos', ok: false, error: 'internal_error' });

  client.disconnect();

  expect(vi.getTimerCount()).toBe(0);
});

test('a superseded client waits longer than the maximum backoff delay', () => {
  const { sockets } = connectClient();

  sockets[0].emitClose(CLOSE_CODES.superseded);
  vi.advanceTimersByTime(MAX_BACKOFF_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

test('a superseded client reconnects after 60 s', () => {
  const { sockets } = connectClient();

  sockets[0].emitClose(CLOSE_CODES.superseded);
  vi.advanceTimersByTime(SUPERSEDED_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

test('a superseded client with an unacknowledged SOS reconnects within 1 s', () => {
  const { client, sockets } = connectClient();
  void client.send({ type: 'sos', id: 'sos' });

  sockets[0].emitClose(CLOSE_CODES.superseded);
  vi.advanceTimersByTime(SECOND_MS);

  expect(sockets).toHaveLength(2);
});

test.for([CLOSE_CODES.superseded, CLOSE_CODES.reconnect])(
  'a new SOS ends the delay after close code %i',
  (closeCode) => {
    const { client, sockets } = connectClient();
    sockets[0].emitClose(closeCode);

    void client.send({ type: 'sos', id: 'sos' });
    vi.advanceTimersByTime(0);

    expect(sockets).toHaveLength(2);
  },
);

test('an SOS opens no connection after disconnect', () => {
  const { client, sockets } = connectClient();
  client.disconnect();

  void client.send({ type: 'sos', id: 'sos' });
  vi.advanceTimersByTime(SECOND_MS);

  expect(sockets).toHaveLength(1);
});

test('an SOS is sent ahead of everything that was queued before it', () => {
  const { client, sockets } = connectClient();
  client.disconnect();
  sendBacklog(client);
  void client.send({ type: 'ping', id: 'ping' });
  void client.send({ type: 'sos', id: 'sos' });

  client.connect();
  acceptConnection(sockets[1]);

  expect(listSentIds(sockets[1])[0]).toBe('sos');
});

test('an unacknowledged SOS is sent again every 5 s, without the other uplinks', () => {
  const { client, sockets } = connectClient();
  void client.send(buildReport('report'));
  void client.send({ type: 'sos', id: 'sos' });

  vi.advanceTimersByTime(2 * SOS_RESEND_INTERVAL_MS);

  expect(listSentIds(sockets[0])).toEqual(['report', 'sos', 'sos', 'sos']);
});

test('an acknowledged SOS is not sent again', () => {
  const { client, sockets } = connectClient();
  void client.send({ type: 'sos', id: 'sos' });

  sockets[0].emitFrame({ ack: 'sos', ok: true });
  vi.advanceTimersByTime(SOS_RESEND_INTERVAL_MS);

  expect(listSentIds(sockets[0])).toEqual(['sos']);
});
