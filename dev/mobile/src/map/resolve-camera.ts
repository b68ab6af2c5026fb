import { getPixelsPerMeter, MAX_ZOOM, MIN_ZOOM, projectCoordinates } from '@mobility/dev-city-map';
import { CITY_CENTER, type Coordinates } from '@mobility/domain';
import type { MapCamera, MapPadding } from '@mobility/mobile/src/adapters/map/map-adapter.ts';
import { clamp } from 'es-toolkit';
import { type Size, type Viewport, ZOOM_STEPS_PER_LEVEL } from './viewport.ts';

const MAX_FIT_ZOOM = 16;
/** Applies when the padding covers nearly the whole view. */
const MIN_FIT_SIZE_PIXELS = 24;

function fitAxis(values: number[], pixels: number): { center: number; zoom: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const pixelsAtZoomZero = (max - min) * getPixelsPerMeter(0);
  return {
    center: (min + max) / 2,
    zoom: Math.log2(Math.max(pixels, MIN_FIT_SIZE_PIXELS) / pixelsAtZoomZero),
  };
}

function fitPoints(positions: Coordinates[], area: Size): Pick<Viewport, 'x' | 'y' | 'zoom'> {
  const points = (positions.length > 0 ? positions : [CITY_CENTER]).map(projectCoordinates);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const horizontal = fitAxis(xValues, area.width);
  const vertical = fitAxis(yValues, area.height);
  const zoom = clamp(Math.min(horizontal.zoom, vertical.zoom), MIN_ZOOM, MAX_FIT_ZOOM);
  return {
    x: horizontal.center,
    y: vertical.center,
    zoom: Math.floor(zoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL,
  };
}

/** Returns the viewport that shows `camera` in the unpadded area of a view of `size`. */
export function resolveCamera(camera: MapCamera, padding: MapPadding, size: Size): Viewport {
  const area = {
    width: size.width - padding.left - padding.right,
    height: size.height - padding.top - padding.bottom,
  };
  const focus = { focusX: padding.left + area.width / 2, focusY: padding.top + area.height / 2 };
  if (camera.type === 'fit') {
    return { ...fitPoints(camera.points, area), ...focus };
  }
  const zoom = clamp(camera.zoom, MIN_ZOOM, MAX_ZOOM);
  return { ...projectCoordinates(camera.center), zoom, ...focus };
}
