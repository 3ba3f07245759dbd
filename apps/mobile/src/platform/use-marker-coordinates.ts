import { interpolateCoordinates, type Coordinates } from '@family-safety/contract/geometry';
import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import type { MapMarkerProps } from './map-view';

const ANIMATION_DURATION_MS = 700;
const applyEasing = Easing.inOut(Easing.quad);

/**
 * The coordinates at which a map implementation draws a marker in the current frame. `animateMarkerToCoordinate` of
 * react-native-maps is unsuitable: on iOS it discards a position that arrives during an animation.
 */
export function useMarkerCoordinates({
  coordinates,
  onDragEnd,
  isAnimated: isAnimationRequested = true,
}: MapMarkerProps): Coordinates {
  const { lat, lng } = coordinates;
  const isAnimated = !useReducedMotion() && isAnimationRequested && onDragEnd === undefined;
  const [animatedCoordinates, setAnimatedCoordinates] = useState({ lat, lng });
  const getAnimatedCoordinates = useEffectEvent(() => animatedCoordinates);

  useEffect(() => {
    const origin = getAnimatedCoordinates();
    if (!isAnimated || (origin.lat === lat && origin.lng === lng)) return;
    const startTimeMs = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = Math.min(1, (performance.now() - startTimeMs) / ANIMATION_DURATION_MS);
      setAnimatedCoordinates(interpolateCoordinates(origin, { lat, lng }, applyEasing(progress)));
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAnimated, lat, lng]);

  return isAnimated ? animatedCoordinates : coordinates;
}
