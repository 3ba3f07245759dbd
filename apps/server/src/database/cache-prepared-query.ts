import type { Queryable } from './database';

/** For a query that many requests run: Drizzle builds its SQL once, and PostgreSQL plans it once per connection. */
export function cachePreparedQuery<Query>(
  prepareQuery: (database: Queryable) => Query,
): (database: Queryable) => Query {
  const queriesByDatabase = new WeakMap<Queryable, Query>();
  return (database) => {
    const query = queriesByDatabase.get(database) ?? prepareQuery(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}
