import { connectClient } from '@family-safety/server/database/connect-client';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/family_safety_dev';

/** The database of the dev server. Tests and benchmarks create their own databases on the same PostgreSQL server. */
export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.toString();
}

/** Runs `operation` on a connection to the maintenance database `postgres`. */
export async function runAdministration<Result>(operation: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = await connectClient(buildDatabaseUrl('postgres'));
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return rowCount === 1;
}

export function createDevelopmentDatabaseIfMissing(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(getDevelopmentDatabaseUrl()).pathname.slice(1));
  return runAdministration(async (client) => {
    // Without the lock, two dev servers that start together both run CREATE DATABASE, and one fails.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [databaseName]);
    if (!(await hasDatabase(client, databaseName)))
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  });
}
