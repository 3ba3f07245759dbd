import { SECOND_MS } from '@family-safety/contract/time';

const INITIAL_DELAY_MS = SECOND_MS;
export const MAX_BACKOFF_DELAY_MS = 30 * SECOND_MS;

/**
 * Exponential backoff for the retry that follows `retryCount` earlier retries. `randomFraction` (0 to 1) spreads the
 * result over the upper half of the delay, so that clients disconnected together do not reconnect together.
 */
export function calculateBackoffDelayMs(retryCount: number, randomFraction: number): number {
  const delayMs = Math.min(MAX_BACKOFF_DELAY_MS, INITIAL_DELAY_MS * 2 ** retryCount);
  return Math.round((delayMs * (1 + randomFraction)) / 2);
}
