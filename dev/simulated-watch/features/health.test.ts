import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { expect, test, vi } from 'vitest';
import { connectTestWatch } from '../test/test-watch';

test.for([
  { travelMode: 'walking', expectedSteps: 130 },
  { travelMode: 'driving', expectedSteps: 0 },
] as const)('a minute of $travelMode counts $expectedSteps steps', ({ travelMode, expectedSteps }) => {
  const { watch } = connectTestWatch();
  watch.movement.store.setState({ travelMode });

  watch.movement.travelTo('school');
  vi.advanceTimersByTime(MINUTE_MS);

  expect(watch.health.store.getState().steps).toBeCloseTo(expectedSteps);
});

test("each report carries the day's total, not the increase", () => {
  const { watch, listSentFrames } = connectTestWatch();

  watch.health.recordExercise(10 * MINUTE_MS);
  vi.advanceTimersByTime(30 * SECOND_MS);
  watch.health.recordExercise(10 * MINUTE_MS);
  vi.advanceTimersByTime(30 * SECOND_MS);

  expect(listSentFrames('health')).toMatchObject([{ steps: 1300 }, { steps: 2600 }]);
});

test("the totals restart at midnight in the watch's time zone", () => {
  const { watch, listSentFrames } = connectTestWatch({ localTime: '23:59' });
  watch.health.recordExercise(10 * MINUTE_MS);
  vi.advanceTimersByTime(MINUTE_MS);

  watch.health.recordExercise(MINUTE_MS);
  vi.advanceTimersByTime(SECOND_MS);

  expect(listSentFrames('health')).toMatchObject([
    { date: '2027-01-12', steps: 1300 },
    { date: '2027-01-13', steps: 130 },
  ]);
});
