import { addMilliseconds } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import type { Database } from '../database/database';
import { HEARTBEAT_INTERVAL_MS, renewPresence } from '../features/devices/presence.service';
import type { WatchConnection } from './watch-connection';

const MAX_UNANSWERED_PINGS = 2;

// Bounds the number of device rows that one statement locks against the location writers.
const MAX_RENEWAL_BATCH_SIZE = 1000;

/** Pings the connections that are due and renews their presence. Closes those that are silent or no longer current. */
export async function sendHeartbeats(database: Database, connections: WatchConnection[], now: Date): Promise<void> {
  const dueBefore = addMilliseconds(now, -HEARTBEAT_INTERVAL_MS);
  const responsiveConnections: WatchConnection[] = [];
  for (const connection of connections) {
    if (!connection.isAuthenticated || connection.lastPingAt > dueBefore) continue;
    if (connection.unansweredPingCount >= MAX_UNANSWERED_PINGS) {
      connection.transport.close(CLOSE_CODES.reconnect);
      continue;
    }
    if (connection.transport.ping) {
      connection.unansweredPingCount += 1;
      connection.transport.ping();
    }
    connection.lastPingAt = now;
    responsiveConnections.push(connection);
  }

  while (responsiveConnections.length > 0) {
    const batch = responsiveConnections.splice(0, MAX_RENEWAL_BATCH_SIZE);
    const renewedConnectionIds = await renewPresence(database, batch, now);
    for (const { identity, transport } of batch) {
      if (!renewedConnectionIds.has(identity.connectionId)) transport.close(CLOSE_CODES.reconnect);
    }
  }
}
