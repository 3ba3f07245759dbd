import { HOUR_MS, SECOND_MS } from '@family-safety/contract/time';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startDatabaseProxy } from '../../test/faults/database-proxy';
import { FrameLog } from '../../test/frame-log';
import { createTestDatabase } from '../../test/test-database';
import { connectClient } from '../database/connect-client';
import { createLogger } from '../logger';
import { createEventListener } from './event-listener';
import { EVENT_CHANNEL } from './events';
import { MAX_SILENT_SECONDS } from './listen-query';

const SILENCE_TIMEOUT_MS = MAX_SILENT_SECONDS * SECOND_MS;

const database = await createTestDatabase('template0');

afterEach(() => void vi.useRealTimers());
afterAll(() => database.drop());

/** Returns a listening listener, with fake timers. */
async function startListener() {
  const proxy = await startDatabaseProxy(database.url);
  const listener = createEventListener(proxy.url, createLogger('silent'));
  const handleNetworkFailure = vi.fn();
  listener.onNetworkFailure(handleNetworkFailure);
  await listener.connect();
  onTestFinished(() => listener.stop());
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  return { proxy, listener, handleNetworkFailure };
}

async function runStatement(text: string) {
  const client = await connectClient(database.url);
  await client.query(text);
  await client.end();
}

test('a failed LISTEN closes its connection', async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.replaceText('LISTEN', 'XXXXXX');

  const result = createEventListener(proxy.url, createLogger('silent')).connect();

  await expect(result).rejects.toThrow('syntax error');
  await expect.poll(() => proxy.countConnections()).toBe(0);
});

test.for([
  [SILENCE_TIMEOUT_MS - 1, 0],
  [SILENCE_TIMEOUT_MS, 1],
])('%i ms after an unanswered probe, networkFailureCount=%i', async ([delayMs, networkFailureCount]) => {
  const { proxy, listener, handleNetworkFailure } = await startListener();
  proxy.stopForwarding();

  void listener.probeConnection();
  await vi.advanceTimersByTimeAsync(delayMs);

  expect(handleNetworkFailure).toHaveBeenCalledTimes(networkFailureCount);
});

test('an event loop that is blocked during a probe does not end the connection', async () => {
  const { listener } = await startListener();

  const probeFinished = listener.probeConnection();
  vi.advanceTimersByTime(HOUR_MS);
  await probeFinished;

  expect(listener.isListening()).toBe(true);
});

test('a notification restarts the timeout of a probe', async () => {
  const { proxy, listener } = await startListener();
  const events = new FrameLog<object>();
  listener.subscribe('urgent_job_enqueued', (event) => events.add(event));
  proxy.stopForwarding();
  void listener.probeConnection();
  await vi.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS - SECOND_MS);

  await runStatement(`NOTIFY ${EVENT_CHANNEL}, '[{"type": "urgent_job_enqueued", "jobName": "push"}]'`);
  await events.take();
  await vi.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS - SECOND_MS);

  expect(listener.isListening()).toBe(true);
});

test('a connection that closes without an error message is a network failure', async () => {
  const { proxy, listener, handleNetworkFailure } = await startListener();

  proxy.close();
  await listener.probeConnection();

  expect(handleNetworkFailure).toHaveBeenCalledOnce();
});

test('a connection that PostgreSQL terminates is no network failure', async () => {
  const { listener, handleNetworkFailure } = await startListener();
  const interrupted = new Promise<void>((resolve) => listener.onInterruption(resolve));

  await runStatement(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'",
  );
  await interrupted;

  expect(handleNetworkFailure).not.toHaveBeenCalled();
});
