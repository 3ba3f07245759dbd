import type { ReactNode } from 'react';
import { useMemberJoinedToast } from '../features/family/use-member-joined-toast';
import { ScreenStack } from './screen-stack';

/** Surrounds every screen of a signed-in family member. */
export function FamilyLayout(): ReactNode {
  useMemberJoinedToast();
  return <ScreenStack />;
}
