import type { Family } from '@family-safety/contract/family';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { useHasPermission } from '../family/use-has-permission';

export function DepartureSection({ family }: { family: Family }): ReactNode {
  const canDeleteFamily = useHasPermission('delete_family');
  return (
    <>
      <SectionHeader title="Leave or delete" />
      <ListCard>
        {family.members.length > 1 && (
          <ListRow
            leading={<IconTile icon={DoorOpen} tone="danger" />}
            title="Leave family"
            onPress={() => router.navigate('/settings/leave-family')}
          />
        )}
        {canDeleteFamily && (
          <ListRow
            leading={<IconTile icon={Trash} tone="danger" />}
            title="Delete family"
            onPress={() => router.navigate('/settings/delete-family')}
          />
        )}
        <ListRow
          leading={<IconTile icon={UserRoundX} tone="danger" />}
          title="Delete account"
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </ListCard>
    </>
  );
}
