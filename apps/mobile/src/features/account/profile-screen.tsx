import type { User } from '@family-safety/contract/account';
import { NameSchema } from '@family-safety/contract/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { Button } from '../../design/button';
import { Field } from '../../design/field';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useEmailFormatter } from '../../formatting/use-email-formatter';
import { DiscardGuard } from '../../forms/discard-guard';
import { FormTextField } from '../../forms/form-text-field';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useValidatedForm } from '../../forms/use-validated-form';
import { MemberAvatar } from '../family/member-avatar';
import { useUpdateProfileMutation } from './account.api';
import { DISPLAY_NAME_INPUT_PROPS } from './display-name-input-props';
import { ProfileLoader } from './profile-loader';

const ProfileFormSchema = v.object({ displayName: NameSchema });

const header = <StackHeader title="Your profile" />;

export function ProfileScreen(): ReactNode {
  return <ProfileLoader header={header}>{(user) => <ProfileForm user={user} />}</ProfileLoader>;
}

function ProfileForm({ user }: { user: User }): ReactNode {
  const formatEmail = useEmailFormatter();
  const closeScreen = useCloseScreen();
  const [updateProfile] = useUpdateProfileMutation();
  const { control, formState, submit, submitError } = useValidatedForm({
    schema: ProfileFormSchema,
    defaultValues: { displayName: user.displayName },
    async onSubmit(update) {
      await updateProfile(update).unwrap();
      closeScreen();
    },
  });

  return (
    <ScrollScreen header={header} footer={<Button label="Save" isBusy={formState.isSubmitting} onPress={submit} />}>
      <StaleDataBanner />
      <View style={styles.avatar}>
        <MemberAvatar userId={user.id} displayName={user.displayName} size={88} />
      </View>
      <ErrorBanner error={submitError} />
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="displayName"
          {...DISPLAY_NAME_INPUT_PROPS}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <Field label="E-mail" hint="Your sign-in codes go to this address.">
          <Text variant="bodyStrong">{formatEmail(user.authId)}</Text>
        </Field>
      </View>
      <DiscardGuard formState={formState} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingVertical: spacing.large },
  fields: { gap: spacing.xxlarge },
});
