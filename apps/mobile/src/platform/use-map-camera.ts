import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { limitPadding } from './map-geometry';
import type { MapBounds, MapPadding, MapViewProps } from './map-view';

interface CameraMove {
  bounds: MapBounds;
  padding: MapPadding;
  isAnimated: boolean;
}

interface MapCameraOptions {
  isMapReady: boolean;
  moveCamera: (move: CameraMove) => void;
}

interface MapCamera {
  /** The `padding` prop, limited to the map's height. */
  padding: MapPadding;
  /** The `onLayout` handler of the map's container. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Decides when a map implementation moves its camera: once when it is ready, then at each change while `isFramed`. */
export function useMapCamera(
  { bounds, padding = { top: 0, bottom: 0 }, isFramed = true }: MapViewProps,
  { isMapReady, moveCamera }: MapCameraOptions,
): MapCamera {
  const isMotionReduced = useReducedMotion();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const hasMovedRef = useRef(false);
  const { south, west, north, east } = bounds;
  const { top, bottom } = limitPadding(padding, height);

  const frameBounds = useEffectEvent(() => {
    moveCamera({ bounds, padding: { top, bottom }, isAnimated: hasMovedRef.current && !isMotionReduced });
    hasMovedRef.current = true;
  });

  useEffect(() => {
    if (isMapReady && height > 0 && (isFramed || !hasMovedRef.current)) frameBounds();
  }, [isMapReady, isFramed, south, west, north, east, top, bottom, width, height]);

  return { padding: { top, bottom }, handleLayout: ({ nativeEvent }) => setSize(nativeEvent.layout) };
}
