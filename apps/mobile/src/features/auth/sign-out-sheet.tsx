import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../design/confirm-sheet';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/session.slice';
import { useRevokeSessionMutation } from './auth.api';

/** `message` names the consequence of signing out. */
export function SignOutSheet({ message, onCancel }: { message: string; onCancel: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const [revokeSession, { isLoading }] = useRevokeSessionMutation();

  async function signOut(): Promise<void> {
    // The result is ignored: the phone deletes its token and cache even if the server is unreachable.
    await revokeSession();
    dispatch(signedOut());
  }

  return (
    <ConfirmSheet
      title="Sign out?"
      message={message}
      confirmLabel="Sign out of this phone"
      cancelLabel="Stay signed in"
      isBusy={isLoading}
      onConfirm={() => void signOut()}
      onCancel={onCancel}
    />
  );
}
