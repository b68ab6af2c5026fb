import type { Point } from '@mobility/dev-city-map';
import { closeRing, getAngle, movePoint, RIGHT_ANGLE } from '../geometry/planar.ts';
import { isMainRoad } from '../sources/city-source.ts';
import type { StreetPlan } from './street-plan.ts';

const MAX_ROAD_DISTANCE_METERS = 90;
const MAIN_ROAD_SETBACK_METERS = 18;
const SIDE_STREET_SETBACK_METERS = 9;
const ROAD_CLEARANCE_METERS = 7;
const BARRIER_CLEARANCE_METERS = 6;

/** Returns a rectangle that faces the road nearest to `seed`, or null if it does not fit. */
export function createFootprint(
  plan: StreetPlan,
  seed: Point,
  lengthMeters: number,
  depthMeters: number,
): Point[] | null {
  const nearest = plan.roadIndex.findNearest(seed, MAX_ROAD_DISTANCE_METERS);
  if (!nearest) {
    return null;
  }
  const { from, to, road } = nearest.segment;
  const isRightSide = Math.sin(getAngle(nearest.point, seed) - getAngle(from, to)) > 0;
  const lengthAngle = isRightSide ? getAngle(from, to) : getAngle(to, from);
  const setbackMeters = isMainRoad(road) ? MAIN_ROAD_SETBACK_METERS : SIDE_STREET_SETBACK_METERS;
  const getPoint = (lengthFraction: number, depthFraction: number): Point => {
    const roadPoint = movePoint(nearest.point, lengthAngle, lengthMeters * (lengthFraction - 0.5));
    return movePoint(
      roadPoint,
      lengthAngle + RIGHT_ANGLE,
      setbackMeters + depthMeters * depthFraction,
    );
  };

  const corners = [getPoint(0, 0), getPoint(1, 0), getPoint(1, 1), getPoint(0, 1)];
  const center = getPoint(0.5, 0.5);
  const axis = { from: getPoint(0, 0.5), to: getPoint(1, 0.5) };
  const radiusMeters = Math.hypot(lengthMeters, depthMeters) / 2;
  const isClear =
    plan.roadIndex.findIntersections(axis).length === 0 &&
    corners.every((corner) => !plan.roadIndex.findNearest(corner, ROAD_CLEARANCE_METERS)) &&
    !plan.barrierIndex.findNearest(center, radiusMeters + BARRIER_CLEARANCE_METERS) &&
    plan.isBuildable(center);
  return isClear ? closeRing(corners) : null;
}
