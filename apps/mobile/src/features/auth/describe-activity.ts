import { HOUR_MS } from '@family-safety/contract/time';
import { formatAge } from '../../formatting/durations';

// The server records activity once an hour, so a smaller age would look more exact than it is.
const RECENT_ACTIVITY_MS = 2 * HOUR_MS;

/** "Active recently" or "Active 3 days ago". */
export function describeActivity(lastActiveAt: string, now: Date): string {
  const isRecent = now.getTime() - Date.parse(lastActiveAt) < RECENT_ACTIVITY_MS;
  return isRecent ? 'Active recently' : `Active ${formatAge(lastActiveAt, now)}`;
}
