import type { Database } from '../../database/database';
import type { FindAddress } from '../addresses/address';
import { listDeviceDetailsByIds } from '../devices/device-details.queries';
import type { LocationPointRow } from '../locations/locations.tables';

/** Returns null for a position without a name, or one that was reported after the names were loaded. */
export type GetPlaceName = (point: LocationPointRow) => string | null;

function buildPositionKey({ lat, lng, accuracyM }: LocationPointRow): string {
  return `${lat},${lng},${accuracyM}`;
}

/** Geocodes the last point of each device, one at a time, so that a full run uses one connection of the pool. */
export async function loadPlaceNames(
  database: Database,
  findAddress: FindAddress,
  deviceIds: string[],
): Promise<GetPlaceName> {
  const placeNamesByPosition = new Map<string, string | null>();
  for (const { lastPoint } of await listDeviceDetailsByIds(database, deviceIds)) {
    if (lastPoint) placeNamesByPosition.set(buildPositionKey(lastPoint), (await findAddress(lastPoint)).placeName);
  }
  return (point) => placeNamesByPosition.get(buildPositionKey(point)) ?? null;
}
