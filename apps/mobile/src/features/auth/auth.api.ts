import {
  ChallengeSchema,
  SessionSchema,
  type Challenge,
  type ChallengeInput,
  type Session,
  type SessionInput,
} from '@family-safety/contract/auth';
import { SECOND_MS } from '@family-safety/contract/time';
import * as v from 'valibot';
import { api } from '../../store/api';

// Sign-out waits for the revocation, and must not take the default request timeout on a stalled connection.
const REVOCATION_TIMEOUT_MS = 5 * SECOND_MS;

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
    revokeSession: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/v1/auth/sessions/current', timeout: REVOCATION_TIMEOUT_MS }),
    }),
  }),
});

export const {
  useCheckServerMutation,
  useCreateChallengeMutation,
  useCreateSessionMutation,
  useRevokeSessionMutation,
} = authApi;
