import { describe, expect, test as baseTest } from 'vitest';
import { ApiClient } from '../api-client';
import { startActiveCall } from '../call-scenarios';
import { sendText } from '../chat';
import { buildPosition } from '../factories';
import { findFreePort } from '../find-free-port';
import { sendCommand } from '../remote-control';
import { addFamilyMember, bindWatch, createFamilyAdmin, createZone, type FamilyWithWatch } from '../scenarios';
import { createServerBundle, spawnServerProcess, waitUntilReady, type ServerProcess } from '../server-process';
import { pressSos } from '../sos';
import { startTestServer, type TestServer } from '../test-server';
import { generateEmailAddress, signIn, TestUser } from '../test-user';
import { buildChildEnvironment, CHILD_ENTRY_POINT } from './child-server';

// The watch connects to `server` in this process, and the admin to `phoneServer` in a child process.
const test = baseTest.extend<{ server: TestServer; phoneServer: ServerProcess; family: FamilyWithWatch }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ startTime: new Date() });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  phoneServer: [
    async ({ server }, provide) => {
      const bundle = await createServerBundle(CHILD_ENTRY_POINT);
      const phoneServer = spawnServerProcess(bundle, buildChildEnvironment(server, await findFreePort()));
      try {
        await waitUntilReady(phoneServer.url);
        await provide(phoneServer);
      } finally {
        await phoneServer.stop('SIGKILL');
        await bundle.remove();
      }
    },
    { scope: 'file' },
  ],
  family: async ({ server, phoneServer }, provide) => {
    // `phoneServer` uses the system clock, and would expire a deadline from a lagging fake clock too early.
    await server.clock.advance(Date.now() - server.clock.now().getTime());
    const family = await bindWatch(server, await createFamilyAdmin({ ...server, url: phoneServer.url }));
    await provide(family);
    family.watch.client.disconnect();
  },
});

async function enterZone(family: FamilyWithWatch) {
  await createZone(family);
  await family.watch.reportLocation(buildPosition(1000));
  await family.watch.reportLocation(buildPosition(0));
}

describe('from the watch to the phone', () => {
  test('a location arrives', async ({ family }) => {
    const socket = await family.admin.openSocket();

    await family.watch.reportLocation({ lat: 10.5, lng: 106.5 });

    const { device } = await socket.takeEvent('device_updated', (event) => event.device.lastLocation !== null);
    expect(device.lastLocation).toMatchObject({ lat: 10.5, lng: 106.5 });
  });

  test('an SOS arrives', async ({ family }) => {
    const socket = await family.admin.openSocket();

    const { id } = await pressSos(family);

    expect(await socket.takeEvent('alert_created')).toMatchObject({ alert: { id, type: 'sos' } });
  });

  test('a message arrives', async ({ family }) => {
    const socket = await family.admin.openSocket();

    await family.watch.client.send({ type: 'chat', body: 'On my way' });

    expect(await socket.takeEvent('message_created')).toMatchObject({ message: { body: 'On my way' } });
  });

  test('a zone alert arrives once', async ({ family }) => {
    const socket = await family.admin.openSocket();

    await enterZone(family);
    // Events arrive in commit order, so this one follows every event of the reports.
    await family.admin.post('/v1/alerts/read');
    await socket.takeEvent('alerts_read');

    expect(socket.received.frames.filter(({ type }) => type === 'alert_created')).toHaveLength(1);
  });
});

describe('from the phone to the watch', () => {
  test('a message arrives', async ({ family }) => {
    await sendText(family, 'Dinner is ready');

    expect(await family.watch.takeEvent('chat')).toMatchObject({ body: 'Dinner is ready' });
  });

  test('a command arrives, and its answer returns', async ({ family }) => {
    const socket = await family.admin.openSocket();

    const { id } = await sendCommand(family, 'ring');
    family.watch.client.answerCommand((await family.watch.takeCommand('ring')).id, true);

    const { command } = await socket.takeEvent('command_updated', (event) => event.command.state === 'done');
    expect(command.id).toBe(id);
  });

  test("a call's offer arrives, and its answer returns", async ({ family }) => {
    const socket = await family.admin.openSocket();
    const frame = { type: 'call_signal', callId: await startActiveCall(family), sequence: 1 } as const;

    socket.sendFrame({ ...frame, signal: { type: 'offer', sdp: 'v=0' } });
    await family.watch.takeEvent('call_signal');
    await family.watch.client.send({ ...frame, signal: { type: 'answer', sdp: 'v=0' } });

    expect(await socket.takeEvent('call_signal')).toMatchObject({ signal: { type: 'answer' } });
  });
});

test('a member who is removed through one server receives no more events from the other', async ({
  server,
  family,
}) => {
  const removedMember = await addFamilyMember(server, family.admin);
  const remainingMember = await addFamilyMember(server, family.admin);
  const [removedSocket, remainingSocket] = await Promise.all([
    removedMember.openSocket(),
    remainingMember.openSocket(),
  ]);

  await family.admin.delete(`/v1/family/members/${removedMember.user.id}`);
  const { id: alertId } = await pressSos(family);
  await remainingSocket.takeEvent('alert_created');
  removedSocket.sendFrame({ type: 'ping' });
  await removedSocket.takeEvent('pong');

  expect(JSON.stringify(removedSocket.received.frames)).not.toContain(alertId);
});

describe('limits', () => {
  test('5 sign-in codes from one server exhaust the limit on the other', async ({ server, phoneServer }) => {
    const body = { identifier: generateEmailAddress() };
    for (let codeCount = 0; codeCount < 5; codeCount += 1) await new ApiClient(server.url).post('/v1/auth/codes', body);

    const { errorCode } = await new ApiClient(phoneServer.url).request('POST', '/v1/auth/codes', body);

    expect(errorCode).toBe('sign_in_code_limit_reached');
  });

  test('10 wrong invite codes on one server exhaust the limit on the other', async ({ server, phoneServer }) => {
    const user = await signIn(server);
    const body = { inviteCode: 'AAAAAA' };
    for (let failureCount = 0; failureCount < 10; failureCount += 1)
      await user.request('POST', '/v1/family/members', body);

    const { errorCode } = await new TestUser(phoneServer.url, user).request('POST', '/v1/family/members', body);

    expect(errorCode).toBe('invite_attempts_exhausted');
  });
});
