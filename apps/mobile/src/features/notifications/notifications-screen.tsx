import type { ReactNode } from 'react';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { SectionHeader } from '../../design/section-header';
import { ListSkeleton } from '../../design/skeleton';
import { ErrorState } from '../../errors/error-state';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { NotificationToggles } from './notification-toggles';
import { useGetNotificationSettingsQuery } from './notifications.api';
import { PhoneStatusCard } from './phone-status-card';

export function NotificationsScreen(): ReactNode {
  const query = useGetNotificationSettingsQuery();
  return (
    <ScrollScreen header={<StackHeader title="Notifications" />} onRefresh={query.refetch}>
      {query.data && <StaleDataBanner query={query} />}
      <PhoneStatusCard />
      <SettingsContent />
    </ScrollScreen>
  );
}

function SettingsContent(): ReactNode {
  const query = useGetNotificationSettingsQuery();
  if (query.data) return <NotificationToggles settings={query.data} />;
  if (query.error) return <ErrorState title="We couldn't load your choices" query={query} />;
  return (
    <>
      <SectionHeader title="Safety" />
      <ListSkeleton label="Loading your choices" />
    </>
  );
}
