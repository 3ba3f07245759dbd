import { INVITE_CODE_LENGTH } from '@family-safety/contract/family';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { FormTextField } from '../../forms/form-text-field';
import { DISPLAY_NAME_INPUT_PROPS } from '../account/display-name-input-props';
import type { FamilySetupForm } from './use-family-setup-form';

export function FamilySetupFields({ form, isJoining }: { form: FamilySetupForm; isJoining: boolean }): ReactNode {
  const { control, setFocus, submit } = form;
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="displayName"
        {...DISPLAY_NAME_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(isJoining ? 'inviteCode' : 'familyName')}
      />
      {isJoining && (
        <FormTextField
          control={control}
          name="inviteCode"
          label="Invite code"
          placeholder={`${INVITE_CODE_LENGTH} characters`}
          hint="It's in your invitation, or ask your family's admin."
          autoComplete="off"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
      {!isJoining && (
        <FormTextField
          control={control}
          name="familyName"
          label="Family name"
          placeholder="Our home"
          hint="You'll be the admin, and can invite others."
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.large, paddingTop: spacing.tiny } });
