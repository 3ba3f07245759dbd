import fc from 'fast-check';
import { formatCoordinates } from '../devices/describe-location';
import { parseCoordinates } from './parse-coordinates';

test.each([
  '10.5, -106.25',
  '10.5,-106.25',
  ' (10.5, −106.25)\n',
  '+10.5 -106.25',
  '10,5; -106,25',
  '10,5, -106,25',
  '１０．５，－１０６．２５',
  '\u200e10.5° N, 106.25° W',
  '١٠٫٥، -١٠٦٫٢٥',
  '१०.५, -१०६.२५',
  '10.5n 106.25w',
  `10°30'00.0"N 106°15'00.0"W`,
  '10° 30′ 0″ N, 106° 15′ W',
])('%j is parsed as lat=10.5, lng=-106.25', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 10.5, lng: -106.25 });
});

test('an arcsecond is 1/3600 of a degree', () => {
  expect(parseCoordinates(`0°0'36"S 0°0'18"E`)).toEqual({ lat: -0.01, lng: 0.005 });
});

test.each([
  '',
  'School',
  '10.5',
  '10,76',
  '10,5,106',
  '106.7, 10.7',
  '10, 181',
  '1, 2, 3',
  '-10 S, 20 E',
  `10°75'N 20°E`,
])('%j is rejected', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formatted coordinates are parsed back to the same position', () => {
  const coordinatesArbitrary = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(coordinatesArbitrary, ({ lat, lng }) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({
        lat: expect.closeTo(lat, 4),
        lng: expect.closeTo(lng, 4),
      });
    }),
    { seed: 1 },
  );
});
