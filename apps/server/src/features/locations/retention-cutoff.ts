import { HISTORY_RETENTION_MS } from '@family-safety/contract/locations';
import { addMilliseconds } from '@family-safety/contract/time';

/** History older than the result is neither accepted nor served, and the next retention run deletes it. */
export function calculateRetentionCutoff(now: Date): Date {
  return addMilliseconds(now, -HISTORY_RETENTION_MS);
}
