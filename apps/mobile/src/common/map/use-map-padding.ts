import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../adapters/map/map-adapter.ts';

/** Keeps a pin below the top bar's corner buttons. Its callout fits between them. */
const TOP_MARGIN = 64;
const SIDE_MARGIN = 56;

/** Keeps the callout below a pin clear of the sheet. */
const BOTTOM_MARGIN = 52;

/** Returns the padding of a full-screen map. `topMargin` is measured from the status bar. */
export function useMapPadding(sheetHeight: number, topMargin = TOP_MARGIN): MapPadding {
  const insets = useSafeAreaInsets();
  return useMemo(
    () => ({
      top: insets.top + topMargin,
      right: SIDE_MARGIN,
      bottom: sheetHeight + BOTTOM_MARGIN,
      left: SIDE_MARGIN,
    }),
    [insets.top, sheetHeight, topMargin],
  );
}
