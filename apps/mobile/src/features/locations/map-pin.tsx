import type { Device } from '@family-safety/contract/devices';
import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { lightColors, radius, spacing } from '../../design/tokens';
import { RedrawMarkerContext, type MapMarkerProps } from '../../platform/map-view';
import { ChildAvatar } from '../devices/child-avatar';
import { useMap } from './use-map';

const FACE_DIAMETERS = { small: 36, large: 48 } as const;
const RING_WIDTH = 3;
const TIP_HEIGHT = 8;
const TIP_SIDE = 14;
const SHADOW_MARGIN = 8;
export const PIN_SHADOW = '0 2px 6px rgba(13, 16, 27, 0.32)';
const TIP_SHADOW = '2px 2px 2px rgba(13, 16, 27, 0.28)';
const TAG_BOX = { width: 104, height: 24 };

type PinMarkerProps = Omit<MapMarkerProps, 'size' | 'anchor' | 'children'>;

interface MapPinProps extends PinMarkerProps {
  faceDiameter: number;
  tag?: string;
  children: ReactNode;
}

/** A round face in a white ring, whose tip lies on `coordinates`. */
function MapPin({ faceDiameter, tag, children, ...markerProps }: MapPinProps): ReactNode {
  const map = useMap();
  const { colors } = useTheme();
  const hasTag = tag !== undefined;
  const pinWidth = faceDiameter + 2 * (RING_WIDTH + SHADOW_MARGIN);
  const width = hasTag ? TAG_BOX.width : pinWidth;
  const height = pinWidth + TIP_HEIGHT + (hasTag ? TAG_BOX.height : 0);

  return (
    <map.Marker size={{ width, height }} anchor={{ x: 0.5, y: 1 - SHADOW_MARGIN / height }} {...markerProps}>
      <View style={styles.pin}>
        {hasTag && (
          <View style={[styles.tag, { backgroundColor: colors.warningMuted }]}>
            <Text variant="captionStrong" color="warning" allowFontScaling={false} numberOfLines={1}>
              {tag}
            </Text>
          </View>
        )}
        <View style={styles.ring}>
          <View style={styles.tip} />
          <View style={styles.faceBackground}>
            <View style={hasTag && styles.dimmedFace}>{children}</View>
          </View>
        </View>
      </View>
    </map.Marker>
  );
}

interface ChildPinProps extends PinMarkerProps {
  device: Pick<Device, 'childName' | 'colorIndex' | 'photoUrl'>;
  size?: keyof typeof FACE_DIAMETERS;
  /** Why the location is uncertain, such as "18 min ago". It is shown above the pin, and dims the avatar. */
  tag?: string;
}

export function ChildPin({ device, size = 'small', ...pinProps }: ChildPinProps): ReactNode {
  return (
    <MapPin faceDiameter={FACE_DIAMETERS[size]} {...pinProps}>
      <PinAvatar device={device} diameter={FACE_DIAMETERS[size]} />
    </MapPin>
  );
}

function PinAvatar({ device, diameter }: Pick<ChildPinProps, 'device'> & { diameter: number }): ReactNode {
  const redrawMarker = use(RedrawMarkerContext);
  return <ChildAvatar device={device} size={diameter} onPhotoDisplay={redrawMarker} />;
}

export function ZonePin({ icon: Icon, ...pinProps }: PinMarkerProps & { icon: LucideIcon }): ReactNode {
  return (
    <MapPin faceDiameter={FACE_DIAMETERS.small} {...pinProps}>
      <View style={styles.zoneFace}>
        <Icon size={20} color={lightColors.onAccent} />
      </View>
    </MapPin>
  );
}

// A pin has the same colors in both themes, so that it contrasts with a dark map too.
const styles = StyleSheet.create({
  pin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tiny,
    paddingBottom: SHADOW_MARGIN + TIP_HEIGHT,
  },
  tag: { paddingHorizontal: spacing.small, paddingVertical: 2, borderRadius: radius.pill, boxShadow: PIN_SHADOW },
  ring: {
    alignItems: 'center',
    padding: RING_WIDTH,
    borderRadius: radius.pill,
    backgroundColor: lightColors.surface,
    boxShadow: PIN_SHADOW,
  },
  tip: {
    position: 'absolute',
    // The corner of the rotated square lies half a diagonal below its center.
    bottom: TIP_SIDE * (Math.SQRT1_2 - 0.5) - TIP_HEIGHT,
    width: TIP_SIDE,
    height: TIP_SIDE,
    borderRadius: 2,
    backgroundColor: lightColors.surface,
    boxShadow: TIP_SHADOW,
    transform: [{ rotate: '45deg' }],
  },
  faceBackground: { borderRadius: radius.pill, backgroundColor: lightColors.controlMuted },
  dimmedFace: { opacity: 0.55 },
  zoneFace: {
    width: FACE_DIAMETERS.small,
    height: FACE_DIAMETERS.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: lightColors.success,
  },
});
