import { afterAll, beforeAll, expect, test as baseTest } from 'vitest';
import { PRESENCE_TIMEOUT_MS } from '../../src/features/devices/presence.service';
import { findFreePort } from '../find-free-port';
import { sendCommand } from '../remote-control';
import { bindWatch, createFamilyAdmin, getDevice, type FamilyWithWatch } from '../scenarios';
import { createServerBundle, startServerProcess, type ServerBundle } from '../server-process';
import { startTestServer, TEST_SETTINGS, type TestServer } from '../test-server';
import { listProcessIds, terminateConnections } from './database-faults';
import { listStoredKeys, startWatchLoad } from './watch-load';

const WATCH_COUNT = 8;
const CHILD_APPLICATION_NAME = 'child-server';

// The watches connect to a child process, where the fault occurs. `server` shares its database and serves the phones.
const test = baseTest.extend<{ server: TestServer }>({
  server: async ({}, provide) => {
    const server = await startTestServer({ startTime: new Date() });
    await provide(server);
    await server.stop();
  },
});

let bundle: ServerBundle;

beforeAll(async () => {
  bundle = await createServerBundle('test/faults/server-entry.ts');
});
afterAll(() => bundle.remove());

function startChildServer(server: TestServer, port: number) {
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set('application_name', CHILD_APPLICATION_NAME);
  return startServerProcess(bundle, {
    ...TEST_SETTINGS,
    DATABASE_URL: databaseUrl.toString(),
    MEDIA_DIRECTORY: server.mediaDirectory,
    PORT: String(port),
  });
}

async function bindWatchThroughServer(server: TestServer, watchServerUrl: string): Promise<FamilyWithWatch> {
  return bindWatch({ ...server, url: watchServerUrl }, await createFamilyAdmin(server));
}

async function startLoadOnServer(server: TestServer, watchServerUrl: string) {
  const families = await Promise.all(
    Array.from({ length: WATCH_COUNT }, () => bindWatchThroughServer(server, watchServerUrl)),
  );
  const load = startWatchLoad(families, new Date());
  await load.waitForProgress();
  return load;
}

async function cutChildConnections(server: TestServer) {
  const processIds = await listProcessIds(server, CHILD_APPLICATION_NAME);
  expect(processIds).not.toEqual([]);
  await terminateConnections(server, processIds);
}

test('after SIGKILL under load and a restart, every acknowledged uplink is stored once', async ({ server }) => {
  const port = await findFreePort();
  const childServer = await startChildServer(server, port);
  const load = await startLoadOnServer(server, childServer.url);

  await childServer.stop('SIGKILL');
  await startChildServer(server, port);
  await load.waitForProgress();
  await load.finish();

  expect((await listStoredKeys(server)).sort()).toEqual(load.acknowledgedKeys.sort());
}, 120_000);

test('the watch of a killed process goes offline after PRESENCE_TIMEOUT_MS', async ({ server }) => {
  const childServer = await startChildServer(server, await findFreePort());
  const family = await bindWatchThroughServer(server, childServer.url);
  const socket = await family.admin.openSocket();

  await childServer.stop('SIGKILL');
  await server.clock.advance(Date.now() - server.clock.now().getTime() + PRESENCE_TIMEOUT_MS);

  await socket.takeEvent('device_updated', ({ device }) => !device.online);
  expect(await getDevice(family)).toMatchObject({ online: false });
});

test('after three connection cuts under load, every acknowledged uplink is stored once', async ({ server }) => {
  const childServer = await startChildServer(server, await findFreePort());
  const load = await startLoadOnServer(server, childServer.url);

  for (let cutCount = 0; cutCount < 3; cutCount += 1) {
    await cutChildConnections(server);
    await load.waitForProgress();
  }
  await load.finish();

  expect((await listStoredKeys(server)).sort()).toEqual(load.acknowledgedKeys.sort());
}, 120_000);

test('a command that is sent while the connections are cut reaches the watch', async ({ server }) => {
  const childServer = await startChildServer(server, await findFreePort());
  const family = await bindWatchThroughServer(server, childServer.url);

  await cutChildConnections(server);
  const { id } = await sendCommand(family, 'locate');

  expect(await family.watch.commands.take((command) => command.id === id)).toMatchObject({ cmd: 'locate' });
});
