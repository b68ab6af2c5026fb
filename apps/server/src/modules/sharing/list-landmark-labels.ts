import type { Language } from '@mobility/domain';
import { inRange, range, uniqWith } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import { listLandmarks } from '../places/catalog-locations.ts';
import { getPlaceName } from '../places/place-catalog.ts';
import {
  getViewportCorners,
  MAP_SIZE,
  type Pixel,
  projectToPixel,
  type Viewport,
} from './map-viewport.ts';

const MAX_LABEL_COUNT = 8;
const MAX_NAME_LENGTH = 26;
const CHARACTER_WIDTH_PIXELS = 6.5;
const CLEARANCE_PIXELS = 26;
const HEADER_HEIGHT_PIXELS = 70;
const LINE_SAMPLE_SPACING_PIXELS = 10;

export interface LandmarkLabel extends Pixel {
  name: string;
}

function getHalfWidth(label: LandmarkLabel): number {
  return (label.name.length * CHARACTER_WIDTH_PIXELS) / 2;
}

function isInsideMap(label: LandmarkLabel): boolean {
  const margin = getHalfWidth(label) + CHARACTER_WIDTH_PIXELS;
  return (
    inRange(label.x, margin, MAP_SIZE.width - margin) &&
    inRange(label.y, HEADER_HEIGHT_PIXELS, MAP_SIZE.height - CLEARANCE_PIXELS)
  );
}

function isOverlapping(label: LandmarkLabel, other: Pixel, otherHalfWidth = 0): boolean {
  return (
    Math.abs(label.x - other.x) < getHalfWidth(label) + otherHalfWidth + CLEARANCE_PIXELS / 2 &&
    Math.abs(label.y - other.y) < CLEARANCE_PIXELS
  );
}

function sampleLine(line: Pixel[]): Pixel[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1] ?? from;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    return range(0, length, LINE_SAMPLE_SPACING_PIXELS).map((offset) => ({
      x: from.x + ((to.x - from.x) * offset) / length,
      y: from.y + ((to.y - from.y) * offset) / length,
    }));
  });
}

/** Returns the catalog's landmarks whose labels cover no marker, route or other label. */
export async function listLandmarkLabels(
  db: Database,
  viewport: Viewport,
  language: Language,
  { markers, routeLine }: { markers: Pixel[]; routeLine: Pixel[] },
): Promise<LandmarkLabel[]> {
  const obstacles = [...markers, ...sampleLine(routeLine)];
  const places = await listLandmarks(db, getViewportCorners(viewport));
  const labels = places
    .map((place) => ({ name: getPlaceName(place, language), ...projectToPixel(viewport, place) }))
    .filter((label) => label.name.length <= MAX_NAME_LENGTH && isInsideMap(label))
    .filter((label) => !obstacles.some((obstacle) => isOverlapping(label, obstacle)));
  const separateLabels = uniqWith(labels, (first, second) =>
    isOverlapping(first, second, getHalfWidth(second)),
  );
  return separateLabels.slice(0, MAX_LABEL_COUNT);
}
