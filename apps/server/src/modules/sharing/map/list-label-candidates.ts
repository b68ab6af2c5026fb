import type { Language } from '@mobility/domain';
import type { Database } from '../../../database/database.ts';
import { listLandmarks } from '../../places/catalog-locations.ts';
import { getPlaceName } from '../../places/place-catalog.ts';
import { getViewportCorners, projectToPixel, type Viewport } from './map-viewport.ts';
import { sampleLine } from './pixel-lines.ts';
import { type MapShape, MAX_CITY_METERS_PER_PIXEL } from './project-schematic.ts';
import { estimateLabelWidth, type MapLabel } from './select-labels.ts';

const STREET_SAMPLE_SPACING_PIXELS = 10;
const MAX_STREET_ANGLE_DEGREES = 25;
const MAX_STREET_BEND_DEGREES = 8;

/** Returns each position at which `street` is nearly level and straight for the width of its name. */
function listStreetLabels({ name, points }: MapShape): MapLabel[] {
  const samples = sampleLine(points, STREET_SAMPLE_SPACING_PIXELS);
  const sideCount = Math.ceil(estimateLabelWidth(name) / 2 / STREET_SAMPLE_SPACING_PIXELS);
  return samples.slice(sideCount, -sideCount).flatMap((center, index) => {
    const isLevel = Math.abs(center.angleDegrees) <= MAX_STREET_ANGLE_DEGREES;
    const isStraight = samples
      .slice(index, index + 2 * sideCount)
      .every(
        ({ angleDegrees }) =>
          Math.abs(angleDegrees - center.angleDegrees) <= MAX_STREET_BEND_DEGREES,
      );
    return isLevel && isStraight ? [{ kind: 'street', name, ...center }] : [];
  });
}

function listTownLabels({ name, points }: MapShape): MapLabel[] {
  return points.map((point) => ({ kind: 'town', name, angleDegrees: 0, ...point }));
}

/** Returns the labels that the map could display, most important first. */
export async function listLabelCandidates(
  db: Database,
  viewport: Viewport,
  shapes: MapShape[],
  language: Language,
): Promise<MapLabel[]> {
  if (viewport.metersPerPixel >= MAX_CITY_METERS_PER_PIXEL) {
    return shapes.filter(({ kind }) => kind === 'town').flatMap(listTownLabels);
  }
  const places = await listLandmarks(db, getViewportCorners(viewport));
  const landmarkLabels = places.map<MapLabel>((place) => ({
    kind: 'landmark',
    name: getPlaceName(place, language),
    angleDegrees: 0,
    ...projectToPixel(viewport, place),
  }));
  const streetLabels = shapes.filter(({ kind }) => kind === 'arterial').flatMap(listStreetLabels);
  return [...streetLabels, ...landmarkLabels];
}
