import type { ContactInput } from '@family-safety/contract/contacts';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { ValueButton } from '../../design/value-button';
import { FormTextField } from '../../forms/form-text-field';

const SUGGESTED_RELATIONS = [
  'Mum',
  'Dad',
  'Grandma',
  'Grandpa',
  'Sister',
  'Brother',
  'Aunt',
  'Uncle',
  'Carer',
  'Teacher',
  'Friend',
];

/** Free text, with common relations as one-tap suggestions. */
export function RelationField({ control }: { control: Control<ContactInput> }): ReactNode {
  const { field } = useController({ control, name: 'relation' });
  return (
    <View style={styles.field}>
      <FormTextField control={control} name="relation" label="Relation (optional)" returnKeyType="done" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.suggestions}
      >
        {SUGGESTED_RELATIONS.map((relation) => (
          <ValueButton key={relation} label="Suggestion" text={relation} onPress={() => field.onChange(relation)} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
  // The negative margin lets the suggestions scroll to the edges of the screen.
  scrollView: { marginHorizontal: -spacing.large },
  suggestions: { gap: spacing.small, paddingHorizontal: spacing.large },
});
