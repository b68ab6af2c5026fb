import type { Point } from '@mobility/dev-city-map';
import type { MapPolylineProps } from '@mobility/mobile/src/adapters/map/map-adapter.ts';
import { createContext, type Dispatch, type SetStateAction, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Viewport } from './viewport.ts';

export type PolylinesById = Record<string, MapPolylineProps>;
export type MarkerPointsById = Record<string, Point>;

interface MapContextValue {
  viewport: SharedValue<Viewport>;
  isSettled: boolean;
  setPolylines: Dispatch<SetStateAction<PolylinesById>>;
  setMarkerPoints: Dispatch<SetStateAction<MarkerPointsById>>;
}

export const MapContext = createContext<MapContextValue | null>(null);

export function useMapContext(): MapContextValue {
  const context = use(MapContext);
  if (!context) {
    throw new Error('useMapContext requires a MapView ancestor from the same adapter');
  }
  return context;
}
