import { BufferSource, Input, MP4, WEBM } from 'mediabunny';
import type { Transcoder } from '../src/gateway/setracker/transcoder';
import { createTestVoiceClip } from './test-voice-clip';

const AMR_HEADER = '#!AMR\n';
const AMR_FRAMES_PER_SECOND = 50;

/** One frame at 12.2 kbit/s. It contains every byte that the SeTracker protocol escapes. */
const AMR_FRAME = '<}[],*'.padEnd(32, '\0');

export function createTestAmrClip(durationS = 3): Buffer {
  return Buffer.from(AMR_HEADER + AMR_FRAME.repeat(durationS * AMR_FRAMES_PER_SECOND));
}

/** Converts a clip to a test clip of the same duration in the other encoding. */
export const fakeTranscoder: Transcoder = {
  checkAvailability: () => Promise.resolve(),

  async convertFromAmr(amrBytes) {
    const frameCount = (amrBytes.length - AMR_HEADER.length) / AMR_FRAME.length;
    if (!Number.isInteger(frameCount)) throw new Error(`Invalid AMR clip: frameCount=${frameCount}`);
    const clip = await createTestVoiceClip(frameCount / AMR_FRAMES_PER_SECOND);
    return { contentType: clip.type, bytes: new Uint8Array(await clip.arrayBuffer()) };
  },

  async convertToAmr(clipBytes) {
    const input = new Input({ source: new BufferSource(clipBytes), formats: [MP4, WEBM] });
    return createTestAmrClip(Math.round(await input.computeDuration()));
  },
};
