import { REPORT_INTERVALS_MIN } from '@family-safety/contract/devices';
import { listAdjacentPairs } from '@family-safety/contract/geometry';
import { MINUTE_MS } from '@family-safety/contract/time';
import { calculateElapsedMs, type TrackPoint } from './position-estimate';

const GAP_MARGIN_MS = 8 * MINUTE_MS;
const MAX_REPORT_INTERVAL_MS = Math.max(...REPORT_INTERVALS_MIN) * MINUTE_MS;
const SAMPLE_POINT_COUNT = 4;

function calculateMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? Number.NaN;
}

/** The watch's setting may have changed since, so the points on each side of a pause decide where there are enough. */
function estimateReportIntervalMs(points: TrackPoint[], indexAfterPause: number, configuredIntervalMs: number): number {
  const samples = [
    points.slice(Math.max(0, indexAfterPause - SAMPLE_POINT_COUNT), indexAfterPause),
    points.slice(indexAfterPause, indexAfterPause + SAMPLE_POINT_COUNT),
  ].filter((sample) => sample.length === SAMPLE_POINT_COUNT);
  if (samples.length === 0) return configuredIntervalMs;
  const medianIntervalsMs = samples.map((sample) =>
    calculateMedian(listAdjacentPairs(sample).map(([earlier, later]) => calculateElapsedMs(earlier, later))),
  );
  return Math.min(MAX_REPORT_INTERVAL_MS, Math.max(...medianIntervalsMs));
}

function isAfterGap(points: TrackPoint[], index: number, configuredIntervalMs: number): boolean {
  const previous = points[index - 1];
  const point = points[index];
  if (!previous || !point) return false;
  const excessMs = calculateElapsedMs(previous, point) - GAP_MARGIN_MS;
  // The first condition spares nearly every point the estimate.
  return excessMs > 0 && excessMs > 2 * estimateReportIntervalMs(points, index, configuredIntervalMs);
}

/** Splits `points` wherever no report came for two report intervals plus `GAP_MARGIN_MS`. No track is empty. */
export function splitAtGaps(points: TrackPoint[], configuredIntervalMs: number): TrackPoint[][] {
  const tracks: TrackPoint[][] = [];
  for (const [index, point] of points.entries()) {
    const track = tracks.at(-1);
    if (!track || isAfterGap(points, index, configuredIntervalMs)) tracks.push([point]);
    else track.push(point);
  }
  return tracks;
}
