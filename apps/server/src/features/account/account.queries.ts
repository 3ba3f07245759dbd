import type { User, UserUpdate } from '@family-safety/contract/account';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../database/cache-prepared-query';
import type { Queryable, Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { users, type UserRow } from './account.tables';

function serializeUser({ id, authId, displayName, phone, createdAt }: UserRow): User {
  return { id, authId, displayName, phone, createdAt: createdAt.toISOString() };
}

const getUserQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_user'),
);

export async function getUser(database: Queryable, userId: string): Promise<User> {
  return serializeUser(getSingleRow(await getUserQuery(database).execute({ userId })));
}

/** Returns undefined also for a deleted user. */
export async function findUserById(database: Queryable, userId: string): Promise<UserRow | undefined> {
  const [user] = await getUserQuery(database).execute({ userId });
  return user?.deletedAt ? undefined : user;
}

export async function findUserByEmailAddress(database: Queryable, emailAddress: string): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.authId, emailAddress));
  return user;
}

export async function findEmailAddressByPhone(database: Queryable, phone: string): Promise<string | null> {
  const [user] = await database.select({ authId: users.authId }).from(users).where(eq(users.phone, phone));
  return user?.authId ?? null;
}

/** Returns the existing user, unchanged, if one has `newUser.authId`. */
export async function findOrInsertUser(database: Queryable, newUser: typeof users.$inferInsert): Promise<User> {
  const rows = await database
    .insert(users)
    .values(newUser)
    .onConflictDoUpdate({ target: users.authId, set: { authId: newUser.authId } })
    .returning();
  return serializeUser(getSingleRow(rows));
}

export async function updateUserRow(database: Queryable, userId: string, update: UserUpdate): Promise<void> {
  if (Object.keys(update).length > 0) await database.update(users).set(update).where(eq(users.id, userId));
}

/** Blocks the insertion of rows that refer to the user. */
export async function lockUserRow(transaction: Transaction, userId: string): Promise<UserRow | undefined> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
  return user;
}

export async function markUserDeleted(transaction: Transaction, userId: string, now: Date): Promise<void> {
  await transaction.update(users).set({ authId: userId, phone: null, deletedAt: now }).where(eq(users.id, userId));
}

export function listDeletedUsers(database: Queryable): Promise<Pick<UserRow, 'id'>[]> {
  return database.select({ id: users.id }).from(users).where(isNotNull(users.deletedAt));
}

export async function deleteUserRow(database: Queryable, userId: string): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}
