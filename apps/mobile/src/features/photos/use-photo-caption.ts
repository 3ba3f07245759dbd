import type { Photo } from '@family-safety/contract/photos';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';

interface PhotoCaption {
  /** "Today at 10:24" */
  time: string;
  /** "10:24" today, and otherwise "10 Jan". */
  shortTime: string;
  /** "Requested by Grandma" */
  requester: string;
}

export function usePhotoCaption({ createdAt, requestedBy, requesterName }: Photo, timeZone: string): PhotoCaption {
  const { getCalendarDate, formatCalendarDate, formatRelativeDay, formatTime } = useDateFormatter(timeZone);
  const isOwnRequest = useAppSelector(selectUserId) === requestedBy;
  const now = useNow();
  const date = getCalendarDate(createdAt);
  const today = getCalendarDate(now);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const shortDate = formatCalendarDate(date, {
    day: 'numeric',
    month: 'short',
    ...(!isThisYear && { year: 'numeric' }),
  });
  return {
    time: `${isThisYear ? formatRelativeDay(date, now) : shortDate} at ${formatTime(createdAt)}`,
    shortTime: date === today ? formatTime(createdAt) : shortDate,
    requester: `Requested by ${isOwnRequest ? 'you' : (requesterName ?? 'a former member')}`,
  };
}
