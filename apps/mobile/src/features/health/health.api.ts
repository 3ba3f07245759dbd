import { HealthDaySchema, type HealthDay, type HealthRange } from '@family-safety/contract/health';
import { createListSchema, type List } from '@family-safety/contract/primitives';
import { api } from '../../store/api';

const HealthDayListSchema = createListSchema(HealthDaySchema);

const healthApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The last 7 days. The argument has no date, so one cache entry serves Home on every day. */
    listRecentHealthDays: build.query<HealthDay[], string>({
      query: (deviceId) => `/v1/devices/${deviceId}/health`,
      rawResponseSchema: HealthDayListSchema,
      transformResponse: ({ items }: List<HealthDay>) => items,
      providesTags: (_days, _error, deviceId) => [{ type: 'Health', id: deviceId }],
    }),
    listHealthDays: build.query<HealthDay[], { deviceId: string; range: HealthRange }>({
      query: ({ deviceId, range }) => ({ url: `/v1/devices/${deviceId}/health`, params: range }),
      rawResponseSchema: HealthDayListSchema,
      transformResponse: ({ items }: List<HealthDay>) => items,
      providesTags: (_days, _error, { deviceId }) => [{ type: 'Health', id: deviceId }],
    }),
  }),
});

export const { useListRecentHealthDaysQuery, useListHealthDaysQuery } = healthApi;
