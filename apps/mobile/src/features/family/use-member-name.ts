import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { useGetFamilyQuery } from '../family/family.api';

export interface MemberName {
  displayName: string;
  isCurrentUser: boolean;
}

/** Returns a function that names a user. One who has left the family is "A family member". */
export function useMemberName(): (userId: string) => MemberName {
  const { data: family } = useGetFamilyQuery();
  const currentUserId = useAppSelector(selectUserId);
  return (userId) => ({
    displayName: family?.members.find((member) => member.userId === userId)?.displayName ?? 'A family member',
    isCurrentUser: userId === currentUserId,
  });
}
