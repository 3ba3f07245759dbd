import {
  AlertSchema,
  UnreadAlertCountSchema,
  type Alert,
  type AlertFilter,
  type UnreadAlertCount,
} from '@family-safety/contract/alerts';
import { createPageSchema, type Page } from '@family-safety/contract/primitives';
import { CURSOR_QUERY_OPTIONS } from '../../paging/cursor-query-options';
import { api } from '../../store/api';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Newest `occurredAt` first. */
    listAlerts: build.infiniteQuery<Page<Alert>, AlertFilter, string | null>({
      infiniteQueryOptions: CURSOR_QUERY_OPTIONS,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/v1/alerts',
        params: { ...filter, cursor: cursor ?? undefined },
      }),
      rawResponseSchema: createPageSchema(AlertSchema),
      providesTags: ['Alerts'],
    }),
    countUnreadAlerts: build.query<number, AlertFilter>({
      query: (filter) => ({ url: '/v1/alerts/unread-count', params: filter }),
      rawResponseSchema: UnreadAlertCountSchema,
      transformResponse: ({ unreadCount }: UnreadAlertCount) => unreadCount,
      providesTags: ['Alerts'],
    }),
    getAlert: build.query<Alert, string>({
      // `alertId` can come from a deep link, so it must not be able to change the path.
      query: (alertId) => `/v1/alerts/${encodeURIComponent(alertId)}`,
      responseSchema: AlertSchema,
      providesTags: ['Alerts'],
    }),
    markAlertRead: build.mutation<void, string>({
      query: (alertId) => ({ method: 'POST', url: `/v1/alerts/${alertId}/read` }),
      invalidatesTags: ['Alerts'],
    }),
    markAllAlertsRead: build.mutation<void, AlertFilter>({
      query: (filter) => ({ method: 'POST', url: '/v1/alerts/read', params: filter }),
      invalidatesTags: ['Alerts'],
    }),
  }),
});

export const {
  useListAlertsInfiniteQuery,
  useCountUnreadAlertsQuery,
  useGetAlertQuery,
  useMarkAlertReadMutation,
  useMarkAllAlertsReadMutation,
} = alertsApi;
