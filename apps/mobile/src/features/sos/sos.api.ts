import { createListSchema, type List } from '@family-safety/contract/primitives';
import { SosAlertSchema, type SosAlert, type SosOpeningInput, type SosOutcome } from '@family-safety/contract/sos';
import { api } from '../../store/api';

export interface SosOpening extends Required<SosOpeningInput> {
  alertId: string;
}

export const sosApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Oldest first, and at most one per watch. */
    listUnresolvedSos: build.query<SosAlert[], void>({
      query: () => '/v1/sos/unresolved',
      rawResponseSchema: createListSchema(SosAlertSchema),
      transformResponse: ({ items }: List<SosAlert>) => items,
      providesTags: ['Sos'],
    }),
    openSos: build.mutation<SosAlert, SosOpening>({
      // `alertId` can come from a deep link, so it must not be able to change the path.
      query: ({ alertId, ...body }) => ({
        method: 'POST',
        url: `/v1/alerts/${encodeURIComponent(alertId)}/openings`,
        body,
      }),
      responseSchema: SosAlertSchema,
    }),
    respondToSos: build.mutation<SosAlert, string>({
      query: (alertId) => ({ method: 'POST', url: `/v1/alerts/${alertId}/responses` }),
      responseSchema: SosAlertSchema,
      invalidatesTags: ['Sos'],
    }),
    resolveSos: build.mutation<SosAlert, { alertId: string; outcome: SosOutcome }>({
      query: ({ alertId, ...body }) => ({ method: 'POST', url: `/v1/alerts/${alertId}/resolution`, body }),
      responseSchema: SosAlertSchema,
      invalidatesTags: ['Sos', 'Alerts'],
    }),
  }),
});

export const { useListUnresolvedSosQuery, useRespondToSosMutation, useResolveSosMutation } = sosApi;
