import type { LineLayer } from '@mobility/dev-city-map';
import { COLORS, type ColorScheme } from '@mobility/mobile/src/ui/tokens.ts';
import { Extrapolation, interpolate } from 'react-native-reanimated';

const LIGHT_PALETTE = {
  ...COLORS.light,
  mapCountry: '#F4F6F9',
  mapBorder: '#BCC4D3',
  mapForest: '#D9EADB',
  mapPlaza: '#F5F2EB',
  mapBuilding: '#DDE1E9',
  mapRailway: '#C2C9D6',
  mapLabel: '#5B6578',
  mapLabelHalo: '#F8F9FB',
  mapWaterLabel: '#3D6AA3',
  mapNatureLabel: '#3F7350',
};
export type MapPalette = typeof LIGHT_PALETTE;

/** The app's colour tokens, and the colours that only this map uses. */
export const MAP_PALETTES: Record<ColorScheme, MapPalette> = {
  light: LIGHT_PALETTE,
  dark: {
    ...COLORS.dark,
    mapCountry: '#1D2331',
    mapBorder: '#414C66',
    mapForest: '#172624',
    mapPlaza: '#212633',
    mapBuilding: '#1D2330',
    mapRailway: '#333C50',
    mapLabel: '#A5AFC2',
    mapLabelHalo: '#171C27',
    mapWaterLabel: '#7BA4DB',
    mapNatureLabel: '#7DB593',
  },
};

const ZOOM_STOPS = [6, 10, 12, 13, 14, 15, 16, 18];
/** Stroke widths in pixels, one for each zoom stop. */
const LINE_WIDTHS: Record<LineLayer | 'traffic', number[]> = {
  highway: [1.2, 1.6, 2.8, 3.8, 5.5, 8, 12, 30],
  arterial: [0.6, 1.6, 2.8, 3.8, 5.5, 8.5, 13, 32],
  collector: [0.4, 0.8, 1.6, 2.4, 3.6, 5.8, 9, 24],
  street: [0.4, 0.4, 0.8, 1.2, 2, 3.2, 5.5, 16],
  service: [0.4, 0.4, 0.4, 0.7, 1, 1.8, 3, 10],
  path: [0.4, 0.4, 0.4, 0.6, 0.9, 1.3, 2, 6],
  railway: [0.6, 0.6, 0.8, 0.9, 1, 1.2, 1.6, 3],
  runway: [1, 2, 4, 6, 10, 18, 36, 140],
  river: [1, 2.2, 4.5, 7, 12, 22, 42, 160],
  stream: [0.6, 1, 1.8, 2.6, 4, 6.5, 12, 40],
  traffic: [1, 1.4, 2, 2.4, 3, 3.6, 4.5, 8],
};

export function getLineWidth(layer: keyof typeof LINE_WIDTHS, zoom: number): number {
  return interpolate(zoom, ZOOM_STOPS, LINE_WIDTHS[layer], Extrapolation.CLAMP);
}
