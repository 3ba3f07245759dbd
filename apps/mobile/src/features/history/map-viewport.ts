import { calculateHaversineDistanceM, type Coordinates } from '@family-safety/contract/geometry';
import { calculateBoundsCenter } from '../../platform/map-geometry';
import type { MapBounds } from '../../platform/map-view';

/** At zoom 0, the world is this many points wide. It equals supercluster's default `extent`. */
const WORLD_WIDTH = 512;
const EQUATOR_METERS_PER_DEGREE = calculateHaversineDistanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 1 });

/** Markers just outside the bounds are rendered too, so that they are in place when a short pan reveals them. */
const OVERSCAN_FRACTION = 0.25;

export interface MapViewport {
  bounds: MapBounds;
  /** The map's width in points. */
  width: number;
}

function calculateLatitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function calculateZoom({ bounds, width }: MapViewport): number {
  return Math.log2((360 * width) / (WORLD_WIDTH * (bounds.east - bounds.west)));
}

export function calculateMetersPerPoint({ bounds, width }: MapViewport): number {
  const metersPerDegree = EQUATOR_METERS_PER_DEGREE * calculateLatitudeScale(calculateBoundsCenter(bounds).lat);
  return ((bounds.east - bounds.west) * metersPerDegree) / width;
}

/** The bounds that a map of `width` frames at `zoom`. They are a flat strip, so the map's height does not matter. */
export function calculateBoundsAtZoom({ lat, lng }: Coordinates, zoom: number, width: number): MapBounds {
  const lngOffset = (180 * width) / (WORLD_WIDTH * 2 ** zoom);
  const latOffset = (lngOffset * calculateLatitudeScale(lat)) / 10;
  return { south: lat - latOffset, west: lng - lngOffset, north: lat + latOffset, east: lng + lngOffset };
}

export function addOverscan({ south, west, north, east }: MapBounds): MapBounds {
  const latOffset = (north - south) * OVERSCAN_FRACTION;
  const lngOffset = (east - west) * OVERSCAN_FRACTION;
  return { south: south - latOffset, west: west - lngOffset, north: north + latOffset, east: east + lngOffset };
}

export function isInBounds({ lat, lng }: Coordinates, { south, west, north, east }: MapBounds): boolean {
  const degreesFromWest = (((lng - west) % 360) + 360) % 360;
  return lat >= south && lat <= north && degreesFromWest <= east - west;
}
