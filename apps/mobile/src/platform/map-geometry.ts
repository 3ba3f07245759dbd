import { calculateHaversineDistanceM, type Coordinates } from '@family-safety/contract/geometry';
import type { MapBounds, MapPadding } from './map-view';

const METERS_PER_LATITUDE_DEGREE = calculateHaversineDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
const MAX_MERCATOR_LATITUDE = 85;
const BOUNDS_MARGIN_FACTOR = 1.3;
const MAX_PADDING_FRACTION = 0.85;

export interface CircularArea extends Coordinates {
  radiusM: number;
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

function clampLatitude(lat: number): number {
  return Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
}

/** The longitudes of the result are within 180 degrees of `referenceLng`, plus the area's radius. */
function calculateAreaBounds(area: CircularArea, referenceLng: number): MapBounds {
  const lat = clampLatitude(area.lat);
  const lng = referenceLng + wrapLongitude(area.lng - referenceLng);
  const latOffset = (area.radiusM * BOUNDS_MARGIN_FACTOR) / METERS_PER_LATITUDE_DEGREE;
  const lngOffset = latOffset / Math.cos((lat * Math.PI) / 180);
  return { south: lat - latOffset, west: lng - lngOffset, north: lat + latOffset, east: lng + lngOffset };
}

/** The bounds that contain every area, with a margin around it. */
export function calculateBounds(areas: [CircularArea, ...CircularArea[]]): MapBounds {
  const areaBounds = areas.map((area) => calculateAreaBounds(area, areas[0].lng));
  return {
    south: Math.min(...areaBounds.map(({ south }) => south)),
    west: Math.min(...areaBounds.map(({ west }) => west)),
    north: Math.max(...areaBounds.map(({ north }) => north)),
    east: Math.max(...areaBounds.map(({ east }) => east)),
  };
}

export function calculateBoundsCenter({ south, west, north, east }: MapBounds): Coordinates {
  return { lat: (south + north) / 2, lng: wrapLongitude((west + east) / 2) };
}

/** Scales `padding` down so that a part of the map stays uncovered. No map can frame bounds in an empty viewport. */
export function limitPadding({ top, bottom }: MapPadding, mapHeight: number): MapPadding {
  const maxTotal = mapHeight * MAX_PADDING_FRACTION;
  const scale = top + bottom > maxTotal ? maxTotal / (top + bottom) : 1;
  return { top: Math.floor(top * scale), bottom: Math.floor(bottom * scale) };
}
