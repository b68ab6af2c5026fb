import type { Coordinates, Route } from '@mobility/domain';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import type { MapCamera } from '../../adapters/map/map-adapter.ts';
import { RADII } from '../../ui/tokens.ts';
import { CityMap } from './city-map.tsx';
import { createFitCamera } from './create-fit-camera.ts';
import { selectIsMapAvailable } from './map-slice.ts';
import { RouteLine } from './route-line.tsx';
import { StopMarkers } from './stop-markers.tsx';

export const ROUTE_PREVIEW_HEIGHT = 168;
const SINGLE_POINT_ZOOM = 15;
const MAP_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

interface RoutePreviewProps {
  pickup: Coordinates;
  dropoff: Coordinates | null;
  route?: Route | null;
}

/** A small static map of a trip. Renders nothing while the map provider is unavailable. */
export function RoutePreview({ pickup, dropoff, route }: RoutePreviewProps): ReactElement | null {
  const isMapAvailable = useSelector(selectIsMapAvailable);
  const camera = useMemo<MapCamera>(() => {
    const fitCamera = createFitCamera([pickup, dropoff], route);
    return fitCamera.points.length > 1
      ? fitCamera
      : { type: 'center', center: pickup, zoom: SINGLE_POINT_ZOOM };
  }, [dropoff, pickup, route]);
  if (!isMapAvailable) {
    return null;
  }

  return (
    <View style={styles.frame}>
      <CityMap camera={camera} padding={MAP_PADDING} isInteractive={false}>
        <RouteLine route={route} start={pickup} end={dropoff} />
        <StopMarkers pickup={pickup} dropoff={dropoff} />
      </CityMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: ROUTE_PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.control,
    pointerEvents: 'none',
  },
});
