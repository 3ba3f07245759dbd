import { MAX_PRECISE_ACCURACY_M } from '@family-safety/contract/places';
import type { Database } from '../../database/database';
import type { FindAddress } from './address';
import { findNearbyNames } from './addresses.queries';
import type { TownIndex } from './town-index';

/** Names a position by the two most specific of its imported place, its imported street and its bundled town. */
export function createAddressFinder(database: Database, townIndex: TownIndex): FindAddress {
  return async (location) => {
    const townAddress = townIndex.findAddress(location);
    if (location.accuracyM > MAX_PRECISE_ACCURACY_M) return townAddress;

    const { placeName, streetName } = await findNearbyNames(database, location);
    if (placeName === null && streetName === null) return townAddress;
    const names = [placeName, streetName, townAddress.placeName].filter((name) => name !== null);
    return { address: names.slice(0, 2).join(', '), placeName: placeName ?? streetName };
  };
}
