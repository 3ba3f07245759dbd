import { useEffect } from 'react';
import {
  cancelAnimation,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const HALF_PERIOD_MS = 900;

/** Oscillates between 0 and 1 while `isEnabled`. It stays at 0 if the user prefers reduced motion. */
export function usePulse(isEnabled = true): SharedValue<number> {
  const pulse = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    pulse.set(isEnabled && !isMotionReduced ? withRepeat(withTiming(1, { duration: HALF_PERIOD_MS }), -1, true) : 0);
    return () => cancelAnimation(pulse);
  }, [isEnabled, isMotionReduced, pulse]);

  return pulse;
}
