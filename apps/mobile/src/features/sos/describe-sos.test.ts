import type { AddressedLocation } from '@family-safety/contract/locations';
import type { SosAlert } from '@family-safety/contract/sos';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { buildDevice, buildInstant, buildLocation, NOW } from '../../../test/factories';
import { buildSosAlert } from '../../../test/sos-factory';
import { buildSos, describeSosLocation } from './describe-sos';

const OLD_LOCATION = buildLocation({ lat: 10.5, recordedAt: buildInstant(-18 * MINUTE_MS) });

function describeLocation(payload: Partial<SosAlert['payload']>, lastLocation: AddressedLocation | null, now = NOW) {
  return describeSosLocation(buildSos(buildSosAlert(payload), [buildDevice({ lastLocation })]), now);
}

test("the position of the press never gets an older location's address", () => {
  expect(describeLocation({}, OLD_LOCATION)).toMatchObject({ title: '10.77000, 106.70000', isOutdated: false });
});

test('the last known location shows its age', () => {
  expect(describeLocation({ location: OLD_LOCATION }, OLD_LOCATION)?.detail).toBe('GPS · within 25 m · 18 min ago');
});

test('a location from before the press is outdated', () => {
  const location = buildLocation({ recordedAt: buildInstant(-30 * SECOND_MS) });

  expect(describeLocation({ location }, location)?.isOutdated).toBe(true);
});

test('the position of the press is outdated after 4 minutes', () => {
  expect(describeLocation({}, null, addMilliseconds(NOW, 4 * MINUTE_MS))?.isOutdated).toBe(true);
});

test('an accuracy that the watch did not send is shown as unknown', () => {
  expect(describeLocation({ isAccuracyAssumed: true }, buildLocation())?.detail).toBe('Accuracy unknown · just now');
});
