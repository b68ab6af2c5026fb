import type { Point } from '@mobility/dev-city-map';
import { maxBy } from 'es-toolkit';
import createGraph, { type Graph, type NodeId } from 'ngraph.graph';
import { getVertexKey, listSegments, type Segment } from '../geometry/planar.ts';
import { SegmentIndex } from '../geometry/spatial-index.ts';
import type { Road } from '../sources/city-source.ts';

export interface RoadSegment extends Segment {
  road: Road;
  fromId: number;
  toId: number;
}

export interface RoadNetwork {
  /** Has one link for each permitted direction of each segment. */
  graph: Graph<Point, RoadSegment>;
  /** Holds only mutually reachable segments, so a route exists between any two. */
  segmentIndex: SegmentIndex<RoadSegment>;
}

type RoadGraph = RoadNetwork['graph'];

function findReachableIds(graph: RoadGraph, startId: NodeId, end: 'fromId' | 'toId'): Set<NodeId> {
  const reachableIds = new Set([startId]);
  // A Set iterator also visits the entries that are added during the iteration.
  for (const nodeId of reachableIds) {
    for (const link of graph.getLinks(nodeId) ?? []) {
      reachableIds.add(link[end]);
    }
  }
  return reachableIds;
}

/** Returns the node ids of the largest strongly connected component. */
function findMainComponent(graph: RoadGraph, nodeIds: Iterable<NodeId>): Set<NodeId> {
  const unassignedIds = new Set(nodeIds);
  const components: NodeId[][] = [];
  for (const startId of unassignedIds) {
    const upstreamIds = findReachableIds(graph, startId, 'fromId');
    const downstreamIds = findReachableIds(graph, startId, 'toId');
    const component = [...downstreamIds].filter((nodeId) => upstreamIds.has(nodeId));
    components.push(component);
    for (const nodeId of component) {
      unassignedIds.delete(nodeId);
    }
    if (component.length >= unassignedIds.size) {
      break;
    }
  }
  return new Set(maxBy(components, (component) => component.length));
}

export function createRoadNetwork(roads: Road[]): RoadNetwork {
  const graph = createGraph<Point, RoadSegment>();
  const nodeIdByKey = new Map<string, number>();

  function addVertex(point: Point): number {
    const key = getVertexKey(point);
    const nodeId = nodeIdByKey.get(key) ?? nodeIdByKey.size;
    nodeIdByKey.set(key, nodeId);
    graph.addNode(nodeId, point);
    return nodeId;
  }

  const segments = roads.flatMap((road) =>
    listSegments(road.points).map(({ from, to }) => ({
      from,
      to,
      road,
      fromId: addVertex(from),
      toId: addVertex(to),
    })),
  );
  for (const segment of segments) {
    graph.addLink(segment.fromId, segment.toId, segment);
    if (!segment.road.isOneWay) {
      graph.addLink(segment.toId, segment.fromId, segment);
    }
  }

  const mainIds = findMainComponent(graph, nodeIdByKey.values());
  const mainSegments = segments.filter(
    ({ fromId, toId }) => mainIds.has(fromId) && mainIds.has(toId),
  );
  return { graph, segmentIndex: new SegmentIndex(mainSegments) };
}
