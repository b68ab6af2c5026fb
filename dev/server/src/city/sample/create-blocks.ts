import type { Point } from '@mobility/dev-city-map';
import RBush, { type BBox } from 'rbush';
import { closeRing, getAngle, getBounds, movePoint } from '../geometry/planar.ts';
import { isMainRoad, type Shape } from '../sources/city-source.ts';
import { type District, samplePoints } from './district.ts';
import type { StreetPlan } from './street-plan.ts';

const CELL_SIZE_METERS = { centre: 26, apartments: 48, industrial: 130, ger: null };
const MAX_ROAD_DISTANCE_METERS = 90;
const MAIN_ROAD_SETBACK_METERS = 19;
const SIDE_STREET_SETBACK_METERS = 10;
const ROAD_CLEARANCE_METERS = 8;
const BARRIER_CLEARANCE_METERS = 38;
const FOOTPRINT_MARGIN_METERS = 0.5;
const LAWN_PROBABILITY = 0.09;
const FOOTPRINT_METERS = {
  building: { minLength: 22, maxLength: 75, minDepth: 13, maxDepth: 24 },
  grass: { minLength: 30, maxLength: 95, minDepth: 18, maxDepth: 50 },
};

/** Returns a rectangle that faces the road nearest to `seed`, or null if it does not fit. */
function createFootprint(plan: StreetPlan, seed: Point, random: () => number): Shape | null {
  const nearest = plan.roadIndex.findNearest(seed, MAX_ROAD_DISTANCE_METERS);
  if (!nearest) {
    return null;
  }
  const layer = random() < LAWN_PROBABILITY ? 'grass' : 'building';
  const { minLength, maxLength, minDepth, maxDepth } = FOOTPRINT_METERS[layer];
  const length = minLength + random() * (maxLength - minLength);
  const depth = minDepth + random() * (maxDepth - minDepth);

  const { from, to, road } = nearest.segment;
  const roadAngle = getAngle(from, to);
  const side = Math.sign(Math.sin(getAngle(nearest.point, seed) - roadAngle));
  const depthAngle = roadAngle + (side * Math.PI) / 2;
  const setback = isMainRoad(road) ? MAIN_ROAD_SETBACK_METERS : SIDE_STREET_SETBACK_METERS;
  const front = movePoint(nearest.point, depthAngle, setback);
  const center = movePoint(front, depthAngle, depth / 2);
  const back = movePoint(front, depthAngle, depth);
  const corners = [
    movePoint(front, roadAngle, -length / 2),
    movePoint(front, roadAngle, length / 2),
    movePoint(back, roadAngle, length / 2),
    movePoint(back, roadAngle, -length / 2),
  ];
  const axis = {
    from: movePoint(center, roadAngle, -length / 2),
    to: movePoint(center, roadAngle, length / 2),
  };

  const isClear =
    plan.roadIndex.findIntersections(axis).length === 0 &&
    corners.every((corner) => !plan.roadIndex.findNearest(corner, ROAD_CLEARANCE_METERS)) &&
    !plan.barrierIndex.findNearest(center, BARRIER_CLEARANCE_METERS) &&
    plan.isBuildable(center);
  return isClear ? { layer, name: null, points: closeRing(corners) } : null;
}

/** Returns buildings and lawns along the roads of `districts`. They do not overlap. */
export function createBlocks(
  plan: StreetPlan,
  districts: District[],
  random: () => number,
): Shape[] {
  const seeds = districts.flatMap((district) => {
    const cellSize = CELL_SIZE_METERS[district.kind];
    return cellSize ? samplePoints(district, cellSize, random) : [];
  });
  const occupiedBounds = new RBush<BBox>();
  const footprints: Shape[] = [];
  for (const seed of seeds) {
    const footprint = createFootprint(plan, seed, random);
    if (footprint && !occupiedBounds.collides(getBounds(footprint.points))) {
      occupiedBounds.insert(getBounds(footprint.points, FOOTPRINT_MARGIN_METERS));
      footprints.push(footprint);
    }
  }
  return footprints;
}
