import type { Coordinates, Language } from '@mobility/domain';
import type { ComponentType, ReactElement, ReactNode } from 'react';

/** `zoom` is the Web Mercator zoom level with 256-point tiles. */
export type MapCamera =
  { type: 'center'; center: Coordinates; zoom: number } | { type: 'fit'; points: Coordinates[] };

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  /** The map animates to each new `camera` object, so callers memoize it. */
  camera: MapCamera;
  /** The edges that other views cover. The camera centres and fits within the rest. */
  padding: MapPadding;
  colorScheme: 'light' | 'dark';
  language: Language;
  isTrafficVisible: boolean;
  isInteractive: boolean;
  /** The user started to pan or zoom. */
  onMoveStart?: () => void;
  /** The user's gesture ended. `center` is at the middle of the unpadded area. */
  onMoveEnd?: (center: Coordinates) => void;
  /** The map failed to load or exceeded its load timeout. */
  onLoadError: () => void;
  /** Polylines and markers of the same adapter, also inside other components, but not inside a View. */
  children?: ReactNode;
}

export interface MapPolylineProps {
  points: Coordinates[];
  color: string;
  width: number;
  outlineColor?: string;
  /** Draws dots of size `width`, separated by gaps of the same length. */
  isDotted?: boolean;
}

export interface MapMarkerProps {
  position: Coordinates;
  /** The point of `children` that lies on `position`, as fractions of its size. Default: centre. */
  anchor?: { x: number; y: number };
  zIndex?: number;
  /** A static view with JSON props: a native map draws a new snapshot of it when they change. */
  children: ReactElement;
}

/** A vehicle that glides and turns to each new `position` and `heading`. */
export interface VehicleMarkerProps {
  position: Coordinates;
  /** Degrees clockwise from north. */
  heading: number;
}

export interface MapAdapter {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Marker: ComponentType<MapMarkerProps>;
  VehicleMarker: ComponentType<VehicleMarkerProps>;
}
