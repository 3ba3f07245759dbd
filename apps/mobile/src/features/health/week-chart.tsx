import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { Chart } from './chart';
import { BAR_RADIUS, BAR_WIDTH, buildBarOption, type ChartSegment, type GoalLine } from './chart-options';

interface DayBar {
  date: string;
  stack: ChartSegment[];
  /** The text equivalent of `stack`. Null on a day without data. */
  description: string | null;
}

interface WeekChartProps {
  bars: DayBar[];
  height: number;
  goalLine?: GoalLine;
  onSelectDate: (date: string) => void;
}

/** Each bar lies under a button that opens its day, and whose label is the bar's text equivalent. */
export function WeekChart({ bars, height, goalLine, onSelectDate }: WeekChartProps): ReactNode {
  const { formatCalendarDate } = useDateFormatter();
  const stacks = bars.map((bar) => bar.stack);
  return (
    <View style={styles.columns}>
      <View style={StyleSheet.absoluteFill}>
        <Chart option={buildBarOption(stacks, goalLine)} height={height} />
      </View>
      {bars.map((bar) => (
        <Touchable
          key={bar.date}
          label={`${formatCalendarDate(bar.date)}, ${bar.description ?? 'no data'}`}
          onPress={() => onSelectDate(bar.date)}
          style={styles.column}
        >
          <View style={[styles.barArea, { height }]}>
            <EmptyBarMarker bar={bar} />
          </View>
          <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.6}>
            {formatCalendarDate(bar.date, { weekday: 'narrow' })}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** Distinguishes a day without data from a day whose total is 0. Neither has a bar. */
function EmptyBarMarker({ bar }: { bar: DayBar }): ReactNode {
  const { colors } = useTheme();
  if (bar.description === null) {
    return (
      <View style={[styles.missingBar, { borderColor: colors.controlMuted }]}>
        <Minus size={14} color={colors.textMuted} />
      </View>
    );
  }
  if (bar.stack.some(({ value }) => value)) return null;
  return (
    <Text variant="captionStrong" color="textMuted">
      0
    </Text>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the outer bars with the card's content.
  columns: { flexDirection: 'row', marginHorizontal: -6 },
  column: { flex: 1, gap: spacing.tiny },
  barArea: { alignItems: 'center', justifyContent: 'flex-end' },
  missingBar: {
    flex: 1,
    width: BAR_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: BAR_RADIUS,
  },
});
