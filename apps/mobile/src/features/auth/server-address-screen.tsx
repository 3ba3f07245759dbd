import Globe from 'lucide-react-native/icons/globe';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../design/button';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { DiscardGuard } from '../../forms/discard-guard';
import { FormTextField } from '../../forms/form-text-field';
import { useValidatedForm } from '../../forms/use-validated-form';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppSelector } from '../../store/hooks';
import { selectServerUrl } from '../../store/session.slice';
import { NoNetworkBanner } from './no-network-banner';
import { createServerUrlSchema, formatServerUrl } from './server-address';
import { useConnectServer } from './use-connect-server';

export function ServerAddressScreen(): ReactNode {
  const { isCleartextAllowed } = usePlatformServices();
  const currentServerUrl = useAppSelector(selectServerUrl);
  const { connectServer } = useConnectServer();
  const { control, formState, setError, submit } = useValidatedForm({
    schema: v.object({ serverUrl: createServerUrlSchema(isCleartextAllowed) }),
    defaultValues: { serverUrl: formatServerUrl(currentServerUrl ?? '') },
    onSubmit: selectServer,
  });

  async function selectServer({ serverUrl }: { serverUrl: string }): Promise<void> {
    const errorMessage = await connectServer(serverUrl);
    if (errorMessage !== null) setError('serverUrl', { message: errorMessage });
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
        hint="It's in your invitation, or ask whoever set it up."
        icon={Globe}
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <DiscardGuard formState={formState} />
    </ScrollScreen>
  );
}
