import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { buildAlert } from '../../../test/alert-factory';
import { buildInstant, OTHER_USER_ID } from '../../../test/factories';
import { LOCALE_SETTINGS } from '../../../test/fake-services';
import { buildSosAlert } from '../../../test/sos-factory';
import { createDateFormatter } from '../../formatting/date-formatter';
import { summarizeAlert } from './summarize-alert';

const CONTEXT = {
  formatter: createDateFormatter(LOCALE_SETTINGS),
  formatMember: () => 'Grandma',
  batteryEmptyAt: null,
};
const RESOLUTION = { userId: OTHER_USER_ID, resolvedAt: buildInstant() };

test.each([
  ['Not resolved yet', buildSosAlert()],
  ['Resolved by Grandma · safe', buildSosAlert({ resolution: { ...RESOLUTION, outcome: 'safe' } })],
  ['Resolved by Grandma · false alarm', buildSosAlert({ resolution: { ...RESOLUTION, outcome: 'false_alarm' } })],
  ['Battery 62%', buildAlert('zone_enter')],
  ['On time', buildAlert('zone_enter', { arrival: 'on_time', expectedAt: buildInstant(MINUTE_MS) })],
  ['25 min late', buildAlert('zone_enter', { arrival: 'late', expectedAt: buildInstant(-25 * MINUTE_MS) })],
  ['1 min late', buildAlert('zone_enter', { arrival: 'late', expectedAt: buildInstant(-SECOND_MS) })],
  ['Was at Home at 10:24', buildAlert('arrival_missed', { currentZoneName: 'Home', placeName: 'Hội An' })],
  ['Was near Hội An at 10:24', buildAlert('arrival_missed', { placeName: 'Hội An' })],
  ['Was somewhere else at 10:24', buildAlert('arrival_missed')],
  ["The watch wasn't reporting", buildAlert('arrival_missed', { isReporting: false })],
  ['14% left', buildAlert('low_battery')],
  ['It probably has no signal', buildAlert('offline')],
  ['The battery is probably flat', buildAlert('offline', { cause: 'flat_battery' })],
  [undefined, buildAlert('watch_removed', { batteryPct: null })],
])('an alert is summarized as %j', (expectedSummary, alert) => {
  expect(summarizeAlert(alert, CONTEXT)).toBe(expectedSummary);
});
