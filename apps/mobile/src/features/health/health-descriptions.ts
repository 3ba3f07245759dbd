import { MINUTE_MS } from '@family-safety/contract/time';
import { formatDuration } from '../../formatting/durations';
import type { DayTotals } from './health-week';

export function formatMinutes(minuteCount: number): string {
  return formatDuration(minuteCount * MINUTE_MS);
}

/** Counts only the days whose steps are known. */
export function describeGoalDays(week: DayTotals[], stepGoal: number): string {
  const stepCounts = week.flatMap((day) => day.steps ?? []);
  const reachedDayCount = stepCounts.filter((steps) => steps >= stepGoal).length;
  const dayCountText = stepCounts.length === 1 ? '1 day' : `${stepCounts.length} days`;
  const qualifier = stepCounts.length < week.length ? ' with data' : '';
  return `Goal reached on ${reachedDayCount} of ${dayCountText}${qualifier}`;
}
