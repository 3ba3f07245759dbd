import { fileURLToPath } from 'node:url';
import { SECOND_MS } from '@family-safety/contract/time';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { connectClient } from './database/connect-client';
import { isLockTimeout } from './database/results';
import { StartupError } from './startup-error';

// This file and the bundle in dist/ are both one level below the directory that holds migrations/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/**
 * While `ALTER TABLE` waits for its lock, every query of that table waits too, in every running server. The value
 * exceeds the default `deadlock_timeout` of 1 s, after which PostgreSQL cancels an autovacuum that holds the lock.
 */
const LOCK_TIMEOUT_MS = 2 * SECOND_MS;

/** Applies the pending migrations. The advisory lock serializes processes that start at the same time. */
export async function migrateDatabase(databaseUrl: string, lockTimeoutMs = LOCK_TIMEOUT_MS): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    // Set after the advisory lock, which another process holds for as long as its migrations run.
    await client.query("SELECT set_config('lock_timeout', $1, false)", [lockTimeoutMs]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } catch (error) {
    if (!isLockTimeout(error)) throw error;
    throw new StartupError(
      `Migrations not applied: a lock was not available within ${lockTimeoutMs} ms. ` +
        'Start again when the backup or other long transaction has finished.',
      { cause: error },
    );
  } finally {
    await client.end();
  }
}
