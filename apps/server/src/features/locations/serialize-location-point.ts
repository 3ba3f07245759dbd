import type { LocationPoint } from '@family-safety/contract/locations';
import type { LocationPointRow } from './locations.tables';

export function serializeLocationPoint({
  deviceId,
  lat,
  lng,
  accuracyM,
  source,
  isAccuracyAssumed,
  recordedAt,
}: LocationPointRow): LocationPoint {
  const point = { deviceId, lat, lng, accuracyM, source, recordedAt: recordedAt.toISOString() };
  return isAccuracyAssumed ? { ...point, isAccuracyAssumed } : point;
}
