import type { Point } from '@mobility/dev-city-map';
import { minBy } from 'es-toolkit';
import { getAngle, isInsidePolygon, movePoint, RIGHT_ANGLE } from '../geometry/planar.ts';
import { type District, samplePoints, STREET_PATTERNS, type StreetPattern } from './district.ts';
import type { StreetPlan } from './street-plan.ts';

const MAX_SEED_DISTANCE_METERS = 900;
/** In steps. A street extends to a road within this distance ahead instead of ending before it. */
const LOOKAHEAD_STEPS = 1.6;
/** In steps. A street turns into a road within this distance instead of running beside it. */
const CLEARANCE_STEPS = 0.4;

interface StreetContext {
  plan: StreetPlan;
  district: District;
  pattern: StreetPattern;
  random: () => number;
}

interface Ray {
  origin: Point;
  angle: number;
}

/** Returns the ray that leaves the nearest road towards `seed`, or null if a road is too near. */
function findStart(seed: Point, { plan, pattern }: StreetContext): Ray | null {
  const nearest = plan.roadIndex.findNearest(seed, MAX_SEED_DISTANCE_METERS);
  if (!nearest || nearest.distance < pattern.spacingMeters || !plan.isBuildable(seed)) {
    return null;
  }
  const roadAngle = getAngle(nearest.segment.from, nearest.segment.to);
  const quarterTurnCount = Math.round((getAngle(nearest.point, seed) - roadAngle) / RIGHT_ANGLE);
  return { origin: nearest.point, angle: roadAngle + quarterTurnCount * RIGHT_ANGLE };
}

/** Extends a street until it reaches a road, a barrier, the district's edge or its step limit. */
function traceStreet(start: Ray, { plan, district, pattern, random }: StreetContext): Point[] {
  const points = [start.origin];
  let { origin, angle } = start;
  while (points.length <= pattern.maxStepCount) {
    // The offset of one metre excludes the road that the street starts on.
    const lookahead = {
      from: movePoint(origin, angle, 1),
      to: movePoint(origin, angle, pattern.stepMeters * LOOKAHEAD_STEPS),
    };
    const junction = minBy(plan.roadIndex.findIntersections(lookahead), (match) => match.distance);
    const next = junction?.point ?? movePoint(origin, angle, pattern.stepMeters);
    if (
      plan.barrierIndex.findIntersections({ from: origin, to: junction?.point ?? lookahead.to })
        .length > 0
    ) {
      return points;
    }
    if (junction || !isInsidePolygon(next, district.edges)) {
      return [...points, next];
    }
    const adjacentRoad = plan.roadIndex.findNearest(next, pattern.stepMeters * CLEARANCE_STEPS);
    if (adjacentRoad) {
      return [...points, next, adjacentRoad.point];
    }
    points.push(next);
    origin = next;
    angle += (random() * 2 - 1) * pattern.maxTurnRadians;
  }
  return points;
}

/** Every street starts on an existing road, so the network stays connected. */
export function addSideStreets(plan: StreetPlan, district: District, random: () => number): void {
  for (const pattern of STREET_PATTERNS[district.kind]) {
    const context = { plan, district, pattern, random };
    for (const seed of samplePoints(district, pattern.spacingMeters, random)) {
      const start = findStart(seed, context);
      const points = start ? traceStreet(start, context) : [];
      if (points.length > 1) {
        plan.addRoad({ layer: pattern.layer, name: null, points, isOneWay: false });
      }
    }
  }
}
