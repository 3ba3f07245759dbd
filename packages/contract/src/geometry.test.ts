import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateDestination, calculateHaversineDistanceM } from './geometry';

const coordinates = fc.record({
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('one degree of latitude is 111.195 km', () => {
  expect(calculateHaversineDistanceM({ lat: 10, lng: 106 }, { lat: 11, lng: 106 })).toBeCloseTo(111_195, 0);
});

test('the distance across the antimeridian is the short one', () => {
  expect(calculateHaversineDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
});

test('the distance is symmetric', () => {
  fc.assert(
    fc.property(coordinates, coordinates, (first, second) => {
      expect(calculateHaversineDistanceM(first, second)).toBeCloseTo(calculateHaversineDistanceM(second, first), 3);
    }),
  );
});

test('a destination lies at the requested distance from its origin', () => {
  fc.assert(
    fc.property(coordinates, fc.nat(100_000), fc.nat(359), (origin, distanceM, bearingDegrees) => {
      const destination = calculateDestination(origin, distanceM, bearingDegrees);

      expect(calculateHaversineDistanceM(origin, destination)).toBeCloseTo(distanceM, 2);
    }),
  );
});
