import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../test/test-database';
import { createLogger } from '../logger';
import { DatabaseConnectionError, openDatabase, runTransaction, sendStatement, type Queryable } from './database';

const DIVISION_BY_ZERO = { text: 'SELECT 1 / 0' };

const testDatabase = await createTestDatabase('template0');
const database = openDatabase(testDatabase.url, 1, createLogger('silent'));

beforeAll(() => database.$client.query('CREATE TABLE items (id uuid)'));
afterAll(async () => {
  await database.$client.end();
  await testDatabase.drop();
});

function buildInsert(id: string) {
  return { name: 'insert_item', text: 'INSERT INTO items VALUES ($1)', values: [id] };
}

async function hasItem({ $client }: Queryable, id: string) {
  const { rowCount } = await $client.query('SELECT FROM items WHERE id = $1', [id]);
  return rowCount === 1;
}

test('a query sees the effect of an earlier pipelined statement', async () => {
  const id = randomUUID();

  const isVisible = await runTransaction(database, (transaction) => {
    sendStatement(transaction, buildInsert(id));
    return hasItem(transaction, id);
  });

  expect(isVisible).toBe(true);
});

test('a pipelined statement that fails just before COMMIT rolls the transaction back', async () => {
  const id = randomUUID();

  const result = runTransaction(database, (transaction) => {
    sendStatement(transaction, buildInsert(id));
    sendStatement(transaction, DIVISION_BY_ZERO);
  });

  await expect(result).rejects.toThrow('division by zero');
  expect(await hasItem(database, id)).toBe(false);
});

test('a failed pipelined statement is reported instead of the queries that it aborts', async () => {
  const result = runTransaction(database, (transaction) => {
    sendStatement(transaction, DIVISION_BY_ZERO);
    return hasItem(transaction, randomUUID());
  });

  await expect(result).rejects.toThrow('division by zero');
});

test('an error in the operation rolls back its pipelined statements', async () => {
  const id = randomUUID();

  const result = runTransaction(database, (transaction) => {
    sendStatement(transaction, buildInsert(id));
    throw new Error('Operation failed');
  });

  await expect(result).rejects.toThrow('Operation failed');
  expect(await hasItem(database, id)).toBe(false);
});

test('a statement that was first prepared in an aborted transaction works in the next one', async () => {
  const id = randomUUID();
  const statement = { ...buildInsert(id), name: 'unprepared_insert' };
  await runTransaction(database, (transaction) => {
    sendStatement(transaction, DIVISION_BY_ZERO);
    sendStatement(transaction, statement);
    sendStatement(transaction, statement);
  }).catch(() => undefined);

  await runTransaction(database, (transaction) => sendStatement(transaction, statement));

  expect(await hasItem(database, id)).toBe(true);
});

test('a connection that is lost during a pipelined statement gives a DatabaseConnectionError', async () => {
  const result = runTransaction(database, (transaction) =>
    sendStatement(transaction, { text: 'SELECT pg_terminate_backend(pg_backend_pid())' }),
  );

  await expect(result).rejects.toThrow(DatabaseConnectionError);
});
