import type { Place, PlaceSearchResult } from '@family-safety/contract/places';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import type { Database } from '../../database/database';
import { findNewestPoint } from '../locations/locations.queries';
import { hasMapData, listAllMatches, listNearbyMatches, type PlaceMatch } from './addresses.queries';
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

function buildResults(matches: PlaceMatch[], townIndex: TownIndex): Place[] {
  const candidates = matches.map((match) => ({ ...match, townName: townIndex.findAddress(match).placeName }));
  const distinctPlaces = candidates.filter((place) => candidates.find((other) => isSamePlace(place, other)) === place);
  return distinctPlaces.slice(0, MAX_RESULT_COUNT);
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
  const search = { searchWords, origin, maxCount: MAX_CANDIDATE_COUNT };
  // A common prefix has too many matches to sort, but the nearby ones fill the list.
  const nearbyResults = buildResults(await listNearbyMatches(database, search), townIndex);
  if (nearbyResults.length === MAX_RESULT_COUNT) return { items: nearbyResults, isAvailable };
  return { items: buildResults(await listAllMatches(database, search), townIndex), isAvailable };
}
