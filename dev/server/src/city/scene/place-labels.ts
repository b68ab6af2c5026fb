import type { Box, Frame, Label } from '@mobility/dev-city-map';
import type { Language } from '@mobility/domain';
import { isEqual } from 'es-toolkit';
import RBush from 'rbush';
import { expandBounds, getDistance } from '../geometry/planar.ts';
import { listLineLabels } from './list-line-labels.ts';
import { listPointLabels } from './list-point-labels.ts';
import { getFrameBounds, type MapData } from './map-data.ts';

const LABEL_MARGIN_PIXELS = 7;
const MIN_REPEAT_DISTANCE_PIXELS = 300;
const MIN_LANDMARK_DISTANCE_PIXELS = 115;

function isInsideFrame(box: Box, { width, height }: Frame): boolean {
  return box.minX >= 0 && box.minY >= 0 && box.maxX <= width && box.maxY <= height;
}

/** Limits the density of landmarks and of repeated names. */
function isTooClose(label: Label, other: Label): boolean {
  const distance = getDistance(label, other);
  if (label.kind === 'landmark' && other.kind === 'landmark') {
    return distance < MIN_LANDMARK_DISTANCE_PIXELS;
  }
  return distance < MIN_REPEAT_DISTANCE_PIXELS && isEqual(label.lines, other.lines);
}

/** Accepts candidates in priority order, and skips each one that overlaps an accepted label. */
export function placeLabels(mapData: MapData, frame: Frame, language: Language): Label[] {
  const candidates = [
    ...listPointLabels(mapData.labelledPoints, frame, language),
    ...listLineLabels(mapData.namedShapeIndex.search(getFrameBounds(frame)), frame, language),
  ];
  const occupiedBoxes = new RBush<Box>();
  const labels: Label[] = [];
  for (const label of candidates) {
    const hasSpace = label.boxes.every(
      (box) => isInsideFrame(box, frame) && !occupiedBoxes.collides(box),
    );
    if (hasSpace && !labels.some((other) => isTooClose(label, other))) {
      occupiedBoxes.load(label.boxes.map((box) => expandBounds(box, LABEL_MARGIN_PIXELS)));
      labels.push(label);
    }
  }
  return labels;
}
