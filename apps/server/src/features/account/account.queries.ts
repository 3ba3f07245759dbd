import type { User, UserUpdate } from '@family-safety/contract/account';
import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { users, type UserRow } from './account.tables';

function serializeUser(user: UserRow): User {
  return { ...user, createdAt: user.createdAt.toISOString() };
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  return serializeUser(getSingleRow(await database.select().from(users).where(eq(users.id, userId))));
}

export async function findUserById(database: Queryable, userId: string): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  return user;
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

export async function deleteUserRow(database: Queryable, userId: string): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}
