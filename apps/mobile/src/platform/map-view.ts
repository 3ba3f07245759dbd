import type { Coordinates } from '@family-safety/contract/geometry';
import { createContext, type ComponentType, type ReactNode } from 'react';

/** In degrees. Bounds that cross the antimeridian have `west` below -180 or `east` above 180. */
export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** The points of the map's height that a header and a sheet cover. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface MapViewProps {
  label: string;
  bounds: MapBounds;
  /** Keeps `bounds` and the map provider's legal label uncovered. */
  padding?: MapPadding;
  /** While true, the default, the camera follows `bounds`. A change from false to true frames them again. */
  isFramed?: boolean;
  /** False makes the map a picture, whose touches reach its parent. */
  isInteractive?: boolean;
  /** Called, possibly many times per gesture, when the user pans or zooms. */
  onPan?: () => void;
  /** Not called for a press on a marker. */
  onPress?: (coordinates: Coordinates) => void;
  /** Reports the visible area each time the camera comes to rest. */
  onBoundsChange?: (bounds: MapBounds) => void;
  /** Markers, circles and polylines. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  label: string;
  coordinates: Coordinates;
  /** While true, the default, the marker glides to new `coordinates`, unless it is draggable or motion is reduced. */
  isAnimated?: boolean;
  /** The box that contains `children` and their shadows. Android clips to it. */
  size: Size;
  /** The point of the box that lies on `coordinates`, as fractions of `size` from the top left corner. */
  anchor: { x: number; y: number };
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
  children: ReactNode;
}

export interface MapCircleProps {
  center: Coordinates;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapPolylineProps {
  path: Coordinates[];
  color: string;
  width: number;
  isDotted?: boolean;
}

export interface MapComponents {
  /** The map, filling its parent. */
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
  Polyline: ComponentType<MapPolylineProps>;
}

/** Android shows a marker as a bitmap. Content that changes without a render, such as a loaded photo, calls this. */
export const RedrawMarkerContext = createContext<(() => void) | undefined>(undefined);
