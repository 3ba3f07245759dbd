import { randomUUID } from 'node:crypto';
import { CALL_RECONNECT_TIMEOUT_MS, CALL_TIMEOUT_MS } from '@family-safety/contract/calls';
import { SECOND_MS } from '@family-safety/contract/time';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import {
  buildHeartbeat,
  callFamily,
  callWatch,
  getCall,
  startActiveCall,
  startConnectedCall,
} from '../../../test/call-scenarios';
import { registerPushToken, waitForPush } from '../../../test/push';
import { addFamilyMember, createFamilyWithWatch, disconnectWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { runTransaction } from '../../database/database';
import { devices } from '../devices/devices.tables';
import { endUserCalls } from './call-lifecycle.service';

describe('a call to the watch', () => {
  test("rings the watch with the caller's name", async ({ family }) => {
    const call = await callWatch(family, 'video');

    expect(call).toMatchObject({ callerId: family.admin.user.id, kind: 'video', state: 'ringing', iceServers: [] });
    expect(await family.watch.takeEvent('call_updated')).toMatchObject({ callId: call.id, memberName: 'Linh' });
  });

  test('rings a watch that connects after it was placed', async ({ family }) => {
    await disconnectWatch(family);
    const call = await callWatch(family);

    await family.watch.connect();

    expect(await family.watch.takeEvent('call_updated')).toMatchObject({ callId: call.id, state: 'ringing' });
  });

  test('cannot be answered by a member', async ({ family }) => {
    const call = await callWatch(family);

    const response = await family.admin.request('POST', `/v1/calls/${call.id}/answer`);

    expect(response.errorCode).toBe('call_not_ringing');
  });

  test.for([
    [45 * SECOND_MS - 1, { state: 'ringing', endReason: null }],
    [45 * SECOND_MS, { state: 'missed', endReason: 'no_answer' }],
  ] as const)('without an answer for %d ms is %o', async ([elapsedMs, expectedCall], { server, family }) => {
    const call = await callWatch(family);

    await server.clock.advance(elapsedMs);

    expect(await getCall(family, call.id)).toMatchObject(expectedCall);
  });

  test.for([
    [45 * SECOND_MS - 1, { state: 'active', endReason: null }],
    [45 * SECOND_MS, { state: 'missed', endReason: 'connect_failed' }],
  ] as const)('without media for %d ms is %o', async ([elapsedMs, expectedCall], { server, family }) => {
    const callId = await startActiveCall(family);

    await server.clock.advance(elapsedMs);

    expect(await getCall(family, callId)).toMatchObject(expectedCall);
  });

  test('is declined if the watch leaves before answering', async ({ family }) => {
    const { id: callId } = await callWatch(family);

    await family.watch.client.send({ type: 'call_end', callId, reason: 'hung_up' });

    expect(await getCall(family, callId)).toMatchObject({ state: 'missed', endReason: 'declined' });
  });

  test('cannot be answered after the caller has canceled it', async ({ family }) => {
    const { id: callId } = await callWatch(family);
    await family.admin.post(`/v1/calls/${callId}/end`, { reason: 'hung_up' });

    const result = await family.watch.client.send({ type: 'call_answer', callId });

    expect(result.error).toBe('call_not_ringing');
    expect(await getCall(family, callId)).toMatchObject({ state: 'missed', endReason: 'canceled' });
  });

  test('is refused while the watch is powered off', async ({ server, family }) => {
    await server.database
      .update(devices)
      .set({ poweredOffAt: server.clock.now() })
      .where(eq(devices.id, family.deviceId));

    const response = await family.admin.request('POST', `${family.devicePath}/calls`, { kind: 'voice' });

    expect(response.errorCode).toBe('watch_powered_off');
  });

  test('is refused as busy if another is placed at the same time', async ({ family }) => {
    const placeCall = () => family.admin.request('POST', `${family.devicePath}/calls`, { kind: 'voice' });

    const responses = await Promise.all([placeCall(), placeCall()]);

    expect(responses.map(({ errorCode }) => errorCode).sort()).toEqual(['call_busy', undefined]);
  });
});

describe('a call from the watch', () => {
  test('rings a member by socket and by high-priority push', async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    const [socket, pushToken] = await Promise.all([member.openSocket(), registerPushToken(member)]);

    const callId = await callFamily(family);

    expect((await socket.takeEvent('call_updated')).call).toMatchObject({
      id: callId,
      callerId: null,
      state: 'ringing',
    });
    expect(await waitForPush(server, pushToken, 'call')).toMatchObject({ priority: 'high', data: { callId } });
  });

  test('is stored once if call_start is resent', async ({ family }) => {
    const callId = await callFamily(family);

    const result = await family.watch.client.send({ type: 'call_start', callId, kind: 'voice' });

    expect(result.ok).toBe(true);
    expect(await family.admin.list(`${family.devicePath}/calls`)).toHaveLength(1);
  });

  test("is refused with the callId of another watch's call", async ({ server, family }) => {
    const callId = await callFamily(await createFamilyWithWatch(server));

    const result = await family.watch.client.send({ type: 'call_start', callId, kind: 'voice' });

    expect(result.error).toBe('id_conflict');
  });

  test('is refused as busy during another call', async ({ family }) => {
    await callWatch(family);

    const result = await family.watch.client.send({ type: 'call_start', callId: randomUUID(), kind: 'voice' });

    expect(result.error).toBe('call_busy');
  });

  test('goes to one of two members who answer simultaneously', async ({ server, family }) => {
    const members = [family.admin, await addFamilyMember(server, family.admin)];
    const callId = await callFamily(family);

    const responses = await Promise.all(members.map((member) => member.request('POST', `/v1/calls/${callId}/answer`)));

    expect(responses.map(({ errorCode }) => errorCode).sort()).toEqual(['call_not_ringing', undefined]);
    const answeredBy = members[responses.findIndex(({ status }) => status === 200)].user.id;
    expect(await family.admin.list(`${family.devicePath}/calls`)).toMatchObject([{ state: 'active', answeredBy }]);
  });

  test('stops ringing only for the member who declines', async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    const callId = await callFamily(family);

    await member.post(`/v1/calls/${callId}/decline`);

    expect(await member.list('/v1/me/incoming-calls')).toEqual([]);
    expect(await family.admin.list('/v1/me/incoming-calls')).toMatchObject([{ id: callId }]);
  });

  test('is declined once every member has declined', async ({ family }) => {
    const callId = await callFamily(family);

    await family.admin.post(`/v1/calls/${callId}/decline`);

    expect(await getCall(family, callId)).toMatchObject({ state: 'missed', endReason: 'declined' });
  });

  test('is pushed as missed if nobody answers', async ({ server, family }) => {
    const pushToken = await registerPushToken(family.admin);
    await callFamily(family);

    await server.clock.advance(CALL_TIMEOUT_MS);

    expect(await waitForPush(server, pushToken, 'missed_call')).toMatchObject({ title: 'Missed call from Mai' });
  });
});

