/** The gateway holds wire data as strings in this encoding, in which each character is one byte. */
export const WIRE_ENCODING = 'latin1';

/** The largest value of the length field, which has 4 hexadecimal digits. */
export const MAX_CONTENT_LENGTH = 0xffff;

const COMMAND_INDEX = '0001';

export interface FrameHeader {
  vendor: string;
  /** The watch's IMEI, or 10 of its digits. */
  wireId: string;
  /** A counter that only some firmware sends. A reply repeats it. */
  index?: string;
}

/** `[vendor*wireId*length*content]` or `[vendor*wireId*index*length*content]` */
export interface Frame extends FrameHeader {
  /** A keyword and its comma-separated fields. */
  content: string;
}

/** Commands mirror the header of the watch's first frame, because firmware can ignore another dialect. */
export function buildCommandHeader({ vendor, wireId, index }: FrameHeader): FrameHeader {
  return { vendor, wireId, index: index === undefined ? undefined : COMMAND_INDEX };
}

export function encodeFrame({ vendor, wireId, index }: FrameHeader, content: string): string {
  if (content.length > MAX_CONTENT_LENGTH) {
    throw new Error(`Invalid content length: expected at most ${MAX_CONTENT_LENGTH}, received ${content.length}`);
  }
  const length = content.length.toString(16).padStart(4, '0');
  return `[${[vendor, wireId, index, length, content].filter((field) => field !== undefined).join('*')}]`;
}

export function readKeyword(content: string): string {
  return content.split(',', 1).join('');
}
