import type { Point, RoadClass } from '@mobility/dev-city-map';
import { aStar } from 'ngraph.path';
import { getDistance, type Segment } from '../geometry/planar.ts';
import type { SegmentMatch } from '../geometry/spatial-index.ts';
import type { RoadNetwork, RoadSegment } from './road-network.ts';

const MAX_SNAP_DISTANCE_METERS = 1500;
const ORIGIN_ID = 'origin';
const DESTINATION_ID = 'destination';

/** Keeps routes on main roads. A value below 1 would make the A* heuristic inadmissible. */
const COST_PER_METER: Record<RoadClass, number> = {
  arterial: 1,
  collector: 1.2,
  street: 1.9,
  service: 3,
};

/** The travelled part of `segment`, in the direction of travel. */
export interface PathStep extends Segment {
  segment: RoadSegment;
}

type Endpoint = SegmentMatch<RoadSegment>;

/** Adds temporary nodes, so that a path can start and end between two vertices. */
function addEndpoints({ graph }: RoadNetwork, start: Endpoint, end: Endpoint): void {
  graph.addNode(ORIGIN_ID, start.point);
  graph.addLink(ORIGIN_ID, start.segment.toId, start.segment);
  if (!start.segment.road.isOneWay) {
    graph.addLink(ORIGIN_ID, start.segment.fromId, start.segment);
  }

  graph.addNode(DESTINATION_ID, end.point);
  graph.addLink(end.segment.fromId, DESTINATION_ID, end.segment);
  if (!end.segment.road.isOneWay) {
    graph.addLink(end.segment.toId, DESTINATION_ID, end.segment);
  }

  const { from, road } = start.segment;
  const isForward = getDistance(from, start.point) <= getDistance(from, end.point);
  if (start.segment === end.segment && (isForward || !road.isOneWay)) {
    graph.addLink(ORIGIN_ID, DESTINATION_ID, start.segment);
  }
}

/** Returns null if `origin` or `destination` is farther than the snap distance from every road. */
export function findPath(
  network: RoadNetwork,
  origin: Point,
  destination: Point,
): PathStep[] | null {
  const { graph, segmentIndex } = network;
  const start = segmentIndex.findNearest(origin, MAX_SNAP_DISTANCE_METERS);
  const end = segmentIndex.findNearest(destination, MAX_SNAP_DISTANCE_METERS);
  if (!start || !end) {
    return null;
  }

  const pathFinder = aStar(graph, {
    oriented: true,
    heuristic: (from, to) => getDistance(from.data, to.data),
    distance: (from, to, link) =>
      getDistance(from.data, to.data) * COST_PER_METER[link.data.road.layer],
  });
  addEndpoints(network, start, end);
  try {
    // ngraph.path lists the nodes from the destination to the origin.
    const nodes = pathFinder.find(ORIGIN_ID, DESTINATION_ID).toReversed();
    return nodes.flatMap((node, index) => {
      const nextNode = nodes[index + 1];
      const link = nextNode && graph.getLink(node.id, nextNode.id);
      return link ? [{ from: node.data, to: nextNode.data, segment: link.data }] : [];
    });
  } finally {
    graph.removeNode(ORIGIN_ID);
    graph.removeNode(DESTINATION_ID);
  }
}
