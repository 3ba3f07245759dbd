import { render, screen } from '@testing-library/react-native';
import { Text } from './text';

test('a number and its unit are rendered with a no-break space', () => {
  render(<Text>within 20 m</Text>);

  expect(screen.toJSON()).toMatchObject({ children: ['within 20\u00A0m'] });
});
