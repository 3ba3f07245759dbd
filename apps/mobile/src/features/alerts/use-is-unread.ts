import type { Alert } from '@family-safety/contract/alerts';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';

/** Whether the signed-in member has yet to read `alert`. */
export function useIsUnread(alert: Alert): boolean {
  const userId = useAppSelector(selectUserId);
  return userId !== null && !alert.readBy.includes(userId);
}
