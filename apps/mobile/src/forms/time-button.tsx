import { useState, type ReactNode } from 'react';
import { ValueButton } from '../design/value-button';
import { useDateFormatter } from '../formatting/use-date-formatter';
import { usePlatformServices } from '../platform/platform-services';

interface TimeButtonProps {
  label: string;
  /** `HH:mm` */
  timeOfDay: string;
  onChange: (timeOfDay: string) => void;
}

/** Shows a time of day, and opens the platform's time picker. */
export function TimeButton({ label, timeOfDay, onChange }: TimeButtonProps): ReactNode {
  const { DateTimePicker } = usePlatformServices();
  const { formatTimeOfDay } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(newTimeOfDay: string): void {
    setIsPickerOpen(false);
    onChange(newTimeOfDay);
  }

  return (
    <>
      <ValueButton label={label} text={formatTimeOfDay(timeOfDay)} onPress={() => setIsPickerOpen(true)} />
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
