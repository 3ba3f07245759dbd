import type { Device } from '@family-safety/contract/devices';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import { useGetTimelineQuery } from './history.api';
import { useRefetchOnNewLocation } from './use-refetch-on-new-location';

/** The newest segment of the timeline of `date`, kept up to date. */
export function useLastSegment(device: Device, date: string): TimelineSegment | undefined {
  const { lastSegment, refetch } = useGetTimelineQuery(
    { deviceId: device.id, date },
    { skip: !device.lastLocation, selectFromResult: ({ currentData }) => ({ lastSegment: currentData?.at(-1) }) },
  );
  useRefetchOnNewLocation(device, { date, newestRecordedAt: lastSegment?.endedAt, refetch });
  return lastSegment;
}
