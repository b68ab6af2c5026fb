import {
  getPixelsPerMeter,
  type LabelKind,
  type Point,
  unprojectPoint,
} from '@mobility/dev-city-map';
import { expect, it } from 'vitest';
import { selectVisibleLabels } from './select-visible-labels.ts';

const FRAME = { zoom: 5, left: 0, top: 0, width: 400, height: 400 };

function createScene(kind: LabelKind) {
  const boxes = [{ minX: 60, minY: 90, maxX: 140, maxY: 110 }];
  return {
    frame: FRAME,
    labels: [{ kind, lines: ['Name'], x: 100, y: 100, rotationDegrees: 0, boxes }],
  };
}

function toProjectedPoint({ x, y }: Point) {
  const scale = getPixelsPerMeter(FRAME.zoom);
  return { x: x / scale, y: y / scale };
}

function createPolyline(...pixels: Point[]) {
  return { points: pixels.map((pixel) => unprojectPoint(toProjectedPoint(pixel))) };
}

it('omits a label that a polyline crosses', () => {
  const polyline = createPolyline({ x: 0, y: 0 }, { x: 400, y: 400 });

  expect(selectVisibleLabels(createScene('landmark'), { polylines: [polyline] })).toHaveLength(0);
});

it('keeps a label that a diagonal polyline passes', () => {
  const polyline = createPolyline({ x: 0, y: 400 }, { x: 400, y: 0 });

  expect(selectVisibleLabels(createScene('landmark'), { polylines: [polyline] })).toHaveLength(1);
});

it('keeps a town label at the end of an intercity polyline', () => {
  const polyline = createPolyline({ x: 0, y: 0 }, { x: 100, y: 100 });

  expect(selectVisibleLabels(createScene('town'), { polylines: [polyline] })).toHaveLength(1);
});

it('omits a label under a marker', () => {
  const markerPoints = [toProjectedPoint({ x: 100, y: 85 })];

  expect(selectVisibleLabels(createScene('landmark'), { markerPoints })).toHaveLength(0);
});

it('keeps a label 20 pixels from a marker', () => {
  const markerPoints = [toProjectedPoint({ x: 100, y: 70 })];

  expect(selectVisibleLabels(createScene('landmark'), { markerPoints })).toHaveLength(1);
});

it('omits road labels while traffic is visible', () => {
  expect(selectVisibleLabels(createScene('road'), { isTrafficVisible: true })).toHaveLength(0);
});
