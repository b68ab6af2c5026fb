import {
  type Frame,
  type Label,
  type LabelKind,
  type Layer,
  type Point,
  toFramePixels,
} from '@mobility/dev-city-map';
import type { Language } from '@mobility/domain';
import { range, sortBy } from 'es-toolkit';
import {
  findPointAlong,
  getBounds,
  getDistance,
  interpolatePoint,
  measureLength,
  type Segment,
} from '../geometry/planar.ts';
import type { NamedShape } from '../sources/join-named-shapes.ts';
import { estimateTextWidth } from './estimate-text-width.ts';

const ANCHOR_SPACING_PIXELS = 30;
const MAX_DEVIATION_PIXELS = 2;
const BOX_RADIUS_PIXELS = 6;

const RULES_BY_LAYER: Partial<Record<Layer, { kind: LabelKind; minZoom: number }>> = {
  river: { kind: 'water', minZoom: 10.5 },
  arterial: { kind: 'road', minZoom: 11.5 },
  stream: { kind: 'water', minZoom: 13 },
  collector: { kind: 'road', minZoom: 13.8 },
  street: { kind: 'road', minZoom: 15.5 },
};

function isInsideFrame({ x, y }: Point, { width, height }: Frame): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** Returns the chords of `length` along which the polyline is nearly straight, middle first. */
function listBaselines(points: Point[], length: number, frame: Frame): Segment[] {
  const totalLength = measureLength(points);
  const offsets = range(0, Math.ceil(totalLength), ANCHOR_SPACING_PIXELS).sort(
    (first, second) => Math.abs(first - totalLength / 2) - Math.abs(second - totalLength / 2),
  );
  return offsets.flatMap((offset) => {
    const anchor = findPointAlong(points, offset);
    if (!anchor || !isInsideFrame(anchor, frame)) {
      return [];
    }
    const from = findPointAlong(points, offset - length / 2);
    const to = findPointAlong(points, offset + length / 2);
    if (!from || !to) {
      return [];
    }
    const deviation = getDistance(anchor, interpolatePoint({ from, to }, 0.5));
    return deviation <= MAX_DEVIATION_PIXELS ? [{ from, to }] : [];
  });
}

/** Covers the rotated text with a row of small boxes. */
function createLabel(text: string, kind: LabelKind, baseline: Segment): Label {
  const { from, to } = baseline;
  // atan, unlike atan2, stays within ±90°, so the text is never upside down.
  const rotationDegrees = (Math.atan((to.y - from.y) / (to.x - from.x)) * 180) / Math.PI;
  const intervalCount = Math.ceil(getDistance(from, to) / (2 * BOX_RADIUS_PIXELS));
  return {
    kind,
    lines: [text],
    ...interpolatePoint(baseline, 0.5),
    rotationDegrees,
    boxes: range(intervalCount + 1).map((index) =>
      getBounds([interpolatePoint(baseline, index / intervalCount)], BOX_RADIUS_PIXELS),
    ),
  };
}

/** Returns every possible position of each road and river name, in descending priority. */
export function listLineLabels(shapes: NamedShape[], frame: Frame, language: Language): Label[] {
  const visibleShapes = shapes.flatMap((shape) => {
    const rule = RULES_BY_LAYER[shape.layer];
    return rule && frame.zoom >= rule.minZoom ? [{ ...shape, ...rule }] : [];
  });
  const rankedShapes = sortBy(visibleShapes, ['minZoom', ({ points }) => -points.length]);
  return rankedShapes.flatMap(({ kind, name, points }) => {
    const text = name[language];
    const pixels = points.map((point) => toFramePixels(point, frame));
    const baselines = listBaselines(pixels, estimateTextWidth(text, kind), frame);
    return baselines.map((baseline) => createLabel(text, kind, baseline));
  });
}
