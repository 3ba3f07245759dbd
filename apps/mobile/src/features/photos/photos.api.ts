import { PhotoSchema, type Photo } from '@family-safety/contract/photos';
import { createPageSchema, type Page } from '@family-safety/contract/primitives';
import { CURSOR_QUERY_OPTIONS } from '../../paging/cursor-query-options';
import { api } from '../../store/api';

const photosApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Newest first. */
    listPhotos: build.infiniteQuery<Page<Photo>, string, string | null>({
      infiniteQueryOptions: CURSOR_QUERY_OPTIONS,
      query: ({ queryArg: deviceId, pageParam: cursor }) => ({
        url: `/v1/devices/${deviceId}/photos`,
        params: { cursor: cursor ?? undefined },
      }),
      rawResponseSchema: createPageSchema(PhotoSchema),
      providesTags: (_pages, _error, deviceId) => [{ type: 'Photos', id: deviceId }],
    }),
    deletePhoto: build.mutation<void, Pick<Photo, 'id' | 'deviceId'>>({
      query: ({ id, deviceId }) => ({ method: 'DELETE', url: `/v1/devices/${deviceId}/photos/${id}` }),
      invalidatesTags: (_result, _error, { deviceId }) => [{ type: 'Photos', id: deviceId }],
    }),
  }),
});

export const { useListPhotosInfiniteQuery, useDeletePhotoMutation } = photosApi;
