import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useImperativeHandle } from 'react';
import { Image, PixelRatio, Platform, View } from 'react-native';
import { RedrawMarkerContext } from '../platform/map-view';
import { createMap } from './map-view';

const animateToRegion = jest.fn();
const redraw = jest.fn();

const fakeMapsModule = {
  default: function FakeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return <View testID="map" {...props} />;
  },
  Marker: function FakeMarker({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ redraw }));
    return <View testID="marker" {...props} />;
  },
  Circle: (props) => <View testID="circle" {...props} />,
  Polyline: (props) => <View testID="polyline" {...props} />,
};

const map = createMap(fakeMapsModule, { hasGoogleMapsKey: true });

const BOUNDS = { south: 10, west: 106, north: 12, east: 110 };
const REGION = { latitude: 11, longitude: 108, latitudeDelta: 2, longitudeDelta: 4 };
const COORDINATE_EVENT = { nativeEvent: { coordinate: { latitude: 11, longitude: 107 } } };
const MARKER_PROPS = {
  label: 'Mai',
  coordinates: { lat: 10, lng: 106 },
  size: { width: 40, height: 60 },
  anchor: { x: 0.5, y: 1 },
};

function emitMapEvent(eventName, ...eventArguments) {
  fireEvent(screen.getByTestId('map'), eventName, ...eventArguments);
}

