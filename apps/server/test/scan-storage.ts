import { readdir } from 'node:fs/promises';
import { HOUR_MS } from '@family-safety/contract/time';
import type { TestServer } from './test-server';

/** Returns the schema-qualified name of every table, in any schema, with a row that contains one of `markers`. */
export async function findTablesContaining({ database }: TestServer, markers: string[]): Promise<string[]> {
  const { rows: tables } = await database.$client.query<{ name: string }>(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`);
  const patterns = markers.map((marker) => `%${marker}%`);
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await database.$client.query(
      `SELECT 1 FROM ${name} AS table_row WHERE table_row::text LIKE ANY($1) LIMIT 1`,
      [patterns],
    );
    if (rowCount === 1) tableNames.push(name);
  }
  return tableNames;
}

/** Returns the schema-qualified name of every table with a `family_id` or `device_id` column. */
export async function listFamilyTables({ database }: TestServer): Promise<string[]> {
  const { rows } = await database.$client.query<{ name: string }>(`
    SELECT DISTINCT format('%I.%I', table_schema, table_name) AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name IN ('family_id', 'device_id')`);
  return rows.map((row) => row.name);
}

export async function listMediaIds({ database }: TestServer, deviceId: string): Promise<string[]> {
  const { rows } = await database.$client.query<{ id: string }>('SELECT id FROM media_files WHERE device_id = $1', [
    deviceId,
  ]);
  return rows.map((row) => row.id);
}

/** Returns those of `mediaIds` that have a file in the media directory. */
export async function findStoredMediaIds({ mediaDirectory }: TestServer, mediaIds: string[]): Promise<string[]> {
  const filePaths = await readdir(mediaDirectory, { recursive: true });
  return mediaIds.filter((mediaId) => filePaths.some((filePath) => filePath.includes(mediaId)));
}

export async function runNextRetention({ clock, retention }: TestServer): Promise<void> {
  await clock.advance(HOUR_MS);
  await retention.runTasks();
}
