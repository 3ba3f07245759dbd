import { createPageSchema, type Page } from '@family-safety/contract/primitives';
import {
  RewardEntrySchema,
  RewardGoalSchema,
  RewardSummarySchema,
  type RedemptionInput,
  type RewardEntry,
  type RewardGoal,
  type RewardInput,
  type RewardSummary,
} from '@family-safety/contract/rewards';
import { CURSOR_QUERY_OPTIONS } from '../../paging/cursor-query-options';
import { api } from '../../store/api';

const rewardsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Newest first. */
    listRewardEntries: build.infiniteQuery<Page<RewardEntry>, string, string | null>({
      infiniteQueryOptions: CURSOR_QUERY_OPTIONS,
      query: ({ queryArg: deviceId, pageParam: cursor }) => ({
        url: `/v1/devices/${deviceId}/rewards`,
        params: { cursor: cursor ?? undefined },
      }),
      rawResponseSchema: createPageSchema(RewardEntrySchema),
      providesTags: (_pages, _error, deviceId) => [{ type: 'Rewards', id: deviceId }],
    }),
    getRewardSummary: build.query<RewardSummary, string>({
      query: (deviceId) => `/v1/devices/${deviceId}/rewards/summary`,
      responseSchema: RewardSummarySchema,
      providesTags: (_summary, _error, deviceId) => [{ type: 'Rewards', id: deviceId }],
    }),
    sendPoints: build.mutation<RewardEntry, { deviceId: string; input: RewardInput }>({
      query: ({ deviceId, input }) => ({ method: 'POST', url: `/v1/devices/${deviceId}/rewards`, body: input }),
      responseSchema: RewardEntrySchema,
      invalidatesTags: (_entry, _error, { deviceId }) => ['Devices', { type: 'Rewards', id: deviceId }],
    }),
    redeemPoints: build.mutation<RewardEntry, { deviceId: string; input: RedemptionInput }>({
      query: ({ deviceId, input }) => ({
        method: 'POST',
        url: `/v1/devices/${deviceId}/rewards/redemptions`,
        body: input,
      }),
      responseSchema: RewardEntrySchema,
      invalidatesTags: (_entry, _error, { deviceId }) => ['Devices', { type: 'Rewards', id: deviceId }],
    }),
    setRewardGoal: build.mutation<RewardGoal, { deviceId: string; goal: RewardGoal }>({
      query: ({ deviceId, goal }) => ({ method: 'PUT', url: `/v1/devices/${deviceId}/rewards/goal`, body: goal }),
      responseSchema: RewardGoalSchema,
      invalidatesTags: (_goal, _error, { deviceId }) => [{ type: 'Rewards', id: deviceId }],
    }),
    deleteRewardGoal: build.mutation<void, string>({
      query: (deviceId) => ({ method: 'DELETE', url: `/v1/devices/${deviceId}/rewards/goal` }),
      invalidatesTags: (_result, _error, deviceId) => [{ type: 'Rewards', id: deviceId }],
    }),
  }),
});

export const {
  useListRewardEntriesInfiniteQuery,
  useGetRewardSummaryQuery,
  useSendPointsMutation,
  useRedeemPointsMutation,
  useSetRewardGoalMutation,
  useDeleteRewardGoalMutation,
} = rewardsApi;
