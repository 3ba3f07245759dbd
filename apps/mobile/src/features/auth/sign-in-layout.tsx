import { useState, type ReactNode } from 'react';
import { ScreenStack } from '../../navigation/screen-stack';
import { PendingChallengeContext, type PendingChallenge } from './pending-challenge';

/** Holds the challenge in memory. As route parameters, it would appear in URLs and a link could supply one. */
export function SignInLayout(): ReactNode {
  const [challenge, setChallenge] = useState<PendingChallenge | null>(null);
  return (
    <PendingChallengeContext value={{ challenge, setChallenge }}>
      <ScreenStack />
    </PendingChallengeContext>
  );
}
