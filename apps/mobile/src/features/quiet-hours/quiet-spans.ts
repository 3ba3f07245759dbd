import { isQuietWeekTime, type QuietBlockInput } from '@family-safety/contract/quiet-hours';

export const MINUTES_PER_DAY = 24 * 60;

/** Wall-clock minutes after midnight, from `startMin` (inclusive) to `endMin` (exclusive). */
export interface QuietSpan {
  startMin: number;
  endMin: number;
}

export function convertToMinutes(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** The quiet parts of `weekday` in order, including the end of a block from the day before. Adjoining blocks merge. */
export function listQuietSpans(quietBlocks: QuietBlockInput[], weekday: number): QuietSpan[] {
  const boundaries = [...new Set(['00:00', ...quietBlocks.flatMap(({ start, end }) => [start, end])])].sort();
  const spans: QuietSpan[] = [];
  for (const [index, timeOfDay] of boundaries.entries()) {
    if (!isQuietWeekTime(quietBlocks, { weekday, timeOfDay })) continue;
    const startMin = convertToMinutes(timeOfDay);
    const endMin = convertToMinutes(boundaries[index + 1] ?? '24:00');
    const previousSpan = spans.at(-1);
    if (previousSpan?.endMin === startMin) previousSpan.endMin = endMin;
    else spans.push({ startMin, endMin });
  }
  return spans;
}

/** In wall-clock minutes. An `end` before `start` is on the next day. */
export function calculateDurationMin(start: string, end: string): number {
  return (convertToMinutes(end) - convertToMinutes(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
