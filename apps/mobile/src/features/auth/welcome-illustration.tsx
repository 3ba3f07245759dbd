import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, Ellipse, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Avatar } from '../../design/avatar';
import { IconTile } from '../../design/icon-tile';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, shadows, spacing } from '../../design/tokens';
import { PARK_POSITION, SCHOOL_POSITION, TOWN_SIZE, TownIllustration } from './town-illustration';

const PIN_WIDTH = 64;
const PIN_TIP_Y = 72;
const FADE_HEIGHT = 96;

/** The central band of the town, which holds the card and the pins and stays clear of the status bar. */
const MIN_VISIBLE_HEIGHT = 244;

/** Two children on a map. The town is centered and cropped to the available space. */
export function WelcomeIllustration(): ReactNode {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scale = Math.max(1, windowWidth / TOWN_SIZE.width);
  return (
    <View aria-hidden style={[styles.viewport, { minHeight: MIN_VISIBLE_HEIGHT + 2 * insets.top }]}>
      <View style={[styles.town, { transform: [{ scale }] }]}>
        <TownIllustration />
        <View style={[styles.schoolBadge, { backgroundColor: colors.success }]}>
          <GraduationCap size={16} color={colors.surface} />
        </View>
        <ChildPin name="Bảo" colorIndex={1} position={PARK_POSITION} />
        <ChildPin name="Mai" colorIndex={0} position={SCHOOL_POSITION} />
        <View style={[styles.arrivalCard, { backgroundColor: colors.surface, borderColor: colors.border }]}>
          <IconTile icon={LogIn} tone="success" />
          <Text variant="labelStrong" allowFontScaling={false}>
            Mai arrived at School
          </Text>
        </View>
      </View>
      <BottomFade color={colors.background} />
    </View>
  );
}

interface ChildPinProps {
  name: string;
  colorIndex: number;
  position: { x: number; y: number };
}

function ChildPin({ name, colorIndex, position }: ChildPinProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.pin, { left: position.x - PIN_WIDTH / 2, top: position.y - PIN_TIP_Y }]}>
      <Svg width={PIN_WIDTH} height={80} style={styles.pinTip}>
        <Ellipse cx={32} cy={PIN_TIP_Y + 1} rx={10} ry={4} fill="#000000" opacity={0.16} />
        <Path
          d={`M19 57L32 ${PIN_TIP_Y}L45 57Z`}
          fill={colors.onAccent}
          stroke={colors.controlMuted}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.pinHead, { backgroundColor: colors.onAccent }]}>
        <Avatar name={name} colorIndex={colorIndex} size={PIN_WIDTH - 2 * spacing.tiny} />
      </View>
    </View>
  );
}

function BottomFade({ color }: { color: string }): ReactNode {
  return (
    <Svg width="100%" height={FADE_HEIGHT} style={styles.fade}>
      <Defs>
        <LinearGradient id="bottom-fade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0} />
          <Stop offset={0.5} stopColor={color} stopOpacity={0.45} />
          <Stop offset={0.95} stopColor={color} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={FADE_HEIGHT} fill="url(#bottom-fade)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  town: { position: 'absolute', ...TOWN_SIZE, alignItems: 'center' },
  schoolBadge: {
    position: 'absolute',
    left: SCHOOL_POSITION.x + 14,
    top: SCHOOL_POSITION.y + 4,
    padding: 6,
    borderRadius: radius.pill,
  },
  arrivalCard: {
    position: 'absolute',
    top: 204,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.small,
    paddingRight: spacing.large,
    borderWidth: 1,
    borderRadius: radius.control,
    boxShadow: shadows.floating,
  },
  pin: { position: 'absolute' },
  pinTip: { position: 'absolute' },
  pinHead: { padding: spacing.tiny, borderRadius: radius.pill, boxShadow: shadows.floating },
  fade: { position: 'absolute', bottom: -1 },
});
