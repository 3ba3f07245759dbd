import { SECOND_MS } from '@family-safety/contract/time';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../logger';

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10 * SECOND_MS,
  keepAlive: true,
  // With the operating system's default delay, a connection to a host that disappeared stays open for 2 hours.
  keepAliveInitialDelayMillis: 10 * SECOND_MS,
};

/** A transaction could not connect, or lost its connection. If that happened during `COMMIT`, it may have committed. */
export class DatabaseConnectionError extends Error {
  override readonly name = 'DatabaseConnectionError';
}

export type Database = NodePgDatabase & { $client: pg.Pool };

/** `$client` is the transaction's connection, which prepared statements and pg-boss share with Drizzle. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

/** The parameter type of a query that runs inside or outside a transaction. */
export type Queryable = Database | Transaction;

/** The pool connects on demand, and never closes the last `minConnectionCount` connections for being idle. */
export function openDatabase(
  databaseUrl: string,
  maxConnectionCount: number,
  logger: Logger,
  minConnectionCount = 1,
): Database {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    min: minConnectionCount,
    max: maxConnectionCount,
    // With the default of 10 s, most bursts would wait for new connections.
    idleTimeoutMillis: 300 * SECOND_MS,
  });
  // An 'error' event without a listener ends the process. The pool re-emits the errors of its idle clients.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.error({ err: error }, 'Database connection failed')),
  );
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return drizzle({ client: pool, casing: 'snake_case' });
}

// A Drizzle instance caches its column name conversions, so each pooled connection keeps one instance.
const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>();

function getClientTransaction(client: pg.PoolClient): Transaction {
  const transaction = transactionsByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  transactionsByClient.set(client, transaction);
  return transaction;
}

/** Replaces Drizzle's `transaction`, which does not expose its connection. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw new DatabaseConnectionError('Transaction not started: no connection', { cause: error });
  });
  let isClientBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(getClientTransaction(client));
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isClientBroken = true;
      throw new DatabaseConnectionError('Transaction interrupted: connection lost', { cause: error });
    });
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}

/** Serializes the transactions that pass the same `key`, where no row exists to lock. */
export async function lockKey(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
