import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

/** One bar per step, filled up to `stepNumber`, which starts at 1. It goes below a `StackHeader`. */
export function StepProgress({ stepNumber, stepCount }: { stepNumber: number; stepCount: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={`Step ${stepNumber} of ${stepCount}`} style={styles.row}>
      {Array.from({ length: stepCount }, (_, stepIndex) => (
        <View
          key={stepIndex}
          style={[styles.bar, { backgroundColor: stepIndex < stepNumber ? colors.primary : colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.large, paddingVertical: spacing.tiny },
  bar: { flex: 1, height: 5, borderRadius: radius.pill },
});
