import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../design/confirm-sheet';
import { describeError } from '../../errors/describe-error';
import { useUpdateProfileMutation } from './account.api';

interface RemovePhoneAliasSheetProps {
  /** Called after the server has removed the alias. */
  onRemove: () => void;
  onCancel: () => void;
}

export function RemovePhoneAliasSheet({ onRemove, onCancel }: RemovePhoneAliasSheetProps): ReactNode {
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();

  async function removeAlias(): Promise<void> {
    const result = await updateProfile({ phone: null });
    if (!result.error) onRemove();
  }

  return (
    <ConfirmSheet
      title="Remove this number?"
      message="You'll sign in with your e-mail address only."
      confirmLabel="Remove"
      isBusy={isLoading}
      errorMessage={error && describeError(error)}
      onConfirm={() => void removeAlias()}
      onCancel={onCancel}
    />
  );
}
