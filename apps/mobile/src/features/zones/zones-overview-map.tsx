import type { SafeZone } from '@family-safety/contract/zones';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../design/theme';
import { radius } from '../../design/tokens';
import { calculateBounds } from '../../platform/map-geometry';
import { usePlatformServices } from '../../platform/platform-services';
import type { DeviceProps } from '../devices/device-route';
import { DeviceMarker } from '../locations/device-marker';
import { ZoneCircle } from '../locations/map-circles';
import { ZonePin } from '../locations/map-pin';
import { ZONE_ICONS } from './zone-icons';

export const OVERVIEW_MAP_HEIGHT = 260;

/** Leaves room for the northernmost pin, which extends upwards from its zone. */
const PADDING = { top: 40, bottom: 0 };

/** Every zone and the child. It renders nothing without a map or a zone. */
export function ZonesOverviewMap({ device, zones }: DeviceProps & { zones: SafeZone[] }): ReactNode {
  const { map } = usePlatformServices();
  const { colors } = useTheme();
  const [firstZone, ...otherZones] = zones;
  if (!map || !firstZone) return null;

  return (
    <View style={[styles.map, { backgroundColor: colors.surfaceMuted }]}>
      <map.View
        label={`Map of ${device.childName}'s safe zones`}
        bounds={calculateBounds([firstZone, ...otherZones])}
        padding={PADDING}
        isInteractive={false}
      >
        {zones.map((zone) => (
          <Fragment key={zone.id}>
            <ZoneCircle zone={zone} />
            {/* The child's pin would overlap the pin of `currentZone`. */}
            {zone.id !== device.currentZone?.id && (
              <ZonePin icon={ZONE_ICONS[zone.icon]} label={zone.name} coordinates={zone} />
            )}
          </Fragment>
        ))}
        <DeviceMarker deviceId={device.id} />
      </map.View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: OVERVIEW_MAP_HEIGHT, borderRadius: radius.card, overflow: 'hidden' },
});
