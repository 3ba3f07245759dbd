import { WatchCredentialsSchema, type WatchCredentials } from '@family-safety/contract/watch-protocol';
import * as v from 'valibot';
import { WatchSnapshotSchema, type WatchSnapshot } from './feature-stores';
import type { SimulatedWatch } from './simulated-watch';

/** Everything that another process, or a reloaded page, needs in order to continue as the same watch. */
export interface SavedWatch {
  credentials: WatchCredentials;
  snapshot: WatchSnapshot;
}

export const SavedWatchSchema = v.object({ credentials: WatchCredentialsSchema, snapshot: WatchSnapshotSchema });

export function serializeWatch({ core }: SimulatedWatch): string {
  const savedWatch: SavedWatch = { credentials: core.client.credentials, snapshot: core.featureStores.takeSnapshot() };
  return JSON.stringify(savedWatch);
}
