import { escapeBytes } from './escaping';

const AMR_HEADER = '#!AMR\n';

/** 20 ms at 12.2 kbit/s, the rate of `Transcoder.convertToAmr`. */
const AMR_FRAME_BYTES = 32;

/** 15 s, which fits a protocol frame even if every byte needs escaping. */
const MAX_AMR_FRAMES_PER_PART = 750;

/** Splits an AMR file into complete files of about equal duration, and returns one command for each. */
export function encodeVoiceCommands(amrBytes: Uint8Array): string[] {
  const audio = amrBytes.subarray(AMR_HEADER.length);
  const frameCount = audio.length / AMR_FRAME_BYTES;
  const partCount = Math.ceil(frameCount / MAX_AMR_FRAMES_PER_PART);
  const partByteCount = Math.ceil(frameCount / partCount) * AMR_FRAME_BYTES;
  return Array.from({ length: partCount }, (_, partIndex) => {
    const part = audio.subarray(partIndex * partByteCount, (partIndex + 1) * partByteCount);
    return `TK,${AMR_HEADER}${escapeBytes(part)}`;
  });
}
