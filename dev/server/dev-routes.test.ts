import type { HttpServer } from '@family-safety/server/http/http-server';
import { startTestServer, type TestServer } from '@family-safety/server/test/test-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEV_ROUTES, registerDevRoutes } from './dev-routes';
import { createFakeMailer } from './fake-mailer';

const MAILS = [
  { to: 'first@example.org', subject: 'First', text: 'One' },
  { to: 'second@example.org', subject: 'Second', text: 'Two' },
];

let server: TestServer;
let httpServer: HttpServer;

beforeAll(async () => {
  const mailer = createFakeMailer();
  for (const mail of MAILS) await mailer.send(mail);
  server = await startTestServer({
    extension: {
      publicRoutes: DEV_ROUTES,
      register(instance) {
        httpServer = instance;
        registerDevRoutes(instance, { mailer });
      },
    },
  });
});

afterAll(() => server.stop());

test.each(['127.0.0.1', '::1', '::ffff:127.0.0.1'])(
  'a client at %s gets the mail, oldest first',
  async (remoteAddress) => {
    const response = await httpServer.inject({ url: '/dev/mail', remoteAddress });

    expect(response.json()).toEqual({ items: MAILS });
  },
);

test.each(['192.0.2.127', '::ffff:192.0.2.1', '2001:db8::1'])('a client at %s is refused', async (remoteAddress) => {
  const response = await httpServer.inject({ url: '/dev/mail', remoteAddress });

  expect(response.statusCode).toBe(403);
});

test('X-Forwarded-For does not make a remote client a loopback client', async () => {
  const headers = { 'X-Forwarded-For': '127.0.0.1' };

  const response = await httpServer.inject({ url: '/dev/mail', remoteAddress: '192.0.2.1', headers });

  expect(response.statusCode).toBe(403);
});
