import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Divider } from '../../design/divider';
import { Field } from '../../design/field';
import { WeekdayPicker } from '../../design/weekday-picker';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import type { DeviceProps } from '../devices/device-route';
import { ToggleRow } from './toggle-row';
import { ZoneDeadlineField } from './zone-deadline-field';
import type { ZoneControlProps } from './zone-form';
import { ZoneHoursField } from './zone-hours-field';

/** Which alerts the zone raises, and when. */
export function ZoneAlertFields({ device, control }: DeviceProps & ZoneControlProps): ReactNode {
  const { field: daysField, fieldState: daysState } = useController({ control, name: 'days' });
  return (
    <View>
      <AlertToggleRow control={control} name="alertEnter" label={`Tell me when ${device.childName} arrives`} />
      <Divider />
      <AlertToggleRow control={control} name="alertExit" label={`Tell me when ${device.childName} leaves`} />
      <Divider />
      <ZoneDeadlineField device={device} control={control} />
      <Divider />
      <ZoneHoursField control={control} />
      <Field error={daysState.error?.message}>
        <WeekdayPicker selectedDays={daysField.value} onChange={daysField.onChange} />
        <TimeZoneNote device={device} />
      </Field>
    </View>
  );
}

interface AlertToggleRowProps extends ZoneControlProps {
  name: 'alertEnter' | 'alertExit';
  label: string;
}

function AlertToggleRow({ control, name, label }: AlertToggleRowProps): ReactNode {
  const { field } = useController({ control, name });
  return <ToggleRow label={label} isOn={field.value} onChange={field.onChange} />;
}
