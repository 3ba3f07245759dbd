import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { Chart } from './chart';
import { BAR_RADIUS, BAR_WIDTH, buildBarOption, type ChartSegment, type GoalLine } from './chart-options';

interface DayBar {
  date: string;
  stack: ChartSegment[];
  /** The short total under the bar, and the text equivalent of `stack`. Null on a day without data. */
  texts: { total: string; description: string } | null;
}

interface WeekChartProps {
  bars: DayBar[];
  height: number;
  goalLine?: GoalLine;
  today: string;
  onSelectDate: (date: string) => void;
}

/** Each bar lies under a button that opens its day, and whose label is the bar's text equivalent. */
export function WeekChart({ bars, height, goalLine, today, onSelectDate }: WeekChartProps): ReactNode {
  const { colors } = useTheme();
  const { formatCalendarDate } = useDateFormatter();
  const stacks = bars.map((bar) => bar.stack);
  return (
    <View style={styles.columns}>
      <View style={StyleSheet.absoluteFill}>
        <Chart option={buildBarOption(stacks, goalLine)} height={height} />
      </View>
      {bars.map(({ date, texts }) => (
        <Touchable
          key={date}
          label={`${formatCalendarDate(date)}, ${texts?.description ?? 'no data'}`}
          onPress={() => onSelectDate(date)}
          style={styles.column}
        >
          <View style={[styles.barArea, { height }]}>
            {!texts && <View style={[styles.missingBar, { borderColor: colors.controlMuted }]} />}
          </View>
          <Text variant="captionStrong" color={texts ? 'text' : 'textMuted'} maxFontSizeMultiplier={1.1}>
            {texts?.total ?? '–'}
          </Text>
          <WeekdayLabel text={formatCalendarDate(date, { weekday: 'narrow' })} isToday={date === today} />
        </Touchable>
      ))}
    </View>
  );
}

function WeekdayLabel({ text, isToday }: { text: string; isToday: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.weekday, isToday && { backgroundColor: colors.primary }]}>
      <Text
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'onPrimary' : 'textMuted'}
        maxFontSizeMultiplier={1.4}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the outer bars with the card's content.
  columns: { flexDirection: 'row', marginHorizontal: -6 },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  barArea: { width: BAR_WIDTH, justifyContent: 'flex-end', marginBottom: spacing.tiny },
  missingBar: { height: 28, borderWidth: 1.5, borderStyle: 'dashed', borderRadius: BAR_RADIUS },
  weekday: { minWidth: 24, minHeight: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
