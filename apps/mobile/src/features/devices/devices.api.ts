import { BatteryForecastSchema, type BatteryForecast } from '@family-safety/contract/device-status';
import { DeviceSchema, type Device, type DeviceUpdate } from '@family-safety/contract/devices';
import type { Upload } from '@family-safety/contract/media';
import { createListSchema, type List } from '@family-safety/contract/primitives';
import { api } from '../../store/api';
import { buildUploadRequest } from '../media/build-upload-request';

export interface BatteryForecastKey {
  deviceId: string;
  /** Not sent. As a part of the cache key, it causes a new request at each level. */
  batteryPct: number;
}

export const devicesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Includes pending and failed bind requests. */
    listDevices: build.query<Device[], void>({
      query: () => '/v1/devices',
      rawResponseSchema: createListSchema(DeviceSchema),
      transformResponse: ({ items }: List<Device>) => items,
      providesTags: ['Devices'],
    }),
    getBatteryForecast: build.query<BatteryForecast & { deviceId: string }, BatteryForecastKey>({
      query: ({ deviceId }) => `/v1/devices/${deviceId}/battery-forecast`,
      rawResponseSchema: BatteryForecastSchema,
      transformResponse: (forecast: BatteryForecast, _meta, { deviceId }) => ({ ...forecast, deviceId }),
      providesTags: ['Devices'],
    }),
    updateDevice: build.mutation<Device, { deviceId: string; update: DeviceUpdate }>({
      query: ({ deviceId, update }) => ({ url: `/v1/devices/${deviceId}`, method: 'PATCH', body: update }),
      responseSchema: DeviceSchema,
      invalidatesTags: ['Devices'],
    }),
    /** Unbinds a bound watch, cancels a pending request, or dismisses a failed one. */
    deleteDevice: build.mutation<void, string>({
      query: (deviceId) => ({ url: `/v1/devices/${deviceId}`, method: 'DELETE' }),
      invalidatesTags: ['Devices'],
    }),
    setChildPhoto: build.mutation<Device, { deviceId: string; upload: Upload }>({
      query: ({ deviceId, upload }) => buildUploadRequest(`/v1/devices/${deviceId}/photo`, upload),
      responseSchema: DeviceSchema,
      invalidatesTags: ['Devices'],
    }),
    deleteChildPhoto: build.mutation<void, string>({
      query: (deviceId) => ({ url: `/v1/devices/${deviceId}/photo`, method: 'DELETE' }),
      invalidatesTags: ['Devices'],
    }),
  }),
});

export const {
  useListDevicesQuery,
  useGetBatteryForecastQuery,
  useUpdateDeviceMutation,
  useDeleteDeviceMutation,
  useSetChildPhotoMutation,
  useDeleteChildPhotoMutation,
} = devicesApi;
