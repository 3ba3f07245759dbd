import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useEmailFormatter } from './use-email-formatter';

test.each([
  { fontScale: 1, expectedText: 'linh@example.org' },
  { fontScale: 2, expectedText: 'linh\u200B@example.org' },
])('an address may wrap before its "@" only in narrow text: fontScale=$fontScale', ({ fontScale, expectedText }) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 640, scale: 2, fontScale });

  const { result } = renderHook(useEmailFormatter);

  expect(result.current('linh@example.org')).toBe(expectedText);
});
