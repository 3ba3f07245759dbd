import { createSocketFactory } from '@family-safety/socket-client/test/create-socket-factory';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import routesGeoJson from '../../demo-town/routes.geojson?raw';
import { SimulatedWatch } from '../simulated-watch';
import { parseTown } from '../town';
import { SOS_DIAL_DELAY_MS, SOS_DIAL_DURATION_MS } from './sos';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function buildContact(name: string, isSos: boolean) {
  return { id: crypto.randomUUID(), name, phone: '+84901234567', relation: 'Family', isSos };
}

function startWatch() {
  const { sockets, openSocket } = createSocketFactory();
  const credentials = generateWatchCredentials();
  const watch = new SimulatedWatch(parseTown(routesGeoJson), {
    serverUrl: 'http://localhost',
    credentials,
    openSocket,
  });
  const contacts = [buildContact('Coach', false), buildContact('Mum', true), buildContact('Grandma', true)];
  watch.settings.store.setState({ contacts });
  watch.core.start();
  return { sos: watch.sos, socket: sockets[0] };
}

test.for([
  { elapsedMs: SOS_DIAL_DELAY_MS - 1, expectedName: undefined },
  { elapsedMs: SOS_DIAL_DELAY_MS, expectedName: 'Mum' },
  { elapsedMs: SOS_DIAL_DELAY_MS + SOS_DIAL_DURATION_MS, expectedName: 'Grandma' },
])('$elapsedMs ms after an unacknowledged SOS, the dialed contact is $expectedName', ({ elapsedMs, expectedName }) => {
  const { sos } = startWatch();

  sos.pressButton();
  vi.advanceTimersByTime(elapsedMs);

  expect(sos.store.getState().dialedContact?.name).toBe(expectedName);
});

test('an acknowledged SOS dials nobody', async () => {
  const { sos, socket } = startWatch();
  socket.emitOpen();
  socket.emitFrame({ type: 'authenticated', isBound: true, serverTime: new Date().toISOString() });
  sos.pressButton();

  socket.emitFrame({ ack: sos.store.getState().pendingPress?.id, ok: true });
  await vi.advanceTimersByTimeAsync(SOS_DIAL_DELAY_MS);

  expect(sos.store.getState()).toMatchObject({ isDelivered: true, dialedContact: null });
});
