import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

/** Its queries are synchronous: end each with `.run()`, `.get()` or `.all()`. */
export type DatabaseConnection = ExpoSQLiteDatabase;

export interface DatabaseFile {
  /** Creates the file if it is missing. An unreadable file opens, and fails its first query. */
  open: () => Promise<DatabaseConnection>;
  /** Closes the connection and deletes the file. */
  delete: () => Promise<void>;
}

/** The SQLite database on the phone. `createLocalDatabase` builds it from a `DatabaseFile`. */
export interface LocalDatabase {
  open: () => Promise<void>;
  /** Throws until `open` has resolved, which precedes `sessionRestored` and therefore every screen. */
  getConnection: () => DatabaseConnection;
}
