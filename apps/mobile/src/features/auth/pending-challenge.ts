import type { Challenge } from '@family-safety/contract/auth';
import { createContext, use } from 'react';

/** The newest sign-in code that this phone has requested. */
export interface PendingChallenge extends Challenge {
  identifier: string;
  sentAtMs: number;
}

interface PendingChallengeState {
  challenge: PendingChallenge | null;
  setChallenge: (challenge: PendingChallenge | null) => void;
}

export const PendingChallengeContext = createContext<PendingChallengeState | null>(null);

export function usePendingChallenge(): PendingChallengeState {
  const state = use(PendingChallengeContext);
  if (!state) throw new Error('usePendingChallenge requires a SignInLayout ancestor');
  return state;
}
