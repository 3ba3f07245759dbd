import { beforeEach, expect, test, vi } from 'vitest';
import { systemClock } from './system-clock';

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
});

function createSlowTask(durationMs: number) {
  return vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, durationMs)));
}

test('the interval starts when the previous run has ended', async () => {
  const task = createSlowTask(4000);
  systemClock.repeat(1000, task);

  await vi.advanceTimersByTimeAsync(10_000);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a repetition that is stopped during a run does not run again', async () => {
  const task = createSlowTask(4000);
  const stopRepeating = systemClock.repeat(1000, task);
  await vi.advanceTimersByTimeAsync(2000);

  void stopRepeating();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(task).toHaveBeenCalledOnce();
});
