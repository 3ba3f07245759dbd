import { connectClient } from '@family-safety/server/database/connect-client';

function reportFailure(error: unknown): void {
  console.error('The demo did not start; the server continues without it.', error);
}

/**
 * Lets one process per database run the demo: the one that holds an advisory lock, which PostgreSQL releases when that
 * process ends. If the lock is free, this resolves after `startDemo`. Otherwise it resolves at once, and calls
 * `startDemo` when the lock becomes free.
 */
export async function runWithDemoLock(databaseUrl: string, startDemo: () => Promise<void>): Promise<void> {
  const client = await connectClient(databaseUrl);
  client.on('error', (error) => console.error(`Demo lock connection failed: ${error.message}`));

  const { rowCount } = await client.query("SELECT WHERE pg_try_advisory_lock(hashtext('demo'))");
  if (rowCount === 1) await startDemo().catch(reportFailure);
  else client.query("SELECT pg_advisory_lock(hashtext('demo'))").then(startDemo).catch(reportFailure);
}
