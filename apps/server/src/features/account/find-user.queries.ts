import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { users, type UserRow } from './account.tables';

export async function findUserById(database: Queryable, userId: string): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  return user;
}

export async function findUserByEmailAddress(database: Queryable, emailAddress: string): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.authId, emailAddress));
  return user;
}
