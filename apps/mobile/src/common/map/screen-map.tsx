import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { resolveLongitudeRange, type Size } from '../../adapters/map/resolve-viewport.ts';
import { CityMap, type CityMapProps } from './city-map.tsx';
import { LongitudeRangeContext } from './longitude-range-context.ts';
import { MapUnavailable } from './map-unavailable.tsx';
import { useMapPadding } from './use-map-padding.ts';

interface ScreenMapProps extends Omit<CityMapProps, 'padding' | 'fallback'> {
  /** From the `onHeightChange` of the screen's `MapSheet`. */
  sheetHeight: number;
  /** The distance from the status bar to the camera's area, if the top bar is not corner buttons. */
  topMargin?: number;
}

/** The full-screen map behind a `MapTopBar` and a `MapSheet`. Its camera uses the area between them. */
export function ScreenMap({
  camera,
  sheetHeight,
  topMargin,
  ...mapProps
}: ScreenMapProps): ReactElement {
  const padding = useMapPadding(sheetHeight, topMargin);
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);
  const longitudeRange = useMemo(
    () => resolveLongitudeRange(camera, padding, size),
    [camera, padding, size],
  );
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <LongitudeRangeContext value={longitudeRange}>
        <CityMap
          {...mapProps}
          camera={camera}
          padding={padding}
          fallback={<MapUnavailable paddingTop={padding.top} sheetHeight={sheetHeight} />}
        />
      </LongitudeRangeContext>
    </View>
  );
}
