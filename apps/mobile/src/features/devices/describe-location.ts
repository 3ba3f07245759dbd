import type { Device } from '@family-safety/contract/devices';
import type { Coordinates } from '@family-safety/contract/geometry';
import { isLocationCurrent } from '@family-safety/contract/locations';
import type { DateFormatter } from '../../formatting/date-formatter';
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

/** `formatter` has to be in the time zone of `device`. */
export function describeLocation(device: Device, now: Date, formatter: DateFormatter): LocationDescription {
  const { childName, lastLocation, currentZone } = device;
  if (!lastLocation)
    return { headline: `No location for ${childName} yet`, detail: 'Waiting for the watch to send one' };

  const { address, placeName, recordedAt } = lastLocation;
  const isCurrent = hasCurrentLocation(device, now);
  const verb = isCurrent ? 'is' : 'was';

  if (currentZone) {
    const { name: zoneName, enteredAt } = currentZone;
    const entryTime = enteredAt && `Since ${formatStartTime(enteredAt, now, formatter)}`;
    return {
      headline: `${childName} ${verb} at ${zoneName}`,
      detail: joinDetails(entryTime, address ?? formatCoordinates(lastLocation)),
    };
  }

  const locationTime = `Located ${formatter.formatMoment(recordedAt, now)}`;
  if (address === null || placeName === null) {
    return {
      headline: `${childName}'s ${isCurrent ? 'current' : 'last'} location`,
      detail: joinDetails(locationTime, formatCoordinates(lastLocation)),
    };
  }
  return {
    headline: `${childName} ${verb} near ${placeName}`,
    detail: joinDetails(locationTime, extractSurroundingArea(address, placeName)),
  };
}
