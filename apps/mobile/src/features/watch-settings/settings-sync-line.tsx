import type { ReactNode } from 'react';
import { StatusLine } from '../../design/status-line';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { describeSyncState } from './describe-sync-state';
import { SettingsSyncBanner } from './settings-sync-banner';
import { useGetWatchSettingsQuery } from './watch-settings.api';

/** A plain line while the watch has the current version, and the banner in every other state. */
export function SettingsSyncLine({ device }: DeviceSummaryProps): ReactNode {
  const { currentData: settings } = useGetWatchSettingsQuery(device.id);
  if (settings?.syncState !== 'synced') return <SettingsSyncBanner device={device} />;
  return <StatusLine {...describeSyncState(settings.syncState, device)} isCentered />;
}
