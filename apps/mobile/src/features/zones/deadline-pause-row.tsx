import { MAX_ARRIVAL_PAUSE_DAYS } from '@family-safety/contract/zones';
import { useState, type ReactNode } from 'react';
import { ValueButton } from '../../design/value-button';
import { addCalendarDays } from '../../formatting/date-formatter';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { usePlatformServices } from '../../platform/platform-services';
import type { DeviceProps } from '../devices/device-route';
import { isDeadlinePaused } from './is-deadline-paused';
import { ToggleRow } from './toggle-row';

const LABEL = 'Pause for a holiday';
const DATE_LABEL = 'Start again on';
const DATE_OPTIONS: Intl.DateTimeFormatOptions = { weekday: 'short', day: 'numeric', month: 'short' };

interface DeadlinePauseRowProps extends DeviceProps {
  pausedUntil: string | null;
  onChange: (pausedUntil: string | null) => void;
}

/** Switching the pause on asks for its end date, so that no default can silence a school day. */
export function DeadlinePauseRow({ device, pausedUntil, onChange }: DeadlinePauseRowProps): ReactNode {
  const { DateTimePicker } = usePlatformServices();
  const { getCalendarDate, formatCalendarDate } = useDateFormatter(device.timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getCalendarDate(useNow());
  const tomorrow = addCalendarDays(today, 1);
  const isPaused = isDeadlinePaused(pausedUntil, today);

  function togglePause(isOn: boolean): void {
    if (isOn) setIsPickerOpen(true);
    else onChange(null);
  }

  function confirmDate(date: string): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <ToggleRow
        title={isPaused ? 'Late alert paused until' : LABEL}
        subtitle={isPaused ? undefined : 'Only the alert for being late'}
        valueButton={
          isPaused && (
            <ValueButton
              label={DATE_LABEL}
              text={formatCalendarDate(pausedUntil, DATE_OPTIONS)}
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
        label={LABEL}
        isOn={isPaused}
        onChange={togglePause}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={DATE_LABEL}
          initialValue={isPaused ? pausedUntil : tomorrow}
          minDate={tomorrow}
          maxDate={addCalendarDays(today, MAX_ARRIVAL_PAUSE_DAYS)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
