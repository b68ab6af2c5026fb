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

/** One pass of street generation. Lengths are in metres. */
export interface StreetPattern {
  layer: RoadClass;
  /** A street starts wherever the nearest road is farther than this. */
  spacing: number;
  stepLength: number;
  maxStepCount: number;
  maxTurnRadians: number;
}

/** Each district gets its long streets first, and then shorter ones inside the resulting blocks. */
export const STREET_PATTERNS: Record<DistrictKind, StreetPattern[]> = {
  centre: [
    { layer: 'street', spacing: 95, stepLength: 90, maxStepCount: 8, maxTurnRadians: 0 },
    { layer: 'service', spacing: 42, stepLength: 50, maxStepCount: 3, maxTurnRadians: 0 },
  ],
  apartments: [
    { layer: 'street', spacing: 120, stepLength: 110, maxStepCount: 8, maxTurnRadians: 0.02 },
    { layer: 'service', spacing: 58, stepLength: 65, maxStepCount: 3, maxTurnRadians: 0 },
  ],
  industrial: [
    { layer: 'street', spacing: 200, stepLength: 180, maxStepCount: 7, maxTurnRadians: 0.04 },
    { layer: 'service', spacing: 100, stepLength: 100, maxStepCount: 2, maxTurnRadians: 0 },
  ],
  ger: [
    { layer: 'street', spacing: 220, stepLength: 110, maxStepCount: 14, maxTurnRadians: 0.28 },
    { layer: 'street', spacing: 72, stepLength: 85, maxStepCount: 6, maxTurnRadians: 0.2 },
  ],
};

/** Returns one random point for each grid cell inside `district`, in random order. */
export function samplePoints(
  { edges, bounds }: District,
  cellSize: number,
  random: () => number,
): Point[] {
  const samples: { point: Point; order: number }[] = [];
  for (let x = bounds.minX; x < bounds.maxX; x += cellSize) {
    for (let y = bounds.minY; y < bounds.maxY; y += cellSize) {
      const point = { x: x + random() * cellSize, y: y + random() * cellSize };
      if (isInsidePolygon(point, edges)) {
        samples.push({ point, order: random() });
      }
    }
  }
  return samples.sort((first, second) => first.order - second.order).map(({ point }) => point);
}
