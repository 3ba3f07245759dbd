import { FakeSocket } from './fake-socket';

/** An `openSocket` function, and the sockets that it has opened, oldest first. */
export function createSocketFactory() {
  const sockets: FakeSocket[] = [];
  function openSocket() {
    const socket = new FakeSocket();
    sockets.push(socket);
    return socket;
  }
  return { sockets, openSocket };
}
