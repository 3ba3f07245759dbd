import type { Device, DeviceInput } from '@family-safety/contract/devices';
import type { WatchSettings } from '@family-safety/contract/watch-settings';
import { test as baseTest, vi } from 'vitest';
import { buildDeviceInput } from './factories';
import { findFreePort } from './find-free-port';
import { createFamilyAdmin, type FamilyWithWatch } from './scenarios';
import { SetrackerWatch } from './setracker-watch';
import { startTestServer, type TestServer } from './test-server';

export type SetrackerServer = TestServer & { port: number };

export type SetrackerFamily = Omit<FamilyWithWatch, 'watch'> & { watch: SetrackerWatch };

export async function startSetrackerServer(startTime?: Date): Promise<SetrackerServer> {
  const port = await findFreePort();
  const server = await startTestServer({ startTime, environment: { SETRACKER_PORT: String(port) } });
  return Object.assign(server, { port });
}

/** Requests the binding of a new watch, which connects and sends a heartbeat. */
export async function requestBinding(
  server: SetrackerServer,
  input?: Partial<DeviceInput>,
  watch = new SetrackerWatch(server),
): Promise<SetrackerFamily> {
  const admin = await createFamilyAdmin(server);
  const deviceInput = buildDeviceInput({ ...input, imei: watch.imei, protocol: 'setracker' });
  const { id: deviceId } = await admin.post<Device>('/v1/devices', deviceInput);
  await watch.connect();
  await watch.sendHeartbeat();
  return { admin, watch, deviceId, devicePath: `/v1/devices/${deviceId}` };
}

export async function getSyncState({ admin, devicePath }: SetrackerFamily): Promise<string> {
  return (await admin.get<WatchSettings>(`${devicePath}/settings`)).syncState;
}

/** Binds a new watch, waits until it has its first settings, and clears its received frames. */
export async function bindSetrackerWatch(
  server: SetrackerServer,
  input?: Partial<DeviceInput>,
): Promise<SetrackerFamily> {
  const family = await requestBinding(server, input);
  const { admin, watch, devicePath } = family;
  await admin.post(`${devicePath}/bind-code`, { code: await watch.takeBindCode() });
  await vi.waitUntil(async () => (await getSyncState(family)) === 'synced', { timeout: 20_000, interval: 20 });
  // After this round trip, every command and echo of the first settings has arrived.
  watch.send('TKQ');
  await watch.takeFrame('TKQ');
  watch.clearReceivedFrames();
  return family;
}

/** `server` is shared by the tests of a file. `family` is new for each test, and has a bound SeTracker watch. */
export const test = baseTest.extend<{ server: SetrackerServer; family: SetrackerFamily }>({
  server: [
    async ({}, provide) => {
      const server = await startSetrackerServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  family: async ({ server }, provide) => {
    const family = await bindSetrackerWatch(server);
    await provide(family);
    family.watch.disconnect();
  },
});
