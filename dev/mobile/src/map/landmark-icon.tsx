import { LANDMARK_ICON_SIZE, type Point } from '@mobility/dev-city-map';
import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import BusFront from 'lucide-react-native/icons/bus-front';
import Drama from 'lucide-react-native/icons/drama';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import TrainFront from 'lucide-react-native/icons/train-front';
import TreePine from 'lucide-react-native/icons/tree-pine';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPalette } from './map-style.ts';

const TOWN_DOT_SIZE = 6;
const GLYPH_SIZE = 10;
const GLYPH_STROKE_WIDTH = 2.6;
/** Muted, so that the app's markers and routes stay dominant. */
const TINTS = {
  neutral: '#929DB3',
  transport: '#7C9FDB',
  shopping: '#CFA46E',
  culture: '#A595CF',
  nature: '#74B389',
  health: '#DB8F8F',
};

interface IconStyle {
  Glyph: LucideIcon;
  tint: string;
}

const DEFAULT_STYLE: IconStyle = { Glyph: Landmark, tint: TINTS.neutral };
const STYLES_BY_CATEGORY: Record<string, IconStyle> = {
  airport: { Glyph: Plane, tint: TINTS.transport },
  bus_station: { Glyph: BusFront, tint: TINTS.transport },
  railway_station: { Glyph: TrainFront, tint: TINTS.transport },
  mall: { Glyph: ShoppingBag, tint: TINTS.shopping },
  market: { Glyph: ShoppingBag, tint: TINTS.shopping },
  supermarket: { Glyph: ShoppingBag, tint: TINTS.shopping },
  culture: { Glyph: Drama, tint: TINTS.culture },
  landmark: { Glyph: Star, tint: TINTS.culture },
  museum: { Glyph: Landmark, tint: TINTS.culture },
  worship: { Glyph: Landmark, tint: TINTS.culture },
  park: { Glyph: TreePine, tint: TINTS.nature },
  sport: { Glyph: Trophy, tint: TINTS.nature },
  hospital: { Glyph: Plus, tint: TINTS.health },
  hotel: { Glyph: Bed, tint: TINTS.neutral },
  university: { Glyph: GraduationCap, tint: TINTS.neutral },
};

interface LandmarkIconProps extends Point {
  category: string;
  palette: MapPalette;
}

export function LandmarkIcon({ x, y, category, palette }: LandmarkIconProps): ReactElement {
  if (category === 'town') {
    return <View style={[styles.dot, { left: x, top: y, backgroundColor: palette.mapLabel }]} />;
  }
  const { Glyph, tint } = STYLES_BY_CATEGORY[category] ?? DEFAULT_STYLE;
  return (
    <View style={[styles.circle, { left: x, top: y, backgroundColor: tint }]}>
      <Glyph size={GLYPH_SIZE} strokeWidth={GLYPH_STROKE_WIDTH} color={palette.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: TOWN_DOT_SIZE,
    height: TOWN_DOT_SIZE,
    margin: -TOWN_DOT_SIZE / 2,
    borderRadius: TOWN_DOT_SIZE / 2,
  },
  circle: {
    position: 'absolute',
    width: LANDMARK_ICON_SIZE,
    height: LANDMARK_ICON_SIZE,
    margin: -LANDMARK_ICON_SIZE / 2,
    borderRadius: LANDMARK_ICON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
