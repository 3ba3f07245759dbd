import {
  ChallengeSchema,
  SessionSchema,
  SessionSummarySchema,
  type Challenge,
  type ChallengeInput,
  type Session,
  type SessionInput,
  type SessionSummary,
  type SessionUpdate,
} from '@family-safety/contract/auth';
import { createListSchema, type List } from '@family-safety/contract/primitives';
import * as v from 'valibot';
import { api } from '../../store/api';

const ReadinessSchema = v.object({ isReady: v.literal(true) });

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkServer: build.mutation<v.InferOutput<typeof ReadinessSchema>, string>({
      query: (serverUrl) => `${serverUrl}/readiness`,
      responseSchema: ReadinessSchema,
    }),
    createChallenge: build.mutation<Challenge, ChallengeInput>({
      query: (body) => ({ method: 'POST', url: '/v1/auth/codes', body }),
      responseSchema: ChallengeSchema,
    }),
    createSession: build.mutation<Session, SessionInput>({
      query: (body) => ({ method: 'POST', url: '/v1/auth/sessions', body }),
      responseSchema: SessionSchema,
    }),
    listSessions: build.query<SessionSummary[], void>({
      query: () => '/v1/auth/sessions',
      rawResponseSchema: createListSchema(SessionSummarySchema),
      transformResponse: ({ items }: List<SessionSummary>) => items,
      providesTags: ['Sessions'],
    }),
    updateCurrentSession: build.mutation<void, SessionUpdate>({
      query: (body) => ({ method: 'PATCH', url: '/v1/auth/sessions/current', body }),
    }),
    revokeSession: build.mutation<void, string>({
      query: (sessionId) => ({ method: 'DELETE', url: `/v1/auth/sessions/${sessionId}` }),
      invalidatesTags: ['Sessions'],
    }),
  }),
});

export const {
  useCheckServerMutation,
  useCreateChallengeMutation,
  useCreateSessionMutation,
  useListSessionsQuery,
  useUpdateCurrentSessionMutation,
  useRevokeSessionMutation,
} = authApi;
