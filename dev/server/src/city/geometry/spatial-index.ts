import type { Box, Point } from '@mobility/dev-city-map';
import { minBy } from 'es-toolkit';
import RBush from 'rbush';
import {
  findIntersection,
  getBounds,
  getDistance,
  projectOntoSegment,
  type Segment,
} from './planar.ts';

const INITIAL_SEARCH_RADIUS_METERS = 60;

interface Entry<Item> extends Box {
  item: Item;
}

function createEntry<Item>(item: Item, points: Point[]): Entry<Item> {
  const { minX, minY, maxX, maxY } = getBounds(points);
  return { minX, minY, maxX, maxY, item };
}

/** Finds polylines and polygons by bounding box. */
export class ShapeIndex<Item extends { points: Point[] }> {
  readonly #tree = new RBush<Entry<Item>>();

  constructor(items: Item[]) {
    this.#tree.load(items.map((item) => createEntry(item, item.points)));
  }

  search(bounds: Box): Item[] {
    return this.#tree.search(bounds).map(({ item }) => item);
  }
}

export interface SegmentMatch<Item> {
  segment: Item;
  /** Lies on `segment`. */
  point: Point;
  distance: number;
}

/** Finds segments by proximity or by intersection. */
export class SegmentIndex<Item extends Segment> {
  readonly #tree = new RBush<Entry<Item>>();

  constructor(segments: Item[] = []) {
    this.#tree.load(segments.map((segment) => createEntry(segment, [segment.from, segment.to])));
  }

  insert(segment: Item): void {
    this.#tree.insert(createEntry(segment, [segment.from, segment.to]));
  }

  findWithin(center: Point, radius: number): SegmentMatch<Item>[] {
    return this.#tree
      .search(getBounds([center], radius))
      .map(({ item }) => {
        const point = projectOntoSegment(center, item);
        return { segment: item, point, distance: getDistance(center, point) };
      })
      .filter(({ distance }) => distance <= radius);
  }

  findNearest(center: Point, maxDistance: number): SegmentMatch<Item> | undefined {
    for (let radius = INITIAL_SEARCH_RADIUS_METERS; ; radius *= 2) {
      const matches = this.findWithin(center, Math.min(radius, maxDistance));
      if (matches.length > 0 || radius >= maxDistance) {
        return minBy(matches, ({ distance }) => distance);
      }
    }
  }

  /** Each match's `distance` is measured from `segment.from`. */
  findIntersections(segment: Segment): SegmentMatch<Item>[] {
    return this.#tree.search(getBounds([segment.from, segment.to], 1)).flatMap(({ item }) => {
      const point = findIntersection(segment, item);
      return point ? [{ segment: item, point, distance: getDistance(segment.from, point) }] : [];
    });
  }
}
