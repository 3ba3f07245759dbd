import type { User } from '@family-safety/contract/account';
import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { useEmailFormatter } from '../../formatting/use-email-formatter';
import { MemberAvatar } from '../family/member-avatar';

export function ProfileSection({ user }: { user: User }): ReactNode {
  const formatEmail = useEmailFormatter();
  return (
    <ListCard>
      <ListRow
        leading={<MemberAvatar userId={user.id} displayName={user.displayName} />}
        title={user.displayName}
        subtitle={formatEmail(user.authId)}
        onPress={() => router.navigate('/settings/profile')}
      />
      <ListRow
        leading={<IconTile icon={Smartphone} tone="primary" />}
        title="Phone number"
        subtitle={user.phone === null ? 'Add one to sign in with it' : formatPhoneNumber(user.phone)}
        onPress={() => router.navigate('/settings/phone')}
      />
    </ListCard>
  );
}
