import { addMilliseconds, DAY_MS } from '@family-safety/contract/time';
import { MAX_ARRIVAL_PAUSE_DAYS } from '@family-safety/contract/zones';
import { AppError } from '../../app-error';

export function requireValidPause(arrivalPausedUntil: string | null, now: Date): void {
  // The extra day covers a time zone whose date is ahead of UTC.
  const limit = addMilliseconds(now, (MAX_ARRIVAL_PAUSE_DAYS + 1) * DAY_MS);
  if (arrivalPausedUntil !== null && new Date(arrivalPausedUntil) > limit) {
    throw new AppError(
      'invalid_input',
      `Invalid arrivalPausedUntil: expected a date within ${MAX_ARRIVAL_PAUSE_DAYS} days, received ${arrivalPausedUntil}`,
    );
  }
}
