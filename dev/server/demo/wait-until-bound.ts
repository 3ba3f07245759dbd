import { SECOND_MS } from '@family-safety/contract/time';
import type { WatchClient } from '@family-safety/watch-client/watch-client';
import pRetry from 'p-retry';

const POLLING_OPTIONS = { forever: true, factor: 1, minTimeout: 20, maxRetryTime: 20 * SECOND_MS };

export function waitUntilBound(client: WatchClient): Promise<void> {
  return pRetry(() => {
    if (!client.isBound) throw new Error(`Demo watch not bound: imei=${client.credentials.imei}`);
  }, POLLING_OPTIONS);
}
