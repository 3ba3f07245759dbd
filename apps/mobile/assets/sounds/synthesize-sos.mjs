// Writes siren.wav, three rising sweeps and a pause that the app loops, and sos.wav, which repeats them for a
// notification. iOS plays a notification sound only if it is under 30 s.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const PEAK_AMPLITUDE = 31_000;

const START_FREQUENCY_HZ = 750;
const END_FREQUENCY_HZ = 1500;
const SWEEP_DURATION_S = 0.36;
const FADE_DURATION_S = 0.012;
const PAUSE_DURATION_S = 0.25;
const BURST_COUNT = 6;

function synthesizeSamples(durationS, calculateSample) {
  const length = Math.round(durationS * SAMPLE_RATE_HZ);
  return Array.from({ length }, (_, sampleIndex) => calculateSample(sampleIndex / SAMPLE_RATE_HZ));
}

function calculateSweepSample(timeS) {
  const slopeHzPerS = (END_FREQUENCY_HZ - START_FREQUENCY_HZ) / SWEEP_DURATION_S;
  const phase = 2 * Math.PI * (START_FREQUENCY_HZ * timeS + (slopeHzPerS * timeS ** 2) / 2);
  const gain = Math.min(1, timeS / FADE_DURATION_S, (SWEEP_DURATION_S - timeS) / FADE_DURATION_S);
  // The third harmonic lies in the range where a phone's speaker is loudest. The sum stays below 1.
  return gain * (Math.sin(phase) + Math.sin(3 * phase) / 3);
}

/** Encodes `samples`, each from -1 to 1, as 16-bit mono linear PCM. */
function encodeWav(samples) {
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + samples.length * BYTES_PER_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // Format: linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - HEADER_BYTE_COUNT, 40);
  for (const [sampleIndex, sample] of samples.entries()) {
    wav.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), HEADER_BYTE_COUNT + sampleIndex * BYTES_PER_SAMPLE);
  }
  return wav;
}

const sweep = synthesizeSamples(SWEEP_DURATION_S, calculateSweepSample);
const burst = [...sweep, ...sweep, ...sweep, ...synthesizeSamples(PAUSE_DURATION_S, () => 0)];
writeFileSync(new URL('siren.wav', import.meta.url), encodeWav(burst));
writeFileSync(new URL('sos.wav', import.meta.url), encodeWav(Array(BURST_COUNT).fill(burst).flat()));
