import type { Language } from '@mobility/domain';
import { inRange } from 'es-toolkit';
import { MAP_SIZE, type Pixel, projectToPixel, type Viewport } from './map-viewport.ts';
import { SCHEMATIC_FEATURES } from './schematic-features.ts';

/** The map overflows its view box to fill a tall or a wide window. */
const OVERFLOW_PIXELS = 400;

const MAX_DISTRICT_METERS_PER_PIXEL = 50;
export const MAX_CITY_METERS_PER_PIXEL = 250;

/** In drawing order, with the range of metres per pixel in which each kind is drawn. */
const LAYERS = [
  { kind: 'country', minScale: MAX_CITY_METERS_PER_PIXEL },
  { kind: 'forest', maxScale: MAX_CITY_METERS_PER_PIXEL },
  { kind: 'park', maxScale: MAX_CITY_METERS_PER_PIXEL },
  { kind: 'plaza', maxScale: MAX_DISTRICT_METERS_PER_PIXEL },
  { kind: 'water' },
  { kind: 'river', maxScale: MAX_CITY_METERS_PER_PIXEL },
  { kind: 'stream', maxScale: MAX_DISTRICT_METERS_PER_PIXEL },
  { kind: 'railway', maxScale: MAX_DISTRICT_METERS_PER_PIXEL },
  { kind: 'highway' },
  { kind: 'collector', maxScale: MAX_DISTRICT_METERS_PER_PIXEL },
  { kind: 'arterial', maxScale: MAX_CITY_METERS_PER_PIXEL },
  { kind: 'town', minScale: MAX_CITY_METERS_PER_PIXEL },
];

export interface MapShape {
  kind: string;
  name: string;
  points: Pixel[];
}

function overlapsAxis(values: number[], size: number): boolean {
  return Math.max(...values) > -OVERFLOW_PIXELS && Math.min(...values) < size + OVERFLOW_PIXELS;
}

function overlapsMap({ points }: MapShape): boolean {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return overlapsAxis(xValues, MAP_SIZE.width) && overlapsAxis(yValues, MAP_SIZE.height);
}

/** Returns the features that are visible in `viewport`, in pixels and in drawing order. */
export function projectSchematic(viewport: Viewport, language: Language): MapShape[] {
  const visibleLayers = LAYERS.filter(({ minScale = 0, maxScale = Infinity }) =>
    inRange(viewport.metersPerPixel, minScale, maxScale),
  );
  return visibleLayers
    .flatMap(({ kind }) => SCHEMATIC_FEATURES.filter((feature) => feature.kind === kind))
    .map(({ kind, name, points }) => ({
      kind,
      name: name[language],
      points: points.map((point) => projectToPixel(viewport, point)),
    }))
    .filter(overlapsMap);
}
