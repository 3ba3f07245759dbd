import { describeAccuracy } from './describe-accuracy';

test.each([
  ['gps', 0, 'GPS · within 1 m'],
  ['gps', 25, 'GPS · within 25 m'],
  ['wifi', 60.2, 'Wi-Fi · within 61 m'],
  ['cell', 999.5, 'Mobile network · within 1 km'],
  ['cell', 1210, 'Mobile network · within 1.3 km'],
] as const)('source=%s with accuracyM=%s reads "%s"', (source, accuracyM, expectedText) => {
  expect(describeAccuracy({ source, accuracyM })).toBe(expectedText);
});

test('an assumed accuracy reads as unknown', () => {
  expect(describeAccuracy({ source: 'gps', accuracyM: 100, isAccuracyAssumed: true })).toBe('Accuracy unknown');
});
