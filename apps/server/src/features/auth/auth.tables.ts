import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns';
import { users } from '../account/account.tables';

export const signInChallenges = pgTable(
  'sign_in_challenges',
  {
    id: uuid().primaryKey(),
    /** The account's e-mail address, or a phone number that belongs to no account. The limits count by this value. */
    accountKey: text().notNull(),
    codeHash: text().notNull(),
    failureCount: integer().notNull().default(0),
    isUsed: boolean().notNull().default(false),
    /** The operator has passed the code on, so it is not mailed. */
    isIssuedByOperator: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.accountKey, table.createdAt)],
);
export type SignInChallengeRow = typeof signInChallenges.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    phoneName: text(),
    /** As last reported by the app. A phone has a push token even while this is false. */
    hasNotificationPermission: boolean().notNull().default(true),
    createdAt: timestamptz().notNull(),
    lastUsedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type SessionRow = typeof sessions.$inferSelect;
