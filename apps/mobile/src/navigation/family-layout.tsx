import type { ReactNode } from 'react';
import { useIncomingAlerts } from '../features/alerts/use-incoming-alerts';
import { useMemberJoinedToast } from '../features/family/use-member-joined-toast';
import { ScreenStack } from './screen-stack';

/** Surrounds every screen of a signed-in family member. */
export function FamilyLayout(): ReactNode {
  useIncomingAlerts();
  useMemberJoinedToast();
  return <ScreenStack />;
}
