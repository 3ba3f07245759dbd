import {
  DeviceSchema,
  WatchGatewaySchema,
  type Device,
  type DeviceInput,
  type ReplacementInput,
  type WatchGateway,
} from '@family-safety/contract/devices';
import { createListSchema, type List } from '@family-safety/contract/primitives';
import type { PlatformServices } from '../../platform/platform-services';
import { api } from '../../store/api';
import { getOrCreateWatchPassword } from './watch-password';

const bindingApi = api.injectEndpoints({
  endpoints: (build) => ({
    listWatchGateways: build.query<WatchGateway[], void>({
      query: () => '/v1/watch-gateways',
      rawResponseSchema: createListSchema(WatchGatewaySchema),
      transformResponse: ({ items }: List<WatchGateway>) => items,
      providesTags: ['Family'],
    }),
    /** Reads the phone's secure storage by IMEI. The server never receives this password. */
    getWatchPassword: build.query<string, string>({
      queryFn: async (imei, { extra }) => ({ data: await getOrCreateWatchPassword(extra as PlatformServices, imei) }),
      providesTags: ['Family'],
    }),
    requestBinding: build.mutation<Device, DeviceInput>({
      query: (body) => ({ url: '/v1/devices', method: 'POST', body }),
      responseSchema: DeviceSchema,
    }),
    requestReplacement: build.mutation<Device, ReplacementInput & { deviceId: string }>({
      query: ({ deviceId, ...body }) => ({ url: `/v1/devices/${deviceId}/replacements`, method: 'POST', body }),
      responseSchema: DeviceSchema,
    }),
    submitBindCode: build.mutation<Device, { deviceId: string; code: string }>({
      query: ({ deviceId, code }) => ({ url: `/v1/devices/${deviceId}/bind-code`, method: 'POST', body: { code } }),
      responseSchema: DeviceSchema,
      invalidatesTags: ['Devices'],
    }),
  }),
});

export const {
  useListWatchGatewaysQuery,
  useGetWatchPasswordQuery,
  useRequestBindingMutation,
  useRequestReplacementMutation,
  useSubmitBindCodeMutation,
} = bindingApi;
