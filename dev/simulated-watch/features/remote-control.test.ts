import { SECOND_MS } from '@family-safety/contract/time';
import { expect, test, vi } from 'vitest';
import { connectTestWatch } from '../test/test-watch';
import { RING_DURATION_MS } from './remote-control';

test.for([
  { elapsedMs: RING_DURATION_MS - SECOND_MS, isRinging: true },
  { elapsedMs: RING_DURATION_MS, isRinging: false },
])('$elapsedMs ms after ring, isRinging=$isRinging', ({ elapsedMs, isRinging }) => {
  const { watch, emitFrame } = connectTestWatch();

  emitFrame({ cmd: 'ring', id: 'command-1' });
  vi.advanceTimersByTime(elapsedMs);

  expect(watch.remoteControl.store.getState().ringEndsAtMs !== null).toBe(isRinging);
});

test('a watch without a camera fails the photo command', async () => {
  const { sentFrames, emitFrame } = connectTestWatch();

  emitFrame({ cmd: 'photo', id: 'command-1' });
  await vi.advanceTimersByTimeAsync(0);

  expect(sentFrames).toContainEqual({ ack: 'command-1', ok: false });
});

test.for([
  { methodName: 'start', isRunning: false },
  { methodName: 'powerOn', isRunning: true },
] as const)('after power_off and $methodName, isRunning=$isRunning', ({ methodName, isRunning }) => {
  const { watch, emitFrame } = connectTestWatch();
  emitFrame({ cmd: 'power_off', id: 'command-1' });

  watch.core[methodName]();

  expect(watch.core.store.getState().isRunning).toBe(isRunning);
});
