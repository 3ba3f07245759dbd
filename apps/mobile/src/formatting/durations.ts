import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import type { Instant } from './date-formatter';

/** "just now", "18 min ago", "3 h ago" or "2 days ago". Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAge(instant: Instant, now: Date): string {
  const ageMs = now.getTime() - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}

/** Minutes and seconds, such as "1:42". A negative `durationMs` gives "0:00". */
export function formatTimer(durationMs: number): string {
  const secondCount = Math.max(0, Math.round(durationMs / SECOND_MS));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Rounded to minutes: "48 min", "2 h" or "9 h 24 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
