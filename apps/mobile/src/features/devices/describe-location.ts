import type { Device } from '@family-safety/contract/devices';
import type { Coordinates } from '@family-safety/contract/geometry';
import { isLocationCurrent, type AddressedLocation } from '@family-safety/contract/locations';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import type { DateFormatter } from '../../formatting/date-formatter';
import { startsAtMidnight } from '../history/day-boundary';
import { formatStartTime } from './format-start-time';

export interface LocationDescription {
  /** "Mai is at School" */
  headline: string;
  /** "Since 7:32 · Near Lotus Town" */
  detail: string;
}

export function hasCurrentLocation({ lastLocation, reportIntervalMin }: Device, now: Date): boolean {
  return lastLocation !== null && isLocationCurrent(new Date(lastLocation.recordedAt), reportIntervalMin, now);
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns the part of `address` after `placeName`, such as "Quảng Nam" for "Near Hội An, Quảng Nam", or "". */
function extractSurroundingArea(address: string, placeName: string): string {
  const [, surroundingArea = ''] = address.split(`${placeName}, `);
  return surroundingArea;
}

function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** A timeline is fetched shortly after each report. One that ends well before `lastLocation` says nothing about it. */
function isSegmentUpToDate({ endedAt }: TimelineSegment, { lastLocation, reportIntervalMin }: Device): boolean {
  return (
    lastLocation !== null && isLocationCurrent(new Date(endedAt), reportIntervalMin, new Date(lastLocation.recordedAt))
  );
}

/** "Since 7:32". Null unless `segment` is a stay of several reports, in the zone `zoneId` or, if undefined, in none. */
function describeStayStart(
  segment: TimelineSegment | undefined,
  zoneId: string | undefined,
  formatter: DateFormatter,
): string | null {
  if (segment?.kind !== 'stay' || segment.zone?.id !== zoneId || segment.startedAt === segment.endedAt) return null;
  return startsAtMidnight(segment, formatter) ? 'Since last night' : `Since ${formatter.formatTime(segment.startedAt)}`;
}

function describeVicinity({ address, placeName, ...coordinates }: AddressedLocation): string {
  if (address === null || placeName === null) return formatCoordinates(coordinates);
  return joinDetails(`Near ${placeName}`, extractSurroundingArea(address, placeName));
}

/** `formatter` has to be in the time zone of `device`. `lastSegment` is the newest one of today's timeline. */
export function describeLocation(
  device: Device,
  now: Date,
  formatter: DateFormatter,
  lastSegment?: TimelineSegment,
): LocationDescription {
  const { childName, lastLocation, currentZone } = device;
  if (!lastLocation)
    return { headline: `No location for ${childName} yet`, detail: 'Waiting for the watch to send one' };

  const { address, placeName, recordedAt } = lastLocation;
  const isCurrent = hasCurrentLocation(device, now);
  // The location of a watch that is not worn says nothing about the child.
  const subject = device.removedAt === null ? childName : `${childName}'s watch`;
  const verb = isCurrent ? 'is' : 'was';
  const segment = lastSegment && isSegmentUpToDate(lastSegment, device) ? lastSegment : undefined;
  const stayStart = describeStayStart(segment, currentZone?.id, formatter);

  if (currentZone) {
    const { name: zoneName, enteredAt } = currentZone;
    const entryTime = enteredAt ? `Since ${formatStartTime(enteredAt, now, formatter)}` : stayStart;
    return {
      headline: `${subject} ${verb} at ${zoneName}`,
      detail: joinDetails(entryTime, address ?? formatCoordinates(lastLocation)),
    };
  }
  if (isCurrent && segment?.kind === 'trip') {
    return { headline: `${subject} is on the move`, detail: describeVicinity(lastLocation) };
  }

  const locationTime = isCurrent && stayStart ? stayStart : `Located ${formatter.formatMoment(recordedAt, now)}`;
  if (address === null || placeName === null) {
    return {
      headline:
        device.removedAt === null
          ? `${childName}'s ${isCurrent ? 'current' : 'last'} location`
          : `${isCurrent ? 'Current' : 'Last'} location of ${subject}`,
      detail: joinDetails(locationTime, formatCoordinates(lastLocation)),
    };
  }
  return {
    headline: `${subject} ${verb} near ${placeName}`,
    detail: joinDetails(locationTime, extractSurroundingArea(address, placeName)),
  };
}
