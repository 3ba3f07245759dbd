import type { ReactNode } from 'react';
import { ScreenStack } from './screen-stack';

/** Surrounds every screen of a signed-in family member. */
export function FamilyLayout(): ReactNode {
  return <ScreenStack />;
}
