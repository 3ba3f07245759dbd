import { calculateDestination, type Coordinates } from '@family-safety/contract/geometry';
import type { MapCircleProps } from '@family-safety/mobile/src/platform/map-view';
import type { GeoJSONSource } from 'maplibre-gl';
import { useEffect, useId, type ReactNode } from 'react';
import { useLoadedMap } from './map-view';

const SEGMENT_COUNT = 90;
const FIRST_LABEL_LAYER_ID = 'street-label';

function buildRing(center: Coordinates, radiusM: number): number[][] {
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, vertexIndex) => {
    const { lat, lng } = calculateDestination(center, radiusM, (360 * vertexIndex) / SEGMENT_COUNT);
    return [lng, lat];
  });
}

export function MapCircle({
  center: { lat, lng },
  radiusM,
  fillColor,
  strokeColor,
  strokeWidth,
}: MapCircleProps): ReactNode {
  const map = useLoadedMap();
  const sourceId = useId();
  const fillLayerId = `${sourceId}-fill`;
  const strokeLayerId = `${sourceId}-stroke`;

  useEffect(() => {
    map.addSource(sourceId, { type: 'geojson', data: { type: 'FeatureCollection', features: [] }, tolerance: 0 });
    map.addLayer({ id: fillLayerId, type: 'fill', source: sourceId }, FIRST_LABEL_LAYER_ID);
    map.addLayer({ id: strokeLayerId, type: 'line', source: sourceId }, FIRST_LABEL_LAYER_ID);
    return () => void map.removeLayer(fillLayerId).removeLayer(strokeLayerId).removeSource(sourceId);
  }, [map, sourceId, fillLayerId, strokeLayerId]);

  useEffect(() => {
    map.setPaintProperty(fillLayerId, 'fill-color', fillColor);
    map.setPaintProperty(strokeLayerId, 'line-color', strokeColor);
    map.setPaintProperty(strokeLayerId, 'line-width', strokeWidth);
  }, [map, fillLayerId, strokeLayerId, fillColor, strokeColor, strokeWidth]);

  useEffect(() => {
    const ring = buildRing({ lat, lng }, radiusM);
    map.getSource<GeoJSONSource>(sourceId)?.setData({ type: 'Polygon', coordinates: [ring] });
  }, [map, sourceId, lat, lng, radiusM]);

  return null;
}
