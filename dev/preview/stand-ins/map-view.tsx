import 'maplibre-gl/dist/maplibre-gl.css';
import { useTheme } from '@family-safety/mobile/src/design/theme';
import type { MapViewProps } from '@family-safety/mobile/src/platform/map-view';
import { useMapCamera } from '@family-safety/mobile/src/platform/use-map-camera';
import { Map as MapLibreMap, type MapMouseEvent, type StyleSpecification } from 'maplibre-gl';
import { createContext, use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import darkStyle from '../../demo-town/style-dark.json';
import lightStyle from '../../demo-town/style-light.json';
import townUrl from '../../demo-town/town.geojson';

const LoadedMapContext = createContext<MapLibreMap | null>(null);

export function useLoadedMap(): MapLibreMap {
  const map = use(LoadedMapContext);
  if (!map) throw new Error('useLoadedMap requires a MapView ancestor');
  return map;
}

function createTownMap(container: HTMLElement, isDark: boolean): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: {
      ...((isDark ? darkStyle : lightStyle) as StyleSpecification),
      sources: { town: { type: 'geojson', data: new URL(townUrl, location.origin).href } },
    },
    attributionControl: false,
    dragRotate: false,
    fadeDuration: 0,
  });
  // Screenshots wait until `data-map-state` is no longer "rendering".
  container.dataset.mapState = 'rendering';
  map.on('render', () => (container.dataset.mapState = 'rendering'));
  map.on('idle', () => (container.dataset.mapState = 'idle'));
  return map;
}

function TownMap({ isDark, ...props }: MapViewProps & { isDark: boolean }): ReactNode {
  const { label, isInteractive = true, onPan, onPress, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const { handleLayout } = useMapCamera(props, {
    isMapReady: loadedMap !== null,
    moveCamera: ({ bounds: { west, south, east, north }, padding, isAnimated }) =>
      loadedMap?.resize().fitBounds([west, south, east, north], {
        padding: { ...padding, left: 0, right: 0 },
        animate: isAnimated,
        linear: true,
      }),
  });
  const handleGesture = useEffectEvent(() => onPan?.());
  const handleClick = useEffectEvent(({ lngLat, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target instanceof HTMLCanvasElement) onPress?.({ lat: lngLat.lat, lng: lngLat.wrap().lng });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createTownMap(containerRef.current, isDark);
    map.on('style.load', () => setLoadedMap(map));
    map.on('click', (event) => handleClick(event));
    for (const eventName of ['dragstart', 'wheel', 'dblclick']) map.on(eventName, () => handleGesture());
    // React runs this cleanup before those of the circles, which need the map to remove their layers.
    return () => queueMicrotask(() => map.remove());
  }, [isDark]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <div ref={containerRef} role="group" aria-label={label} inert={!isInteractive} style={{ height: '100%' }} />
      {loadedMap && <LoadedMapContext value={loadedMap}>{children}</LoadedMapContext>}
    </View>
  );
}

/** Draws the demo town with MapLibre. The map is blank outside the town. */
export function MapView(props: MapViewProps): ReactNode {
  const { isDark } = useTheme();
  return <TownMap key={isDark ? 'dark' : 'light'} isDark={isDark} {...props} />;
}
