import { SIGN_IN_CODE_LENGTH } from '@family-safety/contract/auth';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../design/button';
import { FootnoteLink } from '../../design/footnote-link';
import { useAppSelector } from '../../store/hooks';
import { selectServerUrl } from '../../store/session.slice';
import { selectInviteCode } from '../family/invitation.slice';
import { IdentifierForm } from './identifier-form';
import { PendingSignOutBanner } from './pending-sign-out-banner';
import { formatServerUrl } from './server-address';
import { WelcomeLayout } from './welcome-layout';

const CODE_MESSAGE = `We'll e-mail you a ${SIGN_IN_CODE_LENGTH}-digit code.`;

function openServerAddress(): void {
  router.navigate('/sign-in/server');
}

export function SignInScreen(): ReactNode {
  const serverUrl = useAppSelector(selectServerUrl);
  const isInvited = useAppSelector((state) => selectInviteCode(state, serverUrl)) !== undefined;
  if (serverUrl === null) {
    return (
      <WelcomeLayout message="First, connect to your family's server.">
        <Button label="Enter server address" onPress={openServerAddress} />
      </WelcomeLayout>
    );
  }
  return (
    <WelcomeLayout message={isInvited ? `Sign in to join your family.\n${CODE_MESSAGE}` : CODE_MESSAGE}>
      <PendingSignOutBanner />
      <IdentifierForm />
      <FootnoteLink text={`Server: ${formatServerUrl(serverUrl)}`} actionLabel="Change" onPress={openServerAddress} />
    </WelcomeLayout>
  );
}
