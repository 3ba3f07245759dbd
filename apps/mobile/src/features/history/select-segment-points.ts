import type { LocationPoint } from '@family-safety/contract/locations';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import { listStayNames } from './describe-segment';
import type { PointSelection } from './use-history-selection';

/** Selects the raw points that were recorded during `segment`. Null while `dayPoints` has none of them. */
export function selectSegmentPoints(segment: TimelineSegment, dayPoints: LocationPoint[]): PointSelection | null {
  const startTimeMs = Date.parse(segment.startedAt);
  const endTimeMs = Date.parse(segment.endedAt);
  const points = dayPoints.filter(({ recordedAt }) => {
    const timeMs = Date.parse(recordedAt);
    return timeMs >= startTimeMs && timeMs <= endTimeMs;
  });
  const placeName = segment.kind === 'stay' ? listStayNames(segment)[0] : undefined;
  return points.length > 0 ? { kind: 'points', points, pointIndex: 0, placeName } : null;
}
