import type { Box, Point, RoadClass } from '@mobility/dev-city-map';
import { isInsidePolygon, type Segment } from '../geometry/planar.ts';

export const DISTRICT_KINDS = ['centre', 'apartments', 'industrial', 'ger'] as const;
export type DistrictKind = (typeof DISTRICT_KINDS)[number];

export interface District {
  kind: DistrictKind;
  edges: Segment[];
  /** Limits the area that `samplePoints` covers. */
  bounds: Box;
}

/** One pass of street generation. */
export interface StreetPattern {
  layer: RoadClass;
  /** A street starts wherever the nearest road is farther than this. */
  spacingMeters: number;
  stepMeters: number;
  maxStepCount: number;
  maxTurnRadians: number;
}

/** Each district gets its long streets first, and then shorter ones inside the resulting blocks. */
export const STREET_PATTERNS: Record<DistrictKind, StreetPattern[]> = {
  centre: [
    { layer: 'street', spacingMeters: 95, stepMeters: 90, maxStepCount: 8, maxTurnRadians: 0 },
    { layer: 'service', spacingMeters: 42, stepMeters: 50, maxStepCount: 3, maxTurnRadians: 0 },
  ],
  apartments: [
    { layer: 'street', spacingMeters: 120, stepMeters: 110, maxStepCount: 8, maxTurnRadians: 0.02 },
    { layer: 'service', spacingMeters: 58, stepMeters: 65, maxStepCount: 3, maxTurnRadians: 0 },
  ],
  industrial: [
    { layer: 'street', spacingMeters: 200, stepMeters: 180, maxStepCount: 7, maxTurnRadians: 0.04 },
    { layer: 'service', spacingMeters: 100, stepMeters: 100, maxStepCount: 2, maxTurnRadians: 0 },
  ],
  ger: [
    {
      layer: 'street',
      spacingMeters: 220,
      stepMeters: 110,
      maxStepCount: 14,
      maxTurnRadians: 0.28,
    },
    { layer: 'street', spacingMeters: 72, stepMeters: 85, maxStepCount: 6, maxTurnRadians: 0.2 },
  ],
};

/** Returns one random point for each grid cell inside `district`, in random order. */
export function samplePoints(
  { edges, bounds }: District,
  cellSizeMeters: number,
  random: () => number,
): Point[] {
  const samples: { point: Point; order: number }[] = [];
  for (let x = bounds.minX; x < bounds.maxX; x += cellSizeMeters) {
    for (let y = bounds.minY; y < bounds.maxY; y += cellSizeMeters) {
      const point = { x: x + random() * cellSizeMeters, y: y + random() * cellSizeMeters };
      if (isInsidePolygon(point, edges)) {
        samples.push({ point, order: random() });
      }
    }
  }
  return samples.sort((first, second) => first.order - second.order).map(({ point }) => point);
}
