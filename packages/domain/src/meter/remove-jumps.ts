import { maxBy } from 'es-toolkit';
import { calculateDistanceMeters } from '../geo/coordinates.ts';
import { MINUTE_MS } from '../time/durations.ts';
import type { TracePoint } from './trace-point.ts';

const MAX_SPEED_METERS_PER_SECOND = 50;
const POSITION_ERROR_METERS = 50;

/** After a longer interval even a jump has a possible speed, so it starts a new segment. */
const MAX_SEGMENT_INTERVAL_MS = MINUTE_MS;

/** One minute at the normal report interval. */
const MIN_STABLE_POINT_COUNT = 20;
const MAX_CORRECTION_METERS = 2000;

/** Bounds the search for a predecessor, which keeps the running time linear. */
const MAX_PREDECESSOR_COUNT = 20;

/** Consecutive points that a vehicle could have driven. */
interface Segment {
  points: TracePoint[];
  firstPoint: TracePoint;
  lastPoint: TracePoint;
}

/** A linked list of segments, from the latest to the earliest. */
interface SegmentChain {
  segment: Segment;
  previous: SegmentChain | undefined;
  pointCount: number;
}

function isReachable(from: TracePoint, to: TracePoint): boolean {
  const maxMeters = (MAX_SPEED_METERS_PER_SECOND * (to.timeMs - from.timeMs)) / 1000;
  return calculateDistanceMeters(from, to) <= maxMeters + POSITION_ERROR_METERS;
}

function splitIntoSegments(points: readonly TracePoint[]): Segment[] {
  const segments: Segment[] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (
      segment &&
      point.timeMs - segment.lastPoint.timeMs <= MAX_SEGMENT_INTERVAL_MS &&
      isReachable(segment.lastPoint, point)
    ) {
      segment.points.push(point);
      segment.lastPoint = point;
    } else {
      segments.push({ points: [point], firstPoint: point, lastPoint: point });
    }
  }
  return segments;
}

function canJoinSegments(earlier: Segment, later: Segment): boolean {
  // A receiver without a signal can repeat its last position and then correct it in one step.
  const isCorrection =
    Math.min(earlier.points.length, later.points.length) >= MIN_STABLE_POINT_COUNT &&
    calculateDistanceMeters(earlier.lastPoint, later.firstPoint) <= MAX_CORRECTION_METERS;
  return isCorrection || isReachable(earlier.lastPoint, later.firstPoint);
}

function findLongestChain(chains: readonly SegmentChain[]): SegmentChain | undefined {
  return maxBy(chains, (chain) => chain.pointCount);
}

/**
 * Returns the longest sequence of segments that one vehicle could have driven. A comparison with
 * the last accepted point alone would reject the whole trace after a jump in its first point.
 */
export function removeJumps(points: readonly TracePoint[]): TracePoint[] {
  const chains: SegmentChain[] = [];
  for (const segment of splitIntoSegments(points)) {
    const previous = findLongestChain(
      chains
        .slice(-MAX_PREDECESSOR_COUNT)
        .filter((chain) => canJoinSegments(chain.segment, segment)),
    );
    const pointCount = (previous?.pointCount ?? 0) + segment.points.length;
    chains.push({ segment, previous, pointCount });
  }

  const segments: Segment[] = [];
  for (let chain = findLongestChain(chains); chain; chain = chain.previous) {
    segments.push(chain.segment);
  }
  return segments.reverse().flatMap((segment) => segment.points);
}
