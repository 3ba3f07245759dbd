import type { Coordinates } from '@family-safety/contract/geometry';
import type { Place } from '@family-safety/contract/places';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { places } from './addresses.tables';
import { convertToMercatorDistance, formatMercatorPoint } from './web-mercator';

const MAX_STREET_DISTANCE_M = 150;

type NearbyNames = Record<'placeName' | 'streetName', string | null>;

/** Finds the smallest place that contains `position`, and the nearest street. Prepared, because it runs for each stay. */
export async function findNearbyNames(database: Queryable, position: Coordinates): Promise<NearbyNames> {
  const { rows } = await database.$client.query<NearbyNames>({
    name: 'find_nearby_names',
    text: `
      SELECT
        (SELECT name FROM places
         -- The index serves the overlap operator, but not containment of a point.
         WHERE outline && polygon(box($1::point)) AND outline @> $1::point
         ORDER BY area(box(outline)) LIMIT 1) AS "placeName",
        (SELECT name FROM (SELECT name, position <-> $1::point AS distance FROM street_points ORDER BY distance LIMIT 1) AS nearest
         WHERE distance <= $2) AS "streetName"`,
    values: [formatMercatorPoint(position), convertToMercatorDistance(MAX_STREET_DISTANCE_M, position.lat)],
  });
  return getSingleRow(rows);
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
