import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../design/theme';
import type { DeviceProps } from '../devices/device-route';
import { calculateLocationBounds } from '../locations/location-bounds';
import { AccuracyCircle } from '../locations/map-circles';
import { ChildPin } from '../locations/map-pin';
import { useMap } from '../locations/use-map';
import type { SosLocationDescription } from './describe-sos';

const MIN_VISIBLE_RADIUS_M = 90;

/** The pin and its tag extend above the location. */
const MAP_PADDING = { top: 48, bottom: 0 };

/** Follows the location. It is not interactive, so that a drag on it scrolls the card. */
export function SosMap({ device, description }: DeviceProps & { description: SosLocationDescription }): ReactNode {
  const { location, isOutdated, ageText } = description;
  const map = useMap();
  const { colors } = useTheme();
  return (
    <View style={[styles.map, { backgroundColor: colors.surfaceMuted }]}>
      <map.View
        label="Map of the SOS"
        bounds={calculateLocationBounds(location, null, MIN_VISIBLE_RADIUS_M)}
        padding={MAP_PADDING}
        isInteractive={false}
      >
        <AccuracyCircle location={location} color="danger" />
        <ChildPin
          device={device}
          label={`${device.childName} on the SOS map`}
          coordinates={location}
          size="large"
          tag={isOutdated ? ageText : undefined}
        />
      </map.View>
    </View>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 160 } });
