import type { Database } from '../../database/database';
import type { FindAddress } from './address';
import type { TownIndex } from './town-index';

export function createAddressFinder(_database: Database, townIndex: TownIndex): FindAddress {
  return (location) => Promise.resolve(townIndex.findAddress(location));
}
