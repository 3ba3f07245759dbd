import {
  APP_HEARTBEAT_INTERVAL_MS,
  APP_SOCKET_PATH,
  AppEventSchema,
  type AppEvent,
  type AppRequest,
} from '@family-safety/contract/app-socket';
import { SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { ReconnectingSocket, type OpenSocket } from '@family-safety/socket-client/reconnecting-socket';
import type { Unsubscribe } from '../platform/monitors';
import { api, TAG_TYPES } from '../store/api';
import { connectionFailed, socketAuthenticated, socketClosed, socketFrameReceived } from '../store/connectivity.slice';
import { signedOut } from '../store/session.slice';
import type { AppDispatch } from '../store/store';

/** At launch and when the network returns, a request starts together with the socket, which then needs this time. */
const CONNECTION_SETUP_MS = 5 * SECOND_MS;

type AppEventListener = (event: AppEvent) => void;

/** The app's one socket. It keeps the connectivity state current, and passes each event to its listeners. */
export class AppSocket {
  private readonly listeners = new Set<AppEventListener>();
  private socket: ReconnectingSocket<AppEvent> | null = null;
  /** Null unless the socket is authenticated. */
  private authenticatedAtMs: number | null = null;
  private readonly probeResolvers: ((isAnswered: boolean) => void)[] = [];

  constructor(
    private readonly openSocket: OpenSocket,
    private readonly dispatch: AppDispatch,
  ) {}

  connect(serverUrl: string, token: string): void {
    this.socket = new ReconnectingSocket({
      serverUrl,
      path: APP_SOCKET_PATH,
      openSocket: this.openSocket,
      authenticateFrame: { type: 'authenticate', token },
      heartbeatIntervalMs: APP_HEARTBEAT_INTERVAL_MS,
      frameSchema: AppEventSchema,
      onFrame: (event) => this.handleEvent(event),
      onClose: (closeCode) => this.handleClose(closeCode),
    });
    this.socket.start();
  }

  disconnect(): void {
    this.socket?.stop();
    this.socket = null;
    this.endConnection();
  }

  /** Replaces the connection now. After a network change, its heartbeat needs up to 30 s to find it dead. */
  reconnect(): void {
    this.endConnection();
    this.socket?.stop();
    this.socket?.start();
  }

  /** Returns false, and drops `request`, unless the socket is authenticated. */
  send(request: AppRequest): boolean {
    return this.authenticatedAtMs !== null && this.socket !== null && this.socket.send(request);
  }

  /**
   * Resolves with whether the server has been reachable from `sinceMs` until now: one connection has lasted that long,
   * and answers a ping. Earlier frames prove nothing, because a dead connection stays open for up to 30 s.
   */
  async probeReachability(sinceMs: number): Promise<boolean> {
    if (this.authenticatedAtMs === null || this.authenticatedAtMs > sinceMs + CONNECTION_SETUP_MS) return false;
    return new Promise((resolve) => {
      this.probeResolvers.push(resolve);
      this.send({ type: 'ping' });
    });
  }

  subscribe(listener: AppEventListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private handleEvent(event: AppEvent): void {
    if (event.type === 'authenticated') {
      this.authenticatedAtMs = Date.now();
      this.dispatch(socketAuthenticated(this.authenticatedAtMs));
      // The server does not replay the events that occurred while the socket was closed.
      this.dispatch(api.util.invalidateTags([...TAG_TYPES]));
    } else {
      this.dispatch(socketFrameReceived(Date.now()));
    }
    if (event.type === 'pong') this.settleProbes(true);
    for (const listener of this.listeners) listener(event);
  }

  private handleClose(closeCode: number): void {
    if (closeCode === CLOSE_CODES.unauthenticated) this.dispatch(signedOut());
    // Only a failed attempt means "Offline". A dropped connection usually recovers within a second.
    else if (this.authenticatedAtMs === null) this.dispatch(connectionFailed());
    this.endConnection();
  }

  private endConnection(): void {
    this.authenticatedAtMs = null;
    this.dispatch(socketClosed());
    this.settleProbes(false);
  }

  private settleProbes(isAnswered: boolean): void {
    for (const resolve of this.probeResolvers.splice(0)) resolve(isAnswered);
  }
}
