import { type Box, type Frame, getPixelsPerMeter } from '@mobility/dev-city-map';
import { doBoundsOverlap, expandBounds, getBounds, listSegments } from '../geometry/planar.ts';
import { ShapeIndex } from '../geometry/spatial-index.ts';
import { type CitySource, isArea, type Landmark, type Shape } from '../sources/city-source.ts';
import { joinNamedShapes, type NamedShape } from '../sources/join-named-shapes.ts';
import { readLandmarks, STARTER_PLACES_FILE } from '../sources/read-landmarks.ts';
import { readTowns } from '../sources/read-schematic.ts';

/** Includes the lines whose stroke reaches into a frame from outside it. */
const STROKE_MARGIN_METERS = 40;

export interface MapData extends Pick<CitySource, 'attribution' | 'findBuildings'> {
  shapeIndex: ShapeIndex<Shape>;
  namedShapeIndex: ShapeIndex<NamedShape>;
  /** In descending label priority. */
  labelledPoints: Landmark[];
}

function createMountainLandmark({ name, points }: NamedShape): Landmark {
  const { minX, minY, maxX, maxY } = getBounds(points);
  return { category: 'mountain', name, point: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 } };
}

/** Labels come from the starter catalog for every source, because it is ranked and bilingual. */
export async function createMapData(source: CitySource, surroundings: Shape[]): Promise<MapData> {
  const shapes = [...surroundings, ...source.terrain, ...source.roads];
  const namedShapes = joinNamedShapes(shapes);
  const mountains = namedShapes
    .filter(({ layer }) => layer === 'forest')
    .map(createMountainLandmark);
  const [towns, landmarks] = await Promise.all([readTowns(), readLandmarks(STARTER_PLACES_FILE)]);
  return {
    shapeIndex: new ShapeIndex(shapes),
    namedShapeIndex: new ShapeIndex(namedShapes),
    labelledPoints: [...towns, ...mountains, ...landmarks],
    attribution: source.attribution,
    findBuildings: source.findBuildings,
  };
}

/** Returns the area that `frame` covers, in projected metres. */
export function getFrameBounds({ zoom, left, top, width, height }: Frame): Box {
  const scale = getPixelsPerMeter(zoom);
  return {
    minX: left / scale,
    minY: top / scale,
    maxX: (left + width) / scale,
    maxY: (top + height) / scale,
  };
}

/** Tests each segment of a line, because a long line's bounding box covers much of the city. */
export function findShapesInFrame({ shapeIndex }: MapData, frame: Frame): Shape[] {
  const bounds = expandBounds(getFrameBounds(frame), STROKE_MARGIN_METERS);
  const hasSegmentInFrame = ({ points }: Shape): boolean =>
    listSegments(points).some(({ from, to }) => doBoundsOverlap(bounds, getBounds([from, to])));
  return shapeIndex.search(bounds).filter((shape) => isArea(shape) || hasSegmentInFrame(shape));
}
