import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import journal from '../migrations/meta/_journal.json';
import { connectClient } from '../src/database/connect-client';
import { MIGRATIONS_DIRECTORY } from '../src/migrate-database';
import { createTestDatabase, type TestDatabase } from './test-database';

const RELEASE_MIGRATION_COUNT = 2;
const RELEASE_ROWS_URL = new URL('release-0.1.0.sql', import.meta.url);

/** Drizzle applies every entry of a journal, so it gets a copy without the later ones. */
async function applyReleaseMigrations(client: pg.Client): Promise<void> {
  const copyDirectory = await mkdtemp(path.join(tmpdir(), 'family-safety-migrations-'));
  try {
    await cp(MIGRATIONS_DIRECTORY, copyDirectory, { recursive: true });
    const entries = journal.entries.slice(0, RELEASE_MIGRATION_COUNT);
    await writeFile(path.join(copyDirectory, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
    await migrate(drizzle({ client }), { migrationsFolder: copyDirectory });
  } finally {
    await rm(copyDirectory, { recursive: true });
  }
}

/** Creates a database with the schema of version 0.1.0, and one family that has used every feature of it. */
export async function createReleaseDatabase(): Promise<TestDatabase> {
  const database = await createTestDatabase('template0');
  const client = await connectClient(database.url);
  try {
    await applyReleaseMigrations(client);
    await client.query(await readFile(RELEASE_ROWS_URL, 'utf8'));
  } finally {
    await client.end();
  }
  return database;
}
