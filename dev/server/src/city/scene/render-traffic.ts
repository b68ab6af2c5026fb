import { formatPathData, type Frame, type Point, type Traffic } from '@mobility/dev-city-map';
import { type Congestion, getCongestion } from '@mobility/domain';
import { listSegments } from '../geometry/planar.ts';
import { getMeanSpeedKmh, getSegmentSpeedKmh } from '../routing/traffic-model.ts';
import type { Shape } from '../sources/city-source.ts';
import { findShapesInFrame, type MapData } from './map-data.ts';

const MIN_COLLECTOR_ZOOM = 12.5;

interface CongestionRun {
  congestion: Congestion;
  points: Point[];
}

function splitByCongestion(road: Shape, meanSpeedKmh: number): CongestionRun[] {
  const runs: CongestionRun[] = [];
  for (const { from, to } of listSegments(road.points)) {
    const congestion = getCongestion(getSegmentSpeedKmh({ from, to, road }, meanSpeedKmh));
    const lastRun = runs.at(-1);
    if (lastRun?.congestion === congestion) {
      lastRun.points.push(to);
    } else {
      runs.push({ congestion, points: [from, to] });
    }
  }
  return runs;
}

export function renderTraffic(mapData: MapData, frame: Frame, instant: Date): Traffic {
  const meanSpeedKmh = getMeanSpeedKmh(instant);
  const hasCollectors = frame.zoom >= MIN_COLLECTOR_ZOOM;
  const runs = findShapesInFrame(mapData, frame)
    .filter(({ layer }) => layer === 'arterial' || (hasCollectors && layer === 'collector'))
    .flatMap((road) => splitByCongestion(road, meanSpeedKmh));

  const paths = { low: '', medium: '', high: '' };
  for (const { congestion, points } of runs) {
    paths[congestion] += formatPathData(points, frame);
  }
  return { frame, paths };
}
