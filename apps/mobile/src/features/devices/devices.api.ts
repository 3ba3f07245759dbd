import { DeviceSchema, type Device } from '@family-safety/contract/devices';
import { createListSchema, type List } from '@family-safety/contract/primitives';
import { api } from '../../store/api';

export const devicesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Includes pending and failed bind requests. */
    listDevices: build.query<Device[], void>({
      query: () => '/v1/devices',
      rawResponseSchema: createListSchema(DeviceSchema),
      transformResponse: ({ items }: List<Device>) => items,
      providesTags: ['Devices'],
    }),
  }),
});

export const { useListDevicesQuery } = devicesApi;
