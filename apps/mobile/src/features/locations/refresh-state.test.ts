import { buildCommand } from '../../../test/command-factory';
import { getRefreshState } from './refresh-state';

test.each([
  ['queued', false, false, 'queued'],
  ['sent', false, false, 'locating'],
  ['done', false, false, 'locating'],
  ['failed', false, false, 'failed'],
  ['sent', false, true, 'updated'],
  ['done', false, true, 'updated'],
  ['queued', true, false, 'unanswered'],
  ['sent', true, false, 'unanswered'],
  ['expired', true, false, 'unanswered'],
  ['done', true, false, 'failed'],
  ['done', true, true, 'idle'],
  ['expired', true, true, 'idle'],
] as const)(
  'a %s command with hasTimeoutElapsed=%s and hasNewLocation=%s is %s',
  (state, hasTimeoutElapsed, hasNewLocation, expectedState) => {
    const progress = { isSending: false, command: buildCommand({ state }), hasTimeoutElapsed };

    expect(getRefreshState(progress, hasNewLocation)).toBe(expectedState);
  },
);

test('a request in flight is queued', () => {
  expect(getRefreshState({ isSending: true, command: undefined, hasTimeoutElapsed: false }, false)).toBe('queued');
});

test('a new location without a request is idle', () => {
  expect(getRefreshState({ isSending: false, command: undefined, hasTimeoutElapsed: false }, true)).toBe('idle');
});
