import {
  calculateHaversineDistanceM,
  interpolateCoordinates,
  type Coordinates,
} from '@family-safety/contract/geometry';
import type { SegmentOfKind, TimelineSegment } from '@family-safety/contract/timeline';
import { addOverscan, calculateMetersPerPoint, isInBounds, type MapViewport } from './map-viewport';
import { listClusters, type PointCluster, type ClusterIndex, type SinglePoint } from './point-clusters';

/** Includes the child's pin, which shows a replay or a selected point. */
export const MAX_MARKER_COUNT = 100;

/** The distance in points between the centers of two markers below which they would touch. */
const MIN_MARKER_SPACING = 40;

const GAP_LABEL_FRACTIONS = [0.5, 0.25, 0.75];

interface SegmentMarker {
  kind: 'segment';
  key: string;
  coordinates: Coordinates;
  segment: SegmentOfKind<'stay' | 'gap'>;
}

export type HistoryMarker = SegmentMarker | PointCluster | SinglePoint;

/** The alternative positions of a segment's one marker, best first. They share a `key`. */
function listMarkerCandidates(segment: SegmentOfKind<'stay' | 'gap'>): SegmentMarker[] {
  const key = `${segment.kind}-${segment.startedAt}`;
  const positions: Coordinates[] =
    segment.kind === 'stay'
      ? [segment]
      : GAP_LABEL_FRACTIONS.map((fraction) => interpolateCoordinates(segment.from, segment.to, fraction));
  return positions.map((coordinates) => ({ kind: 'segment', key, coordinates, segment }));
}

/** The markers to render in `viewport`. Of two that would touch, a stay wins over a gap, and a gap over raw points. */
export function selectMarkers(
  segments: TimelineSegment[],
  clusterIndex: ClusterIndex,
  viewport: MapViewport,
): HistoryMarker[] {
  const bounds = addOverscan(viewport.bounds);
  const minSpacingM = MIN_MARKER_SPACING * calculateMetersPerPoint(viewport);
  const stays = segments.filter((segment) => segment.kind === 'stay');
  const gaps = segments.filter((segment) => segment.kind === 'gap');
  const segmentMarkers = [...stays, ...gaps]
    .flatMap(listMarkerCandidates)
    .filter(({ coordinates }) => isInBounds(coordinates, bounds));

  const markers: HistoryMarker[] = [];
  for (const candidate of [...segmentMarkers, ...listClusters(clusterIndex, viewport)]) {
    if (markers.length === MAX_MARKER_COUNT - 1) break;
    if (markers.at(-1)?.key === candidate.key) continue;
    const hasOverlap = markers.some(
      ({ coordinates }) => calculateHaversineDistanceM(coordinates, candidate.coordinates) < minSpacingM,
    );
    if (!hasOverlap) markers.push(candidate);
  }
  return markers;
}
