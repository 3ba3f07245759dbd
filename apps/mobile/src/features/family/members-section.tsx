import type { Family } from '@family-safety/contract/family';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Chip } from '../../design/chip';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { describeRole } from './describe-role';
import { useListMembersQuery } from './family.api';
import { MemberAvatar } from './member-avatar';
import type { MemberProps } from './member-loader';
import { useHasPermission } from './use-has-permission';

export function MembersSection({ family }: { family: Family }): ReactNode {
  const canInvite = useHasPermission('manage_members');
  const canRename = useHasPermission('rename_family');
  const memberCount = family.members.length;
  return (
    <>
      <SectionHeader title={family.name} detail={memberCount === 1 ? 'Just you' : `${memberCount} people`} />
      <ListCard>
        {family.members.map((member) => (
          <MemberRow key={member.userId} family={family} member={member} />
        ))}
        {canInvite && (
          <ListRow
            leading={<IconTile icon={UserPlus} tone="primary" />}
            title="Invite someone"
            subtitle="Share your invite code"
            onPress={() => router.navigate('/settings/invite')}
          />
        )}
        {canRename && (
          <ListRow
            leading={<IconTile icon={Pencil} tone="primary" />}
            title="Rename family"
            onPress={() => router.navigate('/settings/family-name')}
          />
        )}
      </ListCard>
    </>
  );
}

function MemberRow({ family, member }: MemberProps): ReactNode {
  const isCurrentUser = useAppSelector(selectUserId) === member.userId;
  const details = useListMembersQuery().data?.find(({ userId }) => userId === member.userId);
  // The Notifications row shows the live status of the user's own phone.
  const hasAlertWarning = !isCurrentUser && details?.canReceiveAlerts === false;
  const title = isCurrentUser ? `${member.displayName} (you)` : member.displayName;
  const roleName = describeRole(member, family).name;
  return (
    <ListRow
      leading={<MemberAvatar userId={member.userId} displayName={member.displayName} />}
      title={title}
      subtitle={roleName}
      label={hasAlertWarning ? `${title}, ${roleName}, alerts off` : undefined}
      annotation={hasAlertWarning && <Chip icon={BellOff} tone="warning" text="Alerts off" />}
      onPress={() => router.navigate(`/settings/members/${member.userId}`)}
    />
  );
}
