import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { Chart } from './chart';
import { buildRingOption, type ChartSegment } from './chart-options';

const RING_SIZE = 96;

interface DayRingProps {
  segments: ChartSegment[];
  centerText?: string;
  /** The text equivalent of `segments`, shown beside the ring. */
  children: ReactNode;
}

export function DayRing({ segments, centerText, children }: DayRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.ring}>
        <View style={StyleSheet.absoluteFill}>
          <Chart option={buildRingOption(segments, colors.surfaceMuted)} height={RING_SIZE} />
        </View>
        {centerText !== undefined && (
          <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={1.3}>
            {centerText}
          </Text>
        )}
      </View>
      <View style={styles.details}>{children}</View>
    </View>
  );
}

interface ProgressRingProps {
  value: number;
  target: number;
  color: string;
  children: ReactNode;
}

export function ProgressRing({ value, target, color, children }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const segments = [
    { value, color },
    { value: Math.max(0, target - value), color: colors.surfaceMuted },
  ];
  return (
    <DayRing segments={segments} centerText={`${Math.floor((100 * value) / target)}%`}>
      {children}
    </DayRing>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xlarge,
    rowGap: spacing.medium,
  },
  ring: { width: RING_SIZE, height: RING_SIZE, justifyContent: 'center' },
  details: { flexGrow: 1, flexBasis: 160, gap: spacing.tiny },
});
