import * as v from 'valibot';
import { beforeEach, expect, test, vi } from 'vitest';
import { createSocketFactory } from '../test/create-socket-factory';
import { MAX_BACKOFF_DELAY_MS } from './backoff';
import { ReconnectingSocket, RESPONSE_TIMEOUT_MS } from './reconnecting-socket';

const HEARTBEAT_INTERVAL_MS = 20_000;

beforeEach(() => {
  vi.useFakeTimers();
});

function startClient() {
  const { sockets, openSocket } = createSocketFactory();
  const callbacks = { onFrame: vi.fn(), onClose: vi.fn() };
  const client = new ReconnectingSocket({
    serverUrl: 'https://family.example.org',
    path: '/socket',
    openSocket,
    authenticateFrame: { type: 'authenticate' },
    heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
    frameSchema: v.object({ type: v.picklist(['authenticated', 'pong']) }),
    ...callbacks,
  });
  client.start();
  return { client, sockets, ...callbacks };
}

function startAuthenticatedClient() {
  const started = startClient();
  started.sockets[0].emitOpen();
  started.sockets[0].emitFrame({ type: 'authenticated' });
  return started;
}

test('a silent connection is pinged after the heartbeat interval', () => {
  const { sockets } = startAuthenticatedClient();

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(sockets[0].sentFrames).toEqual([{ type: 'authenticate' }, { type: 'ping' }]);
});

test('a connection that does not answer a ping is closed', () => {
  const { sockets } = startAuthenticatedClient();

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(sockets[0].isClosed).toBe(true);
});

test('a connection that answers a ping stays open', () => {
  const { sockets } = startAuthenticatedClient();
  sockets[0].onSend = () => sockets[0].emitFrame({ type: 'pong' });

  vi.advanceTimersByTime(10 * HEARTBEAT_INTERVAL_MS);

  expect(sockets[0].isClosed).toBe(false);
});

test('an attempt that never opens is reported as closed', () => {
  const { onClose } = startClient();

  vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(onClose).toHaveBeenCalledOnce();
});

test('each failed attempt doubles the delay before the next', () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);
  const { sockets } = startClient();

  const delaysMs = [0, 1, 2].map((attemptIndex) => {
    const failureTimeMs = Date.now();
    sockets[attemptIndex].emitClose(1006);
    vi.advanceTimersToNextTimer();
    return Date.now() - failureTimeMs;
  });

  expect(delaysMs).toEqual([1000, 2000, 4000]);
});

test('a stopped client does not reconnect when its socket reports the close', () => {
  const { client, sockets } = startAuthenticatedClient();

  client.stop();
  sockets[0].emitClose(1000);
  vi.advanceTimersByTime(MAX_BACKOFF_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

test('a frame of an unknown type is ignored', () => {
  const { sockets, onFrame } = startClient();

  sockets[0].emitFrame({ type: 'added_in_a_newer_server' });

  expect(onFrame).not.toHaveBeenCalled();
});
