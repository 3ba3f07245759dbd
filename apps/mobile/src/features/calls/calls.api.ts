import {
  CallSchema,
  JoinedCallSchema,
  type Call,
  type CallKind,
  type JoinedCall,
  type LeaveReason,
} from '@family-safety/contract/calls';
import { createListSchema, type List } from '@family-safety/contract/primitives';
import { api } from '../../store/api';

export const callsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listIncomingCalls: build.query<Call[], void>({
      query: () => '/v1/me/incoming-calls',
      rawResponseSchema: createListSchema(CallSchema),
      transformResponse: ({ items }: List<Call>) => items,
      providesTags: ['Calls'],
    }),
    getCall: build.query<Call, string>({
      query: (callId) => `/v1/calls/${encodeURIComponent(callId)}`,
      responseSchema: CallSchema,
      providesTags: ['Calls'],
      keepUnusedDataFor: 0,
    }),
    // Unlike a query, a mutation never shares the result of an earlier request.
    fetchCurrentCall: build.mutation<Call, string>({
      query: (callId) => `/v1/calls/${callId}`,
      responseSchema: CallSchema,
    }),
    fetchNewestCalls: build.mutation<List<Call>, string>({
      query: (deviceId) => `/v1/devices/${deviceId}/calls`,
      rawResponseSchema: createListSchema(CallSchema),
    }),
    createCall: build.mutation<JoinedCall, { deviceId: string; kind: CallKind }>({
      query: ({ deviceId, kind }) => ({ method: 'POST', url: `/v1/devices/${deviceId}/calls`, body: { kind } }),
      responseSchema: JoinedCallSchema,
    }),
    answerCall: build.mutation<JoinedCall, string>({
      query: (callId) => ({ method: 'POST', url: `/v1/calls/${callId}/answer` }),
      responseSchema: JoinedCallSchema,
    }),
    declineCall: build.mutation<void, string>({
      query: (callId) => ({ method: 'POST', url: `/v1/calls/${callId}/decline` }),
    }),
    endCall: build.mutation<void, { callId: string; reason: LeaveReason }>({
      query: ({ callId, reason }) => ({ method: 'POST', url: `/v1/calls/${callId}/end`, body: { reason } }),
    }),
  }),
});

export const { useListIncomingCallsQuery, useGetCallQuery } = callsApi;
