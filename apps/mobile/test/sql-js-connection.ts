import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database, SqlValue } from 'sql.js';
import type { DatabaseConnection } from '../src/platform/local-database';

/** Runs the phone's Drizzle driver on sql.js, by implementing the part of expo-sqlite that the driver calls. */
export function createSqlJsConnection(database: Database, onWrite: (sql: string) => void): DatabaseConnection {
  function executeSql(sql: string, parameters: SqlValue[]) {
    const [result = { columns: [], values: [] }] = database.exec(sql, parameters);
    if (/^\s*(insert|update|delete)\b/i.test(sql)) onWrite(sql);
    return result;
  }

  function prepareSync(sql: string): object {
    return {
      executeSync(parameters: SqlValue[]) {
        const { columns, values } = executeSql(sql, parameters);
        const rows = values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
        return {
          changes: database.getRowsModified(),
          lastInsertRowId: executeSql('select last_insert_rowid()', []).values[0]?.[0],
          getAllSync: () => rows,
          getFirstSync: () => rows[0] ?? null,
        };
      },
      executeForRawResultSync(parameters: SqlValue[]) {
        const { values } = executeSql(sql, parameters);
        return { getAllSync: () => values };
      },
    };
  }

  return drizzle({ prepareSync } as SQLiteDatabase);
}
