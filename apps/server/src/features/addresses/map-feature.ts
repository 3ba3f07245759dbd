import type { Coordinates } from '@family-safety/contract/geometry';
import type { PlaceKind } from '@family-safety/contract/places';

/** A street or a named place, from any source of map data. */
export interface MapFeature {
  name: string;
  kind: PlaceKind;
  /** A street's line, a place's outline, or a place's single position. */
  vertices: Coordinates[];
}
