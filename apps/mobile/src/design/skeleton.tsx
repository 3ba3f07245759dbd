import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ListCard } from './list-card';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';
import { usePulse } from './use-pulse';

/** Pulses the `SkeletonBlock`s inside it, and announces `label`, such as "Loading alerts". */
export function Skeleton({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const pulse = usePulse();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - 0.4 * pulse.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.skeleton, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({ width, height, borderRadius = radius.tile }: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}

/** The shape of a `ListCard` whose rows have an icon, a title and a subtitle. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <View style={styles.rowTexts}>
            <SkeletonBlock width="55%" height={15} />
            <SkeletonBlock width="35%" height={12} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

export function ListSkeleton({ label, rowCount = 3 }: { label: string; rowCount?: number }): ReactNode {
  return (
    <Skeleton label={label}>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.medium },
  row: { height: 65, flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  rowTexts: { flex: 1, gap: spacing.small },
});
