import cors from '@fastify/cors';
import type { FastifyRequest } from 'fastify';
import helmet from 'helmet';
import { AppError } from '../app-error';
import type { HttpServer } from './http-server';

const HEALTH_CHECK_PATHS = ['/liveness', '/readiness'];

// Not @fastify/helmet: it stores a closure on each reply, which keeps the request until a major garbage collection.
const setSecurityHeaders = helmet({
  // The web pages have one stylesheet and no script.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // With the default, `no-referrer`, a browser posts a form with "Origin: null", which `requireAllowedOrigin` refuses.
  referrerPolicy: { policy: 'same-origin' },
});

/** TLS ends at a reverse proxy, whose `X-Forwarded-Proto` sets `request.protocol` if it is in `TRUSTED_PROXIES`. */
function requireTls(request: FastifyRequest): void {
  if (request.protocol === 'https' || HEALTH_CHECK_PATHS.includes(request.routeOptions.url ?? '')) return;
  throw new AppError(
    'forbidden',
    `TLS required: protocol=${request.protocol}; connect through a proxy in TRUSTED_PROXIES`,
  );
}

/** CORS does not apply to WebSockets. Android sends the server's own origin; iOS and watches may send none. */
function requireAllowedOrigin(request: FastifyRequest, allowedOrigins: string[]): void {
  const { origin } = request.headers;
  if (origin === undefined || allowedOrigins.includes(origin) || URL.parse(origin)?.host === request.host) return;
  throw new AppError('forbidden', `Origin not allowed: origin=${origin}`);
}

export async function registerTransportSecurity(
  server: HttpServer,
  publicUrl: string,
  browserOrigins: string[],
): Promise<void> {
  const { origin: publicOrigin, protocol } = new URL(publicUrl);
  server.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await server.register(cors, {
    origin: browserOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 600,
  });
  server.addHook('onRequest', (request, reply, done) => {
    // A phone's HTTP cache would keep locations and photos after sign-out.
    reply.header('Cache-Control', 'no-store');
    if (protocol === 'https:') requireTls(request);
    requireAllowedOrigin(request, [publicOrigin, ...browserOrigins]);
    done();
  });
}
