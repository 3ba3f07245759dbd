import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../design/field';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { WeekdayPicker } from '../../design/weekday-picker';
import type { ZoneControlProps } from './zone-form';

export function ZoneDaysField({ control }: ZoneControlProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'days' });
  return (
    <View style={styles.field}>
      <Field error={fieldState.error?.message}>
        <Text variant="bodyStrong">On these days</Text>
        <WeekdayPicker selectedDays={field.value} onChange={field.onChange} />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: spacing.large, paddingBottom: spacing.medium } });
