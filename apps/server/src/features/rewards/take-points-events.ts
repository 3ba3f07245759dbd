import type { PointsEvent } from '@family-safety/contract/rewards';
import type { Database } from '../../database/database';
import type { BoundWatch } from '../devices/watch-identity';
import { findPointsEvent, markAccountSent } from './reward-accounts.queries';

/** Returns the state of the watch's points once per connection, and again after each change. */
export async function takePointsEvents(database: Database, watch: BoundWatch): Promise<PointsEvent[]> {
  const wasUnsent = await markAccountSent(database, watch);
  const event = wasUnsent ? await findPointsEvent(database, watch.deviceId) : undefined;
  return event ? [event] : [];
}
