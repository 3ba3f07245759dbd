import type { LocationPoint, LocationSource } from '@family-safety/contract/locations';

const SOURCE_NAMES: Record<LocationSource, string> = { gps: 'GPS', wifi: 'Wi-Fi', cell: 'Mobile network' };

export type LocationAccuracy = Pick<LocationPoint, 'source' | 'accuracyM' | 'isAccuracyAssumed'>;

/** "GPS · within 25 m". The distance is rounded up, so that it never overstates the accuracy. */
export function describeAccuracy({ source, accuracyM, isAccuracyAssumed }: LocationAccuracy): string {
  if (isAccuracyAssumed) return 'Accuracy unknown';
  const roundedAccuracyM = Math.max(1, Math.ceil(accuracyM));
  const distance = roundedAccuracyM < 1000 ? `${roundedAccuracyM} m` : `${Math.ceil(accuracyM / 100) / 10} km`;
  return `${SOURCE_NAMES[source]} · within ${distance}`;
}
