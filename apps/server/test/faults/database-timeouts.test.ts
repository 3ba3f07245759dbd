import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { connectClient } from '../../src/database/connect-client';
import {
  DatabaseConnectionError,
  lockKey,
  openDatabase,
  openDatabaseWithoutTimeouts,
  POOL_TIMEOUTS,
  runTransaction,
  sendStatement,
  type Database,
} from '../../src/database/database';
import { retryWhileUnavailable } from '../../src/database/retry-while-unavailable';
import { createLogger } from '../../src/logger';
import { createTestDatabase } from '../test-database';
import { startDatabaseProxy } from './database-proxy';

const logger = createLogger('silent');
const testDatabase = await createTestDatabase('template0');

afterEach(() => void vi.useRealTimers());
afterAll(() => testDatabase.drop());

/** Returns a pool whose only connection is open. A parameter in the URL replaces the default timeout of that name. */
async function connectPool(databaseUrl: string, timeouts: Partial<typeof POOL_TIMEOUTS> = {}) {
  const url = new URL(databaseUrl);
  for (const [name, timeoutMs] of Object.entries(timeouts)) url.searchParams.set(name, String(timeoutMs));
  const database = openDatabase(url.toString(), 1, logger);
  onTestFinished(() => database.$client.end());
  await database.$client.query('SELECT 1');
  return database;
}

async function getSetting({ $client }: Database, name: string) {
  const { rows } = await $client.query('SELECT current_setting($1) AS value', [name]);
  return rows[0].value;
}

test.for([
  ['idle_in_transaction_session_timeout', '10s'],
  ['lock_timeout', '90s'],
])("a pooled connection's %s is %s", async ([name, expectedValue]) => {
  expect(await getSetting(await connectPool(testDatabase.url), name)).toBe(expectedValue);
});

test("the CLI's pool has none of the pool timeouts", () => {
  const { options } = openDatabaseWithoutTimeouts(testDatabase.url, logger).$client;

  expect(Object.keys(POOL_TIMEOUTS).filter((name) => name in options)).toEqual([]);
});

test('PostgreSQL probes a connection outside the pool after 10 idle seconds', async () => {
  const client = await connectClient(testDatabase.url);
  onTestFinished(() => client.end());

  const { rows } = await client.query('SHOW tcp_keepalives_idle');

  expect(rows).toEqual([{ tcp_keepalives_idle: '10' }]);
});

test('PostgreSQL releases the locks of a transaction whose COMMIT never arrives', async () => {
  const proxy = await startDatabaseProxy(testDatabase.url);
  const isolatedDatabase = await connectPool(proxy.url, { idle_in_transaction_session_timeout: 50 });
  const otherDatabase = await connectPool(testDatabase.url);

  const isolatedResult = runTransaction(isolatedDatabase, async (transaction) => {
    lockKey(transaction, 'device');
    await Promise.all(transaction.pipelinedResults);
    proxy.stopForwarding();
  });

  await expect(isolatedResult).rejects.toThrow(DatabaseConnectionError);
  await expect(runTransaction(otherDatabase, (transaction) => lockKey(transaction, 'device'))).resolves.toBeUndefined();
});

test('retryWhileUnavailable repeats a transaction after lock_timeout', async () => {
  const database = await connectPool(testDatabase.url, { lock_timeout: 1 });
  const client = await connectClient(testDatabase.url);
  onTestFinished(() => client.end());
  await client.query('SELECT pg_advisory_lock(1)');
  const operation = vi.fn(() =>
    runTransaction(database, (transaction) =>
      sendStatement(transaction, { text: 'SELECT pg_advisory_xact_lock(1)' }),
    ).finally(() => client.query('SELECT pg_advisory_unlock_all()')),
  );

  await retryWhileUnavailable(operation, new AbortController().signal);

  expect(operation).toHaveBeenCalledTimes(2);
});

test('a transaction without a response gives a DatabaseConnectionError after query_timeout', async () => {
  const proxy = await startDatabaseProxy(testDatabase.url);
  const database = await connectPool(proxy.url);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  proxy.stopForwarding();

  const result = runTransaction(database, (transaction) => sendStatement(transaction, { text: 'SELECT 1' }));
  await proxy.waitForDiscardedText('COMMIT');
  vi.advanceTimersByTime(POOL_TIMEOUTS.query_timeout);

  await expect(result).rejects.toThrow(DatabaseConnectionError);
});

test('the pool replaces a connection whose query has timed out', async () => {
  const proxy = await startDatabaseProxy(testDatabase.url);
  const database = await connectPool(proxy.url);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  proxy.stopForwarding();

  const result = database.$client.query('SELECT 1');
  await proxy.waitForDiscardedText('SELECT 1');
  vi.advanceTimersByTime(POOL_TIMEOUTS.query_timeout);

  await expect(result).rejects.toThrow('Query read timeout');
  expect(await database.$client.query('SELECT 1')).toHaveProperty('rowCount', 1);
});

test('a slow statement outside a transaction still commits after query_timeout', async () => {
  const database = await connectPool(testDatabase.url);
  const client = await connectClient(testDatabase.url);
  onTestFinished(() => client.end());
  await client.query('CREATE TABLE items AS SELECT 1 AS id');
  await client.query('BEGIN; LOCK TABLE items');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

  const result = database.$client.query('DELETE FROM items WHERE id = $1', [1]);
  await expect
    .poll(() => client.query("SELECT FROM pg_locks WHERE relation = 'items'::regclass AND NOT granted"))
    .toHaveProperty('rowCount', 1);
  vi.advanceTimersByTime(POOL_TIMEOUTS.query_timeout);
  await expect(result).rejects.toThrow('Query read timeout');
  await client.query('ROLLBACK');

  await expect.poll(() => client.query('SELECT FROM items')).toHaveProperty('rowCount', 0);
});
