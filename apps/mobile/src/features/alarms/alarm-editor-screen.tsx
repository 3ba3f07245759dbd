import {
  AlarmFieldsSchema,
  findNextAlarm,
  type Alarm,
  type AlarmInput,
  type AlarmSchedule,
} from '@family-safety/contract/alarms';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../design/card';
import { StatusLine } from '../../design/status-line';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { MONDAY_TO_FRIDAY } from '../../formatting/weekdays';
import { FormTextField } from '../../forms/form-text-field';
import { TimeButton } from '../../forms/time-button';
import { useValidatedForm } from '../../forms/use-validated-form';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { formatUpcomingTime } from '../watch-settings/format-upcoming-time';
import { ItemEditorGuard, type ItemEditorProps } from '../watch-settings/item-editor-guard';
import { ItemEditorLayout } from '../watch-settings/item-editor-layout';
import { DaysField, EnabledField } from '../watch-settings/schedule-fields';
import { useSaveItem } from '../watch-settings/use-save-item';
import type { ItemKey } from '../watch-settings/watch-settings.api';

const NEW_ALARM: AlarmInput = { time: '07:00', days: MONDAY_TO_FRIDAY, label: '', enabled: true };

export function AlarmEditorScreen({ device }: DeviceSummaryProps): ReactNode {
  return <ItemEditorGuard device={device} title="Alarm" selectItems={({ alarms }) => alarms} editor={AlarmEditor} />;
}

function AlarmEditor({ device, item: alarm }: ItemEditorProps<Alarm>): ReactNode {
  const itemKey: ItemKey = { deviceId: device.id, listName: 'alarms', itemId: alarm?.id };
  const { time, days, label, enabled } = alarm ?? NEW_ALARM;
  const form = useValidatedForm({
    schema: AlarmFieldsSchema,
    defaultValues: { time, days, label, enabled },
    onSubmit: useSaveItem(itemKey),
  });
  const { control } = form;
  const { field: timeField } = useController({ control, name: 'time' });
  const { field: daysField, fieldState: daysState } = useController({ control, name: 'days' });
  const { field: enabledField } = useController({ control, name: 'enabled' });

  return (
    <ItemEditorLayout
      itemKey={itemKey}
      noun="alarm"
      form={form}
      deletionMessage={`It will no longer ring on ${device.childName}'s watch. To pause it instead, switch it off.`}
    >
      <Card>
        <TimeButton variant="tile" label="Alarm time" timeOfDay={timeField.value} onChange={timeField.onChange} />
        <NextRingLine
          alarm={{ time: timeField.value, days: daysField.value, enabled: enabledField.value }}
          timeZone={device.timeZone}
        />
        <TimeZoneNote device={device} />
        <DaysField days={daysField.value} error={daysState.error?.message} onChange={daysField.onChange} />
      </Card>
      <FormTextField
        control={control}
        name="label"
        label="Label (optional)"
        placeholder="Such as Wake up"
        hint={getCapabilities(device).hasAlarmLabels ? undefined : "Only for this app: the watch can't show labels."}
        returnKeyType="done"
      />
      {alarm && <EnabledField isEnabled={enabledField.value} onChange={enabledField.onChange} />}
    </ItemEditorLayout>
  );
}

function NextRingLine({ alarm, timeZone }: { alarm: AlarmSchedule; timeZone: string }): ReactNode {
  const formatter = useDateFormatter(timeZone);
  const now = useNow();
  const occurrence = findNextAlarm({ alarms: [alarm], timeZone }, now);
  if (!occurrence) return <StatusLine icon={AlarmClockOff} tone="neutral" text="This alarm won't ring" />;
  const isToday = formatter.getCalendarDate(occurrence.ringsAt) === formatter.getCalendarDate(now);
  const text = `${isToday ? 'Rings today' : 'Next rings'} at ${formatUpcomingTime(occurrence.ringsAt, now, formatter)}`;
  return <StatusLine icon={AlarmClock} tone="primary" text={text} />;
}
