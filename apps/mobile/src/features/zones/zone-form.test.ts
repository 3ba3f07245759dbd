import fc from 'fast-check';
import * as v from 'valibot';
import { buildZone } from '../../../test/factories';
import { calculatePreviewRadiusM, convertZoneToValues, ZoneFormSchema, type ZoneFormValues } from './zone-form';

function parseForm(overrides: Partial<ZoneFormValues>) {
  return v.parse(ZoneFormSchema, { ...convertZoneToValues(buildZone()), ...overrides });
}

test.each(['50', '99', '2001', '', '1.5', '150.5', '-150', '1 km', 'wide'])(
  'the radius %j is refused',
  (radiusText) => {
    expect(() => parseForm({ radiusText })).toThrow('Choose a radius of 100–2,000 m');
  },
);

test('a valid radius is accepted with any group separator and unit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 2000 }),
      fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'es-ES'),
      fc.constantFrom('', 'm', ' m', ' M ', ' metres'),
      (radiusM, languageTag, unit) => {
        expect(parseForm({ radiusText: radiusM.toLocaleString(languageTag) + unit }).radiusM).toBe(radiusM);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['15', 100],
  ['', 100],
  ['640', 640],
  ['9000', 2000],
])('the radius %j is previewed as %i m', (radiusText, expectedRadiusM) => {
  expect(calculatePreviewRadiusM(radiusText)).toBe(expectedRadiusM);
});

test('an unedited center keeps its full precision', () => {
  const center = { lat: 10.763412345678, lng: 106.700234567891 };

  expect(parseForm(convertZoneToValues(buildZone(center)))).toMatchObject(center);
});

test('unparsable coordinates are refused with an example', () => {
  expect(() => parseForm({ centerText: 'Fern Street' })).toThrow('such as 10.7634, 106.7002');
});

test.each([
  ['home', 'home'],
  ['Riverside Primary', 'school'],
  ['Lotus Park', 'park'],
  ["Grandma's house", 'family'],
  ['School pool', 'sport'],
  ['Liverpool Street', 'place'],
])('without a chosen icon, the name %j gets the icon %s', (name, expectedIcon) => {
  expect(parseForm({ name, chosenIcon: null }).icon).toBe(expectedIcon);
});
