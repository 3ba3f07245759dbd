import { SOS_UNMUTE_DURATION_MS } from '@family-safety/contract/sos';
import { useNow } from '../../formatting/use-now';
import { useGetProfileQuery } from '../account/account.api';
import type { DeviceSummary } from '../devices/device-summary';
import { useIsQuietNow } from '../quiet-hours/use-is-quiet-now';
import { useGetWatchSettingsQuery } from '../watch-settings/watch-settings.api';
import { describeDialWarning } from './describe-dial-warning';

/** Null during the first requests, so that no warning appears only to disappear with their responses. */
export function useDialWarning(device: DeviceSummary, sosPressedAt?: string): string | null {
  const settingsQuery = useGetWatchSettingsQuery(device.id);
  const profileQuery = useGetProfileQuery();
  const isQuietNow = useIsQuietNow(device);
  const now = useNow();
  if (settingsQuery.isLoading || profileQuery.isLoading) return null;

  return describeDialWarning(device, {
    contacts: settingsQuery.currentData?.contacts,
    isQuietNow,
    hasRecentSos: sosPressedAt !== undefined && now.getTime() - Date.parse(sosPressedAt) < SOS_UNMUTE_DURATION_MS,
    userPhone: profileQuery.data?.phone ?? null,
  });
}
