import type { CallFrame, CallSignal, CallSignalFrame } from '@family-safety/contract/calls';

/** Delivers each peer's signals once and in order, over sockets that lose frames while they reconnect. */
export class SignalChannel {
  private readonly sentFrames: CallSignalFrame[] = [];
  private receivedSequence = 0;

  constructor(
    private readonly callId: string,
    private readonly sendFrame: (frame: CallFrame) => void,
  ) {}

  sendSignal(signal: CallSignal): void {
    const frame = { type: 'call_signal', callId: this.callId, sequence: this.sentFrames.length + 1, signal } as const;
    this.sentFrames.push(frame);
    this.sendFrame(frame);
  }

  sendHeartbeat(isConnected: boolean): void {
    const { callId, receivedSequence } = this;
    this.sendFrame({ type: 'call_heartbeat', callId, receivedSequence, isConnected });
  }

  /** Returns the next signal in sequence, and null for any other frame. A heartbeat resends the unreceived signals. */
  receiveFrame(frame: CallFrame): CallSignal | null {
    if (frame.type === 'call_heartbeat') {
      for (const unreceivedFrame of this.sentFrames.slice(frame.receivedSequence)) this.sendFrame(unreceivedFrame);
      return null;
    }
    if (frame.sequence !== this.receivedSequence + 1) return null;
    this.receivedSequence = frame.sequence;
    return frame.signal;
  }
}
