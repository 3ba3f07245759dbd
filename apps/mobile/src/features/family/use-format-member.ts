import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { useGetFamilyQuery } from './family.api';

/** Returns a function that names a user inside a sentence: "you", "Grandma" or, once they have left, "a former member". */
export function useFormatMember(): (userId: string | null) => string {
  const { data: family } = useGetFamilyQuery();
  const currentUserId = useAppSelector(selectUserId);
  return (userId) => {
    if (userId === currentUserId) return 'you';
    return family?.members.find((member) => member.userId === userId)?.displayName ?? 'a former member';
  };
}
