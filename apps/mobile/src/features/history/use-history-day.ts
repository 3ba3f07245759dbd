import type { Device } from '@family-safety/contract/devices';
import type { LocationPoint } from '@family-safety/contract/locations';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import type { QueryStatus } from '../../errors/query-status';
import { useGetTimelineQuery, useListLocationsQuery } from './history.api';
import { useRefetchOnNewLocation } from './use-refetch-on-new-location';

const NO_ITEMS: never[] = [];

export interface HistoryDay {
  date: string;
  /** False until `segments` have loaded. `points` can arrive later. */
  isLoaded: boolean;
  segments: TimelineSegment[];
  points: LocationPoint[];
  query: QueryStatus & { requestId?: string };
}

export function useHistoryDay(device: Device, date: string): HistoryDay {
  const timelineQuery = useGetTimelineQuery({ deviceId: device.id, date });
  const pointsQuery = useListLocationsQuery({ deviceId: device.id, date });
  const isLoaded = timelineQuery.currentData !== undefined;
  const segments: TimelineSegment[] = timelineQuery.currentData ?? NO_ITEMS;
  const points: LocationPoint[] = pointsQuery.currentData ?? NO_ITEMS;
  useRefetchOnNewLocation(device, { date, newestRecordedAt: segments.at(-1)?.endedAt, refetch: timelineQuery.refetch });
  useRefetchOnNewLocation(device, { date, newestRecordedAt: points.at(-1)?.recordedAt, refetch: pointsQuery.refetch });

  return {
    date,
    isLoaded,
    segments,
    points: isLoaded ? points : NO_ITEMS,
    query: {
      requestId: timelineQuery.requestId,
      error: timelineQuery.error ?? pointsQuery.error,
      isFetching: timelineQuery.isFetching || pointsQuery.isFetching,
      refetch: () => Promise.all([timelineQuery.refetch(), pointsQuery.refetch()]),
    },
  };
}