function createFakeNavigation() {
  const listeners = new Set<() => void>();
  let isFocused = true;
  return {
    isFocused: () => isFocused,
    addListener(_eventName: string, listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setFocused(newValue: boolean) {
      isFocused = newValue;
      act(() => listeners.forEach((listener) => listener()));
    },
  };
}

function loadMap({ isReady = true } = {}) {
  emitMapEvent('layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
  if (isReady) emitMapEvent('mapReady');
}

function renderMap(props, loadOptions) {
  const navigation = createFakeNavigation();
  render(<map.View label="Map" bounds={BOUNDS} {...props} />, {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  loadMap(loadOptions);
  return navigation;
}

function getMarkerLatitude() {
  return screen.getByTestId('marker').props.coordinate.latitude;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('only Android has no map without a Google Maps key', () => {
  const keylessMap = createMap(fakeMapsModule, { hasGoogleMapsKey: false });

  expect(keylessMap === null).toBe(Platform.OS === 'android');
});

describe('the camera', () => {
  test('is not moved before the map is ready', () => {
    renderMap({}, { isReady: false });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('is padded for the header and the sheet', () => {
    renderMap({ padding: { top: 50, bottom: 200 } });

    expect(screen.getByTestId('map')).toHaveProp('mapPadding', { top: 50, bottom: 200, left: 0, right: 0 });
  });

  test('frames the first bounds without an animation', () => {
    renderMap();

    expect(animateToRegion.mock.calls).toEqual([[REGION, 0]]);
  });

  test('ignores a new bounds object with equal values', () => {
    renderMap();

    screen.rerender(<map.View label="Map" bounds={{ ...BOUNDS }} />);

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  test('ignores new bounds while isFramed is false', () => {
    renderMap();

    screen.rerender(<map.View label="Map" bounds={{ ...BOUNDS, north: 14 }} isFramed={false} />);

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  test('animates to the bounds when isFramed returns to true', () => {
    renderMap({ isFramed: false });

    screen.rerender(<map.View label="Map" bounds={BOUNDS} isFramed />);

    expect(animateToRegion).toHaveBeenLastCalledWith(REGION, 600);
  });
});

describe('a covered screen', () => {
  test('has no native map on Android', () => {
    const navigation = renderMap();

    navigation.setFocused(false);

    expect(screen.queryAllByTestId('map')).toHaveLength(Platform.select({ android: 0, ios: 1 }));
  });

  test('returns with the bounds that changed while it was covered', () => {
    const navigation = renderMap();
    navigation.setFocused(false);
    screen.rerender(<map.View label="Map" bounds={{ ...BOUNDS, south: 20, north: 22 }} />);

    navigation.setFocused(true);
    loadMap();

    expect(animateToRegion.mock.lastCall[0]).toEqual({ ...REGION, latitude: 21 });
  });

  test('returns with the region to which the user had moved the map', () => {
    const movedRegion = { ...REGION, latitude: 31 };
    const navigation = renderMap({ isFramed: false });
    emitMapEvent('regionChangeComplete', movedRegion, {});
    navigation.setFocused(false);
    animateToRegion.mockClear();

    navigation.setFocused(true);
    loadMap();

    expect(animateToRegion.mock.calls).toEqual(Platform.select({ android: [[movedRegion, 0]], ios: [] }));
  });
});

describe('gestures', () => {
  test.each([
    ['panDrag', undefined, 1],
    ['doublePress', undefined, 1],
    ['regionChangeStart', { isGesture: true }, 1],
    ['regionChangeStart', { isGesture: false }, 0],
  ])('%s with details %j calls onPan %i times', (eventName, details, expectedCallCount) => {
    const onPan = jest.fn();
    renderMap({ onPan });

    emitMapEvent(eventName, REGION, details);

    expect(onPan).toHaveBeenCalledTimes(expectedCallCount);
  });

  test.each(['press', 'poiClick'])('%s calls onPress with its coordinates', (eventName) => {
    const onPress = jest.fn();
    renderMap({ onPress });

    emitMapEvent(eventName, COORDINATE_EVENT);

    expect(onPress).toHaveBeenCalledWith({ lat: 11, lng: 107 });
  });
});

describe('a marker', () => {
  test('gives Apple Maps its anchor as an offset from the center', () => {
    render(<map.Marker {...MARKER_PROPS} />);

    expect(screen.getByTestId('marker')).toHaveProp('centerOffset', { x: 0, y: -30 });
  });

  test('is redrawn when its photo has loaded', () => {
    const Photo = () => <Image testID="photo" onLoad={use(RedrawMarkerContext)} />;
    render(
      <map.Marker {...MARKER_PROPS}>
        <Photo />
      </map.Marker>,
    );
    redraw.mockClear();

    fireEvent(screen.getByTestId('photo'), 'load');

    expect(redraw).toHaveBeenCalledTimes(1);
  });

  test('passes through intermediate positions', () => {
    render(<map.Marker {...MARKER_PROPS} />);

    screen.rerender(<map.Marker {...MARKER_PROPS} coordinates={{ lat: 11, lng: 106 }} />);
    act(() => jest.advanceTimersByTime(350));

    expect(getMarkerLatitude()).toBeCloseTo(10.5, 1);
  });

  test('ends at a position that arrives during an animation', () => {
    render(<map.Marker {...MARKER_PROPS} />);
    screen.rerender(<map.Marker {...MARKER_PROPS} coordinates={{ lat: 11, lng: 106 }} />);
    act(() => jest.advanceTimersByTime(350));

    screen.rerender(<map.Marker {...MARKER_PROPS} coordinates={{ lat: 12, lng: 106 }} />);
    act(() => jest.advanceTimersByTime(1000));

    expect(getMarkerLatitude()).toBe(12);
  });

  test('moves without an animation if it is draggable', () => {
    render(<map.Marker {...MARKER_PROPS} onDragEnd={jest.fn()} />);

    screen.rerender(<map.Marker {...MARKER_PROPS} onDragEnd={jest.fn()} coordinates={{ lat: 11, lng: 106 }} />);

    expect(getMarkerLatitude()).toBe(11);
  });

  test('reports where a drag ended', () => {
    const onDragEnd = jest.fn();
    render(<map.Marker {...MARKER_PROPS} onDragEnd={onDragEnd} />);

    fireEvent(screen.getByTestId('marker'), 'dragEnd', COORDINATE_EVENT);

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 11, lng: 107 });
  });
});

test('a circle passes its center and its radius in meters', () => {
  render(<map.Circle center={{ lat: 10, lng: 106 }} radiusM={150} />);

  expect(screen.getByTestId('circle').props).toMatchObject({ center: { latitude: 10, longitude: 106 }, radius: 150 });
});

test.each([
  { region: REGION, expectedBounds: BOUNDS },
  { region: { ...REGION, longitude: 179, longitudeDelta: -356 }, expectedBounds: { ...BOUNDS, west: 177, east: 181 } },
])('a region with longitudeDelta=$region.longitudeDelta is reported as bounds', ({ region, expectedBounds }) => {
  const onBoundsChange = jest.fn();
  renderMap({ onBoundsChange });

  emitMapEvent('regionChangeComplete', region, {});

  expect(onBoundsChange).toHaveBeenCalledWith(expectedBounds);
});

describe('a polyline', () => {
  const polylineProps = {
    path: [
      { lat: 10, lng: 106 },
      { lat: 11, lng: 107 },
    ],
    color: '#3450DC',
    width: 4,
  };

  test('is solid by default', () => {
    render(<map.Polyline {...polylineProps} />);

    expect(screen.getByTestId('polyline').props.lineDashPattern).toBeUndefined();
  });

  test('is dotted in pixels on Android, and in points on iOS', () => {
    const expectedGap = Platform.OS === 'android' ? 6 * PixelRatio.get() : 10;

    render(<map.Polyline {...polylineProps} isDotted />);

    expect(screen.getByTestId('polyline')).toHaveProp('lineDashPattern', [1, expectedGap]);
  });
});
