import type { Member } from '@family-safety/contract/family';
import type { SosAlert } from '@family-safety/contract/sos';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { useGetFamilyQuery } from '../family/family.api';

export interface SosResponse {
  member: Member;
  hasResponded: boolean;
  text: string;
}

/** The current members who are on it, then the other members who have only opened the SOS. */
export function useSosResponses({ payload: { respondedBy, openedBy } }: SosAlert): SosResponse[] {
  const members = useGetFamilyQuery().data?.members ?? [];
  const currentUserId = useAppSelector(selectUserId);
  const responders = members.filter(({ userId }) => respondedBy.includes(userId));
  const openers = members.filter(
    ({ userId }) => openedBy.includes(userId) && !respondedBy.includes(userId) && userId !== currentUserId,
  );
  return [
    ...responders.map((member) => ({
      member,
      hasResponded: true,
      text: member.userId === currentUserId ? "You're on it" : `${member.displayName} is on it`,
    })),
    ...openers.map((member) => ({ member, hasResponded: false, text: `${member.displayName} has seen this` })),
  ];
}
