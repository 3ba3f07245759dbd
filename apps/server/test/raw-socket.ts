import { once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';
import { decodeFrameText } from '../src/realtime/json-socket';
import { FrameLog } from './frame-log';

/** A socket without a client's logic, for tests that control every frame. */
export interface RawSocket<Frame> {
  socket: WebSocket;
  received: FrameLog<Frame>;
  /** Resolves with the close code. */
  closed: Promise<number>;
  sendFrame(frame: unknown): void;
}

export async function openRawSocket<Frame = Record<string, unknown>>(
  url: string,
  options?: ClientOptions,
): Promise<RawSocket<Frame>> {
  const socket = new WebSocket(url, options);
  const received = new FrameLog<Frame>();
  socket.on('message', (data) => received.add(JSON.parse(decodeFrameText(data)) as Frame));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, received, closed, sendFrame: (frame) => socket.send(JSON.stringify(frame)) };
}
