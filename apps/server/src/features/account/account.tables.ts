import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';

export const UNIQUE_PHONE_CONSTRAINT = 'users_phone_unique';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The e-mail address, in lower case. */
  authId: text().notNull().unique('users_auth_id_unique'),
  displayName: text().notNull(),
  phone: text().unique(UNIQUE_PHONE_CONSTRAINT),
  createdAt: timestamptz().notNull(),
});
export type UserRow = typeof users.$inferSelect;
