import { SECOND_MS } from '@family-safety/contract/time';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_SILENT_SECONDS } from '../../src/realtime/listen-query';
import { registerPushToken, waitForPush } from '../push';
import { createFamilyWithWatch } from '../scenarios';
import { pressSos } from '../sos';
import { createTestDatabase } from '../test-database';
import { startTestServer } from '../test-server';
import { startDatabaseProxy } from './database-proxy';

afterEach(() => void vi.useRealTimers());

/** Starts a server behind a proxy. After `failOver`, only the connections that it opens later get responses. */
async function startProxiedServer() {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const server = await startTestServer({ database, environment: { DATABASE_URL: proxy.url } });
  onTestFinished(() => server.stop());

  /** Returns after the timeout of the next probe, and the following run of the scheduler. */
  async function failOver() {
    proxy.stopForwarding();
    proxy.stopResponses();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const tasksFinished = server.clock.advance(SECOND_MS);
    await proxy.waitForDiscardedText('LISTEN');
    await vi.advanceTimersByTimeAsync(MAX_SILENT_SECONDS * SECOND_MS);
    vi.useRealTimers();
    await tasksFinished;
  }
  return { server, proxy, failOver };
}

test('a failover closes every connection to the former host', async () => {
  const { proxy, failOver } = await startProxiedServer();

  await failOver();

  await expect.poll(() => proxy.countStalledConnections()).toBe(0);
});

test('an SOS is pushed after a failover', async () => {
  const { server, failOver } = await startProxiedServer();
  const family = await createFamilyWithWatch(server);
  const token = await registerPushToken(family.admin);
  family.watch.client.disconnect();
  await failOver();
  await family.watch.connect();

  const alert = await pressSos(family);

  expect((await waitForPush(server, token, 'sos')).data).toMatchObject({ alertId: alert.id });
});
