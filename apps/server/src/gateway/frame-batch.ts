export interface FrameDecoder {
  /** It must not throw. */
  decodeFrame(text: string): void;
}

interface Frame {
  decoder: FrameDecoder;
  text: string;
}

/** Received frames that wait to be decoded, in order of arrival. */
export class FrameBatch {
  private readonly decoders: FrameDecoder[] = [];
  private texts: string[] = [];
  private readonly startOffsets: number[] = [];
  private characterCount = 0;

  countFrames(): number {
    return this.decoders.length;
  }

  addFrame(decoder: FrameDecoder, text: string): void {
    this.decoders.push(decoder);
    this.texts.push(text);
    this.startOffsets.push(this.characterCount);
    this.characterCount += text.length;
  }

  /**
   * Replaces the texts of a complete batch with one string. A major garbage collection takes time for each object, so a
   * backlog with an object for each frame would prolong it, and with it the delay of an SOS.
   */
  packTexts(): void {
    this.texts = [this.texts.join('')];
  }

  listFrames(): Frame[] {
    const joinedText = this.texts.join('');
    return this.decoders.map((decoder, frameIndex) => ({
      decoder,
      text: joinedText.slice(this.startOffsets[frameIndex], this.startOffsets[frameIndex + 1]),
    }));
  }
}
