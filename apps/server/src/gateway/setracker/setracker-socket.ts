import type { Socket } from 'node:net';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { ConnectionLog } from './connection-log';
import { isFatalFault, type Fault } from './fault';
import { WIRE_ENCODING, type Frame } from './frame';
import { FrameSplitter } from './frame-splitter';
import type { SetrackerDependencies } from './setracker-dependencies';
import type { WatchSession } from './watch-session';

export const FIRST_FRAME_TIMEOUT_MS = MINUTE_MS;

/** A watch cannot be pinged. This is two of its longest heartbeat intervals, plus a minute. */
export const IDLE_TIMEOUT_MS = 17 * MINUTE_MS;

const CLOSE_TIMEOUT_MS = 10 * SECOND_MS;

/** Reading pauses while more than this has been received and not yet handled. */
const MAX_PENDING_BYTES = 256 * 1024;
export const MAX_WRITE_BUFFER_BYTES = 256 * 1024;

interface SocketDependencies extends Pick<SetrackerDependencies, 'clock' | 'logger'> {
  /** Resolves with null if the id of `firstFrame` is unknown. */
  openSession: (socket: SetrackerSocket, firstFrame: Frame) => Promise<WatchSession | null>;
}

/** One TCP connection. The id in its first frame identifies the watch for as long as it lasts. */
export class SetrackerSocket {
  readonly log: ConnectionLog;
  /** Resolves when the socket has closed and its frames have been handled. */
  readonly finished: Promise<void>;
  private readonly splitter = new FrameSplitter();
  private sessionOpened?: Promise<WatchSession | null>;
  private deadline: Date;
  private pendingByteCount = 0;
  private chunksHandled: Promise<void> = Promise.resolve();

  constructor(
    private readonly dependencies: SocketDependencies,
    private readonly socket: Socket,
  ) {
    this.log = new ConnectionLog(dependencies.logger);
    this.deadline = this.calculateDeadline(FIRST_FRAME_TIMEOUT_MS);
    this.finished = new Promise((resolve) => socket.once('close', resolve)).then(() => this.closeSession());
    socket.setEncoding(WIRE_ENCODING);
    socket.on('data', (chunk: string) => {
      const chunkHandled = this.handleChunk(chunk);
      this.chunksHandled = this.chunksHandled.then(() => chunkHandled);
    });
    socket.on('end', () => void this.chunksHandled.then(() => this.close()));
    // Resets are routine on mobile networks, and `close` follows every error.
    socket.on('error', (error) => dependencies.logger.debug({ err: error }, 'SeTracker socket failed'));
  }

  write(data: string): void {
    if (this.socket.writableLength > MAX_WRITE_BUFFER_BYTES) this.handleFault('write_buffer_full');
    else if (this.socket.writable) this.socket.write(data, WIRE_ENCODING);
  }

  /** Sends what has been written, and ignores further input. */
  close(): void {
    if (!this.socket.writable) return;
    this.deadline = this.calculateDeadline(CLOSE_TIMEOUT_MS);
    this.socket.end();
  }

  destroy(): void {
    this.socket.destroy();
  }

  handleFault(fault: Fault): void {
    this.log.recordFault(fault);
    if (isFatalFault(fault)) this.destroy();
  }

  runTimers(now: Date): void {
    if (this.deadline > now) void this.sessionOpened?.then((session) => session?.runTimers(now));
    else if (this.socket.writable) this.handleFault('idle_timeout');
    else this.destroy();
  }

  private async handleChunk(chunk: string): Promise<void> {
    const { frames, faults } = this.splitter.push(chunk);
    const framesHandled = Promise.all(frames.map((frame) => this.handleFrame(frame)));
    for (const fault of faults) this.handleFault(fault);

    // A chunk can complete a frame that is much longer than itself.
    const byteCount = Math.max(chunk.length, frames[0]?.content.length ?? 0);
    this.pendingByteCount += byteCount;
    if (this.pendingByteCount > MAX_PENDING_BYTES) this.socket.pause();
    await framesHandled;
    this.pendingByteCount -= byteCount;
    if (this.pendingByteCount <= MAX_PENDING_BYTES) this.socket.resume();
  }

  private async handleFrame(frame: Frame): Promise<void> {
    if (!this.socket.writable) return;
    this.deadline = this.calculateDeadline(IDLE_TIMEOUT_MS);
    this.sessionOpened ??= this.openSession(frame);
    const session = await this.sessionOpened;
    if (!session) return;
    if (session.wireIds.includes(frame.wireId)) await session.handleFrame(frame);
    else this.handleFault('changed_id');
  }

  private async openSession(firstFrame: Frame): Promise<WatchSession | null> {
    try {
      const session = await this.dependencies.openSession(this, firstFrame);
      if (session) return session;
      this.handleFault('unknown_id');
    } catch (error) {
      this.log.recordError(error);
      this.destroy();
    }
    return null;
  }

  private async closeSession(): Promise<void> {
    await this.chunksHandled;
    (await this.sessionOpened)?.close?.();
  }

  private calculateDeadline(timeoutMs: number): Date {
    return addMilliseconds(this.dependencies.clock.now(), timeoutMs);
  }
}
