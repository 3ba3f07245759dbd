import type { Device } from '@family-safety/contract/devices';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { useLastSegment } from '../history/use-last-segment';
import { describeLocation, type LocationDescription } from './describe-location';

/** Describes the child's location in the child's time zone, and again as the location ages. */
export function useLocationDescription(device: Device): LocationDescription {
  const now = useNow();
  const formatter = useDateFormatter(device.timeZone);
  const lastSegment = useLastSegment(device, formatter.getCalendarDate(now));
  return describeLocation(device, now, formatter, lastSegment);
}
