import * as v from 'valibot';
import { createLineSchema } from './text';

/** A position with a larger `accuracyM` is shown as an area, and is never named by a street or a place. */
export const MAX_PRECISE_ACCURACY_M = 150;

export const MAX_PLACE_QUERY_LENGTH = 100;

const PlaceKindSchema = v.picklist(['street', 'school', 'park', 'sport', 'hospital', 'market', 'library', 'station']);
export type PlaceKind = v.InferOutput<typeof PlaceKindSchema>;

/** A street or a named place from the server's imported map data. */
const PlaceSchema = v.object({
  name: v.string(),
  kind: PlaceKindSchema,
  townName: v.nullable(v.string()),
  lat: v.number(),
  lng: v.number(),
});
export type Place = v.InferOutput<typeof PlaceSchema>;

export const PlaceQuerySchema = v.object({ query: v.optional(createLineSchema(MAX_PLACE_QUERY_LENGTH), '') });

export const PlaceSearchResultSchema = v.object({
  /** Nearest to the watch first. */
  items: v.array(PlaceSchema),
  /** False if the operator has imported no map data, so that no search can find anything. */
  isAvailable: v.boolean(),
});
export type PlaceSearchResult = v.InferOutput<typeof PlaceSearchResultSchema>;
