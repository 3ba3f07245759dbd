import { randomUUID } from 'node:crypto';
import { WATCH_ROUTE_PREFIX } from '@family-safety/contract/watch-protocol';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@family-safety/contract/time';
import { CLOSE_CODES, MAX_JSON_BYTES } from '@family-safety/contract/transport';
import { fastify } from 'fastify';
import type { Clock } from '../clock';
import type { ServerConfig } from '../config';
import type { Database } from '../database/database';
import type { Logger } from '../logger';
import type { EventListener } from '../realtime/event-listener';
import { PUBLIC_ROUTES, registerAuthentication } from './authentication';
import { registerBodyParsers } from './body-parsers';
import { registerErrorHandling, sendErrorResponse } from './error-handling';
import type { HttpServer, ValibotTypeProvider } from './http-server';
import { registerOpenApi } from './openapi';
import { registerSchemaCompilers } from './schema-compilers';
import { registerTransportSecurity } from './transport-security';

// `closeTimeout` bounds the wait for a peer that does not answer the close frame; the default is 30 s.
const SOCKET_OPTIONS = { maxPayload: MAX_JSON_BYTES, closeTimeout: 2000 };

/** What an entry point adds to the production HTTP interface. */
export interface HttpExtension {
  /** The origins of the web pages that may call the API and open sockets. */
  browserOrigins?: string[];
  /** The added routes that need no session, as "METHOD /path". */
  publicRoutes?: string[];
  /** Called before the features register their routes. */
  register?: (server: HttpServer) => void;
}

interface HttpServerOptions {
  config: ServerConfig;
  database: Database;
  events: EventListener;
  clock: Clock;
  logger: Logger;
  extension: HttpExtension;
}

export async function createHttpServer({
  config,
  database,
  events,
  clock,
  logger,
  extension,
}: HttpServerOptions): Promise<HttpServer> {
  const server = fastify({
    loggerInstance: logger,
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    // Above Caddy's idle timeout of 2 minutes. A proxy answers 502 if the server closes a connection as it is reused.
    keepAliveTimeout: 3 * MINUTE_MS,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: sendErrorResponse,
    exposeHeadRoutes: false,
    // TCP keep-alive releases the socket of a phone that disappeared without closing it.
    http: { keepAlive: true, keepAliveInitialDelay: MINUTE_MS },
  }).withTypeProvider<ValibotTypeProvider>();

  function closeSockets(): void {
    for (const socket of server.websocketServer.clients) socket.close(CLOSE_CODES.reconnect);
  }

  server.decorateRequest('now', { getter: () => clock.now() });
  registerSchemaCompilers(server);
  registerBodyParsers(server);
  registerErrorHandling(server);
  await server.register(websocket, {
    options: SOCKET_OPTIONS,
    preClose(done) {
      closeSockets();
      server.websocketServer.close(() => done());
    },
  });
  // A client refetches after it reconnects, which replaces the events that this process missed.
  events.onInterruption(closeSockets);

  await registerTransportSecurity(server, config.PUBLIC_URL, extension.browserOrigins ?? []);
  registerAuthentication(server, {
    database,
    secretKey: config.SECRET_KEY,
    publicRoutes: [...PUBLIC_ROUTES, ...(extension.publicRoutes ?? [])],
  });
  await server.register(rateLimit, {
    max: config.USER_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) =>
      request.routeOptions.url?.startsWith(WATCH_ROUTE_PREFIX) ? request.watch.deviceId : request.userId,
    // Thousands of watches can share one carrier address, so a public route opts in to a limit per address.
    allowList: (_request, key) => key === '',
  });
  extension.register?.(server);
  await registerOpenApi(server);

  server.get('/liveness', { schema: { summary: 'Check that this process is running' } }, () => ({ isAlive: true }));
  server.get('/readiness', { schema: { summary: 'Check that this process can serve requests' } }, (_request, reply) => {
    const isReady = events.isListening();
    return reply.code(isReady ? 200 : 503).send({ isReady });
  });
  return server;
}
