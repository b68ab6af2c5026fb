import { toCityTime } from '@mobility/domain';
import { clamp, memoize } from 'es-toolkit';
import seedrandom from 'seedrandom';
import { interpolatePoint, type Segment } from '../geometry/planar.ts';
import { isMainRoad, type Shape } from '../sources/city-source.ts';

/** The mean speed in the centre at the start of each hour of Ulaanbaatar time. */
// prettier-ignore
const HOURLY_SPEEDS_KMH = {
  weekday: [30, 31, 31, 31, 31, 30, 28, 14, 9, 9, 13, 16, 15, 14, 15, 15, 13, 9, 8.5, 9.5, 15, 21, 30, 30],
  weekend: [30, 30, 31, 31, 31, 31, 30, 26, 20, 18, 17, 16, 15, 14, 14, 14, 14, 14, 15, 17, 20, 24, 30, 30],
};
const SATURDAY = 6;
const SUNDAY = 0;

const SECTION_LENGTH_METERS = 450;
/** The harmonic mean of a log-uniform factor in this range is 1, which preserves the mean speed. */
const MIN_SPEED_FACTOR = 0.5;
const MAX_SPEED_FACTOR = 2.6;
/** This share of sections is congested at every hour. */
const BOTTLENECK_SHARE = 0.07;
const BOTTLENECK_SPEED_KMH = 10.5;
const SIDE_STREET_SPEED_KMH = 20;
const FREE_FLOW_SPEED_KMH = 70;
/** Speeds rise to free flow between these distances from the centre. */
const CONGESTED_RADIUS_METERS = 6000;
const FREE_FLOW_RADIUS_METERS = 20_000;

interface TrafficSegment extends Segment {
  road: Shape;
}

/** Returns a fixed value in [0, 1), where 0 is the slowest section. */
const getSectionRank = memoize((sectionKey: string) => seedrandom(sectionKey)());

/** Divides a road into sections along its main axis. */
function getSectionKey(segment: TrafficSegment): string {
  const { name, points } = segment.road;
  const start = points[0] ?? segment.from;
  const end = points.at(-1) ?? segment.to;
  const axis = Math.abs(end.x - start.x) > Math.abs(end.y - start.y) ? 'x' : 'y';
  const sectionIndex = Math.floor(interpolatePoint(segment, 0.5)[axis] / SECTION_LENGTH_METERS);
  return `${name?.mn ?? ''}:${axis}:${sectionIndex}`;
}

export function getMeanSpeedKmh(instant: Date): number {
  const cityTime = toCityTime(instant);
  const isWeekend = [SATURDAY, SUNDAY].includes(cityTime.getDay());
  const speeds = HOURLY_SPEEDS_KMH[isWeekend ? 'weekend' : 'weekday'];
  const [speed = FREE_FLOW_SPEED_KMH, nextSpeed = speed] = speeds.slice(cityTime.getHours());
  return speed + ((nextSpeed - speed) * cityTime.getMinutes()) / 60;
}

/** Routes and the traffic layer both use this speed, so their colours agree. */
export function getSegmentSpeedKmh(segment: TrafficSegment, meanSpeedKmh: number): number {
  if (!isMainRoad(segment.road)) {
    return SIDE_STREET_SPEED_KMH;
  }
  const rank = getSectionRank(getSectionKey(segment));
  const speedFactor = MIN_SPEED_FACTOR * (MAX_SPEED_FACTOR / MIN_SPEED_FACTOR) ** rank;
  const maxSpeedKmh = rank < BOTTLENECK_SHARE ? BOTTLENECK_SPEED_KMH : FREE_FLOW_SPEED_KMH;
  const centralSpeedKmh = Math.min(meanSpeedKmh * speedFactor, maxSpeedKmh);

  const outerDistanceMeters = Math.hypot(segment.from.x, segment.from.y) - CONGESTED_RADIUS_METERS;
  const freeFlowShare = clamp(
    outerDistanceMeters / (FREE_FLOW_RADIUS_METERS - CONGESTED_RADIUS_METERS),
    0,
    1,
  );
  return centralSpeedKmh + (FREE_FLOW_SPEED_KMH - centralSpeedKmh) * freeFlowShare;
}
