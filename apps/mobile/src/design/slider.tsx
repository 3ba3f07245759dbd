import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { playSelectionHaptic } from './haptics';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, radius, shadows } from './tokens';

const THUMB_SIZE = 28;

/** A drag starts after this horizontal distance, so that a vertical swipe still scrolls the screen. */
const DRAG_THRESHOLD = 4;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  /** The selectable values in ascending order. They are evenly spaced on the track, so the scale can be non-linear. */
  steps: readonly number[];
  /** It may lie between or outside `steps`. */
  value: number;
  /** What a screen reader announces for `value`, such as "150 m". */
  valueText: string;
  /** False for a scale with so many steps that a drag would vibrate continuously. */
  hasHaptics?: boolean;
  onChange: (value: number) => void;
}

/** Responds to a drag, a tap on the track, and a screen reader's adjust actions. */
export function Slider({ label, steps, value, valueText, hasHaptics = true, onChange }: SliderProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const stepWidth = Math.max(width - THUMB_SIZE, 1) / (steps.length - 1);
  const stepIndex = Math.max(
    0,
    steps.findLastIndex((step) => step <= value),
  );
  const thumbOffset = stepIndex * stepWidth;

  function selectStep(step: number | undefined): void {
    if (step === undefined || step === value) return;
    if (hasHaptics) playSelectionHaptic();
    onChange(step);
  }

  function handleTouch({ x }: { x: number }): void {
    selectStep(steps[clamp(Math.round((x - THUMB_SIZE / 2) / stepWidth), 0, steps.length - 1)]);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'increment') selectStep(steps.find((step) => step > value));
    if (actionName === 'decrement') selectStep(steps.findLast((step) => step < value));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
          <View style={[styles.track, { width: thumbOffset + THUMB_SIZE / 2, backgroundColor: colors.primary }]} />
        </View>
        <View
          style={[styles.thumb, { left: thumbOffset, backgroundColor: colors.onAccent, borderColor: colors.border }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 1,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
