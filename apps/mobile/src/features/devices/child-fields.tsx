import type { DeviceInput } from '@family-safety/contract/devices';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { addCalendarDays } from '../../formatting/date-formatter';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { DateField } from '../../forms/date-field';
import { FormTextField } from '../../forms/form-text-field';
import { PhotoField, type PhotoFieldProps } from './photo-field';

const TYPICAL_AGE_DAYS = 8 * 365;

/** Edits `photo`, and the `childName` and `birthDate` of the surrounding `FormProvider`. */
export function ChildFields(photoFieldProps: PhotoFieldProps): ReactNode {
  const { control } = useFormContext<Pick<DeviceInput, 'childName' | 'birthDate'>>();
  const today = useDateFormatter().getCalendarDate(useNow());
  return (
    <>
      <PhotoField {...photoFieldProps} />
      <FormTextField
        control={control}
        name="childName"
        label="Name"
        icon={User}
        placeholder="First name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        control={control}
        name="birthDate"
        label="Birth date"
        initialPickerDate={addCalendarDays(today, -TYPICAL_AGE_DAYS)}
        maxDate={today}
      />
    </>
  );
}
