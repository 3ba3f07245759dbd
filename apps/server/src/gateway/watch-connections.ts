import { CLOSE_CODES } from '@family-safety/contract/transport';
import { createBatchQueue, type BatchQueue } from '../batch-queue';
import { disconnectWatches } from '../features/devices/presence.service';
import type { WatchIdentity } from '../features/devices/watch-identity';
import type { EventListener } from '../realtime/event-listener';
import { SetMultimap } from '../set-multimap';
import { WatchConnection, type WatchConnectionDependencies } from './watch-connection';
import type { WatchTransport } from './watch-transport';

const MAX_DISCONNECT_BATCH_SIZE = 500;

/** The watch connections of this process, of every protocol. It applies the events that are addressed to them. */
export class WatchConnections {
  private readonly connections = new Set<WatchConnection>();
  private readonly byImei = new SetMultimap<string, WatchConnection>();
  private readonly disconnectQueue: BatchQueue<WatchConnection>;

  constructor(
    private readonly dependencies: WatchConnectionDependencies,
    events: EventListener,
  ) {
    this.disconnectQueue = createBatchQueue(MAX_DISCONNECT_BATCH_SIZE, async (connections) => {
      // A connection that closes during its authentication would otherwise be set online after being set offline.
      await Promise.all(connections.map((connection) => connection.identityUpdated));
      await disconnectWatches(dependencies.database, connections);
    });
    this.subscribeToEvents(events);
  }

  add(identity: WatchIdentity, transport: WatchTransport): WatchConnection {
    const connection = new WatchConnection(this.dependencies, identity, transport);
    this.connections.add(connection);
    this.byImei.add(identity.imei, connection);
    return connection;
  }

  /** Called when the transport of `connection` has closed. */
  remove(connection: WatchConnection): void {
    connection.isClosed = true;
    this.connections.delete(connection);
    this.byImei.delete(connection.identity.imei, connection);
    this.disconnectQueue
      .enqueue(connection)
      .catch((error: unknown) => this.dependencies.logger.error({ err: error }, 'Clearing presence failed'));
  }

  list(): WatchConnection[] {
    return [...this.connections];
  }

  /** Resolves when the presence of every removed connection has been cleared. */
  drain(): Promise<void> {
    return this.disconnectQueue.drain();
  }

  private subscribeToEvents(events: EventListener): void {
    events.subscribe('downlink_pending', ({ imei, sourceName }) => {
      const sources = this.dependencies.downlinks.sources.filter(({ name }) => !sourceName || name === sourceName);
      for (const connection of this.byImei.get(imei)) void connection.sendPendingDownlinks(sources);
    });
    events.subscribe('watch_event', ({ imei, deviceId, event }) => {
      for (const { isAuthenticated, watch, transport } of this.byImei.get(imei)) {
        if (isAuthenticated && (watch?.deviceId ?? null) === deviceId) transport.send(event);
      }
    });
    events.subscribe('watch_superseded', ({ imei, connectionId }) => {
      for (const { identity, transport } of this.byImei.get(imei)) {
        if (identity.connectionId === connectionId) transport.close(CLOSE_CODES.superseded);
      }
    });
    events.subscribe('binding_changed', ({ imei, exceptConnectionId }) => {
      for (const connection of this.byImei.get(imei)) {
        if (connection.identity.connectionId !== exceptConnectionId) connection.closeAfterBindingChange();
      }
    });
    events.subscribe('bind_requested', ({ imei }) => {
      for (const connection of this.byImei.get(imei)) connection.sendBindCommand();
    });
    events.subscribe('bind_code_accepted', ({ imei, protocol }) => {
      for (const connection of this.byImei.get(imei)) {
        if (connection.identity.protocol === protocol) connection.reauthenticate();
        else connection.closeAfterBindingChange();
      }
    });
  }
}
