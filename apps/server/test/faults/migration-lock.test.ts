import { expect, onTestFinished, test } from 'vitest';
import { connectClient } from '../../src/database/connect-client';
import { migrateDatabase } from '../../src/migrate-database';
import { StartupError } from '../../src/startup-error';
import { createReleaseDatabase } from '../release-database';
import { createTestDatabase, type TestDatabase } from '../test-database';

const LOCK_TIMEOUT_MS = 20;

async function connectOtherClient(database: TestDatabase) {
  const client = await connectClient(database.url);
  onTestFinished(async () => {
    await client.end();
    await database.drop();
  });
  return client;
}

test('a migration that waits for the table lock of a backup fails after lockTimeoutMs', async () => {
  const database = await createReleaseDatabase();
  const backupClient = await connectOtherClient(database);
  await backupClient.query('BEGIN; LOCK TABLE devices IN ACCESS SHARE MODE');

  const result = migrateDatabase(database.url, LOCK_TIMEOUT_MS);

  await expect(result).rejects.toThrow(StartupError);
});

test("a process waits longer than lockTimeoutMs for another process's migrations", async () => {
  const database = await createTestDatabase();
  const otherClient = await connectOtherClient(database);
  await otherClient.query("SELECT pg_advisory_lock(hashtext('migrations'))");
  async function getWaitDurationMs() {
    const { rows } = await otherClient.query(`
      SELECT extract(epoch FROM now() - min(waitstart)) * 1000 AS duration_ms
      FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`);
    return Number(rows[0].duration_ms);
  }

  const result = migrateDatabase(database.url, LOCK_TIMEOUT_MS);
  await expect.poll(getWaitDurationMs).toBeGreaterThan(2 * LOCK_TIMEOUT_MS);
  await otherClient.query('SELECT pg_advisory_unlock_all()');

  await expect(result).resolves.toBeUndefined();
});
