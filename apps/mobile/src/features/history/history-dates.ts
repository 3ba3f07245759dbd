import { HISTORY_RETENTION_MS } from '@family-safety/contract/locations';
import { DAY_MS } from '@family-safety/contract/time';
import { addCalendarDays } from '../../formatting/date-formatter';

const DAY_COUNT = HISTORY_RETENTION_MS / DAY_MS;

/** The dates whose history is retained, oldest first. The last one is `today`. */
export function listHistoryDates(today: string): string[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => addCalendarDays(today, index + 1 - DAY_COUNT));
}
