import { Socket } from 'node:net';
import { expect, test } from 'vitest';
import { createFakeClock } from '../../../test/fake-clock';
import { createLogger } from '../../logger';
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
