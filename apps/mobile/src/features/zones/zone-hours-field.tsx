import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../design/field';
import { StatusLine } from '../../design/status-line';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { TimeButton } from '../../forms/time-button';
import { ToggleRow } from './toggle-row';
import type { ZoneControlProps } from './zone-form';

const DEFAULT_START_TIME = '07:00';
const DEFAULT_END_TIME = '18:00';

export function ZoneHoursField({ control }: ZoneControlProps): ReactNode {
  // The error for equal times belongs to `endTime`, so a change of `startTime` has to validate that field too.
  const { field: startField } = useController({ control, name: 'startTime', rules: { deps: 'endTime' } });
  const { field: endField, fieldState: endState } = useController({ control, name: 'endTime' });
  const startTime = startField.value;
  const endTime = endField.value;
  const hasHours = startTime !== null && endTime !== null;

  function toggleHours(isOn: boolean): void {
    startField.onChange(isOn ? DEFAULT_START_TIME : null);
    endField.onChange(isOn ? DEFAULT_END_TIME : null);
  }

  return (
    <>
      <ToggleRow label="Only during set hours" isOn={hasHours} onChange={toggleHours} />
      {hasHours && (
        <View style={styles.hours}>
          <Field error={endState.error?.message}>
            <View style={styles.times}>
              <Text color="textMuted">From</Text>
              <TimeButton label="Start time" timeOfDay={startTime} onChange={startField.onChange} />
              <Text color="textMuted">until</Text>
              <TimeButton label="End time" timeOfDay={endTime} onChange={endField.onChange} />
            </View>
            {endTime < startTime && (
              <StatusLine icon={Moon} tone="sleep" text="Starts on each chosen day, ends the next day." />
            )}
          </Field>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hours: { paddingBottom: spacing.small },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
});
