import { MINUTE_MS } from '@family-safety/contract/time';
import { sql } from 'drizzle-orm';
import type { Database } from '../../database/database';

/** The time that watches get to reconnect and upload their backlog after the server has been unavailable. */
export const RECONNECT_GRACE_PERIOD_MS = 3 * MINUTE_MS;

/** A longer interval between two successful checks means that the process or its database was unavailable. */
export const MAX_CHECK_INTERVAL_MS = MINUTE_MS;

export interface ServerAvailability {
  availableSince: Date;
  /** True during `RECONNECT_GRACE_PERIOD_MS` after `availableSince`. */
  isInGracePeriod: boolean;
}

/** Returns a check for a scheduled task to run first. The check rejects while the database is unreachable. */
export function createAvailabilityCheck(
  database: Database,
  startedAt: Date,
): (now: Date) => Promise<ServerAvailability> {
  let availableSince = startedAt;
  let lastCheckedAt = startedAt;

  return async (now) => {
    await database.execute(sql`SELECT 1`);
    if (now.getTime() - lastCheckedAt.getTime() > MAX_CHECK_INTERVAL_MS) availableSince = now;
    lastCheckedAt = now;
    return { availableSince, isInGracePeriod: now.getTime() - availableSince.getTime() < RECONNECT_GRACE_PERIOD_MS };
  };
}
