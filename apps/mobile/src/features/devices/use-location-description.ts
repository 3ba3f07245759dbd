import type { Device } from '@family-safety/contract/devices';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { describeLocation, type LocationDescription } from './describe-location';

/** Describes the child's location in the child's time zone, and again as the location ages. */
export function useLocationDescription(device: Device): LocationDescription {
  return describeLocation(device, useNow(), useDateFormatter(device.timeZone));
}
