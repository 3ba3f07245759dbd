import { createFakeRtc } from '@family-safety/call-client/test/fake-rtc';
import { CALL_TIMEOUT_MS } from '@family-safety/contract/calls';
import { FakeSocket } from '@family-safety/socket-client/test/fake-socket';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WatchCore } from '../watch-core';
import { attachCalls } from './calls';

const RINGING_CALL = {
  type: 'call_updated',
  callId: crypto.randomUUID(),
  direction: 'to_watch',
  kind: 'video',
  state: 'ringing',
  endReason: null,
  memberName: 'Linh',
  iceServers: [],
};

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function ringWatch({ hasMedia = true } = {}) {
  const socket = new FakeSocket();
  socket.onSend = ({ id }) => id && socket.emitFrame({ ack: id, ok: true });
  const rtc = createFakeRtc();
  const core = new WatchCore({
    serverUrl: 'http://localhost',
    credentials: generateWatchCredentials(),
    openSocket: () => socket,
  });
  const calls = attachCalls(core);
  if (hasMedia) calls.enableMedia(rtc);
  core.start();
  socket.emitOpen();
  socket.emitFrame({ type: 'authenticated', isBound: true, serverTime: new Date().toISOString() });
  socket.emitFrame(RINGING_CALL);
  return { core, calls, rtc, socket, listCallFrames: () => socket.sentFrames.filter((frame) => 'callId' in frame) };
}

test('a ringing watch neither answers nor opens its microphone by itself', async () => {
  const { calls, rtc, listCallFrames } = ringWatch();

  await vi.advanceTimersByTimeAsync(CALL_TIMEOUT_MS - 1);

  expect(calls.store.getState().call).toMatchObject({ isAwaitingAnswer: true });
  expect(listCallFrames()).toEqual([]);
  expect(rtc.listOpenTracks()).toEqual([]);
});

test('an active state does not connect a call that the wearer has not answered', () => {
  const { socket, rtc } = ringWatch();

  socket.emitFrame({ ...RINGING_CALL, state: 'active' });

  expect(rtc.connections).toEqual([]);
});

test('a watch without media cannot answer', async () => {
  const { calls, listCallFrames } = ringWatch({ hasMedia: false });

  await calls.answer();

  expect(listCallFrames()).toEqual([]);
});

test('declining sends call_end', () => {
  const { calls, listCallFrames } = ringWatch();

  calls.hangUp();

  expect(listCallFrames()).toMatchObject([{ type: 'call_end', reason: 'hung_up' }]);
});

test('stopping the watch releases its microphone and camera', async () => {
  const { core, calls, rtc } = ringWatch();
  await calls.answer();

  core.stop();

  expect(rtc.listOpenTracks()).toEqual([]);
});
