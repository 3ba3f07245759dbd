import { addMilliseconds } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { expect } from 'vitest';
import { openRawWatch } from '../../../test/raw-watch';
import { findTablesContaining, runNextRetention } from '../../../test/scan-storage';
import { createFamilyWithWatch, disconnectWatch, getDevice } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { TestWatch } from '../../../test/test-watch';
import { OFFLINE_ALERT_DELAY_MS, raiseOfflineAlerts } from '../device-status/offline-alerts.service';
import {
  connectKnownWatches,
  connectWatch,
  disconnectWatches,
  HEARTBEAT_INTERVAL_MS,
  PRESENCE_TIMEOUT_MS,
} from './presence.service';
import { createWatchIdentity } from './watch-identity';

test('a disconnection reaches the family as offline', async ({ family }) => {
  const socket = await family.admin.openSocket();

  family.watch.client.disconnect();

  expect(await socket.takeEvent('device_updated', ({ device }) => !device.online)).toMatchObject({
    device: { id: family.deviceId },
  });
});

test('a watch that answers heartbeats stays online without reporting', async ({ server, family }) => {
  for (let heartbeatCount = 0; heartbeatCount < 5; heartbeatCount += 1) {
    await server.clock.advance(HEARTBEAT_INTERVAL_MS);
    await family.watch.client.send({ type: 'ping' });
  }

  expect(await getDevice(family)).toMatchObject({ online: true });
});

test('a ping advances lastSeenAt, but not the time of the last location', async ({ server, family }) => {
  await family.watch.reportLocation();
  const { lastLocation } = await getDevice(family);
  await server.clock.advance(HEARTBEAT_INTERVAL_MS / 2);

  await family.watch.client.send({ type: 'ping' });
  await disconnectWatch(family);

  expect(await getDevice(family)).toMatchObject({ lastSeenAt: server.clock.now().toISOString(), lastLocation });
});

test('a connection that misses two heartbeats is closed', async ({ server, family }) => {
  const silentWatch = await openRawWatch(server, family.watch.client.credentials, { autoPong: false });
  await silentWatch.takeFrame('authenticated');

  for (let heartbeatCount = 0; heartbeatCount < 3; heartbeatCount += 1)
    await server.clock.advance(HEARTBEAT_INTERVAL_MS);

  expect(await silentWatch.closed).toBe(CLOSE_CODES.reconnect);
});

test('a newer connection of the same watch supersedes the older one', async ({ server, family }) => {
  const olderConnection = await openRawWatch(server, family.watch.client.credentials);
  await olderConnection.takeFrame('authenticated');

  await new TestWatch(server, family.watch.client.credentials).connect();

  expect(await olderConnection.closed).toBe(CLOSE_CODES.superseded);
});

test('the close of a connection that is no longer current leaves the watch online', async ({ server, family }) => {
  const identity = createWatchIdentity(family.watch.client.credentials);
  const watch = await connectWatch(server.database, { identity, isClosed: false }, server.clock.now());
  await new TestWatch(server, family.watch.client.credentials).connect();

  await disconnectWatches(server.database, [{ identity, watch, lastSeenAtMs: server.clock.now().getTime() }]);

  expect(await getDevice(family)).toMatchObject({ online: true });
});

test('a watch whose connection no process renews reaches the family as offline', async ({ server, family }) => {
  const identity = createWatchIdentity(family.watch.client.credentials);
  await connectWatch(server.database, { identity, isClosed: false }, server.clock.now());
  const socket = await family.admin.openSocket();

  await server.clock.advance(PRESENCE_TIMEOUT_MS);

  expect(await socket.takeEvent('device_updated', ({ device }) => !device.online)).toMatchObject({
    device: { id: family.deviceId },
  });
});

test('a closed connection gets its binding, and leaves the watch offline', async ({ server, family }) => {
  await disconnectWatch(family);
  const identity = createWatchIdentity(family.watch.client.credentials);

  const watch = await connectWatch(server.database, { identity, isClosed: true }, server.clock.now());

  expect(watch).toMatchObject({ deviceId: family.deviceId });
  expect(await getDevice(family)).toMatchObject({ online: false });
});

test('a closed connection with a wrong secret gets no binding', async ({ server, family }) => {
  const identity = createWatchIdentity({ ...generateWatchCredentials(), imei: family.watch.imei });

  const watches = await connectKnownWatches(server.database, [{ identity, isClosed: true }], server.clock.now());

  expect(watches).toEqual([]);
});

test('a batch of reconnections sends each family its own closed offline alert', async ({ server, family }) => {
  const families = [family, await createFamilyWithWatch(server)];
  await Promise.all(families.map(disconnectWatch));
  const now = addMilliseconds(server.clock.now(), OFFLINE_ALERT_DELAY_MS);
  await raiseOfflineAlerts(server.database, server.jobs, now);
  const sockets = await Promise.all(families.map(({ admin }) => admin.openSocket()));
  const connections = families.map(({ watch }) => ({
    identity: createWatchIdentity(watch.client.credentials),
    isClosed: false,
  }));

  await connectKnownWatches(server.database, connections, now);

  expect(await Promise.all(sockets.map((socket) => socket.takeEvent('alert_updated')))).toMatchObject(
    families.map(({ deviceId }) => ({ alert: { deviceId, payload: { backOnlineAt: now.toISOString() } } })),
  );
});

test('retention deletes a claim that no process renews', async ({ server }) => {
  const identity = createWatchIdentity(generateWatchCredentials());
  await connectWatch(server.database, { identity, isClosed: false }, server.clock.now());
  expect(await findTablesContaining(server, [identity.imei])).toEqual(['public.imei_claims']);

  await runNextRetention(server);

  expect(await findTablesContaining(server, [identity.imei])).toEqual([]);
});
