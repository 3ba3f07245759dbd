/** A wall-clock time: `weekday` 0 is Sunday, and `timeOfDay` is `HH:mm`. */
export interface WeekTime {
  weekday: number;
  timeOfDay: string;
}

/** From `startTime` (inclusive) to `endTime` (exclusive) on each of `days`. Equal times span 24 hours. */
export interface WeeklyWindow {
  days: readonly number[];
  startTime: string;
  endTime: string;
}

/** A window that crosses midnight belongs to the day on which it starts. */
export function isWithinWeeklyWindow(
  { days, startTime, endTime }: WeeklyWindow,
  { weekday, timeOfDay }: WeekTime,
): boolean {
  const hasStartedToday = days.includes(weekday) && timeOfDay >= startTime;
  if (startTime < endTime) return hasStartedToday && timeOfDay < endTime;
  const previousWeekday = (weekday + 6) % 7;
  return hasStartedToday || (days.includes(previousWeekday) && timeOfDay < endTime);
}
