import type { LocaleSettings } from '@family-safety/mobile/src/platform/locale-settings';

const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const localeSettings: LocaleSettings = {
  languageTag: locale,
  regionCode: new Intl.Locale(locale).region ?? null,
  timeZone,
  uses24HourClock: !hour12,
  firstWeekday: 1,
};
