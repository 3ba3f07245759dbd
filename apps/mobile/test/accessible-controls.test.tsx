import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { assertAccessibleControls, assertAccessibleGestureTargets } from './accessible-controls';
import { advanceTime } from './advance-time';

const handleEvent = () => undefined;

function renderGestureTarget(target: ReactElement) {
  render(<GestureDetector gesture={Gesture.Pan()}>{target}</GestureDetector>, { wrapper: GestureHandlerRootView });
}

// accessibility-hook.ts would reject the elements that these tests render. A hook inside `describe` runs before it.
describe('the accessibility check', () => {
  afterEach(() => void render(<View />));

  test.each([
    { name: 'pressable', element: <Pressable aria-label="Save" onPress={handleEvent} /> },
    { name: 'pressable with role=none', element: <Pressable role="none" aria-label="Save" onPress={handleEvent} /> },
    { name: 'pressable text', element: <Text onPress={handleEvent}>Save</Text> },
    { name: 'touch responder', element: <View aria-label="Save" onResponderRelease={handleEvent} /> },
    { name: 'slider', element: <View aria-label="Radius" onAccessibilityAction={handleEvent} /> },
  ])('rejects a $name without a role', ({ element }) => {
    render(<View>{element}</View>);

    expect(assertAccessibleControls).toThrow('Control has no role');
  });

  test.each([
    { name: 'pressable', element: <Pressable role="button" onPress={handleEvent} /> },
    { name: 'switch', element: <Switch value /> },
    { name: 'text input', element: <TextInput placeholder="Name" /> },
    { name: 'slider', element: <View accessibilityRole="adjustable" aria-label=" " /> },
  ])('rejects a $name without a label', ({ element }) => {
    render(<View>{element}</View>);

    expect(assertAccessibleControls).toThrow('Control has no label');
  });

  test("accepts a control's text as its label", () => {
    render(
      <Pressable role="button" onPress={handleEvent}>
        <Text>Save</Text>
      </Pressable>,
    );

    expect(assertAccessibleControls).not.toThrow();
  });

  test('rejects a gesture target without a role', () => {
    renderGestureTarget(<View aria-label="Photo" />);

    expect(assertAccessibleGestureTargets).toThrow('Gesture target has no role and label');
  });

  test('rejects a gesture target without a label', () => {
    renderGestureTarget(<View role="img" />);

    expect(assertAccessibleGestureTargets).toThrow('Gesture target has no role and label');
  });

  test('runs after each step of a test', async () => {
    render(<Pressable aria-label="Save" onPress={handleEvent} />);
    jest.useFakeTimers();

    await expect(advanceTime()).rejects.toThrow('Control has no role');
  });
});
