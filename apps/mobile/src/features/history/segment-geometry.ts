import type { Coordinates } from '@family-safety/contract/geometry';
import { MAX_PRECISE_ACCURACY_M } from '@family-safety/contract/places';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import { calculateBounds, type CircularArea } from '../../platform/map-geometry';
import type { MapBounds } from '../../platform/map-view';

export const MIN_FRAMED_RADIUS_M = 100;

export function isCoarse({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM > MAX_PRECISE_ACCURACY_M;
}

function buildArea({ lat, lng }: Coordinates, accuracyM = 0): CircularArea {
  return { lat, lng, radiusM: Math.max(accuracyM, MIN_FRAMED_RADIUS_M) };
}

function listAreas(segment: TimelineSegment): CircularArea[] {
  switch (segment.kind) {
    case 'stay':
      return [buildArea(segment, segment.accuracyM)];
    case 'trip':
      return segment.path.map((vertex) => buildArea(vertex));
    case 'gap':
      return [buildArea(segment.from), buildArea(segment.to)];
  }
}

/** Null if `segments` is empty. */
export function calculateSegmentBounds(segments: TimelineSegment[]): MapBounds | null {
  const [firstArea, ...otherAreas] = segments.flatMap(listAreas);
  return firstArea ? calculateBounds([firstArea, ...otherAreas]) : null;
}
