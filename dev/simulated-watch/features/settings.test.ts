import { SOS_UNMUTE_DURATION_MS } from '@family-safety/contract/sos';
import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import type { SettingsDocument } from '@family-safety/contract/watch-settings';
import { expect, test, vi } from 'vitest';
import { connectTestWatch } from '../test/test-watch';

const TUESDAY = 2;
const UNKNOWN_PHONE = '+447700900999';
const CONTACT = { id: crypto.randomUUID(), name: 'Linh', phone: '+447700900114', relation: 'Mum', isSos: true };
const ALARM = { id: crypto.randomUUID(), time: '10:25', days: [TUESDAY], label: 'Snack', enabled: true };
const QUIET_BLOCK = { id: crypto.randomUUID(), start: '07:45', end: '10:26', days: [TUESDAY], enabled: true };

function connectWithSettings(fields: Partial<SettingsDocument>) {
  const defaults = { version: 1, stepGoal: 6000, timeZone: 'Asia/Ho_Chi_Minh', reportIntervalMin: 1 };
  const settings = { ...defaults, contacts: [], alarms: [], quietBlocks: [], ...fields };
  const testWatch = connectTestWatch({ localTime: '10:24' });
  testWatch.emitFrame({ cmd: 'sync_settings', id: 'command-1', settings });
  return testWatch;
}

test('the watch acknowledges a document', () => {
  const { sentFrames } = connectWithSettings({});

  expect(sentFrames).toContainEqual({ ack: 'command-1', ok: true });
});

test("the document's report interval applies to location reports", () => {
  const { watch } = connectWithSettings({ reportIntervalMin: 5 });

  expect(watch.locations.store.getState().reportIntervalMs).toBe(5 * MINUTE_MS);
});

test.for([
  [59, false],
  [60, true],
  [120, false],
] as const)('an alarm due in 60 s rings for one minute: after %d s, isRinging=%s', ([elapsedS, isExpectedRinging]) => {
  const { watch } = connectWithSettings({ alarms: [ALARM] });

  vi.advanceTimersByTime(elapsedS * SECOND_MS);

  expect(watch.settings.alarmClock.store.getState().ringing !== null).toBe(isExpectedRinging);
});

test('an alarm rings during quiet hours', () => {
  const { watch } = connectWithSettings({ alarms: [ALARM], quietBlocks: [QUIET_BLOCK] });

  vi.advanceTimersByTime(MINUTE_MS);

  expect(watch.settings.alarmClock.store.getState().ringing).toMatchObject({ alarm: ALARM });
});

test('stopping the watch silences its alarm', () => {
  const { watch } = connectWithSettings({ alarms: [ALARM] });
  vi.advanceTimersByTime(MINUTE_MS);

  watch.core.stop();

  expect(watch.settings.alarmClock.store.getState().ringing).toBeNull();
});

test('quiet hours mute a call from a non-contact', () => {
  const { watch } = connectWithSettings({ contacts: [CONTACT], quietBlocks: [QUIET_BLOCK] });

  watch.settings.simCalls.receiveCall(UNKNOWN_PHONE);

  expect(watch.settings.simCalls.store.getState()).toMatchObject({ ringingCall: null, mutedCallCount: 1 });
});

test("a contact's call rings during quiet hours", () => {
  const { watch } = connectWithSettings({ contacts: [CONTACT], quietBlocks: [QUIET_BLOCK] });

  watch.settings.simCalls.receiveCall(CONTACT.phone);

  expect(watch.settings.simCalls.store.getState().ringingCall).toMatchObject({ contactName: 'Linh' });
});

test('a call from a non-contact rings once quiet hours have ended', () => {
  const { watch } = connectWithSettings({ quietBlocks: [QUIET_BLOCK] });
  vi.advanceTimersByTime(2 * MINUTE_MS);

  watch.settings.simCalls.receiveCall(UNKNOWN_PHONE);

  expect(watch.settings.simCalls.store.getState().ringingCall).toMatchObject({ phone: UNKNOWN_PHONE });
});

test('after an SOS, a call from a non-contact rings during quiet hours', () => {
  const { watch } = connectWithSettings({ quietBlocks: [QUIET_BLOCK] });
  watch.sos.pressButton();

  watch.settings.simCalls.receiveCall(UNKNOWN_PHONE);

  expect(watch.settings.simCalls.store.getState().ringingCall).toMatchObject({ phone: UNKNOWN_PHONE });
});

test('quiet hours mute a call from a non-contact again 2 hours after an SOS', () => {
  const { watch } = connectWithSettings({ quietBlocks: [{ ...QUIET_BLOCK, end: '15:00' }] });
  watch.sos.pressButton();
  vi.setSystemTime(Date.now() + SOS_UNMUTE_DURATION_MS);

  watch.settings.simCalls.receiveCall(UNKNOWN_PHONE);

  expect(watch.settings.simCalls.store.getState()).toMatchObject({ ringingCall: null, mutedCallCount: 1 });
});
