import type { MapMarkerProps } from '@family-safety/mobile/src/platform/map-view';
import { useMarkerCoordinates } from '@family-safety/mobile/src/platform/use-marker-coordinates';
import { Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { useLoadedMap } from './map-view';

export function MapMarker(props: MapMarkerProps): ReactNode {
  const { label, size, anchor, zIndex = 0, onPress, onDragEnd, children } = props;
  const map = useLoadedMap();
  const { lat, lng } = useMarkerCoordinates(props);
  const [marker] = useState(() => new Marker({ element: document.createElement('div'), anchor: 'top-left' }));
  const role = onPress ? 'button' : 'img';
  const isDraggable = onDragEnd !== undefined;

  const handleClick = useEffectEvent(() => onPress?.());
  const handleDragEnd = useEffectEvent(() => {
    const position = marker.getLngLat().wrap();
    onDragEnd?.({ lat: position.lat, lng: position.lng });
  });

  useEffect(() => void marker.setLngLat({ lat, lng }), [marker, lat, lng]);

  useEffect(() => {
    marker.setOffset([-anchor.x * size.width, -anchor.y * size.height]).setDraggable(isDraggable);
    const element = marker.getElement();
    element.setAttribute('role', role);
    element.setAttribute('aria-label', label);
    element.style.setProperty('z-index', String(zIndex));
  }, [marker, anchor.x, anchor.y, size.width, size.height, isDraggable, role, label, zIndex]);

  useEffect(() => {
    const controller = new AbortController();
    marker.getElement().addEventListener('click', () => handleClick(), { signal: controller.signal });
    const dragSubscription = marker.on('dragend', () => handleDragEnd());
    marker.addTo(map);
    return () => {
      controller.abort();
      dragSubscription.unsubscribe();
      marker.remove();
    };
  }, [marker, map]);

  return createPortal(<View style={size}>{children}</View>, marker.getElement());
}
