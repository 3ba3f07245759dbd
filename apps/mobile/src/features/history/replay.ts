import {
  calculateHaversineDistanceM,
  calculatePathLengthM,
  interpolateCoordinates,
  listAdjacentPairs,
  type Coordinates,
} from '@family-safety/contract/geometry';
import type { TimelineSegment } from '@family-safety/contract/timeline';

/** A segment's share of a replay does not depend on its duration, so a short walk outlasts a night at home. */
const STEP_COUNTS: Record<TimelineSegment['kind'], number> = { stay: 12, trip: 40, gap: 10 };

/** The ascending Unix times, in milliseconds, that a replay of `segments` shows. */
export function listReplayTimesMs(segments: TimelineSegment[]): number[] {
  const timesMs = segments.flatMap(({ kind, startedAt, endedAt }) => {
    const startTimeMs = Date.parse(startedAt);
    const stepMs = (Date.parse(endedAt) - startTimeMs) / STEP_COUNTS[kind];
    return Array.from({ length: STEP_COUNTS[kind] + 1 }, (_, index) => Math.round(startTimeMs + index * stepMs));
  });
  return [...new Set(timesMs)];
}

function interpolatePath(path: Coordinates[], fraction: number): Coordinates | undefined {
  let remainingM = calculatePathLengthM(path) * fraction;
  for (const [from, to] of listAdjacentPairs(path)) {
    const legM = calculateHaversineDistanceM(from, to);
    if (remainingM < legM) return interpolateCoordinates(from, to, remainingM / legM);
    remainingM -= legM;
  }
  return path.at(-1);
}

export function findReplayedSegment(segments: TimelineSegment[], timeMs: number): TimelineSegment | undefined {
  return segments.findLast(({ startedAt }) => Date.parse(startedAt) <= timeMs);
}

/** A trip is replayed at its average speed. A gap stays at its last known position, because its route is unknown. */
export function findReplayPosition(segment: TimelineSegment, timeMs: number): Coordinates | undefined {
  const startTimeMs = Date.parse(segment.startedAt);
  const endTimeMs = Date.parse(segment.endedAt);
  switch (segment.kind) {
    case 'stay':
      return { lat: segment.lat, lng: segment.lng };
    case 'trip':
      return interpolatePath(segment.path, (timeMs - startTimeMs) / (endTimeMs - startTimeMs));
    case 'gap':
      return timeMs < endTimeMs ? segment.from : segment.to;
  }
}
