import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { DatabaseConnection, DatabaseFile, LocalDatabase } from '../platform/local-database';
import migrations from './migrations/migrations';

async function prepareConnection(connection: DatabaseConnection): Promise<DatabaseConnection> {
  const result = connection.values<[string]>(sql`PRAGMA quick_check(1)`).join();
  if (result !== 'ok') throw new Error(`Corrupt database file: quick_check=${result}`);
  await migrate(connection, migrations);
  return connection;
}

async function openOrRecreate(file: DatabaseFile): Promise<DatabaseConnection> {
  // A failure to open, such as a locked keychain, says nothing about the file and must not delete it.
  const connection = await file.open();
  try {
    return await prepareConnection(connection);
  } catch {
    await file.delete();
    return prepareConnection(await file.open());
  }
}

/** `open` applies the migrations. It replaces a file that is corrupt, or that a backup restored without its key. */
export function createLocalDatabase(file: DatabaseFile): LocalDatabase {
  let connection: DatabaseConnection | null = null;
  let openAttempt: Promise<DatabaseConnection> | null = null;
  return {
    async open() {
      // Concurrent calls share one attempt. A second connection would prevent the deletion of an unreadable file.
      openAttempt ??= openOrRecreate(file);
      try {
        connection = await openAttempt;
      } catch (error) {
        openAttempt = null;
        throw error;
      }
    },
    getConnection() {
      if (connection === null) throw new Error('getConnection() was called before open() resolved');
      return connection;
    },
  };
}
