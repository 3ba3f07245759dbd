import type { Socket } from '../src/reconnecting-socket';

interface SocketEvent {
  data: unknown;
  code: number;
}

/** A socket whose server side the test controls. */
export class FakeSocket implements Socket {
  readonly sentFrames: unknown[] = [];
  isClosed = false;
  onSend: ((frame: { type?: string }) => void) | undefined;
  private readonly listeners = new Map<string, (event: SocketEvent) => void>();

  send(text: string): void {
    const frame = JSON.parse(text) as { type?: string };
    this.sentFrames.push(frame);
    this.onSend?.(frame);
  }

  close(): void {
    this.isClosed = true;
  }

  addEventListener(type: string, listener: (event: SocketEvent) => void): void {
    this.listeners.set(type, listener);
  }

  emitOpen(): void {
    this.emitEvent('open', {});
  }

  emitFrame(frame: unknown): void {
    this.emitEvent('message', { data: JSON.stringify(frame) });
  }

  emitClose(code: number): void {
    this.isClosed = true;
    this.emitEvent('close', { code });
  }

  private emitEvent(type: string, event: Partial<SocketEvent>): void {
    this.listeners.get(type)?.({ data: undefined, code: 0, ...event });
  }
}
