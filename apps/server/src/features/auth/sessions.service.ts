import type { SessionSummary, SessionUpdate } from '@family-safety/contract/auth';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@family-safety/contract/time';
import { AppError } from '../../app-error';
import { runTransaction, type Database } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import type { SessionRow } from './auth.tables';
import type { SessionClaims } from './session-token';
import {
  deleteSession,
  deleteSessionsUnusedSince,
  findSession,
  listUserSessions,
  updateSessionRow,
} from './sessions.queries';

const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;

// `lastUsedAt` is written at this resolution, so that most requests cause no write.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

function isSessionExpired({ lastUsedAt }: SessionRow, now: Date): boolean {
  return lastUsedAt <= addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS);
}

export async function requireActiveSession(database: Database, { sessionId }: SessionClaims, now: Date): Promise<void> {
  const session = await findSession(database, sessionId);
  if (!session || isSessionExpired(session, now)) {
    throw new AppError('unauthenticated', `Session revoked or expired: sessionId=${sessionId}`);
  }
  if (session.lastUsedAt <= addMilliseconds(now, -LAST_USED_RESOLUTION_MS))
    await updateSessionRow(database, sessionId, { lastUsedAt: now });
}

export async function listSessions(
  database: Database,
  { userId, sessionId }: SessionClaims,
  now: Date,
): Promise<SessionSummary[]> {
  const sessions = await listUserSessions(database, userId);
  return sessions
    .filter((session) => !isSessionExpired(session, now))
    .map(({ id, phoneName, createdAt, lastUsedAt }) => ({
      id,
      phoneName,
      isCurrent: id === sessionId,
      createdAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt.toISOString(),
    }));
}

export function updateSession(database: Database, sessionId: string, update: SessionUpdate): Promise<void> {
  return updateSessionRow(database, sessionId, update);
}

/** Another user's session gets the same `not_found` error as an unknown `sessionId`. */
export function revokeSession(database: Database, { userId, sessionId }: SessionClaims): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const isDeleted = await deleteSession(transaction, { userId, sessionId });
    if (!isDeleted) throw new AppError('not_found', `Session not found: sessionId=${sessionId}`);
    publishEvents(transaction, [{ type: 'session_revoked', userId, sessionId }]);
  });
}

export function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  return deleteSessionsUnusedSince(database, addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS));
}
