import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { APP_SOCKET_PATH } from '@family-safety/contract/app-socket';
import type { Challenge, Session } from '@family-safety/contract/auth';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from './api-client';
import { findFreePort } from './find-free-port';
import { openRawSocket } from './raw-socket';
import { createServerBundle, startServerProcess, type ServerBundle } from './server-process';
import { startSmtpPeer } from './smtp-peer';
import { createTestDatabase } from './test-database';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');
const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https' };

let bundle: ServerBundle;

beforeAll(async () => {
  bundle = await createServerBundle('src/main.ts');
});
afterAll(() => bundle.remove());

async function startProductionServer() {
  const { settings: smtpSettings, receivedMails } = await startSmtpPeer();
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const server = await startServerProcess(bundle, {
    ...smtpSettings,
    SMTP_PORT: String(smtpSettings.SMTP_PORT),
    DATABASE_URL: database.url,
    PORT: String(await findFreePort()),
    PUBLIC_URL: 'https://family.example.org',
    SECRET_KEY: '7f3a'.repeat(16),
  });
  return { server, receivedMails };
}

async function postThroughProxy<Body>(serverUrl: string, routePath: string, body: object): Promise<Body> {
  const response = await new ApiClient(serverUrl).fetch('POST', routePath, body, PROXY_HEADERS);
  return (await response.json()) as Body;
}

/** Returns the paths of the bundled files, relative to `bundle.directory`. */
async function listBundledSources(): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(`${bundle.scriptPath}.map`, 'utf8')) as { sources: string[] };
  return sources;
}

test('the bundle contains no workspace source but that of the server and the contract', async () => {
  const sources = await listBundledSources();

  const sourceDirectories = sources
    .filter((source) => !source.includes('node_modules'))
    .map((source) => path.relative(REPOSITORY_DIRECTORY, path.join(bundle.directory, source)))
    .map((sourcePath) => sourcePath.split(path.sep, 3).join('/'));

  expect(new Set(sourceDirectories)).toEqual(new Set(['apps/server/src', 'packages/contract/src']));
});

// The server's own `dependencies` stay external. Any further package may be absent after `npm ci --omit=dev`.
test("the bundle contains no package but the contract's dependency libphonenumber-js", async () => {
  const sources = await listBundledSources();

  const packageNames = sources.flatMap((source) => /node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []);

  expect(new Set(packageNames)).toEqual(new Set(['libphonenumber-js']));
});

test('a parent signs in with the code that the server mails over TLS', async () => {
  const { server, receivedMails } = await startProductionServer();

  const challenge = await postThroughProxy<Challenge>(server.url, '/v1/auth/codes', { identifier: 'linh@example.org' });
  const encryptedMail = receivedMails.find(({ isEncrypted }) => isEncrypted);
  const code = encryptedMail?.source.match(/sign-in code is (\d+)/)?.[1];
  const session = await postThroughProxy<Session>(server.url, '/v1/auth/sessions', {
    challengeId: challenge.challengeId,
    code,
  });

  expect(session).toMatchObject({ user: { authId: 'linh@example.org' } });
});

test('SIGTERM tells the clients to reconnect, and the process exits with code 0', async () => {
  const { server } = await startProductionServer();
  const { closed } = await openRawSocket(server.url + APP_SOCKET_PATH, { headers: PROXY_HEADERS });

  const exitCode = await server.stop('SIGTERM');

  expect(await closed).toBe(CLOSE_CODES.reconnect);
  expect(exitCode).toBe(0);
});
