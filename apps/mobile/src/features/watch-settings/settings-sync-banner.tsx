import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { useShowErrorToast } from '../../errors/use-show-error-toast';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useHasPermission } from '../family/use-has-permission';
import { describeSyncState } from './describe-sync-state';
import { useGetWatchSettingsQuery, useResendSettingsMutation } from './watch-settings.api';

/** Also visible in the `synced` state, so that pressing a switch does not move the controls below the banner. */
export function SettingsSyncBanner({ device }: DeviceSummaryProps): ReactNode {
  const { currentData: settings } = useGetWatchSettingsQuery(device.id);
  const [resendSettings, { isLoading: isResending }] = useResendSettingsMutation();
  const canEdit = useHasPermission('manage_watch_settings');
  const showErrorToast = useShowErrorToast();
  if (!settings) return null;

  async function retrySync(): Promise<void> {
    const { error } = await resendSettings(device.id);
    if (error) showErrorToast("We couldn't send the settings", error);
  }

  const syncState = isResending ? 'pending' : settings.syncState;
  const { icon, tone, text } = describeSyncState(syncState, device);
  const canRetry = canEdit && syncState === 'refused';
  return (
    <Banner
      icon={icon}
      tone={tone}
      message={text}
      action={canRetry ? { label: 'Try again', onPress: () => void retrySync() } : undefined}
    />
  );
}
