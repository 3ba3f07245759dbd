import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** A native stack whose screens draw their own headers. */
export function ScreenStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
