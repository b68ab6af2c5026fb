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

function createPolyline(...pixels: Point[]) {
  const scale = getPixelsPerMeter(FRAME.zoom);
  return { points: pixels.map(({ x, y }) => unprojectPoint({ x: x / scale, y: y / scale })) };
}

it('omits a label that a polyline crosses', () => {
  const polyline = createPolyline({ x: 0, y: 0 }, { x: 400, y: 400 });

  expect(selectVisibleLabels(createScene('landmark'), [polyline], false)).toHaveLength(0);
});

it('keeps a label that a diagonal polyline passes', () => {
  const polyline = createPolyline({ x: 0, y: 400 }, { x: 400, y: 0 });

  expect(selectVisibleLabels(createScene('landmark'), [polyline], false)).toHaveLength(1);
});

it('keeps a town label at the end of an intercity polyline', () => {
  const polyline = createPolyline({ x: 0, y: 0 }, { x: 100, y: 100 });

  expect(selectVisibleLabels(createScene('town'), [polyline], false)).toHaveLength(1);
});

it('omits road labels while traffic is visible', () => {
  expect(selectVisibleLabels(createScene('road'), [], true)).toHaveLength(0);
});
