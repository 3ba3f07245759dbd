import { expect, onTestFinished } from 'vitest';
import { connectClient } from '../../src/database/connect-client';
import type { TestServer } from '../test-server';

interface HeldLock {
  /** Waits until a connection is blocked by the lock, and returns the process ids of all that are. */
  waitForBlockedConnections(): Promise<number[]>;
  release(): Promise<void>;
}

/** Runs `lockingStatement` in a transaction that stays open until `release` or the end of the test. */
export async function holdLock(server: TestServer, lockingStatement: string, values: unknown[]): Promise<HeldLock> {
  const client = await connectClient(server.databaseUrl);
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(lockingStatement, values);

  async function listBlockedProcessIds(): Promise<number[]> {
    const { rows } = await client.query<{ pid: number }>(
      'SELECT DISTINCT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rows.map(({ pid }) => pid);
  }

  return {
    async waitForBlockedConnections() {
      await expect.poll(listBlockedProcessIds).not.toEqual([]);
      return listBlockedProcessIds();
    },
    async release() {
      await client.query('ROLLBACK');
    },
  };
}

/** Blocks the location batches that contain the device. */
export function holdDeviceLock(server: TestServer, deviceId: string): Promise<HeldLock> {
  return holdLock(server, 'SELECT FROM devices WHERE id = $1 FOR NO KEY UPDATE', [deviceId]);
}

export async function listBlockedStatements({ database }: TestServer): Promise<string[]> {
  const { rows } = await database.$client.query<{ query: string }>(
    "SELECT query FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.map(({ query }) => query);
}

export async function listProcessIds({ database }: TestServer, applicationName: string): Promise<number[]> {
  const { rows } = await database.$client.query<{ pid: number }>(
    'SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
    [applicationName],
  );
  return rows.map(({ pid }) => pid);
}

/** Affects only connections to the test's own database. */
export async function terminateConnections({ database }: TestServer, processIds: number[]): Promise<void> {
  await database.$client.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid = ANY($1)',
    [processIds],
  );
}
