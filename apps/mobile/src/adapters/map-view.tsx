import type { Coordinates } from '@family-safety/contract/geometry';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import type * as ReactNativeMaps from 'react-native-maps';
import { useTheme } from '../design/theme';
import { calculateBoundsCenter } from '../platform/map-geometry';
import {
  RedrawMarkerContext,
  type MapBounds,
  type MapCircleProps,
  type MapComponents,
  type MapMarkerProps,
  type MapPolylineProps,
  type MapViewProps,
} from '../platform/map-view';
import { useMapCamera } from '../platform/use-map-camera';
import { useMarkerCoordinates } from '../platform/use-marker-coordinates';

const CAMERA_ANIMATION_DURATION_MS = 600;

/** The space between the dots of a dotted line, in line widths. */
const DOT_GAP_FACTOR = 1.5;

type MapsModule = Pick<typeof ReactNativeMaps, 'default' | 'Marker' | 'Circle' | 'Polyline'>;

interface ModuleProps {
  Maps: MapsModule;
}

function convertToLatLng({ lat, lng }: Coordinates): ReactNativeMaps.LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToCoordinates({ latitude, longitude }: ReactNativeMaps.LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function convertToRegion(bounds: MapBounds): ReactNativeMaps.Region {
  return {
    ...convertToLatLng(calculateBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: ReactNativeMaps.Region): MapBounds {
  // Android subtracts the longitudes of the corners, which gives a negative `longitudeDelta` across the antimeridian.
  const lngOffset = (longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta) / 2;
  const latOffset = latitudeDelta / 2;
  return {
    south: latitude - latOffset,
    west: longitude - lngOffset,
    north: latitude + latOffset,
    east: longitude + lngOffset,
  };
}

function NativeMap({ Maps, ...props }: MapViewProps & ModuleProps): ReactNode {
  const { label, bounds, isInteractive = true, onPan, onPress, onBoundsChange, children } = props;
  const { isDark } = useTheme();
  const mapRef = useRef<ReactNativeMaps.default>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { padding, handleLayout } = useMapCamera(props, {
    isMapReady,
    // Both providers fit a region inside `mapPadding`.
    moveCamera: (move) =>
      mapRef.current?.animateToRegion(convertToRegion(move.bounds), move.isAnimated ? CAMERA_ANIMATION_DURATION_MS : 0),
  });

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.untouchable]} onLayout={handleLayout}>
      <Maps.default
        ref={mapRef}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        initialRegion={convertToRegion(bounds)}
        mapPadding={{ ...padding, left: 0, right: 0 }}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={(region) => onBoundsChange?.(convertToBounds(region))}
        // Only Google Maps reports `isGesture`, so Apple Maps needs the two gesture events.
        onRegionChangeStart={(_region, { isGesture }) => isGesture && onPan?.()}
        onPanDrag={() => onPan?.()}
        onDoublePress={() => onPan?.()}
        onPress={({ nativeEvent }) => onPress?.(convertToCoordinates(nativeEvent.coordinate))}
        // Google Maps reports a press on a labeled place, such as a school, only as `onPoiClick`.
        onPoiClick={({ nativeEvent }) => onPress?.(convertToCoordinates(nativeEvent.coordinate))}
      >
        {children}
      </Maps.default>
    </View>
  );
}

/**
 * Android detaches a covered screen from the window. On its return, react-native-maps would leak the previous Google
 * map, restore an outdated camera, and draw each circle and polyline with the props of its first render. So the map is
 * mounted only while its screen has the focus.
 */
function AndroidMap({ bounds, onBoundsChange, ...props }: MapViewProps & ModuleProps): ReactNode {
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  const [visibleBounds, setVisibleBounds] = useState(bounds);

  function handleBoundsChange(newBounds: MapBounds): void {
    setVisibleBounds(newBounds);
    onBoundsChange?.(newBounds);
  }

  if (!isFocused) return null;
  return (
    <NativeMap
      // Android reads `userInterfaceStyle` only at mount.
      key={isDark ? 'dark' : 'light'}
      // A map that the user has moved is mounted again where it was.
      bounds={props.isFramed === false ? visibleBounds : bounds}
      onBoundsChange={handleBoundsChange}
      {...props}
    />
  );
}

function NativeMarker({ Maps, ...props }: MapMarkerProps & ModuleProps): ReactNode {
  const { label, size, anchor, zIndex, onPress, onDragEnd, children } = props;
  const markerRef = useRef<ReactNativeMaps.MapMarker>(null);
  const coordinates = useMarkerCoordinates(props);
  const redrawMarker = useCallback(() => markerRef.current?.redraw(), []);
  useEffect(() => redrawMarker(), [children, redrawMarker]);

  return (
    <Maps.Marker
      // Apple Maps never shrinks the frame of a mounted marker.
      key={`${size.width}x${size.height}`}
      ref={markerRef}
      coordinate={convertToLatLng(coordinates)}
      // Google Maps reads `anchor`. Apple Maps reads `centerOffset`, in points.
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height }}
      zIndex={zIndex}
      tracksViewChanges={false}
      stopPropagation
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertToCoordinates(nativeEvent.coordinate))}
    >
      {/* Both providers take the marker's size from its first native child, so this view must not be flattened. */}
      <View
        collapsable={false}
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        style={size}
        onLayout={redrawMarker}
      >
        <RedrawMarkerContext value={redrawMarker}>{children}</RedrawMarkerContext>
      </View>
    </Maps.Marker>
  );
}

function NativeCircle({ Maps, center, radiusM, ...styleProps }: MapCircleProps & ModuleProps): ReactNode {
  return <Maps.Circle center={convertToLatLng(center)} radius={radiusM} {...styleProps} />;
}

/**
 * With a round cap, Android draws each dash as a dot, and reads the gap between the dots' edges in physical pixels.
 * Apple Maps reads points, and adds the cap to each dash, so its gap is the distance between the dots' centers.
 */
function buildDotPattern(lineWidth: number): number[] {
  const gap = lineWidth * DOT_GAP_FACTOR;
  return Platform.OS === 'android' ? [1, PixelRatio.getPixelSizeForLayoutSize(gap)] : [1, lineWidth + gap];
}

function NativePolyline({ Maps, path, color, width, isDotted = false }: MapPolylineProps & ModuleProps): ReactNode {
  return (
    <Maps.Polyline
      coordinates={path.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDotted ? buildDotPattern(width) : undefined}
    />
  );
}

/**
 * Apple Maps on iOS and Google Maps on Android. Null on Android without a key, where mounting a map would crash.
 *
 * react-native-maps is newer than the Expo SDK's 1.27.2, whose Android map overwrites a child when another is inserted
 * before it, and does not load the images of markers.
 */
export function createMap(Maps: MapsModule, { hasGoogleMapsKey }: { hasGoogleMapsKey: boolean }): MapComponents | null {
  if (Platform.OS === 'android' && !hasGoogleMapsKey) return null;
  const MapView = Platform.OS === 'android' ? AndroidMap : NativeMap;
  return {
    View: (props) => <MapView Maps={Maps} {...props} />,
    Marker: (props) => <NativeMarker Maps={Maps} {...props} />,
    Circle: (props) => <NativeCircle Maps={Maps} {...props} />,
    Polyline: (props) => <NativePolyline Maps={Maps} {...props} />,
  };
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
