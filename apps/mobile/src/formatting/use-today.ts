import { useDateFormatter } from './use-date-formatter';
import { useNow } from './use-now';

/** The current date (`YYYY-MM-DD`) in `timeZone`. */
export function useToday(timeZone: string): string {
  return useDateFormatter(timeZone).getCalendarDate(useNow());
}
