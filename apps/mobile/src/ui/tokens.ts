import { FONT_FAMILIES } from './fonts.ts';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F2F4F7',
  /** An element that lies on top of `surface`, such as the selected segment. */
  raised: '#FFFFFF',
  border: '#E1E5EC',
  /** The outline of an unselected control. */
  outline: '#7F8A9E',
  textPrimary: '#10141C',
  textSecondary: '#5B6578',
  accent: '#1F55E6',
  accentSurface: '#EAF0FF',
  primary: '#1F55E6',
  primaryDark: '#142F85',
  onPrimary: '#FFFFFF',
  inverse: '#10141C',
  onInverse: '#FFFFFF',
  offlineBar: '#10141C',
  onOfflineBar: '#FFFFFF',
  success: '#0E7A43',
  successSurface: '#E4F6EC',
  warning: '#8A4B00',
  warningSurface: '#FFF0DC',
  danger: '#C9241F',
  dangerSurface: '#FDECEB',
  destructive: '#C9241F',
  bonus: '#FFC72C',
  onBonus: '#10141C',
  bonusSurface: '#FFF5D6',
  bonusText: '#6B4A00',
  plate: '#FFFFFF',
  onPlate: '#10141C',
  backdrop: 'rgba(8, 11, 18, 0.48)',
  trafficLow: '#1FA862',
  trafficMedium: '#F5A800',
  trafficHigh: '#E5322D',
  mapLand: '#E9ECF1',
  mapPark: '#CFE8D2',
  mapWater: '#B5D3F5',
  mapMinorRoad: '#F8F9FB',
  mapMajorRoad: '#FFFFFF',
  mapRoadCasing: '#D2D8E2',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#10141C',
  surface: '#1E2532',
  raised: '#323C50',
  border: '#2E3748',
  outline: '#6C7890',
  textPrimary: '#F4F6FA',
  textSecondary: '#9BA6BA',
  accent: '#8AB0FF',
  accentSurface: '#18274D',
  inverse: '#F4F6FA',
  onInverse: '#10141C',
  offlineBar: '#323C50',
  success: '#5FD699',
  successSurface: '#12301F',
  warning: '#FFBF70',
  warningSurface: '#382610',
  danger: '#FF8A84',
  dangerSurface: '#3A1A1B',
  bonusSurface: '#332A0E',
  bonusText: '#FFD966',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  mapLand: '#171C27',
  mapPark: '#182B27',
  mapWater: '#18304F',
  mapMinorRoad: '#232A39',
  mapMajorRoad: '#414C66',
  mapRoadCasing: '#171C27',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The 4-point grid. `lg` is the margin at the screen edge. */
export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export type SpacingToken = keyof typeof SPACING;

export const RADII = { small: 8, medium: 12, control: 16, sheet: 24, full: 999 };

export const SIZES = { touchTarget: 48, control: 56, row: 60 };

export const SHADOWS = {
  floating: '0 2px 10px rgba(11, 18, 32, 0.16)',
  raised: '0 1px 3px rgba(11, 18, 32, 0.14)',
  sheet: '0 -4px 24px rgba(11, 18, 32, 0.12)',
};

export const DISABLED_OPACITY = 0.45;

export const MAX_FONT_SCALE = 1.3;

export const TYPOGRAPHY = {
  displayLarge: { fontFamily: FONT_FAMILIES.bold, fontSize: 64, lineHeight: 76, letterSpacing: -2 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 44, lineHeight: 54, letterSpacing: -1.2 },
  displaySmall: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 40, letterSpacing: -1 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  value: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  labelSmall: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;
