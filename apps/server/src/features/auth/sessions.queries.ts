import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../database/cache-prepared-query';
import type { Queryable } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { sessions, type SessionRow } from './auth.tables';
import type { SessionClaims } from './session-token';

/** Returns the new session's id. */
export async function insertSession(
  database: Queryable,
  session: Pick<typeof sessions.$inferInsert, 'userId' | 'phoneName'>,
  now: Date,
): Promise<string> {
  const rows = await database
    .insert(sessions)
    .values({ ...session, createdAt: now, lastUsedAt: now })
    .returning();
  return getSingleRow(rows).id;
}

const getSessionQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session'),
);

export async function findSession(database: Queryable, sessionId: string): Promise<SessionRow | undefined> {
  const [session] = await getSessionQuery(database).execute({ sessionId });
  return session;
}

/** Most recently used first. */
export function listUserSessions(database: Queryable, userId: string): Promise<SessionRow[]> {
  return database
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.lastUsedAt), sessions.id);
}

export async function updateSessionRow(
  database: Queryable,
  sessionId: string,
  update: Partial<SessionRow>,
): Promise<void> {
  await database.update(sessions).set(update).where(eq(sessions.id, sessionId));
}

/** Returns false if the user has no such session. */
export async function deleteSession(database: Queryable, { userId, sessionId }: SessionClaims): Promise<boolean> {
  const { rowCount } = await database
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
  return rowCount === 1;
}

export function deleteUserSessions(database: Queryable, userId: string): Promise<Pick<SessionRow, 'id'>[]> {
  return database.delete(sessions).where(eq(sessions.userId, userId)).returning({ id: sessions.id });
}

export async function deleteSessionsUnusedSince(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
}
