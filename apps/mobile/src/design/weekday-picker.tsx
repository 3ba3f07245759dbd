import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocaleSettings } from '../formatting/use-locale-settings';
import { formatWeekday, listWeekdays } from '../formatting/weekdays';
import { playSelectionHaptic } from './haptics';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, radius, spacing } from './tokens';
import { Touchable } from './touchable';

interface WeekdayPickerProps {
  /** Weekday 0 is Sunday. */
  selectedDays: readonly number[];
  /** Receives the days in ascending order, so that equal selections compare as equal. */
  onChange: (days: number[]) => void;
}

/** A checkbox for each day of the week, starting with the locale's first weekday. */
export function WeekdayPicker({ selectedDays, onChange }: WeekdayPickerProps): ReactNode {
  const { colors } = useTheme();
  const { languageTag, firstWeekday } = useLocaleSettings();
  const options = useMemo(
    () =>
      listWeekdays(firstWeekday).map((weekday) => ({
        weekday,
        name: formatWeekday(weekday, languageTag, 'long'),
        initial: formatWeekday(weekday, languageTag, 'narrow'),
      })),
    [languageTag, firstWeekday],
  );
  const selectedStyle = { backgroundColor: colors.primaryMuted, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted };

  function toggleDay(weekday: number): void {
    playSelectionHaptic();
    if (selectedDays.includes(weekday)) onChange(selectedDays.filter((day) => day !== weekday));
    else onChange([...selectedDays, weekday].sort((first, second) => first - second));
  }

  return (
    <View style={styles.row}>
      {options.map(({ weekday, name, initial }) => {
        const isSelected = selectedDays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            label={name}
            aria-checked={isSelected}
            onPress={() => toggleDay(weekday)}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected ? selectedStyle : unselectedStyle]}>
              <Text variant="labelStrong" color={isSelected ? 'primary' : 'textMuted'} maxFontSizeMultiplier={1.4}>
                {initial}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the outer circles, instead of their touch targets, with the surrounding content.
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -spacing.tiny },
  target: {
    flexShrink: 1,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: '92%',
    maxWidth: 40,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
