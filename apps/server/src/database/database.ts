import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../logger';

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10 * SECOND_MS,
  keepAlive: true,
  // With the operating system's default delay, a connection to a host that disappeared stays open for 2 hours.
  keepAliveInitialDelayMillis: 10 * SECOND_MS,
  // The same for PostgreSQL's side. It ends such a session after about 30 s, which releases its locks and its `LISTEN`.
  options: '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=4 -c tcp_user_timeout=30s',
};

/** The timeouts of a server's pools. A query parameter of the same name in `DATABASE_URL` replaces one. */
export const POOL_TIMEOUTS = {
  // Releases the locks of a process that stopped before COMMIT. Therefore no transaction may await another service.
  idle_in_transaction_session_timeout: 10 * SECOND_MS,
  // Keep-alive does not apply to unacknowledged data, which TCP retransmits for about 15 minutes. After this timeout the
  // driver closes the connection instead, but PostgreSQL continues the statement. Retention needs tens of seconds.
  query_timeout: 2 * MINUTE_MS,
  // Below `query_timeout`, because each statement abandoned during a lock wait would occupy one of `max_connections`.
  lock_timeout: 90 * SECOND_MS,
};

/** A transaction could not connect, or lost its connection. If that happened during `COMMIT`, it may have committed. */
export class DatabaseConnectionError extends Error {
  override readonly name = 'DatabaseConnectionError';
}

export type Database = NodePgDatabase & { $client: pg.Pool };

export type Transaction = NodePgDatabase & {
  /** The transaction's connection, which prepared statements and pg-boss share with Drizzle. */
  $client: pg.PoolClient;
  /** The results of the transaction's `sendStatement` calls. */
  pipelinedResults: Promise<unknown>[];
};

/** The parameter type of a query that runs inside or outside a transaction. */
export type Queryable = Database | Transaction;

function createDatabase(poolConfig: pg.PoolConfig, logger: Logger): Database {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    ...poolConfig,
    // With the default of 10 s, most bursts would wait for new connections.
    idleTimeoutMillis: 300 * SECOND_MS,
    // Required by `sendStatement`.
    pipeline: true,
  });
  // An 'error' event without a listener ends the process. The pool re-emits the errors of its idle clients.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.error({ err: error }, 'Database connection failed')),
  );
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** The pool connects on demand, and never closes the last `min` connections for being idle. */
export function openDatabase(
  databaseUrl: string,
  maxConnectionCount: number,
  logger: Logger,
  { min = 1, stream }: Pick<pg.PoolConfig, 'min' | 'stream'> = {},
): Database {
  return createDatabase(
    { ...POOL_TIMEOUTS, connectionString: databaseUrl, min, max: maxConnectionCount, stream },
    logger,
  );
}

/** One connection without `POOL_TIMEOUTS`, for operator commands: a statement of the map import can run for minutes. */
export function openDatabaseWithoutTimeouts(databaseUrl: string, logger: Logger): Database {
  return createDatabase({ connectionString: databaseUrl, max: 1 }, logger);
}

// A Drizzle instance caches its column name conversions, so each pooled connection keeps one instance.
const instancesByClient = new WeakMap<pg.PoolClient, NodePgDatabase & { $client: pg.PoolClient }>();

function createTransaction(client: pg.PoolClient): Transaction {
  const instance = instancesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  instancesByClient.set(client, instance);
  return Object.assign(instance, { pipelinedResults: [] });
}

/**
 * Sends a statement whose result is unused, and saves its round trip. PostgreSQL still executes the statements of
 * `transaction` in order, and an error in `statement` fails the transaction.
 *
 * An error that the driver raises by itself does not prevent the commit. Therefore `statement.name` has to be unique
 * to its text, and `statement.values` may hold only strings, numbers, dates and arrays of them.
 */
export function sendStatement(transaction: Transaction, statement: pg.QueryConfig): void {
  // The statements of one tick share a write, instead of each waking the PostgreSQL process.
  const { stream } = transaction.$client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());

  const result = transaction.$client.query(statement);
  // Prevents an unhandled rejection before `runTransaction` awaits the result.
  result.catch(() => undefined);
  transaction.pipelinedResults.push(result);
}

/** Replaces Drizzle's `transaction`, which does not expose its connection. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw new DatabaseConnectionError('Transaction not started: no connection', { cause: error });
  });
  const transaction = createTransaction(client);
  let isClientBroken = false;
  try {
    sendStatement(transaction, { text: 'BEGIN' });
    const result = await operation(transaction);
    // After a failed statement, PostgreSQL executes COMMIT as ROLLBACK.
    sendStatement(transaction, { text: 'COMMIT' });
    await Promise.all(transaction.pipelinedResults);
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isClientBroken = true;
      throw new DatabaseConnectionError('Transaction interrupted: connection lost', { cause: error });
    });
    // If a pipelined statement failed, its error is the cause, and `error` is "current transaction is aborted".
    await Promise.all(transaction.pipelinedResults);
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}

/** Serializes the later statements of the transactions that pass the same `key`, where no row exists to lock. */
export function lockKey(transaction: Transaction, key: string): void {
  sendStatement(transaction, {
    name: 'lock_key',
    text: 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
    values: [key],
  });
}
