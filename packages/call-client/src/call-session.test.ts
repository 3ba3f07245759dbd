import { CALL_HEARTBEAT_INTERVAL_MS, CALL_RECONNECT_TIMEOUT_MS, CALL_TIMEOUT_MS } from '@family-safety/contract/calls';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFakeRtc } from '../test/fake-rtc';
import { CallSession, ICE_RESTART_INTERVAL_MS } from './call-session';

const CALL_ID = 'call-id';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createPeer(isOfferer, sendFrame = (_frame) => undefined) {
  const rtc = createFakeRtc();
  const onFailure = vi.fn();
  return { rtc, onFailure, session: new CallSession({ rtc, isOfferer, sendFrame, onFailure }) };
}

async function negotiateCall({ isSignalingUp = true } = {}) {
  const signaling = { isUp: isSignalingUp };
  const deliverFrame = (peer, frame) => signaling.isUp && queueMicrotask(() => peer.session.receiveFrame(frame));
  const phone = createPeer(true, (frame) => deliverFrame(watch, frame));
  const watch = createPeer(false, (frame) => deliverFrame(phone, frame));
  for (const { session } of [phone, watch]) await session.media.openMicrophone();
  for (const { session } of [phone, watch]) session.connect(CALL_ID, []);
  await vi.advanceTimersByTimeAsync(0);
  return {
    signaling,
    phone,
    watch,
    phoneConnection: phone.rtc.connections[0],
    watchConnection: watch.rtc.connections[0],
  };
}

async function connectCall() {
  const call = await negotiateCall();
  call.phoneConnection.setConnectionState('connected');
  call.watchConnection.setConnectionState('connected');
  await vi.advanceTimersByTimeAsync(0);
  return call;
}

async function receiveSignals(signals) {
  const watch = createPeer(false);
  watch.session.connect(CALL_ID, []);
  signals.forEach((signal, index) =>
    watch.session.receiveFrame({ type: 'call_signal', callId: CALL_ID, sequence: index + 1, signal }),
  );
  await vi.advanceTimersByTimeAsync(0);
  return watch;
}

test('the peers exchange an offer, an answer and their candidates', async () => {
  const { phoneConnection, watchConnection } = await negotiateCall();

  expect(watchConnection).toMatchObject({
    remoteDescription: { type: 'offer' },
    remoteCandidates: ['offer candidate'],
  });
  expect(phoneConnection).toMatchObject({
    remoteDescription: { type: 'answer' },
    remoteCandidates: ['answer candidate'],
  });
});

test('candidates that precede the offer are added after it, in order', async () => {
  const candidates = ['first', 'second'].map((candidate) => ({ type: 'candidate', candidate, sdpMLineIndex: 0 }));

  const watch = await receiveSignals([...candidates, { type: 'offer', sdp: 'offer' }]);

  expect(watch.rtc.connections[0].remoteCandidates).toEqual(['first', 'second']);
});

test('an invalid offer fails the call with connect_failed', async () => {
  const watch = await receiveSignals([{ type: 'offer', sdp: '' }]);

  expect(watch.onFailure).toHaveBeenCalledExactlyOnceWith('connect_failed');
});

test('a lost offer is resent after the next heartbeat', async () => {
  const { signaling, phoneConnection } = await negotiateCall({ isSignalingUp: false });

  signaling.isUp = true;
  await vi.advanceTimersByTimeAsync(CALL_HEARTBEAT_INTERVAL_MS);

  expect(phoneConnection.remoteDescription).toMatchObject({ type: 'answer' });
});

test('a signal that arrives before connect is resent without waiting for the heartbeat interval', async () => {
  const phone = createPeer(true, (frame) => queueMicrotask(() => watch.session.receiveFrame(frame)));
  const watch = createPeer(false, (frame) => queueMicrotask(() => phone.session.receiveFrame(frame)));
  await watch.session.media.setCamera('user');
  watch.session.connect(CALL_ID, []);
  await vi.advanceTimersByTimeAsync(0);

  phone.session.connect(CALL_ID, []);
  await vi.advanceTimersByTimeAsync(0);

  expect(phone.rtc.connections[0].remoteDescription).toMatchObject({ type: 'answer' });
});

