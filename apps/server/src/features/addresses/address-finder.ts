import type { Coordinates } from '@family-safety/contract/geometry';
import { MAX_PRECISE_ACCURACY_M } from '@family-safety/contract/places';
import { createBatchQueue } from '../../batch-queue';
import type { Queryable } from '../../database/database';
import type { FindAddress } from './address';
import { listNearbyNames } from './addresses.queries';
import type { TownIndex } from './town-index';

const MAX_POSITIONS_PER_QUERY = 100;

/** Names a position by the two most specific of its imported place, its imported street and its bundled town. */
export function createAddressFinder(database: Queryable, townIndex: TownIndex): FindAddress {
  // A timeline needs an address for each stay, and one query serves them all.
  const positionQueue = createBatchQueue(MAX_POSITIONS_PER_QUERY, async (positions: Coordinates[]) => {
    const nearbyNames = await listNearbyNames(database, positions);
    return new Map(positions.map((position, index) => [position, nearbyNames[index]]));
  });

  return async (location) => {
    const townAddress = townIndex.findAddress(location);
    if (location.accuracyM > MAX_PRECISE_ACCURACY_M) return townAddress;

    const { placeName = null, streetName = null } = (await positionQueue.enqueue(location)).get(location) ?? {};
    if (placeName === null && streetName === null) return townAddress;
    const names = [placeName, streetName, townAddress.placeName].filter((name) => name !== null);
    return { address: names.slice(0, 2).join(', '), placeName: placeName ?? streetName };
  };
}
