import type { LimitFunction } from 'p-limit';
import type { ServerContext } from '../../server-context';
import type { WatchConnections } from '../watch-connections';

export interface SetrackerDependencies extends Pick<
  ServerContext,
  'database' | 'fileStorage' | 'jobs' | 'clock' | 'logger' | 'transcoder'
> {
  connections: WatchConnections;
  /** Resolves with null unless an admin is binding or has bound the watch. */
  findImei: (wireId: string) => Promise<string | null>;
  hasPendingErasure: (shortId: string) => Promise<boolean>;
  /** Runs a write that is not an uplink. Without a limit, a reconnecting fleet would fill the connection pool's queue. */
  limitWrites: LimitFunction;
  findTimeZone: (deviceId: string) => Promise<string | undefined>;
}
