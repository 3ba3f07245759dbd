import type { Device } from '@family-safety/contract/devices';
import { useGetProfileQuery } from '../account/account.api';
import { useIsQuietNow } from '../quiet-hours/use-is-quiet-now';
import { useGetWatchSettingsQuery } from '../watch-settings/watch-settings.api';
import { describeDialWarning } from './describe-dial-warning';

/** Null during the first requests, so that no warning appears only to disappear with their responses. */
export function useDialWarning(device: Device): string | null {
  const settingsQuery = useGetWatchSettingsQuery(device.id);
  const profileQuery = useGetProfileQuery();
  const isQuietNow = useIsQuietNow(device);
  if (settingsQuery.isLoading || profileQuery.isLoading) return null;

  return describeDialWarning(device, {
    contacts: settingsQuery.currentData?.contacts,
    isQuietNow,
    userPhone: profileQuery.data?.phone ?? null,
  });
}
