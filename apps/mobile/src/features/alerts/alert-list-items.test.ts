import type { Alert } from '@family-safety/contract/alerts';
import { buildZoneAlert } from '../../../test/alert-factory';
import { buildDevice, buildId } from '../../../test/factories';
import { LOCALE_SETTINGS } from '../../../test/fake-services';
import { buildAlertListItems } from './alert-list-items';

const VIETNAM_DEVICE = buildDevice({ id: buildId(1), timeZone: 'Asia/Ho_Chi_Minh' });
const LONDON_DEVICE = buildDevice({ id: buildId(2), timeZone: 'Europe/London' });

function listDatesAndTimes(alerts: Alert[]) {
  const items = buildAlertListItems(alerts, [VIETNAM_DEVICE, LONDON_DEVICE], LOCALE_SETTINGS);
  return items.map((item) => (item.type === 'day' ? item.calendarDate : item.localizedAlert.timeText));
}

test("an alert's date and time are in the child's time zone, not the phone's", () => {
  const alerts = [buildZoneAlert({ deviceId: LONDON_DEVICE.id, occurredAt: '2027-01-11T23:30:00Z' })];

  expect(listDatesAndTimes(alerts)).toEqual(['2027-01-11', '23:30']);
});

test('each date has one day item when the dates of two time zones interleave', () => {
  const alerts = [
    buildZoneAlert({ deviceId: LONDON_DEVICE.id, occurredAt: '2027-01-11T23:50:00Z' }),
    buildZoneAlert({ deviceId: VIETNAM_DEVICE.id, occurredAt: '2027-01-11T23:40:00Z' }),
    buildZoneAlert({ deviceId: LONDON_DEVICE.id, occurredAt: '2027-01-11T23:30:00Z' }),
  ];

  expect(listDatesAndTimes(alerts)).toEqual([
    '2027-01-12',
    expect.stringMatching(/^0?6:40$/),
    '2027-01-11',
    '23:50',
    '23:30',
  ]);
});

test('an alert of a removed watch is omitted', () => {
  expect(listDatesAndTimes([buildZoneAlert({ deviceId: buildId(3) })])).toEqual([]);
});