describe('a connected call', () => {
  const LOST_CALL = { state: 'ended', endReason: 'connection_lost' };

  test('becomes one line in the chat thread, with its duration, when both peers hang up', async ({
    server,
    family,
  }) => {
    const callId = await startConnectedCall(family);
    await server.clock.advance(12 * SECOND_MS);

    await Promise.all([
      family.admin.post(`/v1/calls/${callId}/end`, { reason: 'hung_up' }),
      family.watch.client.send({ type: 'call_end', callId, reason: 'hung_up' }),
    ]);

    expect(await getCall(family, callId)).toMatchObject({ state: 'ended', endReason: 'hung_up' });
    expect(await family.admin.list(`${family.devicePath}/messages`)).toMatchObject([
      { kind: 'voice_call', durationS: 12 },
    ]);
  });

  test.for([
    [['phone', 'watch'], 'active'],
    [['phone'], 'ended'],
    [['watch'], 'ended'],
  ] as const)('with heartbeats from %j for a minute is %s', async ([peers, expectedState], { server, family }) => {
    const socket = await family.admin.openSocket();
    const heartbeat = buildHeartbeat(await startConnectedCall(family));
    const sendHeartbeat = {
      watch: () => family.watch.client.send(heartbeat),
      phone() {
        socket.sendFrame(heartbeat);
        return family.watch.takeEvent('call_heartbeat');
      },
    };

    for (let round = 0; round < 3; round += 1) {
      for (const peer of peers)
        if ((await getCall(family, heartbeat.callId)).state === 'active') await sendHeartbeat[peer]();
      await server.clock.advance(20 * SECOND_MS);
    }

    expect((await getCall(family, heartbeat.callId)).state).toBe(expectedState);
  });

  test('ends when its session is revoked', async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    const callId = await startConnectedCall(family);

    await family.admin.delete('/v1/auth/sessions/current');
    await server.clock.advance(SECOND_MS);

    expect(await member.get(`/v1/calls/${callId}`)).toMatchObject(LOST_CALL);
  });

  test('ends when the watch is unbound', async ({ server, family }) => {
    const callId = await startConnectedCall(family);

    await server.database.update(devices).set({ bindState: 'unbound' }).where(eq(devices.id, family.deviceId));
    await server.clock.advance(SECOND_MS);

    expect(await getCall(family, callId)).toMatchObject(LOST_CALL);
  });

  test("ends when its member's calls are ended", async ({ server, family }) => {
    const callId = await startConnectedCall(family);

    await runTransaction(server.database, (transaction) =>
      endUserCalls(transaction, server.jobs, family.admin.user.id, server.clock.now()),
    );

    expect(await getCall(family, callId)).toMatchObject(LOST_CALL);
  });

  test('ends if its peers do not return after a server restart', async ({ server, family }) => {
    const callId = await startConnectedCall(family);

    await server.restart();
    await server.clock.advance(CALL_RECONNECT_TIMEOUT_MS);

    expect(await getCall(family, callId)).toMatchObject(LOST_CALL);
  });
});
