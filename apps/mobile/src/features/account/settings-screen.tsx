import type { User } from '@family-safety/contract/account';
import type { Family } from '@family-safety/contract/family';
import type { ReactNode } from 'react';
import { LargeHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { ListSkeleton } from '../../design/skeleton';
import { ErrorState } from '../../errors/error-state';
import type { QueryStatus } from '../../errors/query-status';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { WatchesSection } from '../devices/watches-section';
import { useGetFamilyQuery, useListMembersQuery } from '../family/family.api';
import { MembersSection } from '../family/members-section';
import { NotificationsSection } from '../notifications/notifications-section';
import { useGetProfileQuery } from './account.api';
import { DepartureSection } from './departure-section';
import { PrivacySection } from './privacy-section';
import { ProfileSection } from './profile-section';
import { SessionSection } from './session-section';

export function SettingsScreen(): ReactNode {
  const profileQuery = useGetProfileQuery();
  const familyQuery = useGetFamilyQuery();
  const membersQuery = useListMembersQuery();
  const settingsQuery = {
    error: profileQuery.error ?? familyQuery.error,
    isFetching: profileQuery.isFetching || familyQuery.isFetching,
    refetch: () => Promise.all([profileQuery.refetch(), familyQuery.refetch(), membersQuery.refetch()]),
  };

  return (
    <ScrollScreen header={<LargeHeader title="Settings" />} onRefresh={settingsQuery.refetch}>
      <SettingsSections user={profileQuery.data} family={familyQuery.data} query={settingsQuery} />
      {/* Sign-out needs no server data, so it is available in every state. */}
      <SessionSection />
      {familyQuery.data && <DepartureSection family={familyQuery.data} />}
    </ScrollScreen>
  );
}

interface SettingsSectionsProps {
  user: User | undefined;
  family: Family | null | undefined;
  query: QueryStatus;
}

function SettingsSections({ user, family, query }: SettingsSectionsProps): ReactNode {
  if (user && family) {
    return (
      <>
        <StaleDataBanner query={query} />
        <ProfileSection user={user} />
        <MembersSection family={family} />
        <WatchesSection />
        <NotificationsSection />
        <PrivacySection />
      </>
    );
  }
  if (query.error !== undefined) return <ErrorState title="We couldn't load your settings" query={query} />;
  return (
    <>
      <ListSkeleton label="Loading your profile" rowCount={2} />
      <ListSkeleton label="Loading your family" />
    </>
  );
}
