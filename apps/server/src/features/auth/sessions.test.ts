import type { SessionSummary } from '@family-safety/contract/auth';
import { DAY_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { expect } from 'vitest';
import { test } from '../../../test/server-test';
import { generateEmailAddress, signIn } from '../../../test/test-user';

test("signing out closes that session's socket", async ({ server }) => {
  const parent = await signIn(server);
  const socket = await parent.openSocket();

  await parent.delete('/v1/auth/sessions/current');

  expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated);
});

test("signing out leaves the user's other phone signed in", async ({ server }) => {
  const firstPhone = await signIn(server);
  const secondPhone = await signIn(server, firstPhone.user.authId);

  await firstPhone.delete('/v1/auth/sessions/current');

  expect((await secondPhone.request('GET', '/v1/me')).status).toBe(200);
});

test('a session that is used stays valid beyond a year', async ({ server }) => {
  const parent = await signIn(server);
  await server.clock.advance(300 * DAY_MS);
  await parent.get('/v1/me');

  await server.clock.advance(300 * DAY_MS);

  expect((await parent.request('GET', '/v1/me')).status).toBe(200);
});

test('a session survives a server restart', async ({ server }) => {
  const parent = await signIn(server);

  await server.restart();

  expect((await parent.request('GET', '/v1/me')).status).toBe(200);
});

test.for([
  [' Pixel\n8 ', 'Pixel 8'],
  ['x'.repeat(100), 'x'.repeat(40)],
  ['', null],
])('the phoneName %j is listed as %j', async ([phoneName, expectedName], { server }) => {
  const parent = await signIn(server, generateEmailAddress(), phoneName!);

  expect(await parent.list('/v1/auth/sessions')).toMatchObject([{ phoneName: expectedName, isCurrent: true }]);
});

test("a remote sign-out closes the other phone's socket", async ({ server }) => {
  const firstPhone = await signIn(server);
  const secondPhone = await signIn(server, firstPhone.user.authId);
  const socket = await secondPhone.openSocket();
  const sessions = await firstPhone.list<SessionSummary>('/v1/auth/sessions');

  await firstPhone.delete(`/v1/auth/sessions/${sessions.find(({ isCurrent }) => !isCurrent)!.id}`);

  expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated);
});
