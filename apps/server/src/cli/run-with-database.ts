import { openDatabaseWithoutTimeouts, type Database } from '../database/database';
import { createLogger } from '../logger';
import { migrateDatabase } from '../migrate-database';
import { requireSetting } from './require-setting';

/** Runs `operation` on the database at `DATABASE_URL`, after applying any pending migrations. */
export async function runWithDatabase(operation: (database: Database) => Promise<void>): Promise<void> {
  const databaseUrl = requireSetting(process.env, 'DATABASE_URL');
  await migrateDatabase(databaseUrl);
  const database = openDatabaseWithoutTimeouts(databaseUrl, createLogger('error'));
  try {
    await operation(database);
  } finally {
    await database.$client.end();
  }
}
