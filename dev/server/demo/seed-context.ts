import type { ServerDependencies } from '@family-safety/server/server-context';
import type { RunningServer } from '@family-safety/server/start-server';
import type { WatchClient } from '@family-safety/watch-client/watch-client';
import type { ChildProfile } from './demo-profiles';

export type DemoDependencies = Pick<ServerDependencies, 'clock'> & { config: { SECRET_KEY: string } };

export interface SeededFamily {
  familyId: string;
  adminUserId: string;
  memberUserId: string;
}

export interface SeededChild {
  profile: ChildProfile;
  deviceId: string;
  timeZone: string;
  /** The time of the newest location before this run. Null if the watch has never reported. */
  lastRecordedAt: Date | null;
  /** Bound and connected to the gateway. It answers no command. */
  client: WatchClient;
}

export interface SeedContext extends SeededFamily {
  server: RunningServer;
  children: SeededChild[];
  now: Date;
}
