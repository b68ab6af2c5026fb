import type { Frame, Label } from '@mobility/dev-city-map';
import type { Language } from '@mobility/domain';
import { isEqual } from 'es-toolkit';
import RBush, { type BBox } from 'rbush';
import { getDistance } from '../geometry/planar.ts';
import { listLineLabels } from './list-line-labels.ts';
import { listPointLabels } from './list-point-labels.ts';
import { getFrameBounds, type MapData } from './map-data.ts';

const MIN_REPEAT_DISTANCE_PIXELS = 300;

function isInsideFrame(box: BBox, { width, height }: Frame): boolean {
  return box.minX >= 0 && box.minY >= 0 && box.maxX <= width && box.maxY <= height;
}

function isRepeat(label: Label, other: Label): boolean {
  return (
    getDistance(label, other) < MIN_REPEAT_DISTANCE_PIXELS && isEqual(label.lines, other.lines)
  );
}

/** Accepts candidates in priority order, and skips each one that overlaps an accepted label. */
export function placeLabels(mapData: MapData, frame: Frame, language: Language): Label[] {
  const candidates = [
    ...listPointLabels(mapData.labelledPoints, frame, language),
    ...listLineLabels(mapData.namedShapeIndex.search(getFrameBounds(frame)), frame, language),
  ];
  const occupiedBoxes = new RBush<BBox>();
  const labels: Label[] = [];
  for (const { label, boxes } of candidates) {
    const hasSpace = boxes.every(
      (box) => isInsideFrame(box, frame) && !occupiedBoxes.collides(box),
    );
    if (hasSpace && !labels.some((other) => isRepeat(label, other))) {
      occupiedBoxes.load(boxes);
      labels.push(label);
    }
  }
  return labels;
}
