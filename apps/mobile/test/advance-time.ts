import { act } from '@testing-library/react-native';
import { assertAccessibleControls } from './accessible-controls';

// A render can start a request whose response causes another render. Each round completes one such step.
const SETTLING_ROUND_COUNT = 4;

/** Advances the fake clock by `durationMs`, lets the resulting requests and renders finish, and checks the controls. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) await act(() => jest.advanceTimersByTimeAsync(0));
  assertAccessibleControls();
}
