import type { Coordinates } from '@mobility/domain';
import type { ComponentType, Ref } from 'react';
import type { ViewProps } from 'react-native';

interface YamapPoint {
  lat: number;
  lon: number;
}

export interface CameraEvent {
  nativeEvent: { zoom: number; reason: 'GESTURES' | 'APPLICATION' };
}

export interface YamapRef {
  setCenter: (
    center: YamapPoint,
    zoom: number,
    azimuth: number,
    tilt: number,
    durationSeconds: number,
  ) => void;
  setTrafficVisible: (isVisible: boolean) => void;
  /** `screenPoints` are in physical pixels. */
  getWorldPoints: (
    screenPoints: { x: number; y: number }[],
    onResult: (result: { worldPoints: YamapPoint[] }) => void,
  ) => void;
}

export interface YamapMarkerRef {
  animatedMoveTo: (point: YamapPoint, durationMs: number) => void;
  animatedRotateTo: (degrees: number, durationMs: number) => void;
}

export interface YamapProps extends ViewProps {
  ref: Ref<YamapRef>;
  initialRegion: YamapPoint & { zoom: number };
  nightMode: boolean;
  interactiveDisabled: boolean;
  rotateGesturesDisabled: boolean;
  tiltGesturesDisabled: boolean;
  logoPosition: { horizontal: 'left' | 'center' | 'right'; vertical: 'top' | 'bottom' };
  /** In physical pixels. */
  logoPadding: { horizontal: number; vertical: number };
  onMapLoaded: () => void;
  onCameraPositionChange: (event: CameraEvent) => void;
  onCameraPositionChangeEnd: (event: CameraEvent) => void;
}

interface MarkerProps extends ViewProps {
  ref?: Ref<YamapMarkerRef>;
  point: YamapPoint;
  zIndex: number;
  anchor?: { x: number; y: number };
  source?: number;
  rotated?: boolean;
}

interface PolylineProps {
  points: YamapPoint[];
  zIndex: number;
  strokeColor: string;
  strokeWidth: number;
  outlineColor?: string;
  outlineWidth: number;
  dashLength?: number;
  gapLength?: number;
}

interface YamapModule {
  Yamap: ComponentType<YamapProps>;
  Marker: ComponentType<MarkerProps>;
  Polyline: ComponentType<PolylineProps>;
  YamapInstance: {
    init: (apiKey: string) => Promise<void>;
    setLocale: (locale: string) => Promise<void>;
  };
}

// eslint-disable-next-line @typescript-eslint/no-require-imports -- The package publishes TypeScript sources that fail type-checking.
const yamapModule = require('react-native-yamap-plus') as YamapModule;

export const { Yamap, Marker, Polyline, YamapInstance } = yamapModule;

export const Z_INDEXES = { polyline: 1, marker: 2, vehicle: 3 };

export function toYamapPoint({ lat, lng }: Coordinates): YamapPoint {
  return { lat, lon: lng };
}
