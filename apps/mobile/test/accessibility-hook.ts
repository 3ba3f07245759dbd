import { assertAccessibleControls, assertAccessibleGestureTargets } from './accessible-controls';

afterEach(() => {
  assertAccessibleControls();
  assertAccessibleGestureTargets();
});
