import type { Device } from '@family-safety/contract/devices';
import { isLocationCurrent, type LocationPoint } from '@family-safety/contract/locations';
import type { SosAlert } from '@family-safety/contract/sos';
import type { DateFormatter } from '../../formatting/date-formatter';
import { formatAge } from '../../formatting/durations';
import { formatCoordinates } from '../devices/describe-location';
import { findChildName } from '../devices/find-child-name';
import { describeAccuracy } from '../locations/describe-accuracy';

/** During an SOS, a location ages as fast as that of a watch that reports every minute. */
const SOS_REPORT_INTERVAL_MIN = 1;

/** `device` is undefined while the list of watches has not loaded, which must not hide an SOS. */
export interface Sos {
  alert: SosAlert;
  device: Device | undefined;
  childName: string;
}

export interface SosLocationDescription {
  location: LocationPoint;
  /** The address, or else the coordinates. */
  title: string;
  /** "GPS · within 20 m · just now" */
  detail: string;
  /** "18 min ago" */
  ageText: string;
  /** True if the location predates the press, or is no longer current. */
  isOutdated: boolean;
}

export function buildSos(alert: SosAlert, devices: Device[] | undefined): Sos {
  const device = devices?.find(({ id }) => id === alert.deviceId);
  return { alert, device, childName: findChildName(devices, alert.deviceId) };
}

/** "Pressed at 16:42 · just now", or "Pressed 3 times, last at 16:45 · just now" */
export function describePress({ payload }: SosAlert, now: Date, { formatMoment }: DateFormatter): string {
  const { pressCount, pressedAt } = payload;
  const subject = pressCount > 1 ? `Pressed ${pressCount} times, last` : 'Pressed';
  return `${subject} ${formatMoment(pressedAt, now)} · ${formatAge(pressedAt, now)}`;
}

function isSamePoint(first: LocationPoint, second: LocationPoint | null): boolean {
  return first.recordedAt === second?.recordedAt && first.lat === second.lat && first.lng === second.lng;
}

export function getPressLocation({ location, isAccuracyAssumed }: SosAlert['payload']): LocationPoint | null {
  return location && isAccuracyAssumed ? { ...location, isAccuracyAssumed } : location;
}

/** Describes the newer of the alert's location and the watch's last one. Null if neither exists. */
export function describeSosLocation({ alert: { payload }, device }: Sos, now: Date): SosLocationDescription | null {
  const lastLocation = device?.lastLocation ?? null;
  const isLastLocationNewer =
    lastLocation && (!payload.location || lastLocation.recordedAt > payload.location.recordedAt);
  const location = isLastLocationNewer ? lastLocation : getPressLocation(payload);
  if (!location) return null;

  const address = isSamePoint(location, lastLocation) ? lastLocation?.address : null;
  const ageText = formatAge(location.recordedAt, now);
  const isCurrent = isLocationCurrent(new Date(location.recordedAt), SOS_REPORT_INTERVAL_MIN, now);
  return {
    location,
    title: address ?? formatCoordinates(location),
    detail: `${describeAccuracy(location)} · ${ageText}`,
    ageText,
    isOutdated: location.recordedAt < payload.pressedAt || !isCurrent,
  };
}
