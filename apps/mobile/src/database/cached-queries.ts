import { and, eq, inArray, isNotNull, lte, notInArray, sql } from 'drizzle-orm';
import type { DatabaseConnection } from '../platform/local-database';
import { cachedQueries, type CachedQuery } from './cached-queries.tables';

export type WriteCachedQuery = (row: CachedQuery) => void;

/** Drizzle never finalizes a statement, and each keeps a copy of its parameters, so every write reuses this one. */
export function prepareCachedQueryWriter(connection: DatabaseConnection): WriteCachedQuery {
  const statement = connection
    .insert(cachedQueries)
    .values({
      cacheKey: sql.placeholder('cacheKey'),
      endpointName: sql.placeholder('endpointName'),
      deviceId: sql.placeholder('deviceId'),
      date: sql.placeholder('date'),
      updatedAtMs: sql.placeholder('updatedAtMs'),
      dataJson: sql.placeholder('dataJson'),
    })
    .onConflictDoUpdate({
      target: cachedQueries.cacheKey,
      set: { updatedAtMs: sql`excluded.updated_at_ms`, dataJson: sql`excluded.data_json` },
    })
    .prepare();
  return (row) => void statement.run(row);
}

export function findCachedQuery(connection: DatabaseConnection, cacheKey: string): CachedQuery | undefined {
  return connection.select().from(cachedQueries).where(eq(cachedQueries.cacheKey, cacheKey)).get();
}

export function listCachedQueries(connection: DatabaseConnection, endpointNames: string[]): CachedQuery[] {
  return connection.select().from(cachedQueries).where(inArray(cachedQueries.endpointName, endpointNames)).all();
}

export function deleteCachedDaysThrough(connection: DatabaseConnection, lastDate: string): void {
  connection.delete(cachedQueries).where(lte(cachedQueries.date, lastDate)).run();
}

export function deleteCachedQueriesOfOtherDevices(connection: DatabaseConnection, deviceIds: string[]): void {
  const isOtherDevice = and(isNotNull(cachedQueries.deviceId), notInArray(cachedQueries.deviceId, deviceIds));
  connection.delete(cachedQueries).where(isOtherDevice).run();
}
