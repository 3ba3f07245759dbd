import Calendar from 'lucide-react-native/icons/calendar';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import type { DateFormatter } from '../../formatting/date-formatter';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { usePlatformServices } from '../../platform/platform-services';
import { listHistoryDates } from './history-dates';

const ESTIMATED_STRIP_WIDTH = 302;
const MAX_DAY_FONT_SCALE = 1.4;

export interface DateSelection {
  /** Both dates are in the watch's time zone. */
  date: string;
  today: string;
  onDateChange: (date: string) => void;
}

/** The retained days, scrolled to `date`, and a button for the platform's date picker. */
export const DateStrip = memo(function DateStrip({ date, today, onDateChange }: DateSelection): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(ESTIMATED_STRIP_WIDTH);
  const formatter = useDateFormatter();
  const dates = listHistoryDates(today);
  const visibleDayCount = Math.max(1, Math.floor(stripWidth / MIN_TOUCH_TARGET));
  const dayWidth = stripWidth / visibleDayCount;
  const centeredIndex = Math.max(0, dates.indexOf(date) - Math.floor(visibleDayCount / 2));
  const scrollOffset = Math.min(centeredIndex, dates.length - visibleDayCount) * dayWidth;
  useEffect(() => scrollViewRef.current?.scrollTo({ x: scrollOffset }), [scrollOffset, date]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={dayWidth}
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
        onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false })}
        style={styles.days}
      >
        {dates.map((dayDate) => (
          <DayButton
            key={dayDate}
            date={dayDate}
            formatter={formatter}
            width={dayWidth}
            isSelected={dayDate === date}
            onSelect={onDateChange}
          />
        ))}
      </ScrollView>
      <DatePickerButton date={date} today={today} onDateChange={onDateChange} />
    </View>
  );
});

interface DayButtonProps {
  date: string;
  formatter: DateFormatter;
  width: number;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

const DayButton = memo(function DayButton({ date, formatter, width, isSelected, onSelect }: DayButtonProps): ReactNode {
  const { colors } = useTheme();
  const { formatCalendarDate } = formatter;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_DAY_FONT_SCALE };
  return (
    <Touchable
      role="tab"
      label={formatCalendarDate(date)}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.tile, { width }, isSelected && { backgroundColor: colors.primary }]}
    >
      <Text variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'} {...textProps}>
        {formatCalendarDate(date, { weekday: 'short' })}
      </Text>
      <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} {...textProps}>
        {new Date(date).getUTCDate()}
      </Text>
    </Touchable>
  );
});

function DatePickerButton({ date, today, onDateChange }: DateSelection): ReactNode {
  const { DateTimePicker } = usePlatformServices();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(newDate: string): void {
    setIsOpen(false);
    onDateChange(newDate);
  }

  return (
    <>
      <Touchable
        label="Choose a day"
        onPress={() => setIsOpen(true)}
        style={[styles.tile, styles.pickerButton, { backgroundColor: colors.surfaceMuted }]}
      >
        <Calendar size={22} color={colors.textMuted} />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          title="Day"
          initialValue={date}
          minDate={listHistoryDates(today)[0]}
          maxDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  days: { flex: 1, marginRight: spacing.small },
  tile: { alignItems: 'center', justifyContent: 'center', paddingVertical: 6, borderRadius: radius.control },
  pickerButton: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
