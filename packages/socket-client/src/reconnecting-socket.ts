import { SECOND_MS } from '@family-safety/contract/time';
import { parseJsonFrame } from '@family-safety/contract/transport';
import type { GenericSchema } from 'valibot';
import { calculateBackoffDelayMs } from './backoff';

/** The time that the server has to answer a connection attempt or a `ping`. */
export const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

const ABNORMAL_CLOSURE_CODE = 1006;

/** The part of the WebSocket API that React Native, browsers and `ws` have in common. */
export interface Socket {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code: number }) => void): void;
}

export type OpenSocket = (url: string) => Socket;

export interface ReconnectingSocketOptions<Frame> {
  /** The server's http: or https: address. */
  serverUrl: string;
  path: string;
  openSocket: OpenSocket;
  /** Sent as the first frame of every connection. */
  authenticateFrame: object;
  heartbeatIntervalMs: number;
  /** Frames that do not match are ignored, because a newer server may send types that this client does not know. */
  frameSchema: GenericSchema<unknown, Frame>;
  onFrame: (frame: Frame) => void;
  /** Called when a connection or an attempt ends. Calling `stop` from here cancels the reconnection. */
  onClose: (closeCode: number) => void;
}

/** A JSON WebSocket that authenticates, detects a dead connection by heartbeat, and reconnects with backoff. */
export class ReconnectingSocket<Frame> {
  private readonly options: ReconnectingSocketOptions<Frame>;
  private socket: Socket | null = null;
  private isOpen = false;
  private retryCount = 0;
  /** The one pending timer: the response timeout, the next ping or the next connection attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ReconnectingSocketOptions<Frame>) {
    this.options = options;
  }

  /** Connects now, skipping any backoff delay. Does nothing while a connection is open or opening. */
  start(): void {
    if (this.socket) return;
    const { serverUrl, path, openSocket, authenticateFrame } = this.options;
    const socket = openSocket(serverUrl.replace(/^http/, 'ws') + path);
    this.socket = socket;
    this.startResponseTimeout();

    // A socket that `stop` has released can still emit events, so each listener checks that its socket is current.
    socket.addEventListener('open', () => {
      if (this.socket !== socket) return;
      this.isOpen = true;
      this.send(authenticateFrame);
    });
    socket.addEventListener('message', ({ data }) => {
      if (this.socket === socket) this.handleMessage(data);
    });
    socket.addEventListener('close', ({ code }) => {
      if (this.socket === socket) this.handleClose(code);
    });
    socket.addEventListener('error', () => {
      if (this.socket === socket) this.handleClose(ABNORMAL_CLOSURE_CODE);
    });
  }

  /** Closes the connection without calling `onClose`, and stays disconnected until `start`. */
  stop(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { socket } = this;
    this.socket = null;
    this.isOpen = false;
    socket?.close();
  }

  /** Replaces the rest of the backoff delay. Does nothing while a connection is open or opening, or after `stop`. */
  rescheduleReconnection(delayMs: number): void {
    const isBackingOff = this.socket === null && this.timer !== undefined;
    if (isBackingOff) this.setTimer(delayMs, () => this.start());
  }

  /** Returns false, and drops `frame`, if the connection is not open. */
  send(frame: object): boolean {
    if (this.isOpen) this.socket?.send(JSON.stringify(frame));
    return this.isOpen;
  }

  private handleMessage(data: unknown): void {
    this.retryCount = 0;
    this.setTimer(this.options.heartbeatIntervalMs, () => {
      this.startResponseTimeout();
      this.send({ type: 'ping' });
    });
    const frame = parseJsonFrame(this.options.frameSchema, data);
    if (frame !== null) this.options.onFrame(frame);
  }

  private handleClose(closeCode: number): void {
    this.stop();
    this.setTimer(calculateBackoffDelayMs(this.retryCount, Math.random()), () => this.start());
    this.retryCount += 1;
    this.options.onClose(closeCode);
  }

  private startResponseTimeout(): void {
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.handleClose(ABNORMAL_CLOSURE_CODE));
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
