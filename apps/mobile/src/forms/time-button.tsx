import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../design/text';
import { useTheme } from '../design/theme';
import { radius, spacing } from '../design/tokens';
import { Touchable } from '../design/touchable';
import { ValueButton } from '../design/value-button';
import { useDateFormatter } from '../formatting/use-date-formatter';
import { usePlatformServices } from '../platform/platform-services';

interface TimeButtonProps {
  label: string;
  /** `HH:mm` */
  timeOfDay: string;
  /** A `tile` is large and shows its label, for a form whose subject is the time. */
  variant?: 'pill' | 'tile';
  onChange: (timeOfDay: string) => void;
}

/** Shows a time of day, and opens the platform's time picker. */
export function TimeButton({ label, timeOfDay, variant = 'pill', onChange }: TimeButtonProps): ReactNode {
  const { DateTimePicker } = usePlatformServices();
  const { formatTimeOfDay } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const PickerButton = variant === 'tile' ? TimeTile : ValueButton;

  function confirmTime(newTimeOfDay: string): void {
    setIsPickerOpen(false);
    onChange(newTimeOfDay);
  }

  return (
    <>
      <PickerButton label={label} text={formatTimeOfDay(timeOfDay)} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          initialValue={timeOfDay}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function TimeTile({ label, text, onPress }: { label: string; text: string; onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={`${label}, ${text}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.primaryMuted }]}
    >
      <Text variant="labelStrong" color="primary" isCentered>
        {label}
      </Text>
      <Text variant="display" color="primary" isCentered maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: spacing.small, paddingVertical: spacing.large, borderRadius: radius.control },
});
