import type { Device } from '@family-safety/contract/devices';
import { isQuietInstant } from '@family-safety/contract/quiet-hours';
import { useNow } from '../../formatting/use-now';
import { useGetWatchSettingsQuery } from '../watch-settings/watch-settings.api';

/** False until the settings of `device` have loaded. */
export function useIsQuietNow(device: Device): boolean {
  const { currentData: settings } = useGetWatchSettingsQuery(device.id);
  const now = useNow();
  return settings !== undefined && isQuietInstant(settings, now);
}
