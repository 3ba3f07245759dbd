import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { SelectField } from '../../design/select-field';
import { TimeZonePicker } from './time-zone-picker';
import { describeTimeZone } from './time-zones';

/** Edits the `timeZone` of the surrounding `FormProvider`. */
export function TimeZoneField(): ReactNode {
  const { field, fieldState } = useController<{ timeZone: string }>({ name: 'timeZone' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectTimeZone(timeZone: string): void {
    setIsPickerOpen(false);
    field.onChange(timeZone);
  }

  return (
    <>
      <SelectField
        label="Time zone"
        icon={Globe}
        text={describeTimeZone(field.value)}
        hint="Alarms, quiet hours and safe zones follow it."
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimeZonePicker
          selectedTimeZone={field.value}
          onSelect={selectTimeZone}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
