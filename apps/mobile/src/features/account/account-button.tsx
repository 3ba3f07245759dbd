import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../../design/divider';
import { IconButton } from '../../design/icon-button';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { ModalSheet } from '../../design/modal-sheet';
import { useEmailFormatter } from '../../formatting/use-email-formatter';
import { ConfirmRequestSheet } from '../../forms/confirm-request-sheet';
import { SignOutSheet } from '../auth/sign-out-sheet';
import { useGetProfileQuery } from './account.api';
import { useDeleteAccount } from './use-delete-account';

/** Offers sign-out and account deletion to a user without a family, who cannot open Settings. */
export function AccountButton(): ReactNode {
  const { data: user } = useGetProfileQuery();
  const formatEmail = useEmailFormatter();
  const deleteAccount = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState<'actions' | 'sign_out' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton label="Your account" icon={UserRound} onPress={() => setOpenSheet('actions')} />
      {openSheet === 'actions' && (
        <ModalSheet title="Your account" onClose={closeSheet}>
          <View>
            <ListRow
              leading={<IconTile icon={LogOut} tone="primary" />}
              title="Sign out"
              subtitle={user && formatEmail(user.authId)}
              onPress={() => setOpenSheet('sign_out')}
            />
            <Divider />
            <ListRow
              leading={<IconTile icon={UserRoundX} tone="danger" />}
              title="Delete account"
              onPress={() => setOpenSheet('deletion')}
            />
          </View>
        </ModalSheet>
      )}
      {openSheet === 'sign_out' && (
        <SignOutSheet message="You'll need a new code to sign in again." onCancel={closeSheet} />
      )}
      {openSheet === 'deletion' && (
        <ConfirmRequestSheet
          title="Delete your account?"
          message="Your name, e-mail address, phone number and any messages you sent are erased. This can't be undone."
          confirmLabel="Delete for good"
          sendRequest={() => deleteAccount({})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