test('a disconnection starts an ICE restart', async () => {
  const { phone, phoneConnection, watchConnection } = await connectCall();

  phoneConnection.setConnectionState('disconnected');
  await vi.advanceTimersByTimeAsync(0);

  expect(phone.session.store.getState().phase).toBe('reconnecting');
  expect(watchConnection.remoteDescription).toMatchObject({ sdp: 'restart offer' });
});

test('the ICE restart is repeated while the media stays disconnected', async () => {
  const { phoneConnection } = await connectCall();
  const createOffer = vi.spyOn(phoneConnection, 'createOffer');

  phoneConnection.setConnectionState('disconnected');
  await vi.advanceTimersByTimeAsync(ICE_RESTART_INTERVAL_MS);

  expect(createOffer).toHaveBeenCalledTimes(2);
});

test('a call that reconnects in time continues', async () => {
  const { phone, phoneConnection } = await connectCall();
  phoneConnection.setConnectionState('disconnected');
  await vi.advanceTimersByTimeAsync(CALL_RECONNECT_TIMEOUT_MS - 1);

  phoneConnection.setConnectionState('connected');
  await vi.advanceTimersByTimeAsync(CALL_TIMEOUT_MS);

  expect(phone.session.store.getState().phase).toBe('connected');
});

test('media that stays disconnected fails the call with connection_lost', async () => {
  const { phone, phoneConnection } = await connectCall();

  phoneConnection.setConnectionState('disconnected');
  await vi.advanceTimersByTimeAsync(CALL_RECONNECT_TIMEOUT_MS);

  expect(phone.onFailure).toHaveBeenCalledExactlyOnceWith('connection_lost');
});

test('both peers fail with connection_lost if the server stays unreachable', async () => {
  const { signaling, phone, watch } = await connectCall();

  signaling.isUp = false;
  await vi.advanceTimersByTimeAsync(CALL_RECONNECT_TIMEOUT_MS);

  expect(phone.onFailure).toHaveBeenCalledExactlyOnceWith('connection_lost');
  expect(watch.onFailure).toHaveBeenCalledExactlyOnceWith('connection_lost');
});

test('media that never connects fails the call with connect_failed', async () => {
  const { phone } = await negotiateCall();

  await vi.advanceTimersByTimeAsync(CALL_TIMEOUT_MS);

  expect(phone.onFailure).toHaveBeenCalledExactlyOnceWith('connect_failed');
});

test('a camera that is switched on during a call is sent and announced to the peer', async () => {
  const { phone, watch, watchConnection } = await connectCall();

  await watch.session.media.setCamera('user');
  await vi.advanceTimersByTimeAsync(0);

  expect(watchConnection.getTransceivers()[1]).toMatchObject({
    direction: 'sendrecv',
    sender: { track: { kind: 'video' } },
  });
  expect(phone.session.store.getState().isRemoteCameraOn).toBe(true);
});

test('closing releases every track, the connection and every timer', async () => {
  const { phone, watch, phoneConnection } = await connectCall();
  await phone.session.media.setCamera('user');

  phone.session.close();
  watch.session.close();

  expect(phone.rtc.listOpenTracks()).toEqual([]);
  expect(phoneConnection.connectionState).toBe('closed');
  expect(vi.getTimerCount()).toBe(0);
});

test('a microphone that opens after the session has closed is released', async () => {
  const { session, rtc } = createPeer(true);
  const microphoneOpened = session.media.openMicrophone();

  session.close();
  await microphoneOpened;

  expect(rtc.listOpenTracks()).toEqual([]);
});

test('a microphone that opens after muting is disabled', async () => {
  const { session, rtc } = createPeer(true);
  session.media.setMuted(true);

  await session.media.openMicrophone();

  expect(rtc.listOpenTracks()).toMatchObject([{ enabled: false }]);
});
