import { calculateHaversineDistanceM } from '@family-safety/contract/geometry';
import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { FakeSocket } from '@family-safety/socket-client/test/fake-socket';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import routesGeoJson from '../demo-town/routes.geojson?raw';
import { SimulatedWatch } from './simulated-watch';
import { getPlacePosition, parseTown } from './town';

const town = parseTown(routesGeoJson);

let watch: SimulatedWatch;
let socket: FakeSocket;
let reportCount: number;
let lastStatus: unknown;

function openSocket() {
  socket = new FakeSocket();
  socket.onSend = ({ type, ...fields }) => {
    if (type === 'ping') socket.emitFrame({ type: 'pong' });
    if (type === 'location') reportCount += 1;
    if (type === 'status') lastStatus = fields;
  };
  return socket;
}

function acceptConnection({ isBound = true } = {}) {
  socket.emitOpen();
  socket.emitFrame({ type: 'authenticated', isBound, serverTime: new Date().toISOString() });
}

beforeEach(() => {
  vi.useFakeTimers();
  reportCount = 0;
  lastStatus = undefined;
  watch = new SimulatedWatch(town, {
    serverUrl: 'http://localhost',
    credentials: generateWatchCredentials(),
    openSocket,
  });
  watch.core.start();
});

afterEach(() => vi.useRealTimers());

test('a stationary watch reports once a minute', () => {
  acceptConnection();

  vi.advanceTimersByTime(3 * MINUTE_MS);

  expect(reportCount).toBe(3);
});

test('an unbound watch sends no report', () => {
  acceptConnection({ isBound: false });

  vi.advanceTimersByTime(3 * MINUTE_MS);

  expect(reportCount).toBe(0);
});

test('the reports made without signal are sent after reconnecting', () => {
  acceptConnection();
  watch.core.setSignal(false);
  vi.advanceTimersByTime(3 * MINUTE_MS);
  const offlineReportCount = reportCount;

  watch.core.setSignal(true);
  acceptConnection();

  expect([offlineReportCount, reportCount]).toEqual([0, 3]);
});

test('a watch that the server no longer knows resets its family stores and keeps its device stores', () => {
  acceptConnection();
  watch.locations.store.setState({ reportIntervalMs: 5 * MINUTE_MS });
  watch.battery.store.setState({ batteryPct: 12 });

  acceptConnection({ isBound: false });

  expect(watch.core.featureStores.takeSnapshot()).toMatchObject({
    locations: { reportIntervalMs: MINUTE_MS },
    battery: { batteryPct: 12 },
  });
});

test('a superseded watch stops running', () => {
  acceptConnection();

  socket.emitClose(CLOSE_CODES.superseded);

  expect(watch.core.store.getState().isRunning).toBe(false);
  expect(vi.getTimerCount()).toBe(0);
});

test('a trip ends at its destination', () => {
  watch.movement.travelTo('school');

  vi.advanceTimersByTime(10 * MINUTE_MS);

  expect(watch.movement.store.getState()).toMatchObject({
    path: [getPlacePosition(town, 'school')],
    destinationId: null,
  });
});

test('a child who is sent back during a trip turns round on the spot', () => {
  watch.movement.travelTo('grandparent');
  vi.advanceTimersByTime(200 * SECOND_MS);

  watch.movement.travelTo('home');
  vi.advanceTimersByTime(200 * SECOND_MS);

  expect(calculateHaversineDistanceM(watch.movement.getPosition(), getPlacePosition(town, 'home'))).toBeLessThan(1);
});

test('a watch reports its status when it connects', () => {
  acceptConnection();

  expect(lastStatus).toMatchObject({ bat: 86, charging: false, worn: true });
});

test('a watch that is taken off reports it at once', () => {
  acceptConnection();

  watch.status.store.setState({ isWorn: false });

  expect(lastStatus).toMatchObject({ worn: false });
});

test('a watch with a flat battery reports 0% and stops', () => {
  acceptConnection();

  watch.battery.store.setState({ batteryPct: 0 });
  vi.advanceTimersByTime(SECOND_MS);

  expect(lastStatus).toMatchObject({ bat: 0 });
  expect(watch.core.store.getState().isRunning).toBe(false);
});

test('charging starts a watch with a flat battery', () => {
  watch.battery.store.setState({ batteryPct: 0 });
  vi.advanceTimersByTime(SECOND_MS);

  watch.battery.setCharging(true);
  acceptConnection();

  expect(lastStatus).toMatchObject({ charging: true });
});
