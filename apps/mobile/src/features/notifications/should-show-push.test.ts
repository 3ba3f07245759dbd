import { isShownByApp, type AppView } from './should-show-push';

const IDS = { deviceId: 'device-id', alertId: 'alert-id', callId: 'call-id' };
const HOME_VIEW: AppView = { pathname: '/', callDeviceId: undefined, canBeCovered: false };
const THREAD_VIEW: AppView = { ...HOME_VIEW, pathname: '/chat/device-id' };

test.each([
  ['zone_enter', true],
  ['call', true],
  ['chat', false],
  ['sos', false],
  ['test', false],
] as const)('on Home, type=%s has isShownByApp=%s', (type, expectedResult) => {
  expect(isShownByApp({ type, ...IDS }, HOME_VIEW)).toBe(expectedResult);
});

test('an open thread shows its own message', () => {
  expect(isShownByApp({ type: 'chat', ...IDS }, THREAD_VIEW)).toBe(true);
});

test("an open thread does not show another thread's message", () => {
  expect(isShownByApp({ type: 'chat', deviceId: 'other-device-id' }, THREAD_VIEW)).toBe(false);
});

test('a thread beneath the call screen or an SOS card does not show its message', () => {
  expect(isShownByApp({ type: 'chat', ...IDS }, { ...THREAD_VIEW, canBeCovered: true })).toBe(false);
});

test("the call screen shows its own watch's call", () => {
  expect(isShownByApp({ type: 'call', ...IDS }, { ...HOME_VIEW, callDeviceId: IDS.deviceId })).toBe(true);
});

test("the call screen does not show another watch's call", () => {
  expect(isShownByApp({ type: 'call', ...IDS }, { ...HOME_VIEW, callDeviceId: 'other-device-id' })).toBe(false);
});
