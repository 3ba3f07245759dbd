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

/** The quiet parts of `weekday`, in order and without overlap, including the end of a block from the day before. */
export function listQuietSpans(quietBlocks: QuietBlockInput[], weekday: number): QuietSpan[] {
  const boundaries = [...new Set(['00:00', ...quietBlocks.flatMap(({ start, end }) => [start, end])])].sort();
  return boundaries.flatMap((timeOfDay, index) =>
    isQuietWeekTime(quietBlocks, { weekday, timeOfDay })
      ? { startMin: convertToMinutes(timeOfDay), endMin: convertToMinutes(boundaries[index + 1] ?? '24:00') }
      : [],
  );
}
