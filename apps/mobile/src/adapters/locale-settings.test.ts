import type { Calendar } from 'expo-localization';
import { createFakeMonitor } from '../../test/fake-monitor';
import { createLocaleSettingsGetter } from './locale-settings';

function createGetter(calendar: Partial<Calendar>) {
  jest.useFakeTimers();
  const localization = {
    getLocales: jest.fn().mockReturnValue([
      { languageTag: 'vi-VN', regionCode: 'VN' },
      { languageTag: 'en-GB', regionCode: 'GB' },
    ]),
    getCalendars: jest.fn().mockReturnValue([calendar]),
  };
  const foregroundMonitor = createFakeMonitor();
  return {
    localization,
    foregroundMonitor,
    getLocaleSettings: createLocaleSettingsGetter(localization, foregroundMonitor),
  };
}

test("the settings come from the user's first locale and calendar", () => {
  const { getLocaleSettings } = createGetter({ timeZone: 'Asia/Ho_Chi_Minh', uses24hourClock: false });

  expect(getLocaleSettings()).toMatchObject({
    languageTag: 'vi-VN',
    regionCode: 'VN',
    timeZone: 'Asia/Ho_Chi_Minh',
    uses24HourClock: false,
  });
});

test('firstWeekday is converted to a zero-based index', () => {
  const { getLocaleSettings } = createGetter({ firstWeekday: 2 });

  expect(getLocaleSettings().firstWeekday).toBe(1);
});

test('unknown calendar settings default to UTC, a 24-hour clock and Sunday', () => {
  const { getLocaleSettings } = createGetter({ timeZone: null, uses24hourClock: null, firstWeekday: null });

  expect(getLocaleSettings()).toMatchObject({ timeZone: 'UTC', uses24HourClock: true, firstWeekday: 0 });
});

test('consecutive calls return the same object, as useSyncExternalStore requires', () => {
  const { getLocaleSettings } = createGetter({ timeZone: 'Asia/Ho_Chi_Minh' });

  expect(getLocaleSettings()).toBe(getLocaleSettings());
});

test('the settings are read again on return to the foreground', async () => {
  const { localization, foregroundMonitor, getLocaleSettings } = createGetter({ timeZone: 'Asia/Ho_Chi_Minh' });
  localization.getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);

  await foregroundMonitor.setValue(true);

  expect(getLocaleSettings().timeZone).toBe('Europe/London');
});
