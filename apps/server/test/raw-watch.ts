import { WATCH_SOCKET_PATH, type WatchCredentials } from '@family-safety/contract/watch-protocol';
import { openRawSocket } from './raw-socket';
import type { TestServer } from './test-server';

/** Opens a watch socket and sends `authenticate`, without waiting for the answer. */
export async function openRawWatch(server: TestServer, credentials: WatchCredentials, { autoPong = true } = {}) {
  // The `binding_changed` event of a recent binding would close this socket, which does not reconnect.
  await server.waitForEvents();
  const rawSocket = await openRawSocket(server.url + WATCH_SOCKET_PATH, { autoPong });
  rawSocket.sendFrame({ type: 'authenticate', ...credentials });
  return {
    ...rawSocket,
    takeFrame: (type: string) => rawSocket.received.take((frame) => frame.type === type),
    takeResult: () => rawSocket.received.take((frame) => 'ok' in frame),
  };
}
