import { addMilliseconds, DAY_MS, HOUR_MS } from '@family-safety/contract/time';
import { AppError } from '../../app-error';
import { runTransaction, type Database } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import type { SessionClaims } from './session-token';
import { deleteSession, deleteSessionsUnusedSince, findSession, updateLastUsedAt } from './sessions.queries';

const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;

// `lastUsedAt` is written at this resolution, so that most requests cause no write.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export async function requireActiveSession(database: Database, { sessionId }: SessionClaims, now: Date): Promise<void> {
  const session = await findSession(database, sessionId);
  if (!session || session.lastUsedAt <= addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)) {
    throw new AppError('unauthenticated', `Session revoked or expired: sessionId=${sessionId}`);
  }
  if (session.lastUsedAt <= addMilliseconds(now, -LAST_USED_RESOLUTION_MS))
    await updateLastUsedAt(database, sessionId, now);
}

export function revokeSession(database: Database, { userId, sessionId }: SessionClaims): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await deleteSession(transaction, sessionId);
    await publishEvents(transaction, [{ type: 'session_revoked', userId, sessionId }]);
  });
}

export function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  return deleteSessionsUnusedSince(database, addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS));
}
