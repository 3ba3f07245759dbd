import { calculateDestination } from '@family-safety/contract/geometry';
import fc from 'fast-check';
import { calculateBounds, calculateBoundsCenter, limitPadding } from './map-geometry';

test('the bounds of an area contain every point of its edge', () => {
  const areas = fc.record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lng: fc.double({ min: -179, max: 179, noNaN: true }),
    radiusM: fc.integer({ min: 1, max: 10_000 }),
  });

  fc.assert(
    fc.property(areas, fc.integer({ min: 0, max: 359 }), (area, bearingDegrees) => {
      const { south, west, north, east } = calculateBounds([area]);
      const { lat, lng } = calculateDestination(area, area.radiusM, bearingDegrees);
      return south < lat && lat < north && west < lng && lng < east;
    }),
    { seed: 1 },
  );
});

test('the bounds of areas on both sides of the antimeridian span the shorter way', () => {
  const bounds = calculateBounds([
    { lat: -16.8, lng: 179.9, radiusM: 100 },
    { lat: -16.8, lng: -179.7, radiusM: 100 },
  ]);

  expect(bounds.east - bounds.west).toBeCloseTo(0.4);
  expect(calculateBoundsCenter(bounds).lng).toBeCloseTo(-179.9);
});

test('the bounds of an area at a pole are valid coordinates', () => {
  const bounds = calculateBounds([{ lat: 90, lng: 0, radiusM: 300 }]);

  expect(bounds.north).toBeLessThan(90);
  expect(bounds.east).toBeLessThan(180);
});

test('padding that leaves the map visible is unchanged', () => {
  expect(limitPadding({ top: 100, bottom: 200 }, 800)).toEqual({ top: 100, bottom: 200 });
});

test('padding that covers the map is scaled down in proportion', () => {
  expect(limitPadding({ top: 200, bottom: 600 }, 400)).toEqual({ top: 85, bottom: 255 });
});
