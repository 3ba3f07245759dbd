import type { Role } from '@family-safety/contract/permissions';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { users } from '../account/account.tables';

export const families = pgTable('families', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** The owner. Other members can also have the role `admin`. */
  adminUserId: uuid()
    .notNull()
    .unique('families_admin_user_id_unique')
    .references(() => users.id),
  inviteCode: text().notNull().unique('families_invite_code_unique'),
  inviteExpiresAt: timestamptz().notNull(),
});
export type FamilyRow = typeof families.$inferSelect;

export const memberships = pgTable(
  'memberships',
  {
    /** The primary key, because a user is in at most one family. */
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    familyId: uuid()
      .notNull()
      .references(() => families.id, { onDelete: 'cascade' }),
    role: text().$type<Role>().notNull(),
    joinedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.familyId)],
);
export type MembershipRow = typeof memberships.$inferSelect;

/** One row for each attempt to join with an unknown or expired invite code. */
export const inviteFailures = pgTable(
  'invite_failures',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientAddress: text().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.clientAddress)],
);
