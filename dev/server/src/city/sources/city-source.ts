import {
  AREA_LAYERS,
  type Box,
  type Layer,
  type Point,
  type RoadClass,
} from '@mobility/dev-city-map';
import type { LocalizedText } from '@mobility/domain';

/** A polyline, or a closed ring if `layer` is an area layer. */
export interface Shape {
  layer: Layer;
  name: LocalizedText | null;
  points: Point[];
}

/** Roads connect where they share a vertex. */
export interface Road extends Shape {
  layer: RoadClass;
  /** If true, traffic follows the order of `points`. */
  isOneWay: boolean;
}

export interface Landmark {
  category: string;
  name: LocalizedText;
  point: Point;
}

/** What differs between the sample city and a data directory. */
export interface CitySource {
  roads: Road[];
  terrain: Shape[];
  findBuildings: (bounds: Box) => Shape[];
  placesFile: string;
  attribution: string | null;
}

export function isArea({ layer }: Pick<Shape, 'layer'>): boolean {
  return AREA_LAYERS.some((areaLayer) => areaLayer === layer);
}

export function isMainRoad({ layer }: Shape): boolean {
  return layer === 'arterial' || layer === 'collector';
}

/** Substitutes the other language for a missing name. Returns null if both are missing. */
export function createName(mn = '', en = ''): LocalizedText | null {
  return mn || en ? { mn: mn || en, en: en || mn } : null;
}
