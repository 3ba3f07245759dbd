import { useCreateChallengeMutation } from './auth.api';
import { usePendingChallenge } from './pending-challenge';

interface SendCodeResult {
  /** Requests a code for `identifier` and replaces the pending challenge. Rejects with an `ApiError`. */
  sendCode: (identifier: string) => Promise<void>;
  isSending: boolean;
  sendError: unknown;
}

export function useSendCode(): SendCodeResult {
  const { setChallenge } = usePendingChallenge();
  const [createChallenge, { isLoading, error }] = useCreateChallengeMutation();

  async function sendCode(identifier: string): Promise<void> {
    const { challengeId } = await createChallenge({ identifier }).unwrap();
    setChallenge({ challengeId, identifier, sentAtMs: Date.now() });
  }

  return { sendCode, isSending: isLoading, sendError: error };
}
