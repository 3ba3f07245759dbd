import { randomUUID } from 'node:crypto';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { expect, vi } from 'vitest';
import { runTransaction } from '../../src/database/database';
import { verifySessionToken } from '../../src/features/auth/session-token';
import { publishEvents, type ServerEvent } from '../../src/realtime/events';
import { getDevice, type FamilyWithWatch } from '../scenarios';
import { test } from '../server-test';
import { TEST_SECRET_KEY, type TestServer } from '../test-server';
import { holdLock, terminateConnections } from './database-faults';

/** Publishes `event`, and fails its handler's query of `tableName`. Returns how the family's sockets were affected. */
async function failHandler(server: TestServer, family: FamilyWithWatch, event: ServerEvent, tableName: string) {
  const appSocket = await family.admin.openSocket();
  const handleWatchClose = vi.fn();
  family.watch.client.on('close', handleWatchClose);
  const lock = await holdLock(server, `LOCK TABLE ${tableName}`, []);
  await runTransaction(server.database, (transaction) => publishEvents(transaction, [event]));
  await terminateConnections(server, await lock.waitForBlockedConnections());
  const appCloseCode = await appSocket.closed;
  await lock.release();
  await family.watch.client.send({ type: 'ping' });
  return { appCloseCode, watchCloseCount: handleWatchClose.mock.calls.length };
}

test('a failure to load a changed device closes the app socket, but not the watch', async ({ server, family }) => {
  const { familyId } = await getDevice(family);
  const event: ServerEvent = { type: 'devices_changed', devices: [[familyId, family.deviceId]] };

  const result = await failHandler(server, family, event, 'location_points');

  expect(result).toEqual({ appCloseCode: CLOSE_CODES.reconnect, watchCloseCount: 0 });
});

test('a failure to load a call signal closes the app socket, but not the watch', async ({ server, family }) => {
  const claims = await verifySessionToken(TEST_SECRET_KEY, family.admin.token);
  const event: ServerEvent = { type: 'call_signal_stored', ...claims, callId: randomUUID(), sequence: 1 };

  const result = await failHandler(server, family, event, 'call_signals');

  expect(result).toEqual({ appCloseCode: CLOSE_CODES.reconnect, watchCloseCount: 0 });
});
