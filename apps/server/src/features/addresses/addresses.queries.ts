import type { Coordinates } from '@family-safety/contract/geometry';
import type { Place } from '@family-safety/contract/places';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { places } from './addresses.tables';
import { convertToMercatorDistance, formatMercatorPoint } from './web-mercator';

const MAX_STREET_DISTANCE_M = 150;
export const NEARBY_PLACE_COUNT = 5000;
/** For a search without an origin. Any fixed position selects the same places whatever the order of rows. */
const DEFAULT_ORIGIN: Coordinates = { lat: 0, lng: 0 };

type NearbyNames = Record<'placeName' | 'streetName', string | null>;

/**
 * Lists, for each of `positions` in order, the smallest place that contains it and the nearest street. The first name
 * in byte order breaks a tie, so the result depends on neither the order of rows nor the database's locale.
 */
export async function listNearbyNames(database: Queryable, positions: Coordinates[]): Promise<NearbyNames[]> {
  const { rows } = await database.$client.query<NearbyNames>({
    name: 'list_nearby_names',
    text: `
      SELECT
        (SELECT name FROM places
         -- The index serves operators on two polygons, but not containment of a point. With only one of these two, the
         -- planner expects so many rows that it spends far longer on JIT compilation than on the lookup.
         WHERE outline && polygon(box(origin)) AND outline @> polygon(box(origin))
         ORDER BY area(box(outline)), name COLLATE "C" LIMIT 1) AS "placeName",
        (SELECT min(name COLLATE "C")
         -- A second sort key would exclude the index.
         FROM (SELECT name, position <-> origin AS distance FROM street_points
               ORDER BY distance FETCH FIRST ROW WITH TIES) AS nearest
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
  /** The nearest match comes first. Without `origin`, the matches are ordered by name. */
  origin: Coordinates | undefined;
  maxCount: number;
}

export type PlaceMatch = Omit<Place, 'townName'>;

function buildPrefixQuery(searchWords: string[]): SQL {
  return sql`${searchWords.map((word) => `${word}:*`).join(' & ')}::tsquery`;
}

function buildDistance(origin: Coordinates): SQL {
  return sql`position <-> ${formatMercatorPoint(origin)}::point`;
}

/** `source` has the columns of `places`. Every returned column is a sort key, so the order is total. */
async function listMatches(
  database: Queryable,
  source: SQLWrapper,
  { searchWords, origin, maxCount }: PlaceSearch,
): Promise<PlaceMatch[]> {
  // `+ 0` excludes the index on `position`, whose scan reads most of the table if the matches are far from `origin`.
  const distanceKey = origin ? sql`(${buildDistance(origin)}) + 0,` : sql.empty();
  const { rows } = await database.execute<PlaceMatch>(sql`
    SELECT name, kind, lat, lng FROM ${source} AS candidates
    WHERE search_words @@ ${buildPrefixQuery(searchWords)}
    ORDER BY ${distanceKey} name, kind, lat, lng LIMIT ${maxCount}`);
  return rows;
}

/** Searches only the `NEARBY_PLACE_COUNT` places nearest to `origin`, and any that are as near as the last of them. */
export function listNearbyMatches(database: Queryable, search: PlaceSearch): Promise<PlaceMatch[]> {
  const nearbyPlaces = sql`(
    SELECT * FROM ${places} ORDER BY ${buildDistance(search.origin ?? DEFAULT_ORIGIN)}
    FETCH FIRST ${NEARBY_PLACE_COUNT} ROWS WITH TIES)`;
  return listMatches(database, nearbyPlaces, search);
}

/** Searches every place. Its duration grows with the number of matches, because it sorts them all. */
export function listAllMatches(database: Queryable, search: PlaceSearch): Promise<PlaceMatch[]> {
  return listMatches(database, places, search);
}

export async function hasMapData(database: Queryable): Promise<boolean> {
  const rows = await database.select({ name: places.name }).from(places).limit(1);
  return rows.length > 0;
}
