import type { PlaceKind } from '@family-safety/contract/places';
import { customType, doublePrecision, index, pgTable, point, text } from 'drizzle-orm/pg-core';

const polygon = customType<{ data: string }>({ dataType: () => 'polygon' });
const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row for each imported street or named place. `position` and `outline` are in Web Mercator meters. */
export const places = pgTable(
  'places',
  {
    name: text().notNull(),
    /** The words of `name` in lower case and without accents. */
    searchWords: tsvector().notNull(),
    kind: text().$type<PlaceKind>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    position: point().notNull(),
    /** Null for a street. */
    outline: polygon(),
  },
  (table) => [
    index().using('gist', table.outline),
    index().using('gist', table.position),
    index().using('gin', table.searchWords),
  ],
);

/** Points at short intervals along every street. The nearest one names a position. */
export const streetPoints = pgTable(
  'street_points',
  { name: text().notNull(), position: point().notNull() },
  (table) => [index().using('gist', table.position)],
);
