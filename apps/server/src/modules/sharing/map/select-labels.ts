import { RADIANS_PER_DEGREE } from '@mobility/domain';
import { inRange, uniqWith } from 'es-toolkit';
import { MAP_SIZE, type Pixel } from './map-viewport.ts';

const MAX_NAME_LENGTH = 26;
const CHARACTER_WIDTH_PIXELS = 6;
const HEADER_HEIGHT_PIXELS = 80;
const BADGE_CLEARANCE_PIXELS = 64;
const HORIZONTAL_CLEARANCE_PIXELS = 14;

/** A landmark and a town have a dot above the name. */
const VERTICAL_CLEARANCE_PIXELS = { town: 36, landmark: 36, street: 16 };

export interface MapLabel extends Pixel {
  kind: keyof typeof VERTICAL_CLEARANCE_PIXELS;
  name: string;
  angleDegrees: number;
}

export function estimateLabelWidth(name: string): number {
  return name.length * CHARACTER_WIDTH_PIXELS;
}

function isInsideMap({ name, x, y }: MapLabel): boolean {
  const margin = estimateLabelWidth(name) / 2 + CHARACTER_WIDTH_PIXELS;
  return (
    inRange(x, margin, MAP_SIZE.width - margin) &&
    inRange(y, HEADER_HEIGHT_PIXELS, MAP_SIZE.height - BADGE_CLEARANCE_PIXELS)
  );
}

function isOverlapping(label: MapLabel, other: Pixel, otherWidth = 0): boolean {
  const width = estimateLabelWidth(label.name);
  const rotatedHeight = Math.abs(width * Math.sin(label.angleDegrees * RADIANS_PER_DEGREE));
  return (
    Math.abs(label.x - other.x) < (width + otherWidth) / 2 + HORIZONTAL_CLEARANCE_PIXELS &&
    Math.abs(label.y - other.y) < rotatedHeight / 2 + VERTICAL_CLEARANCE_PIXELS[label.kind]
  );
}

function isConflicting(first: MapLabel, second: MapLabel): boolean {
  return (
    first.name === second.name ||
    isOverlapping(first, second, estimateLabelWidth(second.name)) ||
    isOverlapping(second, first, estimateLabelWidth(first.name))
  );
}

/** Returns the `candidates` that cover no obstacle. Of two in conflict, the earlier one stays. */
export function selectLabels(candidates: MapLabel[], obstacles: Pixel[]): MapLabel[] {
  const legibleLabels = candidates
    .filter((label) => label.name.length <= MAX_NAME_LENGTH && isInsideMap(label))
    // Towns stay, because they name the ends of an intercity route.
    .filter(
      (label) =>
        label.kind === 'town' || !obstacles.some((obstacle) => isOverlapping(label, obstacle)),
    );
  return uniqWith(legibleLabels, isConflicting);
}
