import { useState, type ReactNode } from 'react';
import { FootnoteLink } from '../../design/footnote-link';
import { ConfirmRequestSheet } from '../../forms/confirm-request-sheet';
import { useDeleteAccount } from './use-delete-account';

/** Account deletion for a user without a family, who cannot open Settings. */
export function DeleteAccountLink(): ReactNode {
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <FootnoteLink
        text="If you no longer need it"
        actionLabel="Delete account"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          title="Delete your account?"
          message="Your name, e-mail address, phone number and any messages you sent are erased. This can't be undone."
          confirmLabel="Delete for good"
          sendRequest={() => deleteAccount({})}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
