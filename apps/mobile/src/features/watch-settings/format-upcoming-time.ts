import { addCalendarDays, type DateFormatter } from '../../formatting/date-formatter';

/** For an `instant` within 7 days: "6:30" (today), "6:30 tomorrow", "6:30 on Friday" or "6:30 next Tuesday". */
export function formatUpcomingTime(instant: Date, now: Date, formatter: DateFormatter): string {
  const time = formatter.formatTime(instant);
  const date = formatter.getCalendarDate(instant);
  const today = formatter.getCalendarDate(now);
  if (date === today) return time;
  if (date === addCalendarDays(today, 1)) return `${time} tomorrow`;
  const weekday = formatter.formatCalendarDate(date, { weekday: 'long' });
  return date === addCalendarDays(today, 7) ? `${time} next ${weekday}` : `${time} on ${weekday}`;
}
