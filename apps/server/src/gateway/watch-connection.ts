import { CLOSE_CODES } from '@family-safety/contract/transport';
import type { Downlink, Uplink, UplinkOfType } from '@family-safety/contract/watch-protocol';
import { AppError } from '../app-error';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { answerBindRequest, takeBindCommands } from '../features/devices/bind-command.service';
import type { BoundWatch, WatchIdentity } from '../features/devices/watch-identity';
import type { Logger } from '../logger';
import { closeAfterError } from '../realtime/close-after-error';
import type { ConnectionStarter } from './connection-starter';
import type { DownlinkSources } from './downlink-sources';
import type { UplinkRouter } from './uplink-router';
import type { WatchTransport } from './watch-transport';

export interface WatchConnectionDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  uplinks: UplinkRouter;
  downlinks: DownlinkSources;
  starter: ConnectionStarter;
}

const NO_PENDING_WORK = Promise.resolve();

/** The protocol-independent state of one watch connection: authentication, binding and the order of its messages. */
export class WatchConnection {
  /** Null while the connection is unbound or not yet authenticated. */
  watch: BoundWatch | null = null;
  isAuthenticated = false;
  isClosed = false;
  /** A number, because a `Date` for each frame would live long enough to be promoted to the old generation. */
  lastSeenAtMs: number;
  lastPingAt: Date;
  unansweredPingCount = 0;
  /** Resolves when `watch` is up to date. Every uplink awaits it, which preserves their order across a binding. */
  identityUpdated: Promise<void>;
  private sequentialUplinksHandled: Promise<unknown> = NO_PENDING_WORK;
  private downlinksSent: Promise<void> = NO_PENDING_WORK;

  constructor(
    private readonly dependencies: WatchConnectionDependencies,
    readonly identity: WatchIdentity,
    readonly transport: WatchTransport,
  ) {
    this.lastPingAt = dependencies.clock.now();
    this.lastSeenAtMs = this.lastPingAt.getTime();
    this.identityUpdated = this.authenticate().catch((error: unknown) => this.handleError(error));
  }

  recordActivity(): void {
    this.lastSeenAtMs = this.dependencies.clock.now().getTime();
    this.unansweredPingCount = 0;
  }

  /** Resolves when `uplink` has been committed. */
  receive(uplink: Uplink): Promise<void> {
    if (uplink.type === 'ping') {
      this.transport.send({ type: 'pong' });
      return NO_PENDING_WORK;
    }
    if (uplink.type === 'ack' && this.isAuthenticated && !this.watch) {
      this.identityUpdated = this.identityUpdated
        .then(() => this.handleBindAnswer(uplink))
        .catch((error: unknown) => this.handleError(error));
      return this.identityUpdated;
    }
    return this.identityUpdated.then(() => this.routeUplink(uplink));
  }

  /** Resolves, and never rejects, when the downlinks have been passed to the transport. */
  sendPendingDownlinks(sources = this.dependencies.downlinks.sources): Promise<void> {
    return this.enqueueDownlinks(async (now) => {
      const { watch } = this;
      if (!watch) return [];
      return (await Promise.all(sources.map((source) => source.takeDownlinks(watch, now)))).flat();
    });
  }

  sendBindCommand(): void {
    // A watch without a secret still connects as bound after a factory reset, and needs the code of its replacement.
    if (this.watch && this.identity.secretHash !== null) return;
    if (!this.isAuthenticated) return;
    void this.enqueueDownlinks((now) => takeBindCommands(this.dependencies.database, this.identity, now));
  }

  /** Applies a new binding to the open connection. */
  reauthenticate(): void {
    this.identityUpdated = this.identityUpdated
      .then(() => this.authenticate())
      .catch((error: unknown) => this.handleError(error));
  }

  closeAfterBindingChange(): void {
    // A watch without a secret cannot reconnect as unbound, so it has to erase the family's settings now.
    if (this.watch && this.identity.secretHash === null) this.transport.send({ type: 'bind_result', isBound: false });
    // The peer can keep sending until the transport has closed. Those uplinks must not reach the former device.
    this.watch = null;
    this.isClosed = true;
    this.transport.close(CLOSE_CODES.reconnect);
  }

  private enqueueDownlinks(takeDownlinks: (now: Date) => Promise<Downlink[]>): Promise<void> {
    this.downlinksSent = this.downlinksSent
      .then(async () => {
        if (!this.isAuthenticated || this.isClosed) return;
        for (const downlink of await takeDownlinks(this.dependencies.clock.now())) this.transport.send(downlink);
      })
      .catch((error: unknown) => this.handleError(error));
    return this.downlinksSent;
  }

  /** The delivery is not awaited, so that no uplink waits for a backlog of downlinks. */
  private startDelivery(): void {
    this.sendBindCommand();
    if (!this.watch || this.isClosed) return;
    this.dependencies.starter
      .deliverBacklog(this.watch, (sources) => this.sendPendingDownlinks(sources))
      .catch((error: unknown) => this.handleError(error));
  }

  private async authenticate(): Promise<void> {
    const { starter, clock } = this.dependencies;
    this.watch = await starter.authenticate(this);
    this.isAuthenticated = true;
    this.transport.send({ type: 'authenticated', isBound: this.watch !== null, serverTime: clock.now().toISOString() });
    this.startDelivery();
  }

  private async handleBindAnswer(answer: UplinkOfType<'ack'>): Promise<void> {
    if (this.watch) return;
    const { database, clock } = this.dependencies;
    this.watch = await answerBindRequest(database, { identity: this.identity, answer, now: clock.now() });
    this.transport.send({ type: 'bind_result', isBound: this.watch !== null });
    void this.sendPendingDownlinks();
  }

  private routeUplink(uplink: Uplink): Promise<void> {
    const { watch } = this;
    if (!watch) throw new AppError('device_not_bound', `Watch not bound: type=${uplink.type} needs a binding`);
    const { uplinks, clock } = this.dependencies;
    const { handleUplink, isSequential } = uplinks.getRoute(uplink.type);
    if (!isSequential) return handleUplink(watch, uplink, clock.now());

    const result = this.sequentialUplinksHandled.then(() => handleUplink(watch, uplink, clock.now()));
    this.sequentialUplinksHandled = Promise.allSettled([result]);
    return result;
  }

  private handleError(error: unknown): void {
    closeAfterError(this.transport, error, this.dependencies.logger);
  }
}
