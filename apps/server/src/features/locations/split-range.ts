import { addMilliseconds, HOUR_MS } from '@family-safety/contract/time';
import type { TimeRange } from '../../local-time';

/** The first hour begins at `start`, and the last can extend beyond `end`. */
export function listHourStarts({ start, end }: TimeRange): Date[] {
  const hourStarts: Date[] = [];
  for (let hourStart = start; hourStart < end; hourStart = addMilliseconds(hourStart, HOUR_MS))
    hourStarts.push(hourStart);
  return hourStarts;
}

/** Splits at a whole UTC hour, which is also a boundary of the timeline's sample intervals. A short range stays whole. */
export function bisectRange({ start, end }: TimeRange): TimeRange[] {
  const middleHour = Math.round((start.getTime() + end.getTime()) / 2 / HOUR_MS);
  const middle = new Date(middleHour * HOUR_MS);
  if (middle <= start || middle >= end) return [{ start, end }];
  return [
    { start, end: middle },
    { start: middle, end },
  ];
}

/** Queries both halves of `range` at once, because one PostgreSQL connection uses only one core. */
export async function queryRangeHalves<Row>(
  range: TimeRange,
  listRows: (half: TimeRange) => Promise<Row[]>,
): Promise<Row[]> {
  return (await Promise.all(bisectRange(range).map(listRows))).flat();
}
