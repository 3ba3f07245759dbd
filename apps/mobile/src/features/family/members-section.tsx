import type { Family, Member } from '@family-safety/contract/family';
import type { ReactNode } from 'react';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { MemberAvatar } from './member-avatar';

function describeRole(member: Member, family: Family): string {
  if (member.userId === family.adminUserId) return 'Owner and admin';
  return member.role === 'admin' ? 'Admin' : 'Member';
}

export function MembersSection({ family }: { family: Family }): ReactNode {
  const currentUserId = useAppSelector(selectUserId);
  const memberCount = family.members.length;
  return (
    <>
      <SectionHeader title={family.name} detail={memberCount === 1 ? 'Just you' : `${memberCount} people`} />
      <ListCard>
        {family.members.map((member) => (
          <ListRow
            key={member.userId}
            leading={<MemberAvatar userId={member.userId} displayName={member.displayName} />}
            title={member.userId === currentUserId ? `${member.displayName} (you)` : member.displayName}
            subtitle={describeRole(member, family)}
          />
        ))}
      </ListCard>
    </>
  );
}
