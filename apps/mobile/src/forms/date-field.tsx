import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { SelectField } from '../design/select-field';
import { useDateFormatter } from '../formatting/use-date-formatter';
import type { DateTimePickerProps } from '../platform/date-time-picker';
import { usePlatformServices } from '../platform/platform-services';

const FULL_DATE_OPTIONS: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'long', year: 'numeric' };

interface DateFieldProps<Values extends FieldValues, Output> extends Pick<DateTimePickerProps, 'minDate' | 'maxDate'> {
  control: Control<Values, unknown, Output>;
  /** The field's value is `YYYY-MM-DD`, or "" until a date is chosen. */
  name: FieldPathByValue<Values, string>;
  label: string;
  /** The date at which the picker opens while the field is empty. */
  initialPickerDate: string;
}

/** Shows the date of a react-hook-form field, and opens the platform's date picker. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  initialPickerDate,
  ...dateLimits
}: DateFieldProps<Values, Output>): ReactNode {
  const { DateTimePicker } = usePlatformServices();
  const { formatCalendarDate } = useDateFormatter();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date: string = field.value;
  const isEmpty = date === '';

  function confirmDate(newDate: string): void {
    setIsPickerOpen(false);
    field.onChange(newDate);
  }

  return (
    <>
      <SelectField
        label={label}
        icon={Calendar}
        text={isEmpty ? 'Not set' : formatCalendarDate(date, FULL_DATE_OPTIONS)}
        isEmpty={isEmpty}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          initialValue={isEmpty ? initialPickerDate : date}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
          {...dateLimits}
        />
      )}
    </>
  );
}
