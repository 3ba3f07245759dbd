import { calculateHaversineDistanceM } from '@family-safety/contract/geometry';
import type { SegmentOfKind, TimelineSegment } from '@family-safety/contract/timeline';
import { addCalendarDays, type DateFormatter } from '../../formatting/date-formatter';
import { formatKilometers } from '../../formatting/distances';

const SAME_PLACE_DISTANCE_M = 100;

/** "Mai's day so far", "Mai's Monday", or "Mai's 28 December" once the weekday would be ambiguous. */
export function formatDayTitle(
  childName: string,
  { date, today }: { date: string; today: string },
  { formatCalendarDate }: DateFormatter,
): string {
  if (date === today) return `${childName}'s day so far`;
  const isWithinWeek = date > addCalendarDays(today, -7);
  const dayName = formatCalendarDate(date, isWithinWeek ? { weekday: 'long' } : { day: 'numeric', month: 'long' });
  return `${childName}'s ${dayName}`;
}

function isSamePlace(first: SegmentOfKind<'stay'>, second: SegmentOfKind<'stay'>): boolean {
  if (first.zone && second.zone) return first.zone.id === second.zone.id;
  return calculateHaversineDistanceM(first, second) <= SAME_PLACE_DISTANCE_M;
}

/** "3 places · 0.6 km". A place that was visited twice counts once, and a gap adds no distance. */
export function summarizeDay(segments: TimelineSegment[]): string {
  const stays = segments.filter((segment) => segment.kind === 'stay');
  const placeCount = stays.filter((stay) => stays.find((other) => isSamePlace(stay, other)) === stay).length;
  const distanceM = segments.reduce((sumM, segment) => sumM + (segment.kind === 'trip' ? segment.distanceM : 0), 0);

  const parts: string[] = [];
  if (placeCount > 0) parts.push(placeCount === 1 ? '1 place' : `${placeCount} places`);
  if (distanceM > 0) parts.push(formatKilometers(distanceM));
  return parts.join(' · ');
}
