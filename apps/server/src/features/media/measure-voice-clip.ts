import { MAX_VOICE_DURATION_S, MIN_VOICE_DURATION_S } from '@family-safety/contract/chat';
import type { Upload } from '@family-safety/contract/media';
import { BufferSource, Input, MP4, WEBM, type InputFormat } from 'mediabunny';
import { AppError } from '../../app-error';

const ENCODINGS_BY_CONTENT_TYPE = new Map<string, { container: InputFormat; codec: string }>([
  ['audio/mp4', { container: MP4, codec: 'aac' }],
  ['audio/m4a', { container: MP4, codec: 'aac' }],
  ['audio/x-m4a', { container: MP4, codec: 'aac' }],
  ['audio/webm', { container: WEBM, codec: 'opus' }],
]);

export const VOICE_CONTENT_TYPES = [...ENCODINGS_BY_CONTENT_TYPE.keys()];

// An encoder starts and stops after the recorder's timer does, so a file's duration differs from the timer's.
const START_TOLERANCE_S = 0.25;
const STOP_TOLERANCE_S = 0.75;

async function readTracks(bytes: Uint8Array, container: InputFormat): Promise<{ codecs: string; durationS: number }> {
  const input = new Input({ source: new BufferSource(bytes), formats: [container] });
  try {
    const tracks = await input.getTracks();
    const codecs = await Promise.all(tracks.map((track) => track.getCodec()));
    return { codecs: codecs.join(), durationS: await input.computeDuration() };
  } catch (cause) {
    throw new AppError('media_invalid', `Invalid voice clip: the body is not a complete ${container.name} file`, {
      cause,
    });
  } finally {
    input.dispose();
  }
}

/** Checks `upload` by its content, and returns its duration in whole seconds. */
export async function measureVoiceClip({ contentType, bytes }: Upload): Promise<number> {
  const encoding = ENCODINGS_BY_CONTENT_TYPE.get(contentType);
  if (!encoding) {
    throw new AppError(
      'media_invalid',
      `Invalid Content-Type: expected audio/mp4 or audio/webm, received ${contentType}`,
    );
  }
  const { codecs, durationS } = await readTracks(bytes, encoding.container);
  if (codecs !== encoding.codec) {
    throw new AppError('media_invalid', `Invalid voice clip: expected one ${encoding.codec} track; codecs=${codecs}`);
  }
  const isDurationValid =
    durationS >= MIN_VOICE_DURATION_S - START_TOLERANCE_S && durationS <= MAX_VOICE_DURATION_S + STOP_TOLERANCE_S;
  if (!isDurationValid) {
    throw new AppError(
      'media_invalid',
      `Invalid voice clip: expected ${MIN_VOICE_DURATION_S} to ${MAX_VOICE_DURATION_S} s; durationS=${durationS.toFixed(1)}`,
    );
  }
  return Math.min(Math.round(durationS), MAX_VOICE_DURATION_S);
}
