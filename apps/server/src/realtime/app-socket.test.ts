import { APP_SOCKET_PATH } from '@family-safety/contract/app-socket';
import { SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { openRawSocket } from '../../test/raw-socket';
import { createFamilyAdmin } from '../../test/scenarios';
import { test } from '../../test/server-test';
import type { TestServer } from '../../test/test-server';
import { signIn } from '../../test/test-user';

/** Cuts the LISTEN connection and lets the server restore it. Returns the close code of a socket that was open. */
async function interruptEvents(server: TestServer) {
  const socket = await (await signIn(server)).openSocket();
  await server.database.execute(
    sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );
  const closeCode = await socket.closed;
  await server.clock.advance(SECOND_MS);
  return closeCode;
}

test('a ping is answered with a pong', async ({ server }) => {
  const socket = await (await signIn(server)).openSocket();

  socket.sendFrame({ type: 'ping' });

  expect(await socket.received.take()).toEqual({ type: 'pong' });
});

test("a device event contains none of the device's internal columns", async ({ family }) => {
  const socket = await family.admin.openSocket();

  const device = await family.admin.patch(family.devicePath, { childName: 'Bảo' });

  expect(await socket.takeEvent('device_updated', (event) => event.device.childName === 'Bảo')).toEqual({
    type: 'device_updated',
    device,
  });
});

test('a foreign Origin is refused', async ({ server }) => {
  await expect(openRawSocket(server.url + APP_SOCKET_PATH, { origin: 'https://other.example.org' })).rejects.toThrow(
    '403',
  );
});

test("the server's own Origin, which Android sends, is accepted", async ({ server }) => {
  const { socket } = await openRawSocket(server.url + APP_SOCKET_PATH, { origin: server.url });

  expect(socket.readyState).toBe(socket.OPEN);
});

test('losing the LISTEN connection makes clients reconnect', async ({ server }) => {
  expect(await interruptEvents(server)).toBe(CLOSE_CODES.reconnect);
});

test('events flow again after the LISTEN connection is restored', async ({ server }) => {
  await interruptEvents(server);
  const admin = await createFamilyAdmin(server);
  const socket = await admin.openSocket();

  await admin.post('/v1/family/invite-code');

  expect(await socket.received.take()).toEqual({ type: 'family_updated' });
});

test('a graceful shutdown makes clients reconnect', async ({ server }) => {
  const socket = await (await signIn(server)).openSocket();

  await server.restart();

  expect(await socket.closed).toBe(CLOSE_CODES.reconnect);
});
