import { Redirect, router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { Card } from '../../design/card';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ScrollScreen } from '../../design/screen';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectServerUrl } from '../../store/session.slice';
import { selectInvitationServerUrl } from '../family/invitation.slice';
import { NoNetworkBanner } from './no-network-banner';
import { formatServerUrl } from './server-address';
import { useConnectServer } from './use-connect-server';

/** Asks before the app sends any request to the server that a link names. */
export function ConfirmServerScreen(): ReactNode {
  const serverUrl = useAppSelector(selectInvitationServerUrl);
  if (serverUrl === undefined) return <Redirect href="/sign-in" />;
  // A link to another server resets the error.
  return <ServerConfirmation key={serverUrl} serverUrl={serverUrl} />;
}

function ServerConfirmation({ serverUrl }: { serverUrl: string }): ReactNode {
  const { connectServer, isConnecting } = useConnectServer();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  return (
    // The buttons are not in `footer`, so that Connect is never on screen before the end of a long address.
    <ScrollScreen header={<StackHeader title="Your invitation" />}>
      <NoNetworkBanner />
      <EmptyState
        illustration={<IconIllustration icon={Server} tone="primary" />}
        title="Use this server?"
        message="It will keep your account and your children's locations. Connect only if you trust whoever sent the link."
      >
        <ServerCard serverUrl={serverUrl} />
        {errorMessage !== null && <Banner tone="danger" icon={CircleAlert} message={errorMessage} />}
        <Button
          label="Connect"
          isBusy={isConnecting}
          onPress={() => void connectServer(serverUrl).then(setErrorMessage)}
        />
        <Button variant="secondary" label="Cancel" onPress={() => router.dismissTo('/sign-in')} />
      </EmptyState>
    </ScrollScreen>
  );
}

/** The address wraps, because truncation could hide the domain of a host that starts with a familiar name. */
function ServerCard({ serverUrl }: { serverUrl: string }): ReactNode {
  const currentServerUrl = useAppSelector(selectServerUrl);
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong" isCentered>
        {formatServerUrl(serverUrl)}
      </Text>
      {currentServerUrl !== null && currentServerUrl !== serverUrl && (
        <Text variant="label" color="warning" isCentered>
          Replaces {formatServerUrl(currentServerUrl)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.tiny, marginBottom: spacing.small } });
