import { router, useNavigation } from 'expo-router';
import { playErrorHaptic } from '../../design/haptics';
import { getErrorCode } from '../../errors/api-error';
import { useAppDispatch } from '../../store/hooks';
import { serverUrlChanged } from '../../store/session.slice';
import { useCheckServerMutation } from './auth.api';
import { usePendingChallenge } from './pending-challenge';

interface ConnectServerResult {
  /** Selects `serverUrl` and returns to sign-in. Resolves to an error message if the server fails its check. */
  connectServer: (serverUrl: string) => Promise<string | null>;
  isConnecting: boolean;
}

function describeCheckError(error: unknown): string {
  return getErrorCode(error) === 'unreachable'
    ? "We can't reach this server. Check the address and your connection."
    : "This isn't a Family Safety Tracker server. Check the address.";
}

export function useConnectServer(): ConnectServerResult {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { setChallenge } = usePendingChallenge();
  const [checkServer, { isLoading }] = useCheckServerMutation();

  async function connectServer(serverUrl: string): Promise<string | null> {
    const { error } = await checkServer(serverUrl);
    // Leaving the screen during the check cancels the change.
    if (!navigation.isFocused()) return null;
    if (error) {
      playErrorHaptic();
      return describeCheckError(error);
    }
    setChallenge(null);
    dispatch(serverUrlChanged(serverUrl));
    router.dismissTo('/sign-in');
    return null;
  }

  return { connectServer, isConnecting: isLoading };
}
