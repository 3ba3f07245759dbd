import { openDatabase, type Database } from '../database/database';
import { createLogger } from '../logger';
import { migrateDatabase } from '../migrate-database';
import { StartupError } from '../startup-error';

/** Runs `operation` on the database at `DATABASE_URL`, after applying any pending migrations. */
export async function runWithDatabase(operation: (database: Database) => Promise<void>): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new StartupError('DATABASE_URL is not set (see .env.example)');
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, 1, createLogger('error'));
  try {
    await operation(database);
  } finally {
    await database.$client.end();
  }
}
