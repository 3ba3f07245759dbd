import { QuietBlockInputSchema, type QuietBlock, type QuietBlockInput } from '@family-safety/contract/quiet-hours';
import { ALL_WEEKDAYS, MINUTE_MS } from '@family-safety/contract/time';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { Field } from '../../design/field';
import { StatusLine } from '../../design/status-line';
import { spacing } from '../../design/tokens';
import { formatDuration } from '../../formatting/durations';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { MONDAY_TO_FRIDAY } from '../../formatting/weekdays';
import { TimeButton } from '../../forms/time-button';
import { useValidatedForm } from '../../forms/use-validated-form';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { ItemEditorGuard, type ItemEditorProps } from '../watch-settings/item-editor-guard';
import { ItemEditorLayout } from '../watch-settings/item-editor-layout';
import { DaysField, EnabledField } from '../watch-settings/schedule-fields';
import { useSaveItem } from '../watch-settings/use-save-item';
import type { ItemKey } from '../watch-settings/watch-settings.api';
import { DayBar } from './day-bar';
import { QuietHoursNote } from './quiet-hours-note';
import { calculateDurationMin, listQuietSpans, type QuietSpan } from './quiet-spans';

const NEW_BLOCK: QuietBlockInput = { start: '08:00', end: '15:00', days: MONDAY_TO_FRIDAY, enabled: true };

/** Repeats the hours daily, so that both parts of a block across midnight fall on the same day. */
function listPreviewSpans(start: string, end: string): QuietSpan[] {
  return listQuietSpans([{ start, end, days: [...ALL_WEEKDAYS], enabled: start !== end }], 0);
}

function describeQuietDuration(start: string, end: string): string {
  const duration = formatDuration(calculateDurationMin(start, end) * MINUTE_MS);
  return end < start ? `Quiet for ${duration}, into the next day` : `Quiet for ${duration}`;
}

export function QuietBlockEditorScreen({ device }: DeviceSummaryProps): ReactNode {
  return (
    <ItemEditorGuard
      device={device}
      title="Quiet time"
      selectItems={({ quietBlocks }) => quietBlocks}
      editor={QuietBlockEditor}
    />
  );
}

function QuietBlockEditor({ device, item: block }: ItemEditorProps<QuietBlock>): ReactNode {
  const itemKey: ItemKey = { deviceId: device.id, listName: 'quietBlocks', itemId: block?.id };
  const { start, end, days, enabled } = block ?? NEW_BLOCK;
  const form = useValidatedForm({
    schema: QuietBlockInputSchema,
    defaultValues: { start, end, days, enabled },
    onSubmit: useSaveItem(itemKey),
  });
  const { control } = form;
  // The error for equal times belongs to `end`, so a change of `start` has to validate that field too.
  const { field: startField } = useController({ control, name: 'start', rules: { deps: 'end' } });
  const { field: endField, fieldState: endState } = useController({ control, name: 'end' });
  const { field: daysField, fieldState: daysState } = useController({ control, name: 'days' });
  const { field: enabledField } = useController({ control, name: 'enabled' });

  return (
    <ItemEditorLayout
      itemKey={itemKey}
      noun="quiet time"
      form={form}
      deletionMessage="The watch will no longer go quiet at this time. To pause it instead, switch it off."
    >
      <Card>
        <Field error={endState.error?.message}>
          <View style={styles.times}>
            <TimeButton variant="tile" label="From" timeOfDay={startField.value} onChange={startField.onChange} />
            <TimeButton variant="tile" label="Until" timeOfDay={endField.value} onChange={endField.onChange} />
          </View>
        </Field>
        <DayBar spans={listPreviewSpans(startField.value, endField.value)} />
        <StatusLine icon={Moon} tone="sleep" text={describeQuietDuration(startField.value, endField.value)} />
        <TimeZoneNote device={device} />
        <DaysField days={daysField.value} error={daysState.error?.message} onChange={daysField.onChange} />
      </Card>
      {block && <EnabledField isEnabled={enabledField.value ?? enabled} onChange={enabledField.onChange} />}
      <QuietHoursNote device={device} />
    </ItemEditorLayout>
  );
}

const styles = StyleSheet.create({ times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small } });
