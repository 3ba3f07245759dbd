import type { ReactNode } from 'react';
import { Avatar } from '../../design/avatar';
import { useGetFamilyQuery } from './family.api';

interface MemberAvatarProps {
  userId: string;
  displayName: string;
  size?: number;
}

/** A member has the same color on every screen: that of the member's index in the family. */
export function MemberAvatar({ userId, displayName, size = 40 }: MemberAvatarProps): ReactNode {
  const { data: family } = useGetFamilyQuery();
  const memberIndex = family?.members.findIndex((member) => member.userId === userId) ?? 0;
  return <Avatar name={displayName} colorIndex={memberIndex} size={size} />;
}
