import { EventEmitter, once } from 'node:events';
import { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { createFakeClock } from '../../../test/fake-clock';
import { createLogger } from '../../logger';
import { encodeFrame } from './frame';
import { MAX_WRITE_BUFFER_BYTES, SetrackerSocket } from './setracker-socket';

test.for([
  { bufferedByteCount: MAX_WRITE_BUFFER_BYTES, isDestroyed: false, causes: [] },
  { bufferedByteCount: MAX_WRITE_BUFFER_BYTES + 1, isDestroyed: true, causes: ['write_buffer_full'] },
])(
  'a write after $bufferedByteCount buffered bytes gives isDestroyed=$isDestroyed',
  ({ bufferedByteCount, ...expected }) => {
    const causes: string[] = [];
    const logger = createLogger('info', { write: (line) => causes.push(JSON.parse(line).errorCode) });
    const tcpSocket = new Socket();
    const socket = new SetrackerSocket({ clock: createFakeClock(), logger, openSession: async () => null }, tcpSocket);
    // A corked socket buffers every write, like one whose peer has stopped reading.
    tcpSocket.cork();
    socket.write('x'.repeat(bufferedByteCount));

    socket.write('x');

    expect({ isDestroyed: tcpSocket.destroyed, causes }).toEqual(expected);
  },
);

describe('a watch that floods', () => {
  const HEADER = { vendor: '3G', wireId: '1234567890' };
  const KIBIBYTE_FRAME = encodeFrame(HEADER, 'x'.repeat(1024 - encodeFrame(HEADER, '').length));

  /** Delivers `kibibyteCount` KiB of frames, which stay pending until `finishFrames` is called. */
  async function receivePendingFrames(kibibyteCount: number) {
    const sessionEvents = new EventEmitter();
    const framesFinished = once(sessionEvents, 'finish');
    const session = { wireIds: [HEADER.wireId], handleFrame: async () => void (await framesFinished), runTimers() {} };
    const tcpSocket = new Socket();
    new SetrackerSocket(
      { clock: createFakeClock(), logger: createLogger('silent'), openSession: async () => session },
      tcpSocket,
    );
    for (let frameCount = 0; frameCount < kibibyteCount; frameCount += 1) tcpSocket.emit('data', KIBIBYTE_FRAME);
    await setImmediate();
    return { tcpSocket, finishFrames: () => sessionEvents.emit('finish') };
  }

  test.for([
    { kibibyteCount: 256, isPaused: false },
    { kibibyteCount: 257, isPaused: true },
  ])('has isPaused=$isPaused with $kibibyteCount KiB of pending frames', async ({ kibibyteCount, isPaused }) => {
    const { tcpSocket } = await receivePendingFrames(kibibyteCount);

    expect(tcpSocket.isPaused()).toBe(isPaused);
  });

  test('is read again once its frames have been handled', async () => {
    const { tcpSocket, finishFrames } = await receivePendingFrames(257);

    finishFrames();
    await setImmediate();

    expect(tcpSocket.isPaused()).toBe(false);
  });
});
