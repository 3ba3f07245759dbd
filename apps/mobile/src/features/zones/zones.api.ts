import { createListSchema, type List } from '@family-safety/contract/primitives';
import { SafeZoneSchema, type SafeZone, type ZoneInput } from '@family-safety/contract/zones';
import { api } from '../../store/api';

interface ZoneKey {
  deviceId: string;
  zoneId: string;
}

const zonesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listZones: build.query<SafeZone[], string>({
      query: (deviceId) => `/v1/devices/${deviceId}/zones`,
      rawResponseSchema: createListSchema(SafeZoneSchema),
      transformResponse: ({ items }: List<SafeZone>) => items,
      providesTags: (_zones, _error, deviceId) => [{ type: 'Zones', id: deviceId }],
    }),
    createZone: build.mutation<SafeZone, { deviceId: string; input: ZoneInput }>({
      query: ({ deviceId, input }) => ({ method: 'POST', url: `/v1/devices/${deviceId}/zones`, body: input }),
      responseSchema: SafeZoneSchema,
      invalidatesTags: (_zone, _error, { deviceId }) => [{ type: 'Zones', id: deviceId }],
    }),
    updateZone: build.mutation<SafeZone, ZoneKey & { input: ZoneInput }>({
      query: ({ deviceId, zoneId, input }) => ({
        method: 'PATCH',
        url: `/v1/devices/${deviceId}/zones/${zoneId}`,
        body: input,
      }),
      responseSchema: SafeZoneSchema,
      invalidatesTags: (_zone, _error, { deviceId }) => [{ type: 'Zones', id: deviceId }],
    }),
    deleteZone: build.mutation<void, ZoneKey>({
      query: ({ deviceId, zoneId }) => ({ method: 'DELETE', url: `/v1/devices/${deviceId}/zones/${zoneId}` }),
      invalidatesTags: (_result, _error, { deviceId }) => [{ type: 'Zones', id: deviceId }],
    }),
  }),
});

export const { useListZonesQuery, useCreateZoneMutation, useUpdateZoneMutation, useDeleteZoneMutation } = zonesApi;
