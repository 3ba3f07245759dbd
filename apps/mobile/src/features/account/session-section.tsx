import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { useAppSelector } from '../../store/hooks';
import { selectServerUrl } from '../../store/session.slice';
import { formatServerUrl } from '../auth/server-address';
import { SignOutSheet } from '../auth/sign-out-sheet';

export function SessionSection(): ReactNode {
  const serverUrl = useAppSelector(selectServerUrl);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <SectionHeader title="This app" />
      <ListCard>
        {serverUrl !== null && (
          <ListRow
            leading={<IconTile icon={Server} tone="neutral" />}
            title="Server"
            subtitle={formatServerUrl(serverUrl)}
          />
        )}
        <ListRow
          leading={<IconTile icon={Heart} tone="neutral" />}
          title="Credits"
          onPress={() => router.navigate('/settings/credits')}
        />
        <ListRow
          leading={<IconTile icon={LogOut} tone="danger" />}
          title="Sign out"
          titleColor="danger"
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </ListCard>
      {isConfirmingSignOut && (
        <SignOutSheet
          message="This phone stops getting locations and SOS alerts."
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}
