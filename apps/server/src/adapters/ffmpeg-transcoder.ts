import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { MAX_VOICE_DURATION_S, MIN_VOICE_DURATION_S } from '@family-safety/contract/chat';
import { SECOND_MS } from '@family-safety/contract/time';
import { buildWaveform } from '@family-safety/contract/waveform';
import pLimit from 'p-limit';
import type { Transcoder } from '../gateway/setracker/transcoder';
import { StartupError } from '../startup-error';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_CONCURRENT_PROCESSES = 2;

/** 20 ms at 8 kHz. */
const SAMPLES_PER_LEVEL = 160;

/** Writes AAC in MP4 to `output`, and 8-bit PCM for the waveform to stdout. */
const FROM_AMR_OPTIONS = [
  // The default decoder drops silence frames, which shortens the clip.
  '-f amr -c:a libopencore_amrnb -i input',
  `-af apad=whole_dur=${MIN_VOICE_DURATION_S} -t ${MAX_VOICE_DURATION_S} -ar 16000 -c:a aac -b:a 32k`,
  '-movflags +faststart -f mp4 output',
  `-t ${MAX_VOICE_DURATION_S} -f s8 pipe:1`,
].join(' ');

const TO_AMR_OPTIONS = [
  '-format_whitelist mp4,webm -codec_whitelist aac,opus -i input',
  `-map 0:a:0 -t ${MAX_VOICE_DURATION_S} -ar 8000 -ac 1 -c:a libopencore_amrnb -b:a 12200 -f amr output`,
].join(' ');

interface ConversionResult {
  outputBytes: Uint8Array<ArrayBuffer>;
  stdout: Buffer;
}

async function runFfmpeg(options: string, timeoutMs: number, workingDirectory?: string): Promise<Buffer> {
  const { stdout } = await promisify(execFile)('ffmpeg', `-nostdin -loglevel error ${options}`.split(' '), {
    cwd: workingDirectory,
    encoding: 'buffer',
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  return stdout;
}

/** `options` name the files `input` and `output`. Reading and writing MP4 needs seeking, which a pipe lacks. */
async function convertFile(inputBytes: Uint8Array, options: string, timeoutMs: number): Promise<ConversionResult> {
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'family-safety-transcoder-'));
  try {
    await writeFile(path.join(workingDirectory, 'input'), inputBytes);
    const stdout = await runFfmpeg(`-protocol_whitelist file ${options}`, timeoutMs, workingDirectory);
    return { outputBytes: new Uint8Array(await readFile(path.join(workingDirectory, 'output'))), stdout };
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}

function measurePeakLevels(samples: Int8Array): number[] {
  return Array.from({ length: Math.ceil(samples.length / SAMPLES_PER_LEVEL) }, (_, levelIndex) => {
    const interval = samples.subarray(levelIndex * SAMPLES_PER_LEVEL, (levelIndex + 1) * SAMPLES_PER_LEVEL);
    return Math.max(...Array.from(interval, Math.abs));
  });
}

export function createFfmpegTranscoder(timeoutMs = DEFAULT_TIMEOUT_MS): Transcoder {
  const limitConcurrency = pLimit(MAX_CONCURRENT_PROCESSES);

  return {
    async checkAvailability() {
      const encoderList = await runFfmpeg('-encoders', timeoutMs).catch(() => '');
      if (!encoderList.includes('libopencore_amrnb')) {
        throw new StartupError(
          'SETRACKER_PORT is set, but PATH has no ffmpeg with the libopencore_amrnb encoder. On Debian, install ffmpeg and libavcodec-extra.',
        );
      }
    },

    async convertFromAmr(amrBytes) {
      const { outputBytes, stdout } = await limitConcurrency(convertFile, amrBytes, FROM_AMR_OPTIONS, timeoutMs);
      const waveform = buildWaveform(measurePeakLevels(new Int8Array(stdout)));
      return { contentType: 'audio/mp4', bytes: outputBytes, waveform };
    },

    async convertToAmr(clipBytes) {
      const { outputBytes } = await limitConcurrency(convertFile, clipBytes, TO_AMR_OPTIONS, timeoutMs);
      return outputBytes;
    },
  };
}
