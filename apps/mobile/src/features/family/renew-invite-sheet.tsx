import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../design/confirm-sheet';
import { describeError } from '../../errors/describe-error';
import { useRenewInviteCodeMutation } from './family.api';

export function RenewInviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [renewInviteCode, { isLoading, error }] = useRenewInviteCodeMutation();

  async function confirmRenewal(): Promise<void> {
    const result = await renewInviteCode();
    if (!result.error) onClose();
  }

  return (
    <ConfirmSheet
      title="Renew the invite code?"
      message="The current code stops working straight away. Everyone who has already joined stays in your family."
      confirmLabel="Renew code"
      isBusy={isLoading}
      errorMessage={error && describeError(error)}
      onConfirm={() => void confirmRenewal()}
      onCancel={onClose}
    />
  );
}
