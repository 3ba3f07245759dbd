import { PlaceSearchResultSchema, type PlaceSearchResult } from '@family-safety/contract/places';
import { api } from '../../store/api';

const addressesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** An empty `query` finds nothing, and still reports `isAvailable`. */
    searchPlaces: build.query<PlaceSearchResult, { deviceId: string; query: string }>({
      query: ({ deviceId, query }) => ({ url: `/v1/devices/${deviceId}/places`, params: { query } }),
      responseSchema: PlaceSearchResultSchema,
      providesTags: ['Zones'],
    }),
  }),
});

export const { useSearchPlacesQuery } = addressesApi;
