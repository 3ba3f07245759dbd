import pLimit from 'p-limit';
import { createBatchQueue } from '../batch-queue';
import { connectKnownWatches, connectWatch, type AuthenticatingConnection } from '../features/devices/presence.service';
import type { BoundWatch } from '../features/devices/watch-identity';
import type { ServerContext } from '../server-context';
import type { DownlinkSource } from './downlink-sources';

const MAX_BATCH_SIZE = 200;
const MAX_CONCURRENT_OPERATIONS = 2;

/**
 * The database work of a new connection. After a restart every watch connects at once, so this work is batched, and
 * what cannot be batched is limited to a few pool connections. Requests and location batches keep the others.
 */
export interface ConnectionStarter {
  /** Resolves with null for an unbound watch, and rejects for a wrong secret. */
  authenticate(connection: AuthenticatingConnection): Promise<BoundWatch | null>;
  /** Calls `sendDownlinks` with the sources that have stored something for `watch`, if there are any. */
  deliverBacklog(watch: BoundWatch, sendDownlinks: (sources: DownlinkSource[]) => Promise<void>): Promise<void>;
}

export function createConnectionStarter({
  database,
  clock,
  downlinks,
}: Pick<ServerContext, 'database' | 'clock' | 'downlinks'>): ConnectionStarter {
  const limitAuthentication = pLimit(MAX_CONCURRENT_OPERATIONS);
  const limitDelivery = pLimit(MAX_CONCURRENT_OPERATIONS);
  const authenticationQueue = createBatchQueue(MAX_BATCH_SIZE, (connections: AuthenticatingConnection[]) =>
    connectKnownWatches(database, connections, clock.now()),
  );
  const backlogQueue = createBatchQueue(MAX_BATCH_SIZE, (deviceIds: string[]) =>
    downlinks.findPendingSources(deviceIds),
  );

  return {
    async authenticate(connection) {
      const knownWatches = await authenticationQueue.enqueue(connection);
      const watch = knownWatches.find(({ connectionId }) => connectionId === connection.identity.connectionId);
      return watch ?? limitAuthentication(() => connectWatch(database, connection, clock.now()));
    },

    async deliverBacklog({ deviceId }, sendDownlinks) {
      const sources = (await backlogQueue.enqueue(deviceId)).get(deviceId);
      if (sources.length > 0) await limitDelivery(() => sendDownlinks(sources));
    },
  };
}
