import type { Coordinates } from '@family-safety/contract/geometry';
import type { Place } from '@family-safety/contract/places';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { places } from './addresses.tables';
import { convertToMercatorDistance, formatMercatorPoint } from './web-mercator';

const MAX_STREET_DISTANCE_M = 150;

type NearbyNames = Record<'placeName' | 'streetName', string | null>;

/** Lists, for each of `positions` in order, the smallest place that contains it and the nearest street. */
export async function listNearbyNames(database: Queryable, positions: Coordinates[]): Promise<NearbyNames[]> {
  const { rows } = await database.$client.query<NearbyNames>({
    name: 'list_nearby_names',
    text: `
      SELECT
        (SELECT name FROM places
         -- The index serves the overlap operator, but not containment of a point.
         WHERE outline && polygon(box(origin)) AND outline @> origin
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

/** Lists the places that have a word starting with each of `searchWords`, nearest to `origin` first. */
export function listMatchingPlaces(
  database: Queryable,
  searchWords: string[],
  origin: Coordinates | undefined,
  maxCount: number,
): Promise<Omit<Place, 'townName'>[]> {
  const prefixQuery = searchWords.map((word) => `${word}:*`).join(' & ');
  return database
    .select({ name: places.name, kind: places.kind, lat: places.lat, lng: places.lng })
    .from(places)
    .where(sql`${places.searchWords} @@ ${prefixQuery}::tsquery`)
    .orderBy(origin ? sql`${places.position} <-> ${formatMercatorPoint(origin)}::point` : places.name)
    .limit(maxCount);
}

export async function hasMapData(database: Queryable): Promise<boolean> {
  const rows = await database.select({ name: places.name }).from(places).limit(1);
  return rows.length > 0;
}
