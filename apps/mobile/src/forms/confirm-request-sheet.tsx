import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../design/confirm-sheet';
import { describeError } from '../errors/describe-error';

interface ConfirmRequestSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** If it rejects, the sheet stays open and shows the error. */
  sendRequest: () => Promise<unknown>;
  onClose: () => void;
  /** The default is `onClose`. */
  onSuccess?: () => void;
}

/** A `ConfirmSheet` that sends a request, and shows its progress and failure. */
export function ConfirmRequestSheet({
  sendRequest,
  onClose,
  onSuccess = onClose,
  ...texts
}: ConfirmRequestSheetProps): ReactNode {
  const [status, setStatus] = useState<{ isBusy: boolean; errorMessage?: string }>({ isBusy: false });

  function startRequest(): void {
    setStatus({ isBusy: true });
    sendRequest().then(onSuccess, (error: unknown) => setStatus({ isBusy: false, errorMessage: describeError(error) }));
  }

  return <ConfirmSheet {...texts} {...status} onConfirm={startRequest} onCancel={onClose} />;
}
