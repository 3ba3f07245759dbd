import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from './banner';
import { Button } from './button';
import { ModalSheet } from './modal-sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the last attempt failed. */
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action. It is open while it is mounted. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  const footer = (
    <>
      {errorMessage !== undefined && <Banner tone="danger" icon={CircleAlert} message={errorMessage} />}
      <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} isDisabled={isBusy} onPress={onCancel} />
    </>
  );
  return (
    <ModalSheet title={title} onClose={onCancel} footer={footer}>
      <Text color="textMuted">{message}</Text>
    </ModalSheet>
  );
}
