import type { Device } from '@family-safety/contract/devices';
import { MINUTE_MS } from '@family-safety/contract/time';
import type { TimelineSegment } from '@family-safety/contract/timeline';
import { buildCurrentZone, buildDevice, buildInstant, buildLocation, NOW } from '../../../test/factories';
import { buildStay, buildTrip, SCHOOL_ZONE } from '../../../test/timeline-factory';
import { createDateFormatter } from '../../formatting/date-formatter';
import { describeLocation } from './describe-location';

const formatter = createDateFormatter({ languageTag: 'en-GB', timeZone: 'Asia/Ho_Chi_Minh', uses24HourClock: true });
const UNADDRESSED_LOCATION = buildLocation({ lat: -33.8, lng: 151.2, address: null, placeName: null });

function describeDevice(overrides: Partial<Device>, lastSegment?: TimelineSegment) {
  return describeLocation(buildDevice(overrides), NOW, formatter, lastSegment);
}

describe('headline', () => {
  test('names the current zone', () => {
    const { headline } = describeDevice({ currentZone: buildCurrentZone() });

    expect(headline).toBe('Mai is at School');
  });

  test('is about the watch while it is off the wrist', () => {
    const { headline } = describeDevice({ currentZone: buildCurrentZone(), removedAt: buildInstant(-MINUTE_MS) });

    expect(headline).toBe("Mai's watch is at School");
  });

  test.each([
    { ageMs: 3 * MINUTE_MS, expectedHeadline: 'Mai is near Lotus Town' },
    { ageMs: 3 * MINUTE_MS + 1, expectedHeadline: 'Mai was near Lotus Town' },
  ])('reads "$expectedHeadline" at ageMs=$ageMs with reportIntervalMin=1', ({ ageMs, expectedHeadline }) => {
    const lastLocation = buildLocation({ recordedAt: buildInstant(-ageMs) });

    const { headline } = describeDevice({ lastLocation, reportIntervalMin: 1 });

    expect(headline).toBe(expectedHeadline);
  });

  test('calls an old location without a placeName the last location', () => {
    const lastLocation = { ...UNADDRESSED_LOCATION, recordedAt: buildInstant(-10 * MINUTE_MS) };

    const { headline } = describeDevice({ lastLocation });

    expect(headline).toBe("Mai's last location");
  });

  test('attributes a location without a placeName to the watch while it is off the wrist', () => {
    const { headline } = describeDevice({ lastLocation: UNADDRESSED_LOCATION, removedAt: buildInstant(-MINUTE_MS) });

    expect(headline).toBe("Current location of Mai's watch");
  });

  test('says that no location has arrived', () => {
    const { headline } = describeDevice({ lastLocation: null });

    expect(headline).toBe('No location for Mai yet');
  });
});

describe('detail inside a zone', () => {
  test.each([
    { enteredAt: '2027-01-12T03:02:00Z', expectedDetail: 'Since 10:02 · Near Lotus Town' },
    { enteredAt: '2027-01-11T11:00:00Z', expectedDetail: 'Since yesterday at 18:00 · Near Lotus Town' },
    { enteredAt: '2027-01-09T11:00:00Z', expectedDetail: 'Since 9 Jan at 18:00 · Near Lotus Town' },
    { enteredAt: null, expectedDetail: 'Near Lotus Town' },
  ])('reads "$expectedDetail" for enteredAt=$enteredAt', ({ enteredAt, expectedDetail }) => {
    const { detail } = describeDevice({ currentZone: buildCurrentZone({ enteredAt }) });

    expect(detail).toBe(expectedDetail);
  });

  test('shows the coordinates when the address is null', () => {
    const { detail } = describeDevice({ currentZone: buildCurrentZone(), lastLocation: UNADDRESSED_LOCATION });

    expect(detail).toBe('-33.80000, 151.20000');
  });
});

describe('detail outside every zone', () => {
  test.each([
    { address: 'Near Hội An', expectedDetail: 'Located at 10:24' },
    { address: 'Near Hội An, Quảng Nam', expectedDetail: 'Located at 10:24 · Quảng Nam' },
  ])('omits the placeName of the headline from "$address"', ({ address, expectedDetail }) => {
    const { detail } = describeDevice({ lastLocation: buildLocation({ address, placeName: 'Hội An' }) });

    expect(detail).toBe(expectedDetail);
  });

  test('shows the coordinates when the address is null', () => {
    const { detail } = describeDevice({ lastLocation: UNADDRESSED_LOCATION });

    expect(detail).toBe('Located at 10:24 · -33.80000, 151.20000');
  });
});

describe("with today's last segment", () => {
  const oldLocation = buildLocation({ recordedAt: buildInstant(-10 * MINUTE_MS) });

  test('a stay outside every zone gives its start time', () => {
    const { detail } = describeDevice({}, buildStay('10:02', '10:24'));

    expect(detail).toBe('Since 10:02');
  });

  test('a stay gives the start time in a zone whose enteredAt is null', () => {
    const stay = buildStay('10:02', '10:24', { zone: SCHOOL_ZONE });

    const { detail } = describeDevice({ currentZone: buildCurrentZone() }, stay);

    expect(detail).toBe('Since 10:02 · Near Lotus Town');
  });

  test('a stay outside the current zone gives no start time', () => {
    const { detail } = describeDevice({ currentZone: buildCurrentZone() }, buildStay('10:02', '10:24'));

    expect(detail).toBe('Near Lotus Town');
  });

  test('a stay that was cut at midnight claims no arrival time', () => {
    const { detail } = describeDevice({}, buildStay('00:01', '10:24'));

    expect(detail).toBe('Since last night');
  });

  test('a trip means that the child is on the move', () => {
    const description = describeDevice({}, buildTrip('10:10', '10:24'));

    expect(description).toEqual({ headline: 'Mai is on the move', detail: 'Near Lotus Town' });
  });

  test('a trip is ignored once the location is old', () => {
    const { headline } = describeDevice({ lastLocation: oldLocation }, buildTrip('10:00', '10:14'));

    expect(headline).toBe('Mai was near Lotus Town');
  });

  test('a segment that ends long before the location is ignored', () => {
    const { headline } = describeDevice({}, buildTrip('07:20', '07:32'));

    expect(headline).toBe('Mai is near Lotus Town');
  });
});
