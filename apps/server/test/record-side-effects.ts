import { connectClient } from '../src/database/connect-client';
import { EVENT_CHANNEL } from '../src/realtime/events';
import type { TestServer } from './test-server';

async function listRowsContaining({ database }: TestServer, ids: string[]): Promise<string[]> {
  const { rows: tables } = await database.$client.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const allRows = tables
    .map(({ name }) => `SELECT '${name}' || ${name}::text AS text FROM ${name}`)
    .join(' UNION ALL ');
  const { rows } = await database.$client.query<{ text: string }>(
    `SELECT text FROM (${allRows}) AS all_rows WHERE text LIKE ANY($1)`,
    [ids.map((id) => `%${id}%`)],
  );
  return rows.map((row) => row.text);
}

/** Runs `action`, and lists the changed rows and the published events that contain one of `ids`. */
export async function recordSideEffects<Result>(
  server: TestServer,
  ids: string[],
  action: () => Promise<Result>,
): Promise<{ result: Result; sideEffects: string[] }> {
  const payloads: string[] = [];
  const listener = await connectClient(server.databaseUrl);
  try {
    listener.on('notification', ({ payload = '' }) => payloads.push(payload));
    await listener.query(`LISTEN ${EVENT_CHANNEL}`);
    const rowsBefore = await listRowsContaining(server, ids);
    const result = await action();
    const rowsAfter = await listRowsContaining(server, ids);
    // PostgreSQL delivers the committed notifications before it completes a query.
    await listener.query('SELECT 1');

    const sideEffects = [
      ...rowsBefore.filter((row) => !rowsAfter.includes(row)),
      ...rowsAfter.filter((row) => !rowsBefore.includes(row)),
      ...payloads.filter((payload) => ids.some((id) => payload.includes(id))),
    ];
    return { result, sideEffects };
  } finally {
    await listener.end();
  }
}
