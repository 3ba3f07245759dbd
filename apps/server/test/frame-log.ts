import { EventEmitter, once } from 'node:events';

const FRAME_TIMEOUT_MS = 20_000;

/** The frames that a test client has received. */
export class FrameLog<Frame> {
  /** Every frame, oldest first. */
  readonly frames: Frame[] = [];
  private readonly takenFrames = new Set<Frame>();
  private readonly emitter = new EventEmitter();

  add(frame: Frame): void {
    this.frames.push(frame);
    this.emitter.emit('frame');
  }

  /** Returns the oldest matching frame that no earlier call has returned, and waits for one if necessary. */
  take<Match extends Frame>(isMatch: (frame: Frame) => frame is Match): Promise<Match>;
  take(isMatch?: (frame: Frame) => boolean): Promise<Frame>;
  async take(isMatch: (frame: Frame) => boolean = () => true): Promise<Frame> {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    for (;;) {
      const match = this.frames.find((frame) => !this.takenFrames.has(frame) && isMatch(frame));
      if (match !== undefined) {
        this.takenFrames.add(match);
        return match;
      }
      await once(this.emitter, 'frame', { signal }).catch(() => {
        throw new Error(
          `No matching frame within ${FRAME_TIMEOUT_MS} ms: newestFrames=${JSON.stringify(this.frames.slice(-10))}`,
        );
      });
    }
  }
}
