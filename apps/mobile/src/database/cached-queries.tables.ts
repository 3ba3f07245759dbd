import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The last result of each persisted query. */
export const cachedQueries = sqliteTable('cached_queries', {
  /** RTK Query's key: the endpoint's name and its serialized argument. */
  cacheKey: text('cache_key').primaryKey(),
  endpointName: text('endpoint_name').notNull(),
  /** The watch that the query's argument names. */
  deviceId: text('device_id'),
  /** The day that the query's argument names, as YYYY-MM-DD. */
  date: text('date'),
  /** When the result was last known to be current, in Unix milliseconds. */
  updatedAtMs: integer('updated_at_ms').notNull(),
  dataJson: text('data_json').notNull(),
});
export type CachedQuery = typeof cachedQueries.$inferSelect;
