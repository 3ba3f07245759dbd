import type { Place, PlaceSearchResult } from '@family-safety/contract/places';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import type { Database } from '../../database/database';
import { findNewestPoint } from '../locations/locations.queries';
import { hasMapData, listMatchingPlaces } from './addresses.queries';
import { extractSearchWords } from './search-words';
import type { TownIndex } from './town-index';

const MAX_RESULT_COUNT = 20;

// A street is mapped as many sections with one name, so more rows are read than returned.
const MAX_CANDIDATE_COUNT = 300;

export interface PlaceSearchDependencies {
  database: Database;
  townIndex: TownIndex;
}

function isSamePlace(first: Place, second: Place): boolean {
  return first.name === second.name && first.kind === second.kind && first.townName === second.townName;
}

export async function searchPlaces(
  { database, townIndex }: PlaceSearchDependencies,
  request: DeviceRequest,
  query: string,
): Promise<PlaceSearchResult> {
  await requireDevicePermission(database, request, 'manage_zones');
  const isAvailable = await hasMapData(database);
  const searchWords = extractSearchWords(query);
  if (searchWords.length === 0) return { items: [], isAvailable };

  const origin = await findNewestPoint(database, request.deviceId);
  const rows = await listMatchingPlaces(database, searchWords, origin, MAX_CANDIDATE_COUNT);
  const candidates = rows.map((row) => ({ ...row, townName: townIndex.findAddress(row).placeName }));
  const distinctPlaces = candidates.filter((place) => candidates.find((other) => isSamePlace(place, other)) === place);
  return { items: distinctPlaces.slice(0, MAX_RESULT_COUNT), isAvailable };
}
