import { ERROR_STATUSES } from '@family-safety/contract/errors';
import { SECOND_MS } from '@family-safety/contract/time';
import type { PlatformServices } from '../../platform/platform-services';
import type { PendingRevocation } from '../../store/session.slice';

const REVOCATION_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Resolves with whether the server has confirmed that the session is over. It bypasses `sendApiRequest`, which would
 * send the current session's token to the current server.
 */
export async function sendRevocation(
  { fetch }: Pick<PlatformServices, 'fetch'>,
  { serverUrl, token }: PendingRevocation,
): Promise<boolean> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REVOCATION_TIMEOUT_MS);
  try {
    const response = await fetch(`${serverUrl}/v1/auth/sessions/current`, {
      method: 'DELETE',
      headers: { Authorization: `Bearer ${token}` },
      signal: abortController.signal,
    });
    return response.ok || response.status === ERROR_STATUSES.unauthenticated;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}
