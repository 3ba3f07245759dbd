import type { Coordinates } from '@family-safety/contract/geometry';
import type { Place } from '@family-safety/contract/places';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { places } from './addresses.tables';
import { convertToMercatorDistance, formatMercatorPoint } from './web-mercator';

const MAX_STREET_DISTANCE_M = 150;
export const NEARBY_PLACE_COUNT = 5000;

type NearbyNames = Record<'placeName' | 'streetName', string | null>;

/** Lists, for each of `positions` in order, the smallest place that contains it and the nearest street. */
export async function listNearbyNames(database: Queryable, positions: Coordinates[]): Promise<NearbyNames[]> {
  const { rows } = await database.$client.query<NearbyNames>({
    name: 'list_nearby_names',
    text: `
      SELECT
        (SELECT name
         -- The index serves the overlap operator, but not containment of a point. Without the inner limit, the planner
         -- expects 0.5% of all places to overlap, and spends far longer on JIT compilation than on the lookup.
         FROM (SELECT name, outline FROM places WHERE outline && polygon(box(origin)) LIMIT 50) AS overlapping
         WHERE outline @> origin
         ORDER BY area(box(outline)) LIMIT 1) AS "placeName",
        (SELECT name FROM (SELECT name, position <-> origin AS distance FROM street_points ORDER BY distance LIMIT 1) AS nearest
         WHERE distance <= max_distance) AS "streetName"
      FROM unnest($1::point[], $2::float8[]) WITH ORDINALITY AS request(origin, max_distance, ordinal)
      ORDER BY ordinal`,
    values: [
      positions.map(formatMercatorPoint),
      positions.map(({ lat }) => convertToMercatorDistance(MAX_STREET_DISTANCE_M, lat)),
    ],
  });
  return rows;
}

export interface PlaceSearch {
  /** A place matches if it has a word starting with each of these. */
  searchWords: string[];
  /** The nearest match comes first. Without `origin`, any of the matches are returned, ordered by name. */
  origin: Coordinates | undefined;
  maxCount: number;
}

export type PlaceMatch = Omit<Place, 'townName'>;

function buildPrefixQuery(searchWords: string[]): SQL {
  return sql`${searchWords.map((word) => `${word}:*`).join(' & ')}::tsquery`;
}

function buildDistance(position: SQLWrapper, origin: Coordinates): SQL {
  return sql`${position} <-> ${formatMercatorPoint(origin)}::point`;
}

/** Searches only the `NEARBY_PLACE_COUNT` places nearest to `origin`, or as many arbitrary ones without `origin`. */
export function listNearbyMatches(
  database: Queryable,
  { searchWords, origin, maxCount }: PlaceSearch,
): Promise<PlaceMatch[]> {
  const allPlaces = database.select().from(places);
  const orderedPlaces = origin ? allPlaces.orderBy(buildDistance(places.position, origin)) : allPlaces;
  const nearby = orderedPlaces.limit(NEARBY_PLACE_COUNT).as('nearby');
  return database
    .select({ name: nearby.name, kind: nearby.kind, lat: nearby.lat, lng: nearby.lng })
    .from(nearby)
    .where(sql`${nearby.searchWords} @@ ${buildPrefixQuery(searchWords)}`)
    .orderBy(origin ? buildDistance(nearby.position, origin) : nearby.name)
    .limit(maxCount);
}

/** Searches every place. Its duration grows with the number of matches, because it sorts them all. */
export function listAllMatches(
  database: Queryable,
  { searchWords, origin, maxCount }: PlaceSearch,
): Promise<PlaceMatch[]> {
  // `+ 0` excludes the index on `position`, whose scan reads most of the table if the matches are far from `origin`.
  const order = origin ? sql`(${buildDistance(places.position, origin)}) + 0` : places.name;
  return database
    .select({ name: places.name, kind: places.kind, lat: places.lat, lng: places.lng })
    .from(places)
    .where(sql`${places.searchWords} @@ ${buildPrefixQuery(searchWords)}`)
    .orderBy(order)
    .limit(maxCount);
}

export async function hasMapData(database: Queryable): Promise<boolean> {
  const rows = await database.select({ name: places.name }).from(places).limit(1);
  return rows.length > 0;
}
