import { sql } from 'drizzle-orm';
import type { DatabaseConnection } from '../platform/local-database';

/** Empties every feature's tables. It reads their names from the schema, so that a new table cannot be forgotten. */
export function deleteAllRows(connection: DatabaseConnection): void {
  const tables = connection.all<{ name: string }>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name NOT GLOB '__drizzle_*'`,
  );
  connection.transaction((transaction) => {
    for (const { name } of tables) transaction.run(sql`DELETE FROM ${sql.identifier(name)}`);
  });
}
