import { formatPathData, type Frame, type Point, type Traffic } from '@mobility/dev-city-map';
import { getCongestion, mergeRouteSegments, type RouteSegment } from '@mobility/domain';
import { listSegments } from '../geometry/planar.ts';
import { getMeanSpeedKmh, getSegmentSpeedKmh } from '../routing/traffic-model.ts';
import type { Shape } from '../sources/city-source.ts';
import { findShapesInFrame, type MapData } from './map-data.ts';

const MIN_COLLECTOR_ZOOM = 12.5;

function splitByCongestion(road: Shape, meanSpeedKmh: number): RouteSegment<Point>[] {
  return mergeRouteSegments(
    listSegments(road.points).map(({ from, to }) => ({
      congestion: getCongestion(getSegmentSpeedKmh({ from, to, road }, meanSpeedKmh)),
      points: [from, to],
    })),
  );
}

export function renderTraffic(mapData: MapData, frame: Frame, instant: Date): Traffic {
  const meanSpeedKmh = getMeanSpeedKmh(instant);
  const hasCollectors = frame.zoom >= MIN_COLLECTOR_ZOOM;
  const segments = findShapesInFrame(mapData, frame)
    .filter(({ layer }) => layer === 'arterial' || (hasCollectors && layer === 'collector'))
    .flatMap((road) => splitByCongestion(road, meanSpeedKmh));

  const paths = { low: '', medium: '', high: '' };
  for (const { congestion, points } of segments) {
    paths[congestion] += formatPathData(points, frame);
  }
  return { frame, paths };
}
