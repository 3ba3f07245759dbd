import { readFile } from 'node:fs/promises';
import type { PlaceKind } from '@family-safety/contract/places';
import { hasMapData } from '@family-safety/server/features/addresses/addresses.queries';
import type { MapFeature } from '@family-safety/server/features/addresses/map-feature';
import { replaceMapData } from '@family-safety/server/features/addresses/map-import.service';
import type { SeedContext } from '../seed-context';

type Position = [lng: number, lat: number];

interface TownFeature {
  properties: { layer: string; class: string; name?: string };
  geometry:
    | { type: 'Point'; coordinates: Position }
    | { type: 'LineString'; coordinates: Position[] }
    | { type: 'Polygon'; coordinates: [outline: Position[]] };
}

const PLACE_KINDS: PlaceKind[] = ['park', 'school', 'hospital', 'market'];

function listPositions({ geometry }: TownFeature): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  return geometry.type === 'Polygon' ? geometry.coordinates[0] : geometry.coordinates;
}

function convertFeature(feature: TownFeature): MapFeature[] {
  const { layer, name } = feature.properties;
  const kind = layer === 'street' ? 'street' : PLACE_KINDS.find((placeKind) => placeKind === feature.properties.class);
  return name && kind ? [{ name, kind, vertices: listPositions(feature).map(([lng, lat]) => ({ lat, lng })) }] : [];
}

/** Imports the demo town's streets and places, unless map data has already been imported. */
export async function seedMapData({
  server: { database },
}: {
  server: Pick<SeedContext['server'], 'database'>;
}): Promise<void> {
  if (await hasMapData(database)) return;
  const townJson = await readFile(new URL('../../../demo-town/town.geojson', import.meta.url), 'utf8');
  const { features } = JSON.parse(townJson) as { features: TownFeature[] };
  await replaceMapData(database, features.flatMap(convertFeature));
}
