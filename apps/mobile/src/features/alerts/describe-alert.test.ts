import { buildAlert } from '../../../test/alert-factory';
import { describeAlert } from './describe-alert';

test.each([
  ['Mai entered School', buildAlert('zone_enter', { arrival: 'on_time' })],
  ['Mai has now reached School', buildAlert('zone_enter', { arrival: 'late' })],
  ["Mai hasn't reached School", buildAlert('arrival_missed', { isReporting: true })],
  ['Mai may not be at School', buildAlert('arrival_missed', { isReporting: false })],
  ["Mai's battery is low", buildAlert('low_battery')],
  ["Mai's watch went offline", buildAlert('offline')],
  ["Mai's watch was taken off", buildAlert('watch_removed')],
])('an alert has the title %j', (expectedTitle, alert) => {
  expect(describeAlert(alert, 'Mai').title).toBe(expectedTitle);
});
