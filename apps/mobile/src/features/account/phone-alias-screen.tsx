import type { User } from '@family-safety/contract/account';
import { createPhoneNumberSchema, formatPhoneNumber } from '@family-safety/contract/phone-number';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../design/button';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { Text } from '../../design/text';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useEmailFormatter } from '../../formatting/use-email-formatter';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { ConfirmRequestSheet } from '../../forms/confirm-request-sheet';
import { DiscardGuard } from '../../forms/discard-guard';
import { FormTextField } from '../../forms/form-text-field';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useUpdateProfileMutation } from './account.api';
import { ProfileLoader } from './profile-loader';

const header = <StackHeader title="Phone number" />;

export function PhoneAliasScreen(): ReactNode {
  return <ProfileLoader header={header}>{(user) => <PhoneAliasForm user={user} />}</ProfileLoader>;
}

function PhoneAliasForm({ user }: { user: User }): ReactNode {
  const formatEmail = useEmailFormatter();
  const { regionCode } = useLocaleSettings();
  const closeScreen = useCloseScreen();
  const [updateProfile] = useUpdateProfileMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, formState, submit, submitError } = useValidatedForm({
    schema: v.object({ phone: createPhoneNumberSchema(regionCode) }),
    defaultValues: { phone: user.phone === null ? '' : formatPhoneNumber(user.phone) },
    errorFields: { phone_in_use: 'phone' },
    async onSubmit(update) {
      await updateProfile(update).unwrap();
      closeScreen();
    },
  });

  return (
    <ScrollScreen header={header} footer={<Button label="Save" isBusy={formState.isSubmitting} onPress={submit} />}>
      <StaleDataBanner />
      <FormIntro icon={Smartphone} title="Sign in by number">
        Type your number instead of your e-mail when you sign in. The code still goes to{' '}
        <Text variant="bodyStrong">{formatEmail(user.authId)}</Text>
      </FormIntro>
      <ErrorBanner error={submitError} />
      <FormTextField
        control={control}
        name="phone"
        label="Your number"
        hint="Add the country code for a number from abroad."
        icon={Phone}
        inputMode="tel"
        autoComplete="tel"
        autoFocus={user.phone === null}
        onSubmitEditing={submit}
      />
      {user.phone !== null && (
        <Button variant="danger" label="Remove number" onPress={() => setIsConfirmingRemoval(true)} />
      )}
      {/* A removal also discards any edit, so it leaves the screen without a second confirmation. */}
      {isConfirmingRemoval ? (
        <ConfirmRequestSheet
          title="Remove this number?"
          message="You'll sign in with your e-mail address only."
          confirmLabel="Remove"
          sendRequest={() => updateProfile({ phone: null }).unwrap()}
          onSuccess={closeScreen}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      ) : (
        <DiscardGuard formState={formState} />
      )}
    </ScrollScreen>
  );
}
