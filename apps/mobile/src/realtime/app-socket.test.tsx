import { APP_HEARTBEAT_INTERVAL_MS } from '@family-safety/contract/app-socket';
import { SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { MAX_BACKOFF_DELAY_MS } from '@family-safety/socket-client/backoff';
import { RESPONSE_TIMEOUT_MS } from '@family-safety/socket-client/reconnecting-socket';
import { act, screen } from '@testing-library/react-native';
import { advanceTime } from '../../test/advance-time';
import type { FakeServer } from '../../test/fake-server';
import { renderApp, SESSION_TOKEN } from '../../test/render-app';

async function closeSocket(server: FakeServer, closeCode: number) {
  act(() => server.sockets.at(-1)?.emitClose(closeCode));
  await advanceTime();
}

test('the first frame authenticates with the session token', async () => {
  const { server } = await renderApp();

  expect(server.sockets[0]?.sentFrames).toEqual([{ type: 'authenticate', token: SESSION_TOKEN }]);
});

test('no socket opens before sign-in', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  expect(server.sockets).toEqual([]);
});

test('the data on screen is refetched after a reconnection', async () => {
  const { server } = await renderApp();
  const requestCount = server.getRequests('GET /v1/family').length;

  await closeSocket(server, CLOSE_CODES.reconnect);
  await advanceTime(SECOND_MS);

  expect(server.getRequests('GET /v1/family')).toHaveLength(requestCount + 1);
});

test('a dropped connection does not show "Offline" before a reconnection has failed', async () => {
  const { server } = await renderApp();

  await closeSocket(server, CLOSE_CODES.reconnect);

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('a server that stops answering heartbeats shows "Offline" with the age of the last update', async () => {
  const { server } = await renderApp();

  server.isReachable = false;
  await advanceTime(APP_HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + SECOND_MS);

  expect(screen.getByText('Offline · last updated just now')).toBeOnTheScreen();
});

test('"Offline" disappears when the server is reachable again', async () => {
  const { server } = await renderApp();
  server.isReachable = false;
  await closeSocket(server, CLOSE_CODES.reconnect);
  await advanceTime(SECOND_MS);

  server.isReachable = true;
  await advanceTime(MAX_BACKOFF_DELAY_MS);

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('the socket closes in the background', async () => {
  const { server, services } = await renderApp();

  await services.foregroundMonitor.setValue(false);

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true]);
});

test('a new socket opens without delay on return to the foreground', async () => {
  const { server, services } = await renderApp();
  await services.foregroundMonitor.setValue(false);

  await services.foregroundMonitor.setValue(true);

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('the close code for a revoked session signs the user out', async () => {
  const { server } = await renderApp();

  await closeSocket(server, CLOSE_CODES.unauthenticated);

  expect(screen).toHavePathname('/sign-in');
});
