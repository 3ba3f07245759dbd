import { createIdentifierSchema, SIGN_IN_CODE_LIFETIME_MS } from '@family-safety/contract/auth';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import * as v from 'valibot';
import { Button } from '../../design/button';
import { ErrorBanner } from '../../errors/error-banner';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { FormTextField } from '../../forms/form-text-field';
import { useValidatedForm } from '../../forms/use-validated-form';
import { usePendingChallenge, type PendingChallenge } from './pending-challenge';
import { useSendCode } from './use-send-code';

const FIELD_LABEL = 'E-mail or phone number';

function isChallengeReusable(challenge: PendingChallenge | null, identifier: string, nowMs: number): boolean {
  return challenge?.identifier === identifier && nowMs < challenge.sentAtMs + SIGN_IN_CODE_LIFETIME_MS;
}

export function IdentifierForm(): ReactNode {
  const { regionCode } = useLocaleSettings();
  // Enlarged text would truncate the placeholder, so the field then shows its label instead.
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  const { challenge } = usePendingChallenge();
  const { sendCode } = useSendCode();
  const { control, formState, submit, submitError } = useValidatedForm({
    schema: v.object({ identifier: createIdentifierSchema(regionCode) }),
    defaultValues: { identifier: '' },
    errorFields: { mail_unavailable: 'identifier' },
    async onSubmit({ identifier }) {
      // The server limits the codes per hour, so returning to the code screen does not request another.
      if (!isChallengeReusable(challenge, identifier, Date.now())) await sendCode(identifier);
      router.navigate('/sign-in/code');
    },
  });

  return (
    <>
      <ErrorBanner error={submitError} />
      <FormTextField
        control={control}
        name="identifier"
        label={FIELD_LABEL}
        isLabelHidden={!isTextEnlarged}
        placeholder={isTextEnlarged ? undefined : FIELD_LABEL}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button label="Send code" isBusy={formState.isSubmitting} onPress={submit} />
    </>
  );
}
