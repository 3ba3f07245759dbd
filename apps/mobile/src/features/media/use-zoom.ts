import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampOffset, scaleZoom, type Size } from './zoom-geometry';

const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 70;

export type SwipeDirection = 'left' | 'right' | 'down';

interface ZoomOptions {
  viewport: Size;
  aspectRatio: number;
  /** Called for a swipe across a photo that is not zoomed. */
  onSwipe: (direction: SwipeDirection) => void;
}

interface ZoomControl {
  gesture: ComposedGesture;
  photoStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
}

/** Pinch and double tap to zoom, and drag to move the zoomed photo. */
export function useZoom({ viewport, aspectRatio, onSwipe }: ZoomOptions): ZoomControl {
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  const canSwipe = useSharedValue(true);
  const [isZoomed, setIsZoomed] = useState(false);

  const toggleZoomAroundFocus = (focus: { x: number; y: number }): void => {
    'worklet';
    const factor = zoom.get().scale > 1 ? 0 : TOGGLED_SCALE;
    const target = clampOffset(scaleZoom(zoom.get(), factor, focus, viewport), aspectRatio, viewport);
    zoom.set(withTiming({ ...target }));
    scheduleOnRN(setIsZoomed, target.scale > 1);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaledZoom = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      zoom.set(clampOffset(scaledZoom, aspectRatio, viewport));
      canSwipe.set(false);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .onStart(() => canSwipe.set(zoom.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, aspectRatio, viewport));
    })
    .onEnd(({ translationX, translationY }) => {
      if (!canSwipe.get() || Math.max(Math.abs(translationX), translationY) < MIN_SWIPE_DISTANCE) return;
      const horizontalDirection = translationX < 0 ? 'left' : 'right';
      scheduleOnRN(onSwipe, translationY > Math.abs(translationX) ? 'down' : horizontalDirection);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => toggleZoomAroundFocus({ x, y }));

  const photoStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    photoStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAroundFocus({ x: viewport.width / 2, y: viewport.height / 2 }),
  };
}
