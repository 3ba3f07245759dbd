import type * as Localization from 'expo-localization';
import type { LocaleSettings } from '../platform/locale-settings';
import type { ForegroundMonitor } from '../platform/monitors';

type LocalizationModule = Pick<typeof Localization, 'getLocales' | 'getCalendars'>;

function readLocaleSettings(localization: LocalizationModule): LocaleSettings {
  const [{ languageTag, regionCode }] = localization.getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = localization.getCalendars();
  return {
    languageTag,
    regionCode,
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization numbers Sunday as 1.
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}

export function createLocaleSettingsGetter(
  localization: LocalizationModule,
  foregroundMonitor: ForegroundMonitor,
): () => LocaleSettings {
  let settings = readLocaleSettings(localization);
  foregroundMonitor.subscribe(() => {
    settings = readLocaleSettings(localization);
  });
  return () => settings;
}
