import { HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import type { BatteryReading } from './battery-rule';

/** The forecast uses the readings of this period before `now`. */
export const FORECAST_WINDOW_MS = 3 * HOUR_MS;
export const MAX_FORECAST_MS = 8 * HOUR_MS;
export const FORECAST_RESOLUTION_MS = 15 * MINUTE_MS;

const MAX_READING_AGE_MS = 31 * MINUTE_MS;
const MIN_READING_COUNT = 3;
const MIN_DISCHARGE_DURATION_MS = 30 * MINUTE_MS;
const MIN_DISCHARGE_PCT = 3;
/** A rise of up to this many percentage points is measurement noise. A larger one means that the watch was charged. */
const NOISE_PCT = 2;
/** The share of the total discharge by which a reading may deviate from a constant rate. */
const MAX_DEVIATION_RATIO = 0.2;

/** The readings from the last peak onwards, which excludes a charge and the time spent full on the charger. */
function listDischargeReadings(readings: BatteryReading[]): BatteryReading[] {
  let peakIndex = readings.length;
  let peakPct = -1;
  for (const [index, { batteryPct }] of [...readings.entries()].reverse()) {
    if (batteryPct < peakPct - NOISE_PCT) break;
    if (batteryPct > peakPct) {
      peakIndex = index;
      peakPct = batteryPct;
    }
  }
  return readings.slice(peakIndex);
}

function calculateElapsedMs({ recordedAt }: BatteryReading, end: Date): number {
  return end.getTime() - recordedAt.getTime();
}

/** In percentage points per millisecond. Null if `readings` are too few, too close together or too irregular. */
function calculateDischargeRate(readings: BatteryReading[]): number | null {
  const oldest = readings[0];
  const newest = readings.at(-1);
  if (!oldest || !newest || readings.length < MIN_READING_COUNT) return null;
  const durationMs = calculateElapsedMs(oldest, newest.recordedAt);
  const dischargePct = oldest.batteryPct - newest.batteryPct;
  if (durationMs < MIN_DISCHARGE_DURATION_MS || dischargePct < MIN_DISCHARGE_PCT) return null;

  const pctPerMs = dischargePct / durationMs;
  const maxDeviationPct = Math.max(NOISE_PCT, dischargePct * MAX_DEVIATION_RATIO);
  const isSteady = readings.every(({ batteryPct, recordedAt }) => {
    const expectedPct = oldest.batteryPct - pctPerMs * calculateElapsedMs(oldest, recordedAt);
    return Math.abs(batteryPct - expectedPct) <= maxDeviationPct;
  });
  return isSteady ? pctPerMs : null;
}

/**
 * Extrapolates `readings`, oldest first, to 0%, and rounds down to `FORECAST_RESOLUTION_MS`. Returns null if they
 * show no steady, recent discharge, or if the result is not within `MAX_FORECAST_MS` after `now`.
 */
export function forecastEmptyTime(readings: BatteryReading[], now: Date): Date | null {
  const recentReadings = readings.filter((reading) => calculateElapsedMs(reading, now) <= FORECAST_WINDOW_MS);
  const newest = recentReadings.at(-1);
  if (!newest || calculateElapsedMs(newest, now) > MAX_READING_AGE_MS) return null;
  const pctPerMs = calculateDischargeRate(listDischargeReadings(recentReadings));
  if (pctPerMs === null) return null;

  const exactTimeMs = newest.recordedAt.getTime() + Math.round(newest.batteryPct / pctPerMs);
  const emptyAt = new Date(exactTimeMs - (exactTimeMs % FORECAST_RESOLUTION_MS));
  const remainingMs = emptyAt.getTime() - now.getTime();
  return remainingMs > 0 && remainingMs <= MAX_FORECAST_MS ? emptyAt : null;
}
