import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { buildHeartbeat, callFamily, callWatch, startActiveCall } from '../../../test/call-scenarios';
import { addFamilyMember, createFamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { startTestServer } from '../../../test/test-server';
import { signIn, TestUser } from '../../../test/test-user';
import { MAX_PAYLOAD_BYTES } from '../../realtime/events';
import { callSignals } from './calls.tables';

const LARGE_OFFER = { type: 'offer', sdp: 'a'.repeat(2 * MAX_PAYLOAD_BYTES) } as const;
const CANDIDATE = { type: 'candidate', candidate: 'candidate:1', sdpMLineIndex: 0 } as const;

function buildSignalFrame(callId: string, sequence = 1) {
  return { type: 'call_signal', callId, sequence, signal: sequence === 1 ? LARGE_OFFER : CANDIDATE } as const;
}

async function sendRefusedSignal(user: TestUser, callId: string) {
  const socket = await user.openSocket();
  socket.sendFrame(buildSignalFrame(callId));
  return (await socket.takeEvent('call_frame_refused')).error;
}

test('signals larger than an event pass in order, both ways, between two servers', async ({
  server,
  family,
  onTestFinished,
}) => {
  const secondServer = await startTestServer({ environment: { DATABASE_URL: server.databaseUrl } });
  onTestFinished(() => secondServer.stop());
  const socket = await new TestUser(secondServer.url, family.admin).openSocket();
  const callId = await startActiveCall(family);
  const frames = Array.from({ length: 10 }, (_, index) => buildSignalFrame(callId, index + 1));

  for (const frame of frames) {
    socket.sendFrame(frame);
    void family.watch.client.send(frame);
  }

  await expect.poll(() => family.watch.events.frames.filter(({ type }) => type === 'call_signal')).toEqual(frames);
  await expect.poll(() => socket.received.frames.filter(({ type }) => type === 'call_signal')).toEqual(frames);
});

test('a repeated signal is relayed again', async ({ family }) => {
  const socket = await family.admin.openSocket();
  const frame = buildSignalFrame(await startActiveCall(family));
  socket.sendFrame(frame);
  await family.watch.takeEvent('call_signal');

  socket.sendFrame(frame);

  expect(await family.watch.takeEvent('call_signal')).toEqual(frame);
});

test("the watch's frames reach only the session that answered", async ({ server, family }) => {
  const otherSession = await signIn(server, family.admin.user.authId);
  const [socket, otherSocket] = await Promise.all([family.admin.openSocket(), otherSession.openSocket()]);
  const callId = await callFamily(family);
  await family.admin.post(`/v1/calls/${callId}/answer`);

  await family.watch.client.send(buildSignalFrame(callId));
  await family.watch.client.send(buildHeartbeat(callId));
  await socket.takeEvent('call_heartbeat');
  await family.watch.client.send({ type: 'call_end', callId, reason: 'hung_up' });
  await otherSocket.takeEvent('call_updated', ({ call }) => call.state === 'ended');

  expect(otherSocket.received.frames.filter((event) => 'callId' in event)).toEqual([]);
});

test("a member's signal for another family's call is refused as not_found", async ({ server, family }) => {
  const callId = await startActiveCall(await createFamilyWithWatch(server));

  expect(await sendRefusedSignal(family.admin, callId)).toBe('not_found');
});

test("a watch's frames for another family's call are refused as not_found", async ({ server, family }) => {
  const callId = await startActiveCall(await createFamilyWithWatch(server));
  const uplinks = [
    buildSignalFrame(callId),
    buildHeartbeat(callId),
    { type: 'call_answer', callId },
    { type: 'call_end', callId, reason: 'hung_up' },
  ] as const;

  const results = await Promise.all(uplinks.map((uplink) => family.watch.client.send(uplink)));

  expect(results.map(({ error }) => error)).toEqual(uplinks.map(() => 'not_found'));
});

test('a signal from a member who did not answer is refused as forbidden', async ({ server, family }) => {
  const member = await addFamilyMember(server, family.admin);
  const callId = await callFamily(family);
  await member.post(`/v1/calls/${callId}/answer`);

  expect(await sendRefusedSignal(family.admin, callId)).toBe('forbidden');
});

test("a signal from the caller's other session is refused as forbidden", async ({ server, family }) => {
  const callId = await startActiveCall(family);

  expect(await sendRefusedSignal(await signIn(server, family.admin.user.authId), callId)).toBe('forbidden');
});

test('a signal before the watch has answered is refused as forbidden', async ({ family }) => {
  const call = await callWatch(family);

  expect(await sendRefusedSignal(family.admin, call.id)).toBe('forbidden');
});

test('the stored signals are deleted when the call ends', async ({ server, family }) => {
  const callId = await startActiveCall(family);
  await family.watch.client.send(buildSignalFrame(callId));

  await family.admin.post(`/v1/calls/${callId}/end`, { reason: 'hung_up' });

  expect(await server.database.$count(callSignals, eq(callSignals.callId, callId))).toBe(0);
});
