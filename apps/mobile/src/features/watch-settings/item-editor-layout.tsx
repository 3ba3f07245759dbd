import Trash from 'lucide-react-native/icons/trash';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '../../design/button';
import { StackHeader } from '../../design/headers';
import { IconButton } from '../../design/icon-button';
import { ScrollScreen } from '../../design/screen';
import { ErrorBanner } from '../../errors/error-banner';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { ConfirmRequestSheet } from '../../forms/confirm-request-sheet';
import { DiscardGuard } from '../../forms/discard-guard';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useDeleteSettingsItemMutation, type ItemKey } from './watch-settings.api';

interface ItemEditorLayoutProps {
  itemKey: ItemKey;
  /** Completes the title and the button labels, as in "New alarm" and "Save alarm". */
  noun: string;
  form: ComponentProps<typeof DiscardGuard> & { submit: () => void; submitError: unknown };
  /** Names the consequence of deleting the item. */
  deletionMessage: string;
  children: ReactNode;
}

/** The header, Save button and deletion of the editor of a contact, an alarm or a quiet block. */
export function ItemEditorLayout({
  itemKey: { itemId, ...listKey },
  noun,
  form: { formState, submit, submitError },
  deletionMessage,
  children,
}: ItemEditorLayoutProps): ReactNode {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [deleteSettingsItem] = useDeleteSettingsItemMutation();
  const closeScreen = useCloseScreen();
  const isNew = itemId === undefined;
  return (
    <ScrollScreen
      header={
        <StackHeader
          title={isNew ? `New ${noun}` : `Edit ${noun}`}
          action={
            !isNew && <IconButton label={`Delete ${noun}`} icon={Trash} onPress={() => setIsConfirmingDeletion(true)} />
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={submitError} />
          <Button label={`Save ${noun}`} isBusy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <StaleDataBanner />
      {children}
      {/* A deletion also discards any edit, so it leaves the screen without a second confirmation. */}
      {!isNew && isConfirmingDeletion ? (
        <ConfirmRequestSheet
          title={`Delete this ${noun}?`}
          message={deletionMessage}
          confirmLabel="Delete"
          sendRequest={() => deleteSettingsItem({ ...listKey, itemId }).unwrap()}
          onSuccess={closeScreen}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      ) : (
        <DiscardGuard formState={formState} />
      )}
    </ScrollScreen>
  );
}
