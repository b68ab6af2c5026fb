import type { Congestion } from '@mobility/domain';
import { getPixelsPerMeter, type Point } from './projection.ts';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
const MIN_VERTEX_SPACING_PIXELS = 1.5;

/** A rectangle in pixels at `zoom`, measured from the projection's origin. */
export interface Frame {
  zoom: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export const AREA_LAYERS = [
  'country',
  'forest',
  'park',
  'grass',
  'plaza',
  'water',
  'building',
] as const;

export type RoadClass = 'arterial' | 'collector' | 'street' | 'service';
export type AreaLayer = (typeof AREA_LAYERS)[number];
export type LineLayer = RoadClass | 'highway' | 'path' | 'railway' | 'runway' | 'river' | 'stream';
export type Layer = AreaLayer | LineLayer;

/** Shared, because the server reserves space for the text that the app draws. */
export const LABEL_METRICS = {
  town: { fontSize: 11, lineHeight: 13, letterSpacing: 0 },
  district: { fontSize: 10.5, lineHeight: 13, letterSpacing: 1.1 },
  landmark: { fontSize: 10, lineHeight: 12, letterSpacing: 0 },
  road: { fontSize: 10, lineHeight: 12, letterSpacing: 0.1 },
  water: { fontSize: 10.5, lineHeight: 12, letterSpacing: 0.6 },
  mountain: { fontSize: 11, lineHeight: 13, letterSpacing: 0.6 },
};
export const LANDMARK_ICON_SIZE = 16;
export type LabelKind = keyof typeof LABEL_METRICS;

export type Box = Record<'minX' | 'minY' | 'maxX' | 'maxY', number>;

/** `x` and `y` are the centre of the text, in the frame's pixels. */
export interface Label extends Point {
  kind: LabelKind;
  lines: string[];
  rotationDegrees: number;
  /** Together they cover the text and the icon. */
  boxes: Box[];
  icon?: Point & { category: string };
}

/** `GET /city/scene`, with a frame and `language` as the query. `paths` holds SVG path data. */
export interface Scene {
  frame: Frame;
  paths: Partial<Record<Layer, string>>;
  labels: Label[];
  attribution: string | null;
}

/** `GET /city/traffic`, with a frame as the query. */
export interface Traffic {
  frame: Frame;
  paths: Record<Congestion, string>;
}

export function toFramePixels(point: Point, frame: Frame): Point {
  const scale = getPixelsPerMeter(frame.zoom);
  return { x: point.x * scale - frame.left, y: point.y * scale - frame.top };
}

/** Returns SVG path data in the frame's pixels, without vertices that are too close to see. */
export function formatPathData(points: Point[], frame: Frame): string {
  const vertices: Point[] = [];
  for (const [index, point] of points.entries()) {
    const vertex = toFramePixels(point, frame);
    const previous = vertices.at(-1);
    const spacing = previous ? Math.hypot(vertex.x - previous.x, vertex.y - previous.y) : Infinity;
    if (spacing >= MIN_VERTEX_SPACING_PIXELS || index === points.length - 1) {
      vertices.push(vertex);
    }
  }
  return vertices
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
