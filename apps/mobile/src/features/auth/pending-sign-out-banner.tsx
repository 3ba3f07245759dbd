import { SECOND_MS } from '@family-safety/contract/time';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { useAppSelector } from '../../store/hooks';
import { selectPendingRevocations } from '../../store/session.slice';

/** A reachable server confirms a revocation within this time, so an online sign-out never shows the banner. */
export const PENDING_SIGN_OUT_DELAY_MS = 2 * SECOND_MS;

export function PendingSignOutBanner(): ReactNode {
  const isPending = useAppSelector(selectPendingRevocations).length > 0;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), PENDING_SIGN_OUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPending]);

  if (!isPending || !hasDelayElapsed) return null;
  return (
    <Banner
      tone="warning"
      icon={BellRing}
      message="Your sign-out hasn't reached the server yet. We'll keep trying, and notifications may arrive until then."
    />
  );
}
