import { calculateHaversineDistanceM, calculatePathLengthM, type Coordinates } from '@family-safety/contract/geometry';
import * as v from 'valibot';
import type { Path } from './path';

export const PLACE_IDS = ['home', 'school', 'park', 'grandparent'] as const;
export type PlaceId = (typeof PLACE_IDS)[number];

export const PLACE_NAMES: Record<PlaceId, string> = {
  home: 'Home',
  school: 'School',
  park: 'Lotus Park',
  grandparent: "Grandma's",
};

const PLACE_RADIUS_M = 25;

/** Routes share streets, so every segment whose detour is within this distance of the smallest one is a candidate. */
const DETOUR_TOLERANCE_M = 1;

const PlaceIdSchema = v.picklist(PLACE_IDS);
const PositionSchema = v.pipe(
  v.tuple([v.number(), v.number()]),
  v.transform(([lng, lat]): Coordinates => ({ lat, lng })),
);
const PlaceSchema = v.pipe(
  v.object({ properties: v.object({ id: PlaceIdSchema }), geometry: v.object({ coordinates: PositionSchema }) }),
  v.transform(({ properties, geometry }) => ({ id: properties.id, position: geometry.coordinates })),
);
const RouteSchema = v.pipe(
  v.object({
    properties: v.object({ from: PlaceIdSchema, to: PlaceIdSchema }),
    geometry: v.object({ coordinates: v.array(PositionSchema) }),
  }),
  v.transform(({ properties, geometry }) => ({ ...properties, waypoints: geometry.coordinates })),
);
const RoutesFileSchema = v.object({ features: v.array(v.union([PlaceSchema, RouteSchema])) });

export interface Town {
  places: v.InferOutput<typeof PlaceSchema>[];
  /** One route for each ordered pair of places. */
  routes: v.InferOutput<typeof RouteSchema>[];
}

/** Parses the text of dev/demo-town/routes.geojson. */
export function parseTown(routesGeoJson: string): Town {
  const { features } = v.parse(RoutesFileSchema, JSON.parse(routesGeoJson));
  const routes = features.filter((feature) => 'waypoints' in feature);
  const reversedRoutes = routes.map(({ from, to, waypoints }) => ({
    from: to,
    to: from,
    waypoints: waypoints.toReversed(),
  }));
  return { places: features.filter((feature) => 'position' in feature), routes: [...routes, ...reversedRoutes] };
}

export function getPlacePosition(town: Town, placeId: PlaceId): Coordinates {
  const place = town.places.find(({ id }) => id === placeId);
  if (!place) throw new Error(`Place missing from routes.geojson: placeId=${placeId}`);
  return place.position;
}

export function findContainingPlace(town: Town, position: Coordinates): PlaceId | undefined {
  return town.places.find((place) => calculateHaversineDistanceM(place.position, position) <= PLACE_RADIUS_M)?.id;
}

/** Returns the shortest path to `destinationId` that joins the routes at the segment nearest to `position`. */
export function findPath(town: Town, position: Coordinates, destinationId: PlaceId): Path {
  const candidates = town.routes.flatMap(({ to, waypoints }) => {
    const onwardRoute = town.routes.find((route) => route.from === to && route.to === destinationId);
    return waypoints.map((segmentEnd, index) => {
      const segmentStart = waypoints[index - 1] ?? segmentEnd;
      const path: Path = [position, ...waypoints.slice(index), ...(onwardRoute?.waypoints ?? [])];
      const detourM =
        calculatePathLengthM([segmentStart, position, segmentEnd]) - calculatePathLengthM([segmentStart, segmentEnd]);
      return { path, detourM };
    });
  });
  const minDetourM = Math.min(...candidates.map(({ detourM }) => detourM));
  return candidates
    .filter(({ detourM }) => detourM <= minDetourM + DETOUR_TOLERANCE_M)
    .map(({ path }) => path)
    .reduce((shortest, path) => (calculatePathLengthM(path) < calculatePathLengthM(shortest) ? path : shortest));
}
