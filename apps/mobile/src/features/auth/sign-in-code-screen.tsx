import {
  isEmailIdentifier,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SignInCodeSchema,
} from '@family-safety/contract/auth';
import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import { MINUTE_MS } from '@family-safety/contract/time';
import { Redirect, router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../design/button';
import { FootnoteLink } from '../../design/footnote-link';
import { FormIntro } from '../../design/form-intro';
import { playSuccessHaptic } from '../../design/haptics';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { Text } from '../../design/text';
import { getErrorCode } from '../../errors/api-error';
import { ErrorBanner } from '../../errors/error-banner';
import { useEmailFormatter } from '../../formatting/use-email-formatter';
import { useValidatedForm } from '../../forms/use-validated-form';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectServerUrl, signedIn } from '../../store/session.slice';
import { useCreateSessionMutation } from './auth.api';
import { CodeField } from './code-field';
import { NoNetworkBanner } from './no-network-banner';
import { usePendingChallenge, type PendingChallenge } from './pending-challenge';
import { ResendCodeButton } from './resend-code-button';

const CodeFormSchema = v.object({ code: SignInCodeSchema });

export function SignInCodeScreen(): ReactNode {
  const { challenge } = usePendingChallenge();
  if (!challenge) return <Redirect href="/sign-in" />;
  // A new `challengeId` resets the digits, the errors and the cooldown.
  return <CodeForm key={challenge.challengeId} challenge={challenge} />;
}

function CodeForm({ challenge }: { challenge: PendingChallenge }): ReactNode {
  const { phoneName } = usePlatformServices();
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(selectServerUrl);
  const [createSession] = useCreateSessionMutation();
  const { control, formState, setValue, clearErrors, submit, submitError } = useValidatedForm({
    schema: CodeFormSchema,
    defaultValues: { code: '' },
    errorFields: { sign_in_code_incorrect: 'code', sign_in_code_expired: 'code', sign_in_attempts_exhausted: 'code' },
    onSubmit: signIn,
  });
  const enteredCode = useWatch({ control, name: 'code' });

  async function signIn({ code }: { code: string }): Promise<void> {
    try {
      const { token, user } = await createSession({ challengeId: challenge.challengeId, code, phoneName }).unwrap();
      playSuccessHaptic();
      dispatch(signedIn({ serverUrl, credentials: { token, userId: user.id } }));
    } catch (error) {
      if (getErrorCode(error) === 'sign_in_code_incorrect') setValue('code', '');
      throw error;
    }
  }

  function changeCode(code: string): void {
    if (code === enteredCode) return;
    clearErrors();
    setValue('code', code);
    if (code.length === SIGN_IN_CODE_LENGTH) submit();
  }

  return (
    <ScrollScreen
      header={<StackHeader title="Your code" />}
      footer={<Button label="Sign in" isBusy={formState.isSubmitting} onPress={submit} />}
    >
      <NoNetworkBanner />
      <FormIntro icon={MailOpen} title="Check your inbox">
        <DeliveryNote identifier={challenge.identifier} />
      </FormIntro>
      <CodeField code={enteredCode} error={formState.errors.code?.message} onChange={changeCode} />
      <ErrorBanner error={submitError} />
      <ResendCodeButton challenge={challenge} />
      {!isEmailIdentifier(challenge.identifier) && (
        <FootnoteLink text="If you're new" actionLabel="Use your e-mail address" onPress={() => router.back()} />
      )}
    </ScrollScreen>
  );
}

function DeliveryNote({ identifier }: { identifier: string }): ReactNode {
  const formatEmail = useEmailFormatter();
  if (isEmailIdentifier(identifier)) {
    return (
      <>
        Your code works for {SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS}&nbsp;minutes. We sent it to{' '}
        <Text variant="bodyStrong">{formatEmail(identifier)}</Text>
      </>
    );
  }
  return (
    <>
      If <Text variant="bodyStrong">{formatPhoneNumber(identifier)}</Text> belongs to an account, we sent a code to that
      account&apos;s e-mail address, not by text.
    </>
  );
}
