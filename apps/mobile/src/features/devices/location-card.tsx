import type { Device } from '@family-safety/contract/devices';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { usePlatformServices } from '../../platform/platform-services';
import { DeviceMapPreview } from '../locations/device-map-preview';
import { LocationHeadline } from './location-headline';
import { useLocationDescription } from './use-location-description';

interface LocationCardProps {
  device: Device;
  /** Shown beside the headline when there is no map or no location for the map header. */
  mapFallback: ReactNode;
  /** Called for a press on the map header or the headline. */
  onPress: () => void;
  children?: ReactNode;
}

/** A card that says where the child is, below a map header. */
export function LocationCard({ device, mapFallback, onPress, children }: LocationCardProps): ReactNode {
  const { colors } = useTheme();
  const { map } = usePlatformServices();
  const { headline, detail } = useLocationDescription(device);
  const hasMapHeader = map !== null && device.lastLocation !== null;

  return (
    <Card style={styles.card}>
      <Touchable label={`${headline}, ${detail}`} onPress={onPress}>
        <View aria-hidden style={styles.mapHeader}>
          <DeviceMapPreview device={device} />
        </View>
        <View style={styles.summary}>
          <LocationHeadline
            headline={headline}
            detail={detail}
            leading={!hasMapHeader && mapFallback}
            trailing={<ChevronRight size={20} color={colors.textMuted} />}
          />
        </View>
      </Touchable>
      {children && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: spacing.large },
  mapHeader: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card, overflow: 'hidden' },
  summary: { padding: spacing.large, paddingBottom: 0 },
  content: { gap: spacing.medium, paddingHorizontal: spacing.large },
});
