import * as v from 'valibot';
import type { SecureStorage } from '../platform/secure-storage';
import type { StoredSession } from './session.slice';

const SESSION_KEY = 'session';

const StoredSessionSchema = v.object({
  serverUrl: v.nullable(v.string()),
  credentials: v.nullable(v.object({ token: v.string(), userId: v.string() })),
  pendingRevocations: v.optional(v.array(v.object({ serverUrl: v.string(), token: v.string() })), []),
});

const SerializedSessionSchema = v.pipe(v.string(), v.parseJson(), StoredSessionSchema);

export async function readStoredSession(secureStorage: SecureStorage): Promise<StoredSession | null> {
  const result = v.safeParse(SerializedSessionSchema, await secureStorage.getItem(SESSION_KEY));
  return result.success ? result.output : null;
}

export function writeStoredSession(
  secureStorage: SecureStorage,
  { serverUrl, credentials, pendingRevocations }: v.InferInput<typeof StoredSessionSchema>,
): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify({ serverUrl, credentials, pendingRevocations }));
}
