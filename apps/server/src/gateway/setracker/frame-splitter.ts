import type { Fault } from './fault';
import { MAX_CONTENT_LENGTH, type Frame } from './frame';

const HEADER_PATTERN = /\[([a-z\d]{2})\*(\d{1,20})\*(?:([\da-f]{4})\*)?([\da-f]{4})\*/i;
const MAX_HEADER_LENGTH = 35;
const ENCRYPTED_PREFIX = '\xffAQSH';

export interface SplitResult {
  frames: Frame[];
  faults: Fault[];
}

/** Returns the index of the first `]` that closes no `[` of `text`, or -1. */
function findUnmatchedBracket(text: string): number {
  const lastBracketIndex = text.lastIndexOf(']');
  let depth = 0;
  for (let index = 0; index <= lastBracketIndex; index += 1) {
    if (text[index] === '[') depth += 1;
    if (text[index] === ']') depth -= 1;
    if (depth < 0) return index;
  }
  return -1;
}

/**
 * Returns the index of the frame's closing bracket in `body`, or -1. Neither the length nor the brackets suffice
 * alone: some firmware declares a wrong length, and a Wi-Fi name can contain unescaped brackets.
 */
function findFrameEnd(body: string, declaredLength: number, isFollowedByHeader: boolean): number {
  if (body[declaredLength] === ']') return declaredLength;
  const bracketIndex = findUnmatchedBracket(body);
  return bracketIndex === -1 && isFollowedByHeader ? body.lastIndexOf(']') : bracketIndex;
}

/** Extracts the frames of one TCP stream. It buffers at most one frame of the maximum length. */
export class FrameSplitter {
  private buffer = '';

  push(chunk: string): SplitResult {
    const result: SplitResult = { frames: [], faults: [] };
    this.buffer += chunk;
    if (this.buffer.startsWith(ENCRYPTED_PREFIX)) this.discard(this.buffer.length, 'encrypted_firmware', result);

    let hasAdvanced = true;
    while (hasAdvanced) hasAdvanced = this.consumeFrame(result);

    if (this.buffer.length > MAX_HEADER_LENGTH + MAX_CONTENT_LENGTH) {
      this.discard(this.buffer.length, 'frame_too_long', result);
    }
    return result;
  }

  /** Returns false if the next frame needs more bytes. */
  private consumeFrame(result: SplitResult): boolean {
    const match = HEADER_PATTERN.exec(this.buffer);
    // Without a match, the last bytes can still be the start of a header.
    this.discard(match?.index ?? Math.max(0, this.buffer.length - MAX_HEADER_LENGTH), 'garbage', result);
    if (!match) return false;

    const [header, vendor = '', wireId = '', index, lengthField = ''] = match;
    const remainder = this.buffer.slice(header.length);
    const nextHeader = HEADER_PATTERN.exec(remainder);
    const body = remainder.slice(0, nextHeader?.index);
    const declaredLength = Number.parseInt(lengthField, 16);
    const endIndex = findFrameEnd(body, declaredLength, nextHeader !== null);
    if (endIndex === -1) {
      if (nextHeader) this.discard(header.length + body.length, 'truncated_frame', result);
      return nextHeader !== null;
    }

    if (endIndex !== declaredLength) result.faults.push('wrong_length');
    result.frames.push({ vendor, wireId, index, content: body.slice(0, endIndex) });
    this.buffer = remainder.slice(endIndex + 1);
    return true;
  }

  /** White space between frames is not a fault. */
  private discard(length: number, fault: Fault, result: SplitResult): void {
    if (this.buffer.slice(0, length).trim() !== '') result.faults.push(fault);
    this.buffer = this.buffer.slice(length);
  }
}
