import { APP_SOCKET_PATH } from '@family-safety/contract/app-socket';
import { MAX_JSON_BYTES } from '@family-safety/contract/transport';
import { WATCH_SOCKET_PATH } from '@family-safety/contract/watch-protocol';
import * as v from 'valibot';
import { expect, onTestFinished } from 'vitest';
import { ApiClient } from '../../test/api-client';
import { openRawSocket } from '../../test/raw-socket';
import { test } from '../../test/server-test';
import { startTestServer } from '../../test/test-server';
import { generateEmailAddress, signIn } from '../../test/test-user';

async function startOwnServer(options: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}

function startServerWithSettings(environment: Record<string, string>) {
  return startOwnServer({ environment });
}

test('an unknown route gets the error format', async ({ server }) => {
  expect(await new ApiClient(server.url).request('GET', '/dev/mail')).toMatchObject({
    status: 404,
    errorCode: 'not_found',
  });
});

test('a malformed URL gets the error format', async ({ server }) => {
  expect(await new ApiClient(server.url).request('GET', '/v1/devices/%E0')).toMatchObject({
    status: 400,
    errorCode: 'invalid_input',
  });
});

test('malformed JSON gets the error format', async ({ server }) => {
  const body = new Blob(['{"identifier":'], { type: 'application/json' });

  expect(await new ApiClient(server.url).request('POST', '/v1/auth/codes', body)).toMatchObject({
    status: 400,
    errorCode: 'invalid_input',
  });
});

test('a JSON body over 64 KiB is refused', async ({ server }) => {
  const response = await new ApiClient(server.url).request('POST', '/v1/auth/codes', {
    identifier: 'x'.repeat(MAX_JSON_BYTES),
  });

  expect(response).toMatchObject({ status: 413, errorCode: 'payload_too_large' });
});

test('a request without a body may declare a JSON Content-Type', async ({ server }) => {
  const parent = await signIn(server);

  const response = await parent.fetch('DELETE', '/v1/auth/sessions/current', undefined, {
    'Content-Type': 'application/json',
  });

  expect(response.status).toBe(204);
});

test('a response omits the fields that its schema does not declare', async () => {
  const schema = { response: { 200: v.object({ user: v.object({ name: v.string() }) }) } };
  const body = { user: { name: 'Linh', secretHash: 'nested' }, token: 'top-level' };
  const server = await startOwnServer({
    extension: {
      publicRoutes: ['GET /example'],
      register: (httpServer) => void httpServer.get('/example', { schema }, () => body),
    },
  });

  expect(await new ApiClient(server.url).get('/example')).toEqual({ user: { name: 'Linh' } });
});

test('responses forbid caching', async ({ family }) => {
  const response = await family.admin.request('GET', family.devicePath);

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

test("the OpenAPI document carries the contract's limits", async ({ server }) => {
  const document = await new ApiClient(server.url).get('/openapi.json');

  expect(document).toHaveProperty(
    [
      'paths',
      '/v1/devices/{deviceId}/zones',
      'post',
      'requestBody',
      'content',
      'application/json',
      'schema',
      'properties',
      'radiusM',
    ],
    { type: 'integer', minimum: 100, maximum: 2000 },
  );
});

test("one user's rate limit does not affect another user", async () => {
  const server = await startServerWithSettings({ USER_REQUESTS_PER_MINUTE: '2' });
  const [firstUser, secondUser] = [await signIn(server), await signIn(server)];
  const statuses = [];

  for (const user of [firstUser, firstUser, firstUser, secondUser])
    statuses.push((await user.request('GET', '/v1/me')).status);

  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('requests for sign-in codes are limited per client address', async () => {
  const server = await startServerWithSettings({ SIGN_IN_REQUESTS_PER_MINUTE: '1' });
  await signIn(server);

  const response = await new ApiClient(server.url).request('POST', '/v1/auth/codes', {
    identifier: generateEmailAddress(),
  });

  expect(response.errorCode).toBe('rate_limited');
});

test.for([
  ['loopback', 'https', 401],
  ['loopback', 'http', 403],
  ['192.0.2.1', 'https', 403],
] as const)(
  'with an https PUBLIC_URL and TRUSTED_PROXIES=%s, a request forwarded as %s gets %d',
  async ([trustedProxies, forwardedProtocol, expectedStatus]) => {
    const server = await startServerWithSettings({
      PUBLIC_URL: 'https://family.example.org',
      TRUSTED_PROXIES: trustedProxies,
    });

    const response = await fetch(`${server.url}/v1/me`, { headers: { 'X-Forwarded-Proto': forwardedProtocol } });

    expect(response.status).toBe(expectedStatus);
  },
);

test.for([APP_SOCKET_PATH, WATCH_SOCKET_PATH])(
  'with an https PUBLIC_URL, the socket %s requires TLS',
  async (socketPath) => {
    const server = await startServerWithSettings({ PUBLIC_URL: 'https://family.example.org' });

    await expect(openRawSocket(server.url + socketPath)).rejects.toThrow('403');
  },
);

test("an idle connection stays open for longer than Caddy's 120 s", async ({ server }) => {
  const response = await fetch(`${server.url}/liveness`);

  expect(response.headers.get('Keep-Alive')).toBe('timeout=180');
});
