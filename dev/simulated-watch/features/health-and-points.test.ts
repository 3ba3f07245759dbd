import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { FakeSocket } from '@family-safety/socket-client/test/fake-socket';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { afterEach, expect, test, vi } from 'vitest';
import routesGeoJson from '../../demo-town/routes.geojson?raw';
import { SimulatedWatch } from '../simulated-watch';
import { parseTown } from '../town';

const town = parseTown(routesGeoJson);

afterEach(() => vi.useRealTimers());

function startBoundWatch(localTime = '10:00') {
  vi.useFakeTimers({ now: new Date(`2027-01-12T${localTime}:00+07:00`) });
  const socket = new FakeSocket();
  const reports: unknown[] = [];
  socket.onSend = (frame) => {
    if (frame.type === 'health') reports.push(frame);
    if (frame.type === 'ping') socket.emitFrame({ type: 'pong' });
  };
  const credentials = generateWatchCredentials();
  const watch = new SimulatedWatch(town, { serverUrl: 'http://localhost', credentials, openSocket: () => socket });
  watch.settings.store.setState({ timeZone: 'Asia/Ho_Chi_Minh' });
  watch.core.start();
  socket.emitOpen();
  socket.emitFrame({ type: 'authenticated', isBound: true, serverTime: new Date().toISOString() });

  function emitPoints(totals: { balance: number; earnedTotal: number }) {
    socket.emitFrame({ type: 'points', ...totals, goal: null, latestReward: null });
  }
  return { watch, reports, emitPoints };
}

test.for([
  { travelMode: 'walking', expectedSteps: 130 },
  { travelMode: 'driving', expectedSteps: 0 },
] as const)('a minute of $travelMode counts $expectedSteps steps', ({ travelMode, expectedSteps }) => {
  const { watch } = startBoundWatch();
  watch.movement.store.setState({ travelMode });

  watch.movement.travelTo('school');
  vi.advanceTimersByTime(MINUTE_MS);

  expect(watch.health.store.getState().steps).toBeCloseTo(expectedSteps);
});

test("each report carries the day's total, not the increase", () => {
  const { watch, reports } = startBoundWatch();

  watch.health.recordExercise(10 * MINUTE_MS);
  vi.advanceTimersByTime(30 * SECOND_MS);
  watch.health.recordExercise(10 * MINUTE_MS);
  vi.advanceTimersByTime(30 * SECOND_MS);

  expect(reports).toMatchObject([{ steps: 1300 }, { steps: 2600 }]);
});

test("the totals restart at midnight in the watch's time zone", () => {
  const { watch, reports } = startBoundWatch('23:59');
  watch.health.recordExercise(10 * MINUTE_MS);
  vi.advanceTimersByTime(MINUTE_MS);

  watch.health.recordExercise(MINUTE_MS);
  vi.advanceTimersByTime(SECOND_MS);

  expect(reports).toMatchObject([
    { date: '2027-01-12', steps: 1300 },
    { date: '2027-01-13', steps: 130 },
  ]);
});

test('a repeated points event is not celebrated again', () => {
  const { watch, emitPoints } = startBoundWatch();
  emitPoints({ balance: 5, earnedTotal: 5 });
  watch.points.dismissCelebration();

  emitPoints({ balance: 5, earnedTotal: 5 });

  expect(watch.points.store.getState().unseenPoints).toBe(0);
});

test('new points are celebrated also when a redemption has lowered the balance', () => {
  const { watch, emitPoints } = startBoundWatch();
  emitPoints({ balance: 20, earnedTotal: 20 });
  watch.points.dismissCelebration();

  emitPoints({ balance: 8, earnedTotal: 28 });

  expect(watch.points.store.getState().unseenPoints).toBe(8);
});

test('a replacement watch does not celebrate points that were already redeemed', () => {
  const { watch, emitPoints } = startBoundWatch();

  emitPoints({ balance: 0, earnedTotal: 500 });

  expect(watch.points.store.getState().unseenPoints).toBe(0);
});
