import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Divider } from '../../design/divider';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import type { DeviceProps } from '../devices/device-route';
import { ToggleRow } from './toggle-row';
import { ZoneDaysField } from './zone-days-field';
import { ZoneDeadlineField } from './zone-deadline-field';
import type { ZoneControlProps } from './zone-form';
import { ZoneHoursField } from './zone-hours-field';

/** Which alerts the zone raises, and when. */
export function ZoneAlertFields({ device, control }: DeviceProps & ZoneControlProps): ReactNode {
  return (
    <View>
      <AlertToggleRow control={control} name="alertEnter" label={`Tell me when ${device.childName} arrives`} />
      <Divider />
      <AlertToggleRow control={control} name="alertExit" label={`Tell me when ${device.childName} leaves`} />
      <Divider />
      <ZoneDeadlineField device={device} control={control} />
      <Divider />
      <ZoneDaysField control={control} />
      <Divider />
      <ZoneHoursField control={control} />
      <TimeZoneNote device={device} />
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
