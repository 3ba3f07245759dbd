import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import type { SegmentOfKind, TimelineSegment } from '@family-safety/contract/timeline';
import type { DateFormatter } from '../../formatting/date-formatter';
import { formatDistance } from '../../formatting/distances';
import { formatDuration } from '../../formatting/durations';
import { formatCoordinates } from '../devices/describe-location';
import { endsAtMidnight, startsAtMidnight } from './day-boundary';
import { isCoarse } from './segment-geometry';

const MAX_WALKING_SPEED_M_PER_S = 1.8;

export interface SegmentDescription {
  /** "School" or "Walked 640 m" */
  title: string;
  /** "8 h 33 min" or "1 h 4 min · Tamarind Avenue" */
  detail: string;
  /** "7:32 – 16:05" or "until 7:20" */
  period: string;
}

interface DescriptionOptions {
  /** In the watch's time zone. */
  formatter: DateFormatter;
  /** True if the segment ends with the watch's current location. */
  isOngoing: boolean;
}

function calculateDurationMs({ startedAt, endedAt }: TimelineSegment): number {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

export function isAtWalkingSpeed(trip: SegmentOfKind<'trip'>): boolean {
  return trip.distanceM <= (MAX_WALKING_SPEED_M_PER_S * calculateDurationMs(trip)) / SECOND_MS;
}

function describeDuration(segment: TimelineSegment): string {
  const durationMs = calculateDurationMs(segment);
  return durationMs < MINUTE_MS ? 'Briefly' : formatDuration(durationMs);
}

function formatTimeRange({ startedAt, endedAt }: TimelineSegment, { formatTime }: DateFormatter): string {
  const startTime = formatTime(startedAt);
  const endTime = formatTime(endedAt);
  return startTime === endTime ? startTime : `${startTime} – ${endTime}`;
}

function describeStayPeriod(stay: SegmentOfKind<'stay'>, { formatter, isOngoing }: DescriptionOptions): string {
  if (startsAtMidnight(stay, formatter)) {
    if (isOngoing) return 'until now';
    return endsAtMidnight(stay, formatter) ? 'all day' : `until ${formatter.formatTime(stay.endedAt)}`;
  }
  const startTime = formatter.formatTime(stay.startedAt);
  if (isOngoing) return `since ${startTime}`;
  return endsAtMidnight(stay, formatter) ? `from ${startTime}` : formatTimeRange(stay, formatter);
}

/** The stay's name, followed by the wider areas that contain it. */
export function listStayNames(stay: SegmentOfKind<'stay'>): [name: string, ...areaNames: string[]] {
  if (stay.zone) return [stay.zone.name];
  const [name = formatCoordinates(stay), ...areaNames] = stay.address?.split(', ') ?? [];
  return isCoarse(stay) ? [name, 'Approximate area'] : [name, ...areaNames];
}

function describeStay(stay: SegmentOfKind<'stay'>, options: DescriptionOptions): SegmentDescription {
  const [name, ...areaNames] = listStayNames(stay);
  const isOvernight = startsAtMidnight(stay, options.formatter) && !endsAtMidnight(stay, options.formatter);
  return {
    title: name,
    detail: [isOvernight ? 'Overnight' : describeDuration(stay), ...areaNames].join(' · '),
    period: describeStayPeriod(stay, options),
  };
}

export function describeSegment(segment: TimelineSegment, options: DescriptionOptions): SegmentDescription {
  if (segment.kind === 'stay') return describeStay(segment, options);
  const times = { detail: describeDuration(segment), period: formatTimeRange(segment, options.formatter) };
  if (segment.kind === 'gap') return { title: 'No signal from the watch', ...times };
  const verb = isAtWalkingSpeed(segment) ? 'Walked' : 'Travelled';
  return { title: `${verb} ${formatDistance(segment.distanceM)}`, ...times };
}
