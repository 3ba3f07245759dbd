import type { AppEvent } from '@family-safety/contract/app-socket';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import type { WebSocket } from '@fastify/websocket';
import type { SessionClaims } from '../features/auth/session-token';
import type { Logger } from '../logger';
import { SetMultimap } from '../set-multimap';
import { closeAfterError } from './close-after-error';
import type { EventListener } from './event-listener';
import { sendJsonFrame } from './json-socket';

export interface AppConnection {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  /** Undefined until the membership has been loaded; null for a user without a family. */
  familyId?: string | null;
  /** False until the session has been verified. Such a connection receives no events. */
  isAuthenticated: boolean;
  /** Resolves when every earlier `sendToSession` has finished. */
  sessionEventsSent: Promise<void>;
}

function sendToConnections(connections: AppConnection[], event: AppEvent): void {
  for (const { socket, isAuthenticated } of connections) {
    if (isAuthenticated) sendJsonFrame(socket, event);
  }
}

/** The app sockets of this process. It forwards events to them, and follows membership and session changes. */
export class AppConnections {
  private readonly byUserId = new SetMultimap<string, AppConnection>();
  private readonly byFamilyId = new SetMultimap<string, AppConnection>();

  constructor(
    events: EventListener,
    private readonly logger: Logger,
  ) {
    events.subscribe('family_event', ({ familyId, event }) => this.sendToFamily(familyId, event));
    events.subscribe('user_event', ({ userId, event }) => sendToConnections(this.byUserId.get(userId), event));
    events.subscribe('session_event', ({ userId, sessionId, event }) =>
      this.sendToSession({ userId, sessionId }, () => Promise.resolve(event)),
    );
    events.subscribe('membership_changed', ({ userId, familyId }) => {
      for (const connection of this.byUserId.get(userId)) this.setFamilyId(connection, familyId);
    });
    events.subscribe('session_revoked', ({ userId, sessionId }) => {
      for (const connection of this.byUserId.get(userId)) {
        if (connection.sessionId === sessionId) connection.socket.close(CLOSE_CODES.unauthenticated);
      }
    });
  }

  add(connection: AppConnection): void {
    this.byUserId.add(connection.userId, connection);
    connection.socket.once('close', () => {
      this.setFamilyId(connection, null);
      this.byUserId.delete(connection.userId, connection);
    });
  }

  setFamilyId(connection: AppConnection, familyId: string | null): void {
    if (connection.familyId) this.byFamilyId.delete(connection.familyId, connection);
    connection.familyId = familyId;
    if (familyId) this.byFamilyId.add(familyId, connection);
  }

  countConnections(): number {
    return this.byUserId.values().length;
  }

  hasFamily(familyId: string): boolean {
    return this.byFamilyId.has(familyId);
  }

  /** Calls `loadEvent` only if this process holds a socket of the session. Events are sent in the order of the calls. */
  async sendToSession(
    { userId, sessionId }: SessionClaims,
    loadEvent: () => Promise<AppEvent | undefined>,
  ): Promise<void> {
    const connections = this.byUserId.get(userId).filter((connection) => connection.sessionId === sessionId);
    for (const connection of connections) {
      connection.sessionEventsSent = connection.sessionEventsSent
        .then(async () => {
          const event = await loadEvent();
          if (event) sendToConnections([connection], event);
        })
        .catch((error: unknown) => closeAfterError(connection.socket, error, this.logger));
    }
    await Promise.all(connections.map((connection) => connection.sessionEventsSent));
  }

  sendToFamily(familyId: string, event: AppEvent): void {
    sendToConnections(this.byFamilyId.get(familyId), event);
  }

  /** The family's apps reconnect and refetch, which replaces an event that could not be sent. */
  closeFamilySockets(familyId: string): void {
    for (const { socket } of this.byFamilyId.get(familyId)) socket.close(CLOSE_CODES.reconnect);
  }
}
