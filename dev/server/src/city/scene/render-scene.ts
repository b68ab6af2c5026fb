import { formatPathData, type Frame, type Layer, type Scene } from '@mobility/dev-city-map';
import type { Language } from '@mobility/domain';
import { findShapesInFrame, getFrameBounds, type MapData } from './map-data.ts';
import { placeLabels } from './place-labels.ts';

const ZOOM_RANGES: Record<Layer, { min?: number; max?: number }> = {
  country: { max: 9 },
  highway: { max: 14 },
  water: {},
  forest: { min: 7 },
  river: { min: 8 },
  arterial: { min: 6 },
  runway: { min: 9 },
  park: { min: 9 },
  collector: { min: 9.5 },
  stream: { min: 10 },
  railway: { min: 11 },
  street: { min: 11.3 },
  grass: { min: 12.5 },
  plaza: { min: 12.5 },
  service: { min: 12.8 },
  path: { min: 13 },
  building: { min: 14.5 },
};

function isLayerVisible(layer: Layer, zoom: number): boolean {
  const { min = -Infinity, max = Infinity } = ZOOM_RANGES[layer];
  return zoom >= min && zoom < max;
}

/** Merges the shapes that are visible in `frame` into one path for each layer. */
export function renderScene(mapData: MapData, frame: Frame, language: Language): Scene {
  const bounds = getFrameBounds(frame);
  const buildings = isLayerVisible('building', frame.zoom) ? mapData.findBuildings(bounds) : [];
  const paths: Scene['paths'] = {};
  for (const { layer, points } of [...findShapesInFrame(mapData, frame), ...buildings]) {
    if (isLayerVisible(layer, frame.zoom)) {
      paths[layer] = (paths[layer] ?? '') + formatPathData(points, frame);
    }
  }
  const labels = placeLabels(mapData, frame, language);
  return { frame, paths, labels, attribution: mapData.attribution };
}
