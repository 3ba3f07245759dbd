import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../design/segmented-control';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import type { HealthPeriod } from './use-health-period';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

interface PeriodSelectorProps {
  period: HealthPeriod;
  timeZone: string;
}

function usePeriodTitle({ unit, today, date, weekRange, isCurrentWeek }: HealthPeriod, timeZone: string): string {
  const { formatRelativeDay, formatCalendarDate } = useDateFormatter(timeZone);
  const now = useNow();
  if (unit === 'day') return formatRelativeDay(date, now);
  if (isCurrentWeek) return 'Last 7 days';
  const firstDay = formatCalendarDate(weekRange.from, { day: 'numeric', month: 'short' });
  const isThisYear = weekRange.to.slice(0, 4) === today.slice(0, 4);
  const lastDay = formatCalendarDate(weekRange.to, {
    day: 'numeric',
    month: 'short',
    ...(!isThisYear && { year: 'numeric' }),
  });
  return `${firstDay} – ${lastDay}`;
}

export function PeriodSelector({ period, timeZone }: PeriodSelectorProps): ReactNode {
  const { unit, includesToday, selectUnit, movePeriod } = period;
  const title = usePeriodTitle(period, timeZone);
  return (
    <View style={styles.selector}>
      <SegmentedControl options={UNIT_OPTIONS} selectedValue={unit} onChange={selectUnit} />
      <View style={styles.navigation}>
        <ArrowButton label={`Previous ${unit}`} icon={ChevronLeft} onPress={() => movePeriod(-1)} />
        <Text aria-live="polite" variant="bodyStrong" isCentered maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        <ArrowButton
          label={`Next ${unit}`}
          icon={ChevronRight}
          isDisabled={includesToday}
          onPress={() => movePeriod(1)}
        />
      </View>
    </View>
  );
}

interface ArrowButtonProps {
  label: string;
  icon: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
}

function ArrowButton({ icon: Icon, ...touchableProps }: ArrowButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable style={styles.arrow} {...touchableProps}>
      <Icon size={22} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: spacing.large },
  navigation: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  arrow: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
