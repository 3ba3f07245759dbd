import { afterAll, beforeAll, expect, test as baseTest } from 'vitest';
import { PRESENCE_TIMEOUT_MS } from '../../src/features/devices/presence.service';
import { findFreePort } from '../find-free-port';
import { sendCommand } from '../remote-control';
import { bindWatch, createFamilyAdmin, createFamilyWithWatch, getDevice, type FamilyWithWatch } from '../scenarios';
import { createServerBundle, startServerProcess, type ServerBundle } from '../server-process';
import { startTestServer, type TestServer } from '../test-server';
import { buildChildEnvironment, CHILD_APPLICATION_NAME, CHILD_ENTRY_POINT } from './child-server';
import { listProcessIds, terminateConnections } from './database-faults';
import { listStoredKeys, startFamilyLoad } from './family-load';

const FAMILY_COUNT = 8;

// The fault occurs in a child process, which serves the watches and the phones of the load. `server` shares its database.
const test = baseTest.extend<{ server: TestServer }>({
  server: async ({}, provide) => {
    const server = await startTestServer({ startTime: new Date() });
    await provide(server);
    await server.stop();
  },
});

let bundle: ServerBundle;

beforeAll(async () => {
  bundle = await createServerBundle(CHILD_ENTRY_POINT);
});
afterAll(() => bundle.remove());

function startChildServer(server: TestServer, port: number) {
  return startServerProcess(bundle, buildChildEnvironment(server, port));
}

/** The admin uses `server`, which has no fault. */
async function bindWatchThroughServer(server: TestServer, watchServerUrl: string): Promise<FamilyWithWatch> {
  return bindWatch({ ...server, url: watchServerUrl }, await createFamilyAdmin(server));
}

async function startLoadOnServer(server: TestServer, childServerUrl: string) {
  const families = await Promise.all(
    Array.from({ length: FAMILY_COUNT }, () => createFamilyWithWatch({ ...server, url: childServerUrl })),
  );
  const load = startFamilyLoad(families, new Date());
  await load.waitForProgress();
  return load;
}

async function cutChildConnections(server: TestServer) {
  const processIds = await listProcessIds(server, CHILD_APPLICATION_NAME);
  expect(processIds).not.toEqual([]);
  await terminateConnections(server, processIds);
}

test('after SIGKILL under load and a restart, everything acknowledged is stored once', async ({ server }) => {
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

test('after three connection cuts under load, everything acknowledged is stored once', async ({ server }) => {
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
