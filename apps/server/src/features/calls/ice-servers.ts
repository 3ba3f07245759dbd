import { createHmac } from 'node:crypto';
import type { IceServer } from '@family-safety/contract/calls';
import { HOUR_MS, SECOND_MS } from '@family-safety/contract/time';
import type { ServerConfig } from '../../config';

/** Expiry does not end a relay allocation. It only prevents a new one, as in an ICE restart. */
export const TURN_CREDENTIAL_LIFETIME_MS = HOUR_MS;

/** Returns the relay with credentials for coturn's `use-auth-secret`, or no server if no relay is configured. */
export function createIceServers(
  { TURN_URLS, TURN_SECRET }: Pick<ServerConfig, 'TURN_URLS' | 'TURN_SECRET'>,
  callId: string,
  now: Date,
): IceServer[] {
  if (!TURN_URLS || !TURN_SECRET) return [];
  const expiryUnixSeconds = Math.floor((now.getTime() + TURN_CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  const username = `${expiryUnixSeconds}:call_${callId}`;
  return [{ urls: TURN_URLS, username, credential: createHmac('sha1', TURN_SECRET).update(username).digest('base64') }];
}
