import { MAX_WAVEFORM_LEVEL } from './chat';

export const WAVEFORM_LENGTH = 24;

/**
 * Resamples non-negative `levels` to `WAVEFORM_LENGTH` integers. Each is the peak of its interval, scaled so that the
 * loudest is `MAX_WAVEFORM_LEVEL`.
 */
export function buildWaveform(levels: number[]): number[] {
  const peakLevel = Math.max(Number.EPSILON, ...levels);
  return Array.from({ length: WAVEFORM_LENGTH }, (_, intervalIndex) => {
    const startIndex = Math.floor((intervalIndex * levels.length) / WAVEFORM_LENGTH);
    const endIndex = Math.ceil(((intervalIndex + 1) * levels.length) / WAVEFORM_LENGTH);
    const intervalPeakLevel = Math.max(0, ...levels.slice(startIndex, endIndex));
    return Math.round((MAX_WAVEFORM_LEVEL * intervalPeakLevel) / peakLevel);
  });
}
