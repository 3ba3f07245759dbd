import { calculateHaversineDistanceM } from '@family-safety/contract/geometry';
import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { expect, test, vi } from 'vitest';
import { connectTestWatch, startTestWatch } from './test/test-watch';
import { getPlacePosition } from './town';

test('a stationary watch reports once a minute', () => {
  const { listSentFrames } = connectTestWatch();

  vi.advanceTimersByTime(3 * MINUTE_MS);

  expect(listSentFrames('location')).toHaveLength(3);
});

test('an unbound watch sends no report', () => {
  const { listSentFrames, acceptConnection } = startTestWatch();
  acceptConnection({ isBound: false });

  vi.advanceTimersByTime(3 * MINUTE_MS);

  expect(listSentFrames('location')).toHaveLength(0);
});

test('the reports made without signal are sent after reconnecting', () => {
  const { watch, listSentFrames, acceptConnection } = connectTestWatch();
  watch.core.setSignal(false);
  vi.advanceTimersByTime(3 * MINUTE_MS);
  const offlineReportCount = listSentFrames('location').length;

  watch.core.setSignal(true);
  acceptConnection();

  expect([offlineReportCount, listSentFrames('location').length]).toEqual([0, 3]);
});

test('a watch that the server no longer knows resets its family stores and keeps its device stores', () => {
  const { watch, acceptConnection } = connectTestWatch();
  watch.locations.store.setState({ reportIntervalMs: 5 * MINUTE_MS });
  watch.battery.store.setState({ batteryPct: 12 });

  acceptConnection({ isBound: false });

  expect(watch.core.featureStores.takeSnapshot()).toMatchObject({
    locations: { reportIntervalMs: MINUTE_MS },
    battery: { batteryPct: 12 },
  });
});

test('a superseded watch stops running', () => {
  const { watch, emitClose } = connectTestWatch();

  emitClose(CLOSE_CODES.superseded);

  expect(watch.core.store.getState().isRunning).toBe(false);
  expect(vi.getTimerCount()).toBe(0);
});

test('a trip ends at its destination', () => {
  const { watch } = startTestWatch();
  watch.movement.travelTo('school');

  vi.advanceTimersByTime(10 * MINUTE_MS);

  expect(watch.movement.store.getState()).toMatchObject({
    path: [getPlacePosition(watch.town, 'school')],
    destinationId: null,
  });
});

test('a new trip during a trip starts from the current position', () => {
  const { watch } = startTestWatch();
  watch.movement.travelTo('grandparent');
  vi.advanceTimersByTime(200 * SECOND_MS);

  watch.movement.travelTo('home');
  vi.advanceTimersByTime(200 * SECOND_MS);

  expect(calculateHaversineDistanceM(watch.movement.getPosition(), getPlacePosition(watch.town, 'home'))).toBeLessThan(
    1,
  );
});

test('a watch reports its status when it connects', () => {
  const { listSentFrames, acceptConnection } = startTestWatch();

  acceptConnection();

  expect(listSentFrames('status').at(-1)).toMatchObject({ bat: 86, charging: false, worn: true });
});

test('a watch that is taken off reports it at once', () => {
  const { watch, listSentFrames } = connectTestWatch();

  watch.status.store.setState({ isWorn: false });

  expect(listSentFrames('status').at(-1)).toMatchObject({ worn: false });
});

test('a watch with a flat battery reports 0% and stops', () => {
  const { watch, listSentFrames } = connectTestWatch();

  watch.battery.store.setState({ batteryPct: 0 });
  vi.advanceTimersByTime(SECOND_MS);

  expect(listSentFrames('status').at(-1)).toMatchObject({ bat: 0 });
  expect(watch.core.store.getState().isRunning).toBe(false);
});

test('charging starts a watch with a flat battery', () => {
  const { watch, listSentFrames, acceptConnection } = startTestWatch();
  watch.battery.store.setState({ batteryPct: 0 });
  vi.advanceTimersByTime(SECOND_MS);

  watch.battery.setCharging(true);
  acceptConnection();

  expect(listSentFrames('status').at(-1)).toMatchObject({ charging: true });
});
