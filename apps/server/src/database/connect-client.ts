import pg from 'pg';
import { StartupError } from '../startup-error';
import { CONNECTION_OPTIONS } from './database';

function describeFailure(error: unknown): string {
  // Node reports a failed connection to a host with several addresses as an AggregateError with an empty message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}

/** Opens a connection outside the pool, for session-level locks, `LISTEN` and administration. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL at host ${client.host}, port ${client.port} (${describeFailure(error)}). ` +
        'Start PostgreSQL, or set DATABASE_URL to its address.',
      { cause: error },
    );
  }
}
