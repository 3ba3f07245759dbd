import { LocationPointSchema, type LocationPoint } from '@family-safety/contract/locations';
import { createListSchema, type List } from '@family-safety/contract/primitives';
import { TimelineSegmentSchema, type TimelineSegment } from '@family-safety/contract/timeline';
import { api } from '../../store/api';

interface DayKey {
  deviceId: string;
  /** `YYYY-MM-DD` in the watch's time zone. */
  date: string;
}

const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    listLocations: build.query<LocationPoint[], DayKey>({
      query: ({ deviceId, date }) => `/v1/devices/${deviceId}/locations?date=${date}`,
      rawResponseSchema: createListSchema(LocationPointSchema),
      transformResponse: ({ items }: List<LocationPoint>) => items,
      providesTags: ['History'],
    }),
    getTimeline: build.query<TimelineSegment[], DayKey>({
      query: ({ deviceId, date }) => `/v1/devices/${deviceId}/timeline?date=${date}`,
      rawResponseSchema: createListSchema(TimelineSegmentSchema),
      transformResponse: ({ items }: List<TimelineSegment>) => items,
      // A stay is named by the zone that contains it.
      providesTags: (_segments, _error, { deviceId }) => ['History', { type: 'Zones', id: deviceId }],
    }),
  }),
});

export const { useListLocationsQuery, useGetTimelineQuery } = historyApi;
