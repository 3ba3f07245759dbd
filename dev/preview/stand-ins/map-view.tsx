import 'maplibre-gl/dist/maplibre-gl.css';
import { useTheme } from '@family-safety/mobile/src/design/theme';
import type { MapViewProps } from '@family-safety/mobile/src/platform/map-view';
import { useMapCamera } from '@family-safety/mobile/src/platform/use-map-camera';
import { Map as MapLibreMap, type LngLatBounds, type MapMouseEvent, type StyleSpecification } from 'maplibre-gl';
import { createContext, Suspense, use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import darkStyle from '../../demo-town/style-dark.json';
import lightStyle from '../../demo-town/style-light.json';
import townUrl from '../../demo-town/town.geojson';

// Fetched once, so that a map which mounts while the browser is offline still has its data, as a phone's cache would.
const townBlobUrlPromise = fetch(townUrl).then(async (response) => URL.createObjectURL(await response.blob()));

const LoadedMapContext = createContext<MapLibreMap | null>(null);

export function useLoadedMap(): MapLibreMap {
  const map = use(LoadedMapContext);
  if (!map) throw new Error('useLoadedMap requires a MapView ancestor');
  return map;
}

function createTownMap(container: HTMLElement, townBlobUrl: string, isDark: boolean): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: {
      ...((isDark ? darkStyle : lightStyle) as StyleSpecification),
      sources: { town: { type: 'geojson', data: townBlobUrl } },
    },
    attributionControl: false,
    dragRotate: false,
    fadeDuration: 0,
  });
  // Screenshots wait until `data-map-state` is no longer "rendering".
  for (const eventName of ['move', 'dataloading', 'render']) {
    map.on(eventName, () => (container.dataset.mapState = 'rendering'));
  }
  map.on('idle', () => (container.dataset.mapState = 'idle'));
  return map;
}

function TownMap({ isDark, ...props }: MapViewProps & { isDark: boolean }): ReactNode {
  const { label, isInteractive = true, onPan, onPress, onBoundsChange, children } = props;
  const townBlobUrl = use(townBlobUrlPromise);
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
  const reportBounds = useEffectEvent((bounds: LngLatBounds) =>
    onBoundsChange?.({
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    }),
  );
  const handleClick = useEffectEvent(({ lngLat, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target instanceof HTMLCanvasElement) onPress?.({ lat: lngLat.lat, lng: lngLat.wrap().lng });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createTownMap(containerRef.current, townBlobUrl, isDark);
    map.on('style.load', () => setLoadedMap(map));
    map.on('moveend', () => reportBounds(map.getBounds()));
    map.on('click', (event) => handleClick(event));
    for (const eventName of ['dragstart', 'wheel', 'dblclick']) map.on(eventName, () => handleGesture());
    // React runs this cleanup before those of the circles, which need the map to remove their layers.
    return () => queueMicrotask(() => map.remove());
  }, [townBlobUrl, isDark]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <div
        ref={containerRef}
        data-map-state="rendering"
        role="group"
        aria-label={label}
        inert={!isInteractive}
        style={{ height: '100%' }}
      />
      {loadedMap && <LoadedMapContext value={loadedMap}>{children}</LoadedMapContext>}
    </View>
  );
}

/** Draws the demo town with MapLibre. The map is blank outside the town. */
export function MapView(props: MapViewProps): ReactNode {
  const { isDark } = useTheme();
  return (
    <Suspense fallback={<div data-map-state="rendering" style={{ position: 'absolute', inset: 0 }} />}>
      <TownMap key={isDark ? 'dark' : 'light'} isDark={isDark} {...props} />
    </Suspense>
  );
}
