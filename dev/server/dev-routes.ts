import { AppError } from '@family-safety/server/app-error';
import type { HttpServer } from '@family-safety/server/http/http-server';
import type { FakeMailer } from './fake-mailer';
import type { FakePushSender } from './fake-push-sender';

export const DEV_ROUTES = ['GET /dev/mail', 'GET /dev/push'];

const LOOPBACK_ADDRESS_PATTERN = /^(::1$|(::ffff:)?127\.)/;

/** Adds the routes that expose the stand-ins, and restricts every route under /dev/ to loopback clients. */
export function registerDevRoutes(
  server: HttpServer,
  { mailer, pushSender }: { mailer: FakeMailer; pushSender: FakePushSender },
): void {
  server.addHook('onRequest', (request, _reply, done) => {
    // `request.ip` would follow X-Forwarded-For.
    const { remoteAddress = '' } = request.socket;
    if (request.routeOptions.url?.startsWith('/dev/') && !LOOPBACK_ADDRESS_PATTERN.test(remoteAddress)) {
      throw new AppError('forbidden', `Loopback client required: remoteAddress=${remoteAddress}`);
    }
    done();
  });

  server.get('/dev/mail', { schema: { hide: true } }, () => ({ items: mailer.sentMails }));
  server.get('/dev/push', { schema: { hide: true } }, () => ({ items: pushSender.sentMessages }));
}
