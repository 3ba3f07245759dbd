import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Named after its PostgreSQL type, like Drizzle's own column builders. Its precision equals that of `Date`. */
export function timestamptz(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
