import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';

export const UNIQUE_PHONE_CONSTRAINT = 'users_phone_unique';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The e-mail address, in lower case. A deleted user has its `id` here, which frees the address. */
    authId: text().notNull().unique('users_auth_id_unique'),
    displayName: text().notNull(),
    phone: text().unique(UNIQUE_PHONE_CONSTRAINT),
    createdAt: timestamptz().notNull(),
    /** Set from the account's deletion until the scheduler has erased the user's records, and this row with them. */
    deletedAt: timestamptz(),
  },
  (table) => [
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at IS NOT NULL`),
  ],
);
export type UserRow = typeof users.$inferSelect;
