import type { WebSocket } from '@fastify/websocket';
import type { RawData } from 'ws';

export const MAX_BUFFERED_BYTES = 1024 ** 2;

/** Terminates a peer that has stopped reading, which bounds the memory that it can occupy. */
export function sendJsonFrame(socket: WebSocket, frame: object): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

export function decodeFrameText(data: RawData): string {
  // With the default `binaryType`, ws delivers every message as one Buffer.
  return (data as Buffer).toString();
}
