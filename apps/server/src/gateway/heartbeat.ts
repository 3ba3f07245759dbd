import { CLOSE_CODES } from '@family-safety/contract/transport';
import type { Database } from '../database/database';
import { HEARTBEAT_INTERVAL_MS, renewPresence } from '../features/devices/presence.service';
import type { WatchConnection } from './watch-connection';

const MAX_UNANSWERED_PINGS = 2;

// A batch occupies the event loop and locks its device rows, so its size bounds the delay that it adds to an alert.
const MAX_BATCH_SIZE = 50;

async function sendHeartbeatBatch(database: Database, connections: WatchConnection[], now: Date): Promise<void> {
  const responsiveConnections: WatchConnection[] = [];
  for (const connection of connections) {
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

  const renewedConnectionIds = await renewPresence(database, responsiveConnections, now);
  for (const { identity, transport } of responsiveConnections) {
    if (!renewedConnectionIds.has(identity.connectionId)) transport.close(CLOSE_CODES.reconnect);
  }
}

/** Pings the connections that are due and renews their presence. Closes those that are silent or no longer current. */
export async function sendHeartbeats(database: Database, connections: WatchConnection[], now: Date): Promise<void> {
  const dueBeforeMs = now.getTime() - HEARTBEAT_INTERVAL_MS;
  const dueConnections = connections.filter(
    ({ isAuthenticated, lastPingAt }) => isAuthenticated && lastPingAt.getTime() <= dueBeforeMs,
  );
  while (dueConnections.length > 0) await sendHeartbeatBatch(database, dueConnections.splice(-MAX_BATCH_SIZE), now);
}
