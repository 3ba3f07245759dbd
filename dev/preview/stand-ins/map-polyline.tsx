import type { MapPolylineProps } from '@family-safety/mobile/src/platform/map-view';
import type { GeoJSONSource } from 'maplibre-gl';
import { useEffect, useId, type ReactNode } from 'react';
import { useLoadedMap } from './map-view';

/** In line widths. A dash of length 0 with round caps is a dot. */
const DOT_PATTERN = [0, 2.5];

export function MapPolyline({ path, color, width, isDotted = false }: MapPolylineProps): ReactNode {
  const map = useLoadedMap();
  const id = useId();

  useEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer({ id, type: 'line', source: id, layout: { 'line-cap': 'round', 'line-join': 'round' } });
    return () => void map.removeLayer(id).removeSource(id);
  }, [map, id]);

  useEffect(() => {
    map.setPaintProperty(id, 'line-color', color);
    map.setPaintProperty(id, 'line-width', width);
    map.setPaintProperty(id, 'line-dasharray', isDotted ? DOT_PATTERN : undefined);
  }, [map, id, color, width, isDotted]);

  useEffect(() => {
    const coordinates = path.map(({ lat, lng }) => [lng, lat]);
    map.getSource<GeoJSONSource>(id)?.setData({ type: 'LineString', coordinates });
  }, [map, id, path]);

  return null;
}
