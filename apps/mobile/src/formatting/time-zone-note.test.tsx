import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import { render, screen } from '@testing-library/react-native';
import { advanceTime } from '../../test/advance-time';
import { NOW } from '../../test/factories';
import { FakeServer } from '../../test/fake-server';
import { createFakeServices, LOCALE_SETTINGS } from '../../test/fake-services';
import { PlatformServicesContext } from '../platform/platform-services';
import { TimeZoneNote } from './time-zone-note';

function renderNote(watchTimeZone: string) {
  jest.useFakeTimers({ now: NOW });
  const services = createFakeServices(new FakeServer({}));
  const getLocaleSettings = jest.fn(() => LOCALE_SETTINGS);
  render(
    <PlatformServicesContext value={{ ...services, getLocaleSettings }}>
      <TimeZoneNote device={{ childName: 'Mai', timeZone: watchTimeZone }} />
    </PlatformServicesContext>,
  );
  return { foregroundMonitor: services.foregroundMonitor, getLocaleSettings };
}

test("nothing is shown for a time zone with the phone's offset", () => {
  renderNote('Asia/Bangkok');

  expect(screen.toJSON()).toBeNull();
});

test("the child's local time follows the clock", async () => {
  renderNote('Asia/Tokyo');

  await advanceTime(MINUTE_MS);

  expect(screen.getByText("Times are Mai's local time, now 12:25")).toBeOnTheScreen();
});

test('the time is updated on return to the foreground, before any timer fires', async () => {
  const { foregroundMonitor } = renderNote('Asia/Tokyo');
  jest.setSystemTime(addMilliseconds(NOW, HOUR_MS));

  await foregroundMonitor.setValue(true);

  expect(screen.getByText(/now 13:24$/)).toBeOnTheScreen();
});

test("the note disappears when the phone changes to the watch's time zone", async () => {
  const { foregroundMonitor, getLocaleSettings } = renderNote('Asia/Tokyo');
  getLocaleSettings.mockReturnValue({ ...LOCALE_SETTINGS, timeZone: 'Asia/Tokyo' });

  await foregroundMonitor.setValue(true);

  expect(screen.toJSON()).toBeNull();
});

test("a phone that does not support the watch's time zone says so", () => {
  renderNote('Asia/Unsupported');

  expect(screen.getByText(/^This phone doesn't know Mai's time zone/)).toBeOnTheScreen();
});
