import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { lightColors, radius, spacing } from '../../design/tokens';
import { PIN_SHADOW } from '../locations/map-pin';

export function StayFace({ icon: Icon, isApproximate }: { icon: LucideIcon; isApproximate: boolean }): ReactNode {
  const backgroundColor = isApproximate ? lightColors.textMuted : lightColors.success;
  return (
    <View style={[styles.disc, styles.stay, { backgroundColor }]}>
      <Icon size={17} color={lightColors.onAccent} />
    </View>
  );
}

export function ClusterFace({ pointCount }: { pointCount: number }): ReactNode {
  return (
    <View style={[styles.disc, styles.cluster]}>
      <Text variant="captionStrong" color="onAccent" allowFontScaling={false}>
        {pointCount < 1000 ? pointCount : `${Math.floor(pointCount / 1000)}k`}
      </Text>
    </View>
  );
}

export function PointFace({ isApproximate }: { isApproximate: boolean }): ReactNode {
  const { colors } = useTheme();
  if (!isApproximate) return <View style={[styles.disc, styles.point]} />;
  return <View style={[styles.area, { backgroundColor: colors.primary }]} />;
}

export function GapFace(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.gap, { backgroundColor: colors.surface }]}>
      <Text variant="captionStrong" color="textMuted" allowFontScaling={false}>
        No signal
      </Text>
    </View>
  );
}

// Like a pin, a disc has the same colors in both themes.
const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: lightColors.surface,
    borderRadius: radius.pill,
    backgroundColor: lightColors.primary,
    boxShadow: PIN_SHADOW,
  },
  stay: { width: 36, height: 36 },
  cluster: { minWidth: 28, height: 28, paddingHorizontal: spacing.tiny },
  point: { width: 16, height: 16 },
  area: { width: 28, height: 28, borderRadius: radius.pill, opacity: 0.28 },
  gap: { paddingHorizontal: spacing.small, paddingVertical: 3, borderRadius: radius.pill, boxShadow: PIN_SHADOW },
});
