import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestAmrClip } from '../../test/fake-transcoder';
import { createTestVoiceClip } from '../../test/test-voice-clip';
import { measureVoiceClip } from '../features/media/measure-voice-clip';
import { encodeVoiceCommands } from '../gateway/setracker/encode-voice';
import { unescapeBytes } from '../gateway/setracker/escaping';
import { createFfmpegTranscoder } from './ffmpeg-transcoder';

const AMR_OPTIONS = '-ar 8000 -c:a libopencore_amrnb -b:a 7950 -dtx 1 -f amr';

const transcoder = createFfmpegTranscoder();

function generateClip(source: string, outputOptions: string) {
  return execFileSync('ffmpeg', `-loglevel error -f lavfi -i ${source} ${outputOptions} pipe:1`.split(' '));
}

async function measureAmrClip(amrBytes: Uint8Array) {
  return measureVoiceClip(await transcoder.convertFromAmr(amrBytes));
}

test('the availability check passes with an AMR encoder', async () => {
  await expect(transcoder.checkAvailability()).resolves.toBeUndefined();
});

test('the availability check names the packages if ffmpeg is missing', async () => {
  vi.stubEnv('PATH', import.meta.dirname);

  await expect(transcoder.checkAvailability()).rejects.toThrow('install ffmpeg and libavcodec-extra');
});

test('an AMR clip with silence frames keeps its duration', async () => {
  expect(await measureAmrClip(generateClip('sine=d=2,apad=whole_dur=10', AMR_OPTIONS))).toBe(10);
});

test.each([
  [0.2, 1],
  [70, 60],
])('an AMR clip of %d s becomes a chat clip of %d s', async (durationS, expectedDurationS) => {
  expect(await measureAmrClip(createTestAmrClip(durationS))).toBe(expectedDurationS);
});

test('the waveform follows the loudness', async () => {
  const { waveform } = await transcoder.convertFromAmr(generateClip('sine=d=2,apad=whole_dur=4', AMR_OPTIONS));

  expect(waveform?.at(0)).toBeGreaterThan(50);
  expect(waveform?.at(-1)).toBeLessThan(10);
});

test('stereo Opus in WebM keeps its duration as AMR', async () => {
  const amrBytes = await transcoder.convertToAmr(generateClip('sine=d=3', '-ac 2 -c:a libopus -f webm'));

  expect(await measureAmrClip(amrBytes)).toBe(3);
});

test('each part of a long clip in MP4 is a playable AMR file', async () => {
  const clip = await createTestVoiceClip(40);

  const commands = encodeVoiceCommands(await transcoder.convertToAmr(new Uint8Array(await clip.arrayBuffer())));

  const parts = commands.map((command) => unescapeBytes(command.slice('TK,'.length)));
  expect(await Promise.all(parts.map(measureAmrClip))).toEqual([13, 13, 13]);
});

test.each([
  ['container', '-c:a libopus -f ogg'],
  ['codec', '-c:a libvorbis -f webm'],
])('a clip in another %s is refused', async (_description, outputOptions) => {
  await expect(transcoder.convertToAmr(generateClip('sine=d=1', outputOptions))).rejects.toThrow('not on whitelist');
});

test('a clip from a watch that is not AMR is refused', async () => {
  await expect(transcoder.convertFromAmr(generateClip('sine=d=1', '-f wav'))).rejects.toThrow('Invalid data');
});

test('a conversion is killed at the timeout', async () => {
  const conversion = createFfmpegTranscoder(1).convertFromAmr(createTestAmrClip(60));

  await expect(conversion).rejects.toMatchObject({ signal: 'SIGKILL' });
});

test('a failed conversion leaves no file', async () => {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'family-safety-test-'));
  onTestFinished(() => rm(temporaryDirectory, { recursive: true }));
  vi.stubEnv('TMPDIR', temporaryDirectory);

  await Promise.allSettled([transcoder.convertFromAmr(Buffer.from('not audio'))]);

  expect(await readdir(temporaryDirectory)).toEqual([]);
});
