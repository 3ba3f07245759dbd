import { FakeSocket } from '@family-safety/socket-client/test/fake-socket';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WatchCore } from '../watch-core';
import { attachRemoteControl, RING_DURATION_MS } from './remote-control';

/** Starts a watch and sends it `cmd`. */
function receiveCommand(cmd: string) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const socket = new FakeSocket();
  const onSend = (socket.onSend = vi.fn());
  const core = new WatchCore({
    serverUrl: 'http://localhost',
    credentials: generateWatchCredentials(),
    openSocket: () => socket,
  });
  const remoteControl = attachRemoteControl(core);
  core.start();
  socket.emitOpen();
  socket.emitFrame({ cmd, id: 'c_91' });
  return { core, remoteControl, onSend };
}

test('a ring ends by itself', () => {
  const { store } = receiveCommand('ring').remoteControl;
  const wasRinging = store.getState().ringEndsAtMs !== null;

  vi.advanceTimersByTime(RING_DURATION_MS);

  expect([wasRinging, store.getState().ringEndsAtMs]).toEqual([true, null]);
});

test('a watch without a camera fails the photo command', async () => {
  const { onSend } = receiveCommand('photo');

  await vi.advanceTimersByTimeAsync(0);

  expect(onSend).toHaveBeenLastCalledWith({ ack: 'c_91', ok: false });
});

test.for([
  ['start', false],
  ['powerOn', true],
] as const)('after power_off, %s() makes the watch run: %s', ([methodName, isRunning]) => {
  const { core } = receiveCommand('power_off');

  core[methodName]();

  expect(core.store.getState().isRunning).toBe(isRunning);
});
