import { MINUTE_MS } from '@family-safety/contract/time';
import { formatDuration } from '../../formatting/durations';
import type { ActivityField, DayTotals } from './health-week';

export function formatMinutes(minuteCount: number): string {
  return formatDuration(minuteCount * MINUTE_MS);
}

/** Short enough for a bar's column: "840", "7.2k" or "12k". It rounds down, so that 5,990 does not read as "6k". */
export function abbreviateSteps(steps: number, formatNumber: (value: number) => string): string {
  if (steps < 1000) return formatNumber(steps);
  const thousands = steps < 10_000 ? Math.floor(steps / 100) / 10 : Math.floor(steps / 1000);
  return `${formatNumber(thousands)}k`;
}

/**
 * "5 of 6 days", or null if no day counts yet. A day counts if its total is known, and `today` only once it has
 * reached `target`.
 */
export function describeTargetDays(
  week: DayTotals[],
  { field, target }: { field: ActivityField; target: number },
  today: string,
): string | null {
  const outcomes = week.flatMap(({ date, [field]: total }) =>
    total === null || (date === today && total < target) ? [] : total >= target,
  );
  if (outcomes.length === 0) return null;
  return `${outcomes.filter(Boolean).length} of ${outcomes.length} ${outcomes.length === 1 ? 'day' : 'days'}`;
}
