import type { Box, Point } from '@mobility/dev-city-map';
import { clamp, sumBy } from 'es-toolkit';

export const RIGHT_ANGLE = Math.PI / 2;
/** As a fraction of a segment. It lets a segment that ends exactly on another one intersect it. */
const INTERSECTION_TOLERANCE = 1e-6;

export interface Segment {
  from: Point;
  to: Point;
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Returns radians clockwise from east. */
export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance };
}

export function interpolatePoint({ from, to }: Segment, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Points with the same key are one vertex of the road network. */
export function getVertexKey({ x, y }: Point): string {
  return `${Math.round(x * 10)},${Math.round(y * 10)}`;
}

export function listSegments(points: Point[]): Segment[] {
  return points.slice(1).map((to, index) => ({ from: points[index] ?? to, to }));
}

export function closeRing(points: Point[]): Point[] {
  return [...points, ...points.slice(0, 1)];
}

export function measureLength(points: Point[]): number {
  return sumBy(listSegments(points), ({ from, to }) => getDistance(from, to));
}

/** Returns null if `distance` is negative or exceeds the length of the polyline. */
export function findPointAlong(points: Point[], distance: number): Point | null {
  let remainingDistance = distance;
  for (const segment of listSegments(points)) {
    const length = getDistance(segment.from, segment.to);
    if (remainingDistance >= 0 && remainingDistance < length) {
      return interpolatePoint(segment, remainingDistance / length);
    }
    remainingDistance -= length;
  }
  return null;
}

export function projectOntoSegment(point: Point, segment: Segment): Point {
  const { from, to } = segment;
  const squaredLength = (to.x - from.x) ** 2 + (to.y - from.y) ** 2;
  if (squaredLength === 0) {
    return from;
  }
  const dotProduct = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  return interpolatePoint(segment, clamp(dotProduct / squaredLength, 0, 1));
}

function getCrossProduct(first: Segment, second: Segment): number {
  return (
    (first.to.x - first.from.x) * (second.to.y - second.from.y) -
    (first.to.y - first.from.y) * (second.to.x - second.from.x)
  );
}

function isWithinSegment(fraction: number): boolean {
  return fraction >= -INTERSECTION_TOLERANCE && fraction <= 1 + INTERSECTION_TOLERANCE;
}

export function findIntersection(first: Segment, second: Segment): Point | null {
  const determinant = getCrossProduct(first, second);
  if (determinant === 0) {
    return null;
  }
  const offset = { from: first.from, to: second.from };
  const firstFraction = getCrossProduct(offset, second) / determinant;
  const secondFraction = getCrossProduct(offset, first) / determinant;
  return isWithinSegment(firstFraction) && isWithinSegment(secondFraction)
    ? interpolatePoint(first, firstFraction)
    : null;
}

/** Applies the even-odd rule to the `edges` of a closed ring. */
export function isInsidePolygon({ x, y }: Point, edges: Segment[]): boolean {
  const crossedEdges = edges.filter(({ from, to }) => {
    const spansY = Math.min(from.y, to.y) <= y && y < Math.max(from.y, to.y);
    return spansY && x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x);
  });
  return crossedEdges.length % 2 === 1;
}

export function getBounds(points: Point[], margin = 0): Box {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x - margin);
    bounds.minY = Math.min(bounds.minY, y - margin);
    bounds.maxX = Math.max(bounds.maxX, x + margin);
    bounds.maxY = Math.max(bounds.maxY, y + margin);
  }
  return bounds;
}

export function expandBounds({ minX, minY, maxX, maxY }: Box, margin: number): Box {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function doBoundsOverlap(first: Box, second: Box): boolean {
  const overlapsOnX = first.minX <= second.maxX && second.minX <= first.maxX;
  return overlapsOnX && first.minY <= second.maxY && second.minY <= first.maxY;
}
