import { once } from 'node:events';
import type { Alert } from '@family-safety/contract/alerts';
import type { Command } from '@family-safety/contract/commands';
import type { Device } from '@family-safety/contract/devices';
import { startTestServer, type TestServer } from '@family-safety/server/test/test-server';
import { signIn, type TestUser } from '@family-safety/server/test/test-user';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { Demo } from './demo';
import { DEMO_ADMIN, MAI } from './demo-profiles';
import { DEMO_ROUTES, registerDemoRoutes } from './demo-routes';

/** A Tuesday in the machine's time zone, when both children stay at school. */
const START_TIME = new Date('2027-01-12T10:24');

const demo = new Demo();
let server: TestServer;
let admin: TestUser;

function startDemo() {
  return demo.start(server, { ...server, config: { SECRET_KEY: 'demo-test' } });
}

beforeAll(async () => {
  server = await startTestServer({
    startTime: START_TIME,
    extension: { publicRoutes: DEMO_ROUTES, register: (httpServer) => registerDemoRoutes(httpServer, demo) },
  });
  // A simulated watch reads `Date`.
  vi.setSystemTime(START_TIME);
  server.onStop(() => demo.stop());
  await startDemo();
  admin = await signIn(server, DEMO_ADMIN.authId);
});

afterAll(() => server.stop());

test('the history raises zone alerts, of which only the newest two are unread', async () => {
  const alerts = await admin.list<Alert>('/v1/alerts');

  expect(alerts.length).toBeGreaterThan(40);
  expect(alerts.filter(({ readBy }) => !readBy.includes(admin.user.id))).toEqual(alerts.slice(0, 2));
});

test('a demo watch answers locate', async () => {
  const [device] = await admin.list<Device>('/v1/devices');
  const commandsPath = `/v1/devices/${device.id}/commands`;

  const command = await admin.post<Command>(commandsPath, { type: 'locate' });

  await expect.poll(() => admin.get(`${commandsPath}/${command.id}`)).toMatchObject({ state: 'done' });
});

test('a sign-in makes a stationary child start a trip', async () => {
  const [{ movement }] = demo.watches;
  movement.store.setState({ destinationId: null, departedAtMs: Date.now() });

  await signIn(server, DEMO_ADMIN.authId);

  await expect.poll(() => movement.store.getState().destinationId).not.toBeNull();
});

test('after a takeover, a demo watch resumes from the position that the page reached', async () => {
  const [{ core, movement }] = demo.watches;
  const position = { lat: 10.77, lng: 106.7 };
  const socket = new WebSocket(`${server.url}/dev/watches/${MAI.imei}/takeover`);
  await once(socket, 'message');
  socket.send(JSON.stringify({ movement: { path: [position], destinationId: null, departedAtMs: Date.now() } }));
  await expect.poll(() => core.store.getState().isRunning).toBe(false);

  socket.close();

  await expect.poll(() => core.store.getState().isConnected).toBe(true);
  expect(movement.getPosition()).toEqual(position);
});

test('a second start reuses the devices of the first', async () => {
  const devices = await admin.list<Device>('/v1/devices');
  demo.stop();

  await startDemo();

  expect(await admin.list<Device>('/v1/devices')).toMatchObject(devices.map(({ id }) => ({ id, online: true })));
});
