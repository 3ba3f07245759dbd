import type { ReactNode } from 'react';
import { Field } from '../../design/field';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { Toggle } from '../../design/toggle';
import { WeekdayPicker } from '../../design/weekday-picker';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { formatWeekdays } from '../../formatting/weekdays';

interface DaysFieldProps {
  days: number[];
  error: string | undefined;
  onChange: (days: number[]) => void;
}

export function DaysField({ days, error, onChange }: DaysFieldProps): ReactNode {
  const localeSettings = useLocaleSettings();
  return (
    <Field
      label="Repeat on"
      hint={days.length > 0 ? formatWeekdays(days, localeSettings) : 'No days chosen'}
      error={error}
    >
      <WeekdayPicker selectedDays={days} onChange={onChange} />
    </Field>
  );
}

interface EnabledFieldProps {
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

export function EnabledField({ isEnabled, onChange }: EnabledFieldProps): ReactNode {
  return (
    <ListCard>
      <ListRow title="Switched on" control={<Toggle label="Switched on" isOn={isEnabled} onChange={onChange} />} />
    </ListCard>
  );
}
