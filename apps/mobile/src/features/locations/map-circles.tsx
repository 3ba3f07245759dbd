import type { LocationPoint } from '@family-safety/contract/locations';
import { memo, type ReactNode } from 'react';
import { useTheme } from '../../design/theme';
import type { CircularArea } from '../../platform/map-geometry';
import { useMap } from './use-map';

/** 14% opacity, as the suffix of a #RRGGBB color. */
const FILL_ALPHA_HEX = '24';

export const ZoneCircle = memo(function ZoneCircle({ zone }: { zone: CircularArea }): ReactNode {
  const map = useMap();
  const { colors } = useTheme();
  return (
    <map.Circle
      center={zone}
      radiusM={zone.radiusM}
      fillColor={colors.success + FILL_ALPHA_HEX}
      strokeColor={colors.success}
      strokeWidth={2}
    />
  );
});

export const AccuracyCircle = memo(function AccuracyCircle({
  location,
  color = 'primary',
}: {
  location: Pick<LocationPoint, 'lat' | 'lng' | 'accuracyM' | 'isAccuracyAssumed'>;
  color?: 'primary' | 'danger';
}): ReactNode {
  const map = useMap();
  const { colors } = useTheme();
  if (location.isAccuracyAssumed) return null;
  return (
    <map.Circle
      center={location}
      radiusM={location.accuracyM}
      fillColor={colors[color] + FILL_ALPHA_HEX}
      strokeColor={colors[color]}
      strokeWidth={1.5}
    />
  );
});
