import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ScrollScreen } from '../../design/screen';
import { StatusLine } from '../../design/status-line';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useHasPermission } from '../family/use-has-permission';
import { SettingsSyncBanner } from './settings-sync-banner';
import { useGetWatchSettingsQuery } from './watch-settings.api';

interface SettingsListLayoutProps extends DeviceSummaryProps {
  header: ReactNode;
  footer?: ReactNode;
  /** An empty screen shows the sync state only while the watch lacks the current version. */
  isEmpty: boolean;
  children: ReactNode;
}

/** The banners, pull to refresh and read-only note of a screen that lists part of the settings document. */
export function SettingsListLayout({ device, header, footer, isEmpty, children }: SettingsListLayoutProps): ReactNode {
  const query = useGetWatchSettingsQuery(device.id);
  const canEdit = useHasPermission('manage_watch_settings');
  const isSyncStateVisible = !isEmpty || query.currentData?.syncState !== 'synced';
  return (
    <ScrollScreen header={header} footer={footer} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      {isSyncStateVisible && <SettingsSyncBanner device={device} />}
      {children}
      {!canEdit && <StatusLine icon={Lock} tone="neutral" text="Only a family admin can change these." isCentered />}
    </ScrollScreen>
  );
}
