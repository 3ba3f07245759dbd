import { REPORT_INTERVALS_MIN } from '@family-safety/contract/devices';
import { listAdjacentPairs } from '@family-safety/contract/geometry';
import { MINUTE_MS } from '@family-safety/contract/time';
import { calculateElapsedMs, type TrackPoint } from './position-estimate';

const GAP_MARGIN_MS = 8 * MINUTE_MS;
const MAX_REPORT_INTERVAL_MS = Math.max(...REPORT_INTERVALS_MIN) * MINUTE_MS;
const SAMPLED_INTERVAL_COUNT = 3;

/** Returns the median as a list of one, or an empty list if `intervalsMs` is too short to tell. */
function listMedian(intervalsMs: number[]): number[] {
  if (intervalsMs.length < SAMPLED_INTERVAL_COUNT) return [];
  return intervalsMs.toSorted((first, second) => first - second).slice(1, 2);
}

/** The watch's setting may have changed since, so the intervals before and after `index` decide where they can. */
function estimateReportIntervalMs(intervalsMs: number[], index: number, configuredIntervalMs: number): number {
  const observedIntervalsMs = [
    ...listMedian(intervalsMs.slice(Math.max(0, index - SAMPLED_INTERVAL_COUNT), index)),
    ...listMedian(intervalsMs.slice(index + 1, index + 1 + SAMPLED_INTERVAL_COUNT)),
  ];
  if (observedIntervalsMs.length === 0) return configuredIntervalMs;
  return Math.min(MAX_REPORT_INTERVAL_MS, Math.max(...observedIntervalsMs));
}

/** Splits `points` wherever no report came for two report intervals plus `GAP_MARGIN_MS`. No track is empty. */
export function splitAtGaps(points: TrackPoint[], configuredIntervalMs: number): TrackPoint[][] {
  if (points.length === 0) return [];
  const intervalsMs = listAdjacentPairs(points).map(([earlier, later]) => calculateElapsedMs(earlier, later));
  const indexesAfterGaps = intervalsMs.flatMap((intervalMs, index) => {
    if (intervalMs <= GAP_MARGIN_MS) return [];
    const thresholdMs = 2 * estimateReportIntervalMs(intervalsMs, index, configuredIntervalMs) + GAP_MARGIN_MS;
    return intervalMs > thresholdMs ? [index + 1] : [];
  });
  return listAdjacentPairs([0, ...indexesAfterGaps, points.length]).map(([start, end]) => points.slice(start, end));
}
