import type { LocationPoint } from '@family-safety/contract/locations';
import type { LocationPointRow } from './locations.tables';

export function serializeLocationPoint({
  deviceId,
  lat,
  lng,
  accuracyM,
  source,
  recordedAt,
}: LocationPointRow): LocationPoint {
  return { deviceId, lat, lng, accuracyM, source, recordedAt: recordedAt.toISOString() };
}
