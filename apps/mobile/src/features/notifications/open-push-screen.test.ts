import type { PushData } from '@family-safety/contract/notifications';
import { getPushPath } from './open-push-screen';

const IDS = { deviceId: 'device-id', alertId: 'alert-id', callId: 'call-id' };

test.each<[PushData['type'], string]>([
  ['sos', '/sos/alert-id'],
  ['sos_resolved', '/sos/alert-id'],
  ['zone_exit', '/alerts/alert-id'],
  ['low_battery', '/alerts/alert-id'],
  ['chat', '/chat/device-id'],
  ['missed_call', '/chat/device-id'],
  ['call', '/calls/call-id'],
  ['member_joined', '/settings'],
  ['test', '/settings/notifications'],
])('a push with type=%s opens %s', (type, expectedPath) => {
  expect(getPushPath({ type, ...IDS })).toBe(expectedPath);
});
