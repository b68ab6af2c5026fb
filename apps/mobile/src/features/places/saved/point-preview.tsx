import type { Coordinates } from '@mobility/domain';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import type { MapCamera } from '../../../adapters/map/map-adapter.ts';
import { CityMap } from '../../../common/map/city-map.tsx';
import { selectIsMapAvailable } from '../../../common/map/map-slice.ts';
import { StopMarkers } from '../../../common/map/stop-markers.tsx';
import { RADII } from '../../../ui/tokens.ts';

const PREVIEW_ZOOM = 15;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export function PointPreview({ point }: { point: Coordinates }): ReactElement | null {
  const isMapAvailable = useSelector(selectIsMapAvailable);
  const camera = useMemo<MapCamera>(
    () => ({ type: 'center', center: point, zoom: PREVIEW_ZOOM }),
    [point],
  );
  if (!isMapAvailable) {
    return null;
  }
  return (
    <View style={styles.frame}>
      <CityMap camera={camera} padding={NO_PADDING} isInteractive={false}>
        <StopMarkers dropoff={point} />
      </CityMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 96,
    maxHeight: 220,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
});
