import { type ReactElement, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CityMap, type CityMapProps } from './city-map.tsx';
import { MapUnavailable } from './map-unavailable.tsx';

const TOP_BAR_HEIGHT = 56;

/** Keeps a fitted pin and its callout clear of the edges. */
const CONTENT_MARGIN = 48;

interface ScreenMapProps extends Omit<CityMapProps, 'padding' | 'fallback'> {
  /** From the `onHeightChange` of the screen's `MapSheet`. */
  sheetHeight: number;
  topBarHeight?: number;
}

/** The full-screen map behind a `MapTopBar` and a `MapSheet`. Its camera uses the area between them. */
export function ScreenMap({
  sheetHeight,
  topBarHeight = TOP_BAR_HEIGHT,
  ...mapProps
}: ScreenMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = useMemo(
    () => ({
      top: insets.top + topBarHeight + CONTENT_MARGIN,
      right: CONTENT_MARGIN,
      bottom: sheetHeight + CONTENT_MARGIN,
      left: CONTENT_MARGIN,
    }),
    [insets.top, sheetHeight, topBarHeight],
  );
  return (
    <CityMap {...mapProps} padding={padding} fallback={<MapUnavailable padding={padding} />} />
  );
}
