import type { SafeZone } from '@family-safety/contract/zones';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { ZONE_ICONS } from '../zones/zone-icons';
import { PIN_SHADOW } from './map-pin';
import { useMap } from './use-map';

const SIZE = { width: 148, height: 40 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** A zone's icon and name, at its center and below the children's pins. */
export const ZoneLabel = memo(function ZoneLabel({ zone }: { zone: SafeZone }): ReactNode {
  const map = useMap();
  const { colors } = useTheme();
  const Icon = ZONE_ICONS[zone.icon];
  return (
    <map.Marker
      label={`Safe zone: ${zone.name}`}
      coordinates={zone}
      size={SIZE}
      anchor={CENTER_ANCHOR}
      zIndex={0}
      isAnimated={false}
    >
      <View style={styles.box}>
        <View style={[styles.pill, { backgroundColor: colors.surface }]}>
          <Icon size={14} color={colors.success} />
          <Text variant="captionStrong" color="success" allowFontScaling={false} numberOfLines={1} style={styles.name}>
            {zone.name}
          </Text>
        </View>
      </View>
    </map.Marker>
  );
});

const styles = StyleSheet.create({
  box: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.small },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radius.pill,
    boxShadow: PIN_SHADOW,
  },
  name: { flexShrink: 1 },
});
