import { APP_SOCKET_PATH, AppAuthenticateSchema } from '@family-safety/contract/app-socket';
import type { WebSocket } from '@fastify/websocket';
import { findMembership } from '../authorization/authorization.queries';
import { verifySessionToken } from '../features/auth/session-token';
import { requireActiveSession } from '../features/auth/sessions.service';
import type { ServerContext } from '../server-context';
import type { AppConnection } from './app-connections';
import { serveAppRequests } from './app-requests';
import { closeAfterError } from './close-after-error';
import { sendJsonFrame } from './json-socket';

export function registerAppSocketRoute({
  addSocketRoute,
  appConnections,
  database,
  clock,
  config,
  logger,
}: ServerContext): void {
  async function authenticateSocket(socket: WebSocket, token: string): Promise<void> {
    const claims = await verifySessionToken(config.SECRET_KEY, token);
    if (socket.readyState !== socket.OPEN) return;

    // The connection is registered before the queries, so that a concurrent revocation or removal reaches it.
    const connection: AppConnection = {
      socket,
      ...claims,
      isAuthenticated: false,
      sessionEventsSent: Promise.resolve(),
    };
    appConnections.add(connection);
    await requireActiveSession(database, claims, clock.now());
    const membership = await findMembership(database, claims.userId);
    if (connection.familyId === undefined) appConnections.setFamilyId(connection, membership?.familyId ?? null);
    connection.isAuthenticated = true;

    serveAppRequests(connection, { database, clock, logger });
    sendJsonFrame(socket, { type: 'authenticated' });
  }

  addSocketRoute(APP_SOCKET_PATH, AppAuthenticateSchema, (socket, { token }) => {
    authenticateSocket(socket, token).catch((error: unknown) => closeAfterError(socket, error, logger));
  });
}
