import { FakeSocket } from '@family-safety/socket-client/test/fake-socket';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { onTestFinished, vi } from 'vitest';
import routesGeoJson from '../../demo-town/routes.geojson?raw';
import { SimulatedWatch } from '../simulated-watch';
import { parseTown } from '../town';

const town = parseTown(routesGeoJson);

/** Starts a watch on fake timers at `localTime` on Tuesday, 2027-01-12, UTC+7. The test plays the server's part. */
export function startTestWatch({ localTime = '10:24' } = {}) {
  vi.useFakeTimers({ now: new Date(`2027-01-12T${localTime}+07:00`) });
  onTestFinished(() => void vi.useRealTimers());
  const sentFrames: { type?: string }[] = [];
  let socket: FakeSocket;

  function openSocket() {
    socket = new FakeSocket();
    socket.onSend = (frame) => {
      sentFrames.push(frame);
      if (frame.type === 'ping') socket.emitFrame({ type: 'pong' });
    };
    return socket;
  }

  function acceptConnection({ isBound = true } = {}) {
    socket.emitOpen();
    socket.emitFrame({ type: 'authenticated', isBound, serverTime: new Date().toISOString() });
  }

  const credentials = generateWatchCredentials();
  const watch = new SimulatedWatch(town, { serverUrl: 'http://localhost', credentials, openSocket });
  watch.settings.store.setState({ timeZone: 'Asia/Ho_Chi_Minh' });
  watch.core.start();

  return {
    watch,
    /** The frames of all connections, oldest first. */
    sentFrames,
    listSentFrames: (type: string) => sentFrames.filter((frame) => frame.type === type),
    acceptConnection,
    emitFrame: (frame: object) => socket.emitFrame(frame),
    emitClose: (closeCode: number) => socket.emitClose(closeCode),
  };
}

/** Like `startTestWatch`, with the watch connected and bound. */
export function connectTestWatch(options?: { localTime?: string }) {
  const testWatch = startTestWatch(options);
  testWatch.acceptConnection();
  return testWatch;
}
