import { buildDevice, buildInstant } from '../../../test/factories';
import { describeSyncState } from './describe-sync-state';

test.each([
  [{ online: true }, 'Saved. Waiting for the watch…'],
  [{ online: false }, "Saved. Mai's watch will update when it is back online."],
  [
    { online: false, poweredOff: { at: buildInstant(), userId: null } },
    "Saved. Mai's watch will update when it is switched on.",
  ],
])('a pending version for a watch with %j reads "%s"', (deviceFields, expectedText) => {
  expect(describeSyncState('pending', buildDevice(deviceFields)).text).toBe(expectedText);
});

test('an acknowledged version stays on a watch that has gone offline', () => {
  expect(describeSyncState('synced', buildDevice({ online: false })).text).toBe('All settings are on the watch');
});
