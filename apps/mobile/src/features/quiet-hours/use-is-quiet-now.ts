import { isQuietInstant } from '@family-safety/contract/quiet-hours';
import { useNow } from '../../formatting/use-now';
import type { DeviceSummary } from '../devices/device-summary';
import { useGetWatchSettingsQuery } from '../watch-settings/watch-settings.api';

/** False until the settings of `device` have loaded. */
export function useIsQuietNow(device: DeviceSummary): boolean {
  const { currentData: settings } = useGetWatchSettingsQuery(device.id);
  const now = useNow();
  return settings !== undefined && isQuietInstant(settings, now);
}
