import { screen } from '@testing-library/react-native/pure';
import { assertAccessibleControls, assertAccessibleGestureTargets } from './accessible-controls';

afterEach(() => {
  if (screen.isDetached) return;
  assertAccessibleControls();
  assertAccessibleGestureTargets();
});
