import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Server from 'lucide-react-native/icons/server';
import { useEffect, type ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../design/button';
import { FormIntro } from '../../design/form-intro';
import { playErrorHaptic } from '../../design/haptics';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { getErrorCode } from '../../errors/api-error';
import { DiscardGuard } from '../../forms/discard-guard';
import { FormTextField } from '../../forms/form-text-field';
import { useValidatedForm } from '../../forms/use-validated-form';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectServerUrl, serverUrlChanged } from '../../store/session.slice';
import { selectInvitationServerUrl } from '../family/invitation.slice';
import { useCheckServerMutation } from './auth.api';
import { NoNetworkBanner } from './no-network-banner';
import { usePendingChallenge } from './pending-challenge';
import { createServerUrlSchema, formatServerUrl } from './server-address';

function describeCheckError(error: unknown): string {
  return getErrorCode(error) === 'unreachable'
    ? "We can't reach this server. Check the address and your connection."
    : "This isn't a Family Safety Tracker server. Check the address.";
}

export function ServerAddressScreen(): ReactNode {
  const { isCleartextAllowed } = usePlatformServices();
  const dispatch = useAppDispatch();
  const currentServerUrl = useAppSelector(selectServerUrl);
  const invitationServerUrl = useAppSelector(selectInvitationServerUrl);
  const isFromLink = invitationServerUrl !== undefined && invitationServerUrl !== currentServerUrl;
  const { setChallenge } = usePendingChallenge();
  const [checkServer] = useCheckServerMutation();
  const { control, formState, setError, reset, submit } = useValidatedForm({
    schema: v.object({ serverUrl: createServerUrlSchema(isCleartextAllowed) }),
    defaultValues: { serverUrl: formatServerUrl(currentServerUrl ?? '') },
    onSubmit: selectServer,
  });

  // A link can also arrive while this screen is open.
  useEffect(() => {
    if (isFromLink) reset({ serverUrl: formatServerUrl(invitationServerUrl) });
  }, [isFromLink, invitationServerUrl, reset]);

  async function selectServer({ serverUrl }: { serverUrl: string }): Promise<void> {
    const { error } = await checkServer(serverUrl);
    if (error) {
      playErrorHaptic();
      setError('serverUrl', { message: describeCheckError(error) });
      return;
    }
    setChallenge(null);
    dispatch(serverUrlChanged(serverUrl));
    router.dismissTo('/sign-in');
  }

  return (
    <ScrollScreen
      header={<StackHeader title="Server" />}
      footer={<Button label="Connect" isBusy={formState.isSubmitting} onPress={submit} />}
    >
      <NoNetworkBanner />
      <FormIntro icon={Server} title="Your family's server">
        It keeps your account and your children&apos;s locations.
      </FormIntro>
      <FormTextField
        control={control}
        name="serverUrl"
        label="Server address"
        placeholder="family.example.org"
        hint={
          isFromLink
            ? 'Connect only if you trust whoever sent the link.'
            : "It's in your invitation, or ask whoever set it up."
        }
        icon={Globe}
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!isFromLink}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <DiscardGuard formState={formState} />
    </ScrollScreen>
  );
}
