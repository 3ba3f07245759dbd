import { buildZone, NOW } from '../../../test/factories';
import { LOCALE_SETTINGS } from '../../../test/fake-services';
import { createDateFormatter } from '../../formatting/date-formatter';
import { describeDeadline, describeZone, summarizeZoneNames } from './zone-descriptions';

test.each([
  [[], 'None yet'],
  [['Home'], 'Home'],
  [['Home', 'School'], 'Home and School'],
  [['Home', 'School', 'Park', 'Pool'], 'Home, School and 2 more'],
])('the names %j are summarized as %j', (names, expected) => {
  expect(summarizeZoneNames(names)).toBe(expected);
});

test.each([
  [{ radiusM: 1500 }, '1,500 m · Every day'],
  [{ days: [2, 4], startTime: '16:00', endTime: '17:30' }, '150 m · Tue, Thu, 16:00–17:30'],
  [{ alertExit: false }, '150 m · Every day · Arrivals only'],
  [{ alertEnter: false }, '150 m · Every day · Departures only'],
  [{ alertEnter: false, alertExit: false }, '150 m · Alerts off'],
  [{ alertEnter: false, alertExit: false, arrivalDeadline: '17:30' }, '150 m · Every day'],
])('a zone with %j is described as %j', (overrides, expected) => {
  expect(describeZone(buildZone(overrides), LOCALE_SETTINGS, createDateFormatter(LOCALE_SETTINGS))).toBe(expected);
});

test.each([
  [{}, null],
  [{ arrivalDeadline: '17:30' }, 'Expected by 17:30'],
  [{ arrivalDeadline: '17:30', arrivalPausedUntil: '2027-01-13' }, 'Not expected until 13 Jan'],
  [{ arrivalDeadline: '17:30', arrivalPausedUntil: '2027-01-12' }, 'Expected by 17:30'],
])('on 12 January, the deadline of a zone with %j is described as %j', (overrides, expected) => {
  expect(describeDeadline(buildZone(overrides), NOW, createDateFormatter(LOCALE_SETTINGS))).toBe(expected);
});
