import { useSyncExternalStore } from 'react';
import type { LocaleSettings } from '../platform/locale-settings';
import { usePlatformServices } from '../platform/platform-services';

/** The phone's settings change only while the user is in another app, so they are read again at each return. */
export function useLocaleSettings(): LocaleSettings {
  const { foregroundMonitor, getLocaleSettings } = usePlatformServices();
  return useSyncExternalStore(foregroundMonitor.subscribe, getLocaleSettings);
}
