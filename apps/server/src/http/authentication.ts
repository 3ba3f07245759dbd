import { APP_SOCKET_PATH } from '@family-safety/contract/app-socket';
import { INVITATION_PATH } from '@family-safety/contract/invitation-link';
import { WATCH_ROUTE_PREFIX, WATCH_SOCKET_PATH } from '@family-safety/contract/watch-protocol';
import { AppError } from '../app-error';
import type { Database } from '../database/database';
import { verifySessionToken } from '../features/auth/session-token';
import { requireActiveSession } from '../features/auth/sessions.service';
import type { HttpServer } from './http-server';
import { authenticateWatch } from './watch-authentication';

/** The routes without an `Authorization` header. A socket's credential is its first frame; a form's is a field. */
export const PUBLIC_ROUTES: readonly string[] = [
  'GET /liveness',
  'GET /readiness',
  'GET /openapi.json',
  'GET /pages.css',
  'GET /',
  `GET ${INVITATION_PATH}`,
  'GET /privacy',
  'GET /delete-account',
  'POST /delete-account/code',
  'POST /delete-account/confirmation',
  'POST /delete-account',
  'POST /v1/auth/codes',
  'POST /v1/auth/sessions',
  `GET ${APP_SOCKET_PATH}`,
  `GET ${WATCH_SOCKET_PATH}`,
];

interface AuthenticationOptions {
  database: Database;
  secretKey: string;
  publicRoutes: readonly string[];
}

export function registerAuthentication(
  server: HttpServer,
  { database, secretKey, publicRoutes }: AuthenticationOptions,
): void {
  server.decorateRequest('userId', '');
  server.decorateRequest('sessionId', '');
  server.decorateRequest('watch');

  server.addHook('onRequest', async (request) => {
    const routePath = request.routeOptions.url;
    if (routePath === undefined || publicRoutes.includes(`${request.method} ${routePath}`)) return;
    if (routePath.startsWith(WATCH_ROUTE_PREFIX)) {
      request.watch = await authenticateWatch(database, request.headers.authorization);
      return;
    }

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined)
      throw new AppError('unauthenticated', 'Missing header: expected "Authorization: Bearer <token>"');
    const claims = await verifySessionToken(secretKey, token);
    await requireActiveSession(database, claims, request.now);
    request.userId = claims.userId;
    request.sessionId = claims.sessionId;
  });
}
