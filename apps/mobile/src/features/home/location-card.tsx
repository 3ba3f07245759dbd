import type { Device } from '@family-safety/contract/devices';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useTextSpace } from '../../design/use-text-space';
import { usePlatformServices } from '../../platform/platform-services';
import { ChildAvatar } from '../devices/child-avatar';
import { LocationHeadline } from '../devices/location-headline';
import { useLocationDescription } from '../devices/use-location-description';
import { DeviceMapPreview } from '../locations/device-map-preview';

interface LocationCardProps {
  device: Device;
  /** Called for a press on the map header or the headline. */
  onPress: () => void;
  children: ReactNode;
}

/** A card that says where the child is, below a map header. */
export function LocationCard({ device, onPress, children }: LocationCardProps): ReactNode {
  const { colors } = useTheme();
  const { map } = usePlatformServices();
  const { headline, detail } = useLocationDescription(device);
  // With enlarged text, the map header would push the card's actions out of view.
  const { isShort } = useTextSpace();
  const hasMapHeader = map !== null && device.lastLocation !== null && !isShort;

  return (
    <Card style={styles.card}>
      <Touchable label={`${headline}, ${detail}`} onPress={onPress}>
        {hasMapHeader && (
          <View aria-hidden style={styles.mapHeader}>
            <DeviceMapPreview device={device} />
          </View>
        )}
        <View style={styles.summary}>
          <LocationHeadline
            headline={headline}
            detail={detail}
            leading={!hasMapHeader && <ChildAvatar device={device} />}
            trailing={<ChevronRight size={20} color={colors.textMuted} />}
          />
        </View>
      </Touchable>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: spacing.large },
  mapHeader: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card, overflow: 'hidden' },
  summary: { padding: spacing.large, paddingBottom: 0 },
  content: { gap: spacing.medium, paddingHorizontal: spacing.large },
});
