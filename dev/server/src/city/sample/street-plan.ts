import type { Point } from '@mobility/dev-city-map';
import { sortBy, uniqBy } from 'es-toolkit';
import {
  getBounds,
  getDistance,
  getVertexKey,
  isInsidePolygon,
  listSegments,
  type Segment,
} from '../geometry/planar.ts';
import { SegmentIndex, ShapeIndex } from '../geometry/spatial-index.ts';
import { isArea, type Road, type Shape } from '../sources/city-source.ts';

interface PlannedSegment extends Segment {
  road: Road;
  junctions: Point[];
}

function listVertices({ from, to, junctions }: PlannedSegment): Point[] {
  return [from, ...sortBy(junctions, [(junction) => getDistance(from, junction)]), to];
}

/** The roads generated so far, and the terrain that side streets and buildings avoid. */
export class StreetPlan {
  readonly roadIndex = new SegmentIndex<PlannedSegment>();
  readonly barrierIndex: SegmentIndex<Segment>;
  readonly #areaIndex: ShapeIndex<{ points: Point[]; edges: Segment[] }>;
  readonly #segmentsByRoad = new Map<Road, PlannedSegment[]>();

  constructor(terrain: Shape[]) {
    this.barrierIndex = new SegmentIndex(terrain.flatMap(({ points }) => listSegments(points)));
    this.#areaIndex = new ShapeIndex(
      terrain.filter(isArea).map(({ points }) => ({ points, edges: listSegments(points) })),
    );
  }

  isBuildable(point: Point): boolean {
    const areas = this.#areaIndex.search(getBounds([point]));
    return !areas.some(({ edges }) => isInsidePolygon(point, edges));
  }

  /** Records a junction wherever `road` touches or crosses an earlier road. */
  addRoad(road: Road): void {
    const segments = listSegments(road.points).map(({ from, to }) => {
      const intersections = this.roadIndex.findIntersections({ from, to });
      for (const { segment, point } of intersections) {
        segment.junctions.push(point);
      }
      return { from, to, road, junctions: intersections.map(({ point }) => point) };
    });
    for (const segment of segments) {
      this.roadIndex.insert(segment);
    }
    this.#segmentsByRoad.set(road, segments);
  }

  /** Returns the roads with a shared vertex at each junction. */
  listRoads(): Road[] {
    return [...this.#segmentsByRoad].map(([road, segments]) => ({
      ...road,
      points: uniqBy(segments.flatMap(listVertices), getVertexKey),
    }));
  }
}
