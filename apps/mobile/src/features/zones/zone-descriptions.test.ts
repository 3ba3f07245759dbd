import { buildZone } from '../../../test/factories';
import { LOCALE_SETTINGS } from '../../../test/fake-services';
import { createDateFormatter } from '../../formatting/date-formatter';
import { describeZone, summarizeZoneNames } from './zone-descriptions';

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
])('a zone with %j is described as %j', (overrides, expected) => {
  expect(describeZone(buildZone(overrides), LOCALE_SETTINGS, createDateFormatter(LOCALE_SETTINGS))).toBe(expected);
});
