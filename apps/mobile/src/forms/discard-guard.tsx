import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../design/confirm-sheet';

interface DiscardGuardProps {
  formState: { isDirty: boolean; isSubmitting: boolean; isSubmitSuccessful: boolean };
}

/** Asks before the user leaves a screen whose form has unsaved changes, by any back button or by swiping. */
export function DiscardGuard({
  formState: { isDirty, isSubmitting, isSubmitSuccessful },
}: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered on this screen hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
