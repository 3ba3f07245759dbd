import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePendingRevocations } from '../features/auth/use-pending-revocations';
import { useReportNotificationPermission } from '../features/auth/use-report-notification-permission';
import { useGetFamilyQuery } from '../features/family/family.api';
import { useMembershipEnd } from '../features/family/use-membership-end';
import { useAppSelector } from '../store/hooks';
import { selectToken } from '../store/session.slice';
import { useSaveSession } from '../store/use-save-session';

/** Offers exactly one group of routes: sign-in, family setup, or the family's screens. */
export function RootStack(): ReactNode {
  const isSignedIn = useAppSelector(selectToken) !== null;
  const { currentData: family } = useGetFamilyQuery(undefined, { skip: !isSignedIn });
  // While `family` is unknown, the family's screens show their own loading or error state, and a deep link is kept.
  const needsFamily = family === null;
  useSaveSession();
  usePendingRevocations();
  useReportNotificationPermission();
  useMembershipEnd(family);

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn && !needsFamily}>
        <Stack.Screen name="(family)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && needsFamily}>
        <Stack.Screen name="family-setup" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
