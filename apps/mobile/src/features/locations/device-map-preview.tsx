import type { Device } from '@family-safety/contract/devices';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../design/theme';
import { usePlatformServices } from '../../platform/platform-services';
import { DeviceMarker } from './device-marker';
import { calculateLocationBounds } from './location-bounds';
import { AccuracyCircle, ZoneCircle } from './map-circles';

export const MAP_PREVIEW_HEIGHT = 124;

const MIN_VISIBLE_RADIUS_M = 140;

/** Moves the location below the center, because the pin and its tag extend upwards. */
const PADDING = { top: 36, bottom: 0 };

/** The map header of a Home card. It renders nothing without a map or a location. */
export function DeviceMapPreview({ device }: { device: Device }): ReactNode {
  const { map } = usePlatformServices();
  const { colors } = useTheme();
  const { lastLocation, currentZone } = device;
  if (!map || !lastLocation) return null;

  return (
    <View style={[styles.preview, { backgroundColor: colors.surfaceMuted }]}>
      <map.View
        label={`Map around ${device.childName}`}
        bounds={calculateLocationBounds(lastLocation, currentZone, MIN_VISIBLE_RADIUS_M)}
        padding={PADDING}
        isInteractive={false}
      >
        {currentZone && <ZoneCircle zone={currentZone} />}
        <AccuracyCircle location={lastLocation} />
        <DeviceMarker deviceId={device.id} />
      </map.View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: MAP_PREVIEW_HEIGHT, overflow: 'hidden' },
});
