import { eq, lte } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { sessions, type SessionRow } from './auth.tables';

/** Returns the new session's id. */
export async function insertSession(database: Queryable, userId: string, now: Date): Promise<string> {
  const rows = await database.insert(sessions).values({ userId, createdAt: now, lastUsedAt: now }).returning();
  return getSingleRow(rows).id;
}

export async function findSession(database: Queryable, sessionId: string): Promise<SessionRow | undefined> {
  const [session] = await database.select().from(sessions).where(eq(sessions.id, sessionId));
  return session;
}

export async function updateLastUsedAt(database: Queryable, sessionId: string, now: Date): Promise<void> {
  await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, sessionId));
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteSessionsUnusedSince(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
}
