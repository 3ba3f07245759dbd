import type { SqlJsStatic } from 'sql.js';
import { createLocalDatabase } from '../src/database/create-local-database';
import { createSqlJsConnection } from './sql-js-connection';

/** Set by environment.js. */
declare const sqlJs: SqlJsStatic;

/** A real SQLite file in memory. `onWrite` records each statement that changes rows. */
export function createFakeDatabaseFile(initialBytes?: Uint8Array) {
  let database = new sqlJs.Database(initialBytes);
  const onWrite = jest.fn();
  return {
    onWrite,
    open: jest.fn(async () => createSqlJsConnection(database, onWrite)),
    delete: jest.fn(async () => void (database = new sqlJs.Database())),
  };
}

export function createFakeLocalDatabase(initialBytes?: Uint8Array) {
  const file = createFakeDatabaseFile(initialBytes);
  return { ...createLocalDatabase(file), file };
}
