import type { Coordinates } from '@family-safety/contract/geometry';
import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { calculateBoundsCenter } from '../src/platform/map-geometry';
import type {
  MapCircleProps,
  MapComponents,
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
} from '../src/platform/map-view';
import { advanceTime } from './advance-time';

// Each fake puts its state and handlers on its host element, where the functions below read them.

function FakeMapView({ label, bounds, isFramed = true, onPan, onPress, onBoundsChange, children }: MapViewProps) {
  const [cameraBounds, setCameraBounds] = useState(bounds);
  if (isFramed && cameraBounds !== bounds) setCameraBounds(bounds);
  const { south, west, north, east } = cameraBounds;
  useEffect(() => onBoundsChange?.({ south, west, north, east }), [onBoundsChange, south, west, north, east]);
  return (
    <View aria-label={label} {...{ cameraBounds, onMapPan: onPan, onMapPress: onPress }}>
      {children}
    </View>
  );
}

function FakeMarker({ label, coordinates, onPress, onDragEnd, children }: MapMarkerProps) {
  return (
    <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress} {...{ coordinates, onDragEnd }}>
      {children}
    </Pressable>
  );
}

function FakeCircle({ center, radiusM }: MapCircleProps) {
  return <View testID="map-circle" {...{ area: { lat: center.lat, lng: center.lng, radiusM } }} />;
}

function FakePolyline({ path, isDotted = false }: MapPolylineProps) {
  return <View testID="map-polyline" {...{ line: { path, isDotted } }} />;
}

export const fakeMap: MapComponents = {
  View: FakeMapView,
  Marker: FakeMarker,
  Circle: FakeCircle,
  Polyline: FakePolyline,
};

export async function pressMap(label: string | RegExp, coordinates: Coordinates) {
  fireEvent(screen.getByLabelText(label), 'mapPress', coordinates);
  await advanceTime();
}

export async function panMap(label: string | RegExp) {
  fireEvent(screen.getByLabelText(label), 'mapPan');
  await advanceTime();
}

export async function dragMarker(label: string | RegExp, coordinates: Coordinates) {
  fireEvent(screen.getByLabelText(label), 'dragEnd', coordinates);
  await advanceTime();
}

export function getCameraCenter(label: string | RegExp) {
  return calculateBoundsCenter(screen.getByLabelText(label).props.cameraBounds);
}

export function getMarkerCoordinates(label: string | RegExp) {
  const { lat, lng } = screen.getByLabelText(label).props.coordinates;
  return { lat, lng };
}

export function getCircles() {
  return screen.queryAllByTestId('map-circle').map((circle) => circle.props.area);
}

export function getPolylines() {
  return screen.queryAllByTestId('map-polyline').map((polyline) => polyline.props.line);
}
